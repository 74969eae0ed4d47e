import { useNavigation } from "@react-navigation/native";
import { isTrialEnding, momentAt } from "@wagday/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { Tap } from "@/components/Tap";
import { formatRelative } from "@/lib/format";
import { useClock } from "@/stores/clock";
import { useEntitlement, useIsLocked } from "@/stores/entitlement";

/** A quiet line on Today in the trial's last two days, and while locked. */
export function TrialNote(): ReactElement | null {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const { entitlement } = useEntitlement();
  const { instant, day, timeZone } = useClock();
  if (!entitlement || !(isLocked || isTrialEnding(entitlement, Date.parse(instant)))) return null;
  const lastDay = momentAt(Date.parse(entitlement.trialEndsAt), timeZone).day;
  const text = `${isLocked ? "Today is read-only without a plan" : `Your free week ends ${formatRelative(lastDay, day, "on ")}`}. Tap to see plans.`;
  return (
    <Tap label={text} onPress={() => navigation.navigate("Paywall")}>
      <Notice icon={isLocked ? "lock-outline" : "star-outline"}>{text}</Notice>
    </Tap>
  );
}
