import { StackActions, useNavigation } from "@react-navigation/native";
import { currentCare, findDose, type DogFile, type ReminderTarget } from "@wagday/core";
import { useEffect } from "react";
import type { ReminderTap } from "@/lib/notifier";
import { now } from "@/lib/now";
import { services } from "@/lib/services";
import { markCareDone } from "@/stores/care";
import { myDeeds } from "@/stores/deeds";
import { markDose } from "@/stores/doses";
import { selectDog } from "@/stores/preferences";
import { useRecords } from "@/stores/records";
import { syncNow } from "@/stores/sync";

const fileOf = (dogId?: string): DogFile | undefined =>
  useRecords.getState().files.find(({ dog }) => dog.id === dogId);

const SYNC_WAIT_MS = 3000;

/** Once for this owner. If someone else did it too, both are recorded: a double must show. */
async function markDone(file: DogFile, target: ReminderTarget): Promise<void> {
  if (target.type === "dose") {
    const dose = findDose(file, target);
    const gaveIt = dose?.state === "given" && myDeeds(file, dose.records).length > 0;
    if (dose && !gaveIt) await markDose(dose, "given");
    return;
  }
  const status = currentCare(file).find(({ item }) => item.id === target.careItemId);
  if (!status) return;
  const othersDidIt = status.lastLogs.length > 0 && myDeeds(file, status.lastLogs).length === 0;
  if (status.nextDue === target.due || othersDidIt)
    await markCareDone(file, status.item, now().day);
}

/** Opens what a tapped reminder is about. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  useEffect(() => {
    async function open({ target, isDone }: ReminderTap): Promise<void> {
      if (target)
        await Promise.race([syncNow(), new Promise((over) => setTimeout(over, SYNC_WAIT_MS))]);
      const file = fileOf(target?.dogId);
      if (!target || !file)
        return navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));
      if (isDone) await markDone(file, target);
      selectDog(target.dogId);
      if (target.type === "dose") navigation.navigate("Dose", target);
      else navigation.navigate("CareItem", target);
    }
    return services.notifier.onTap(open);
  }, [navigation]);
}
