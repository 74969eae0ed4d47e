import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { currentCare, endCare, isDoubled, isShared, plusDays } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button, IconButton } from "@/components/Button";
import { BackdateSheet } from "@/components/care/BackdateSheet";
import { CareHistory } from "@/components/care/CareHistory";
import { CareSheet } from "@/components/care/CareSheet";
import { CareSummary } from "@/components/care/CareSummary";
import { RemoveButton } from "@/components/ConfirmSheet";
import { Gone } from "@/components/Gone";
import { NoteSheet } from "@/components/health/NoteSheet";
import { DoubleDose } from "@/components/medicine/DoubleDose";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { SyncStatus } from "@/components/today/SyncStatus";
import { useDog } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { useUnlocked } from "@/hooks/useUnlocked";
import { readHistory } from "@/lib/db/history";
import { careCredit, markCareDone } from "@/stores/care";
import { useToday } from "@/stores/clock";
import { myDeeds } from "@/stores/deeds";
import { save } from "@/stores/saving";

export function CareItemScreen({
  route,
}: StaticScreenProps<{ dogId: string; careItemId: string }>): ReactElement {
  const { dogId, careItemId } = route.params;
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const today = useToday();
  const file = useDog(dogId);
  const logs = useStored(readHistory<"careLog">, dogId, "careLog", { subject: careItemId });
  const [sheet, setSheet] = useState<"edit" | "backdate" | "note" | null>(null);
  const status = file && currentCare(file).find(({ item }) => item.id === careItemId);
  if (!file || !status) return <Gone />;

  const { item, nextDue } = status;
  const todays = status.lastLogs.filter(({ date }) => date === today);
  const visitedOn =
    item.type === "vet_visit"
      ? status.lastLogs.find(({ createdAt }) => createdAt >= plusDays(today, -1))?.date
      : undefined;
  const close = (): void => setSheet(null);
  const footer = (
    <>
      {myDeeds(file, todays).length === 0 && (
        <Button
          label={todays.length > 0 ? "I did this too" : "Mark done today"}
          icon="check"
          variant={nextDue && nextDue <= today ? "primary" : "tint"}
          onPress={() => markCareDone(file, item, today)}
        />
      )}
      <Button
        label="Done on an earlier day"
        variant="neutral"
        size="compact"
        onPress={() => setSheet("backdate")}
      />
      <RemoveButton
        label="Remove from calendar"
        title={`Remove “${item.title}”?`}
        text="Its reminders stop. The days on which it was done stay in the calendar."
        confirmLabel="Remove it"
        onConfirm={async () => (await save(endCare(item, today))) && navigation.goBack()}
      />
    </>
  );
  const edit = <IconButton label="Edit" icon="pencil-outline" onPress={() => setSheet("edit")} />;
  return (
    <Screen header={<TitleBar title={item.title} action={edit} />} footer={footer}>
      {isShared(file) && <SyncStatus isShared />}
      {todays.length > 0 && (
        <Notice tone="tint" icon="check-circle-outline" title={careCredit(file, item, todays)} />
      )}
      {visitedOn &&
        !file.note.some(({ type, date }) => type === "vet_visit" && date === visitedOn) && (
          <Notice
            icon="note-edit-outline"
            title="How did the visit go?"
            action={{ label: "Add a note", onPress: unlocked(() => setSheet("note")) }}
          >
            A few words now will help next time.
          </Notice>
        )}
      {isDoubled(item, todays) && <DoubleDose dogId={dogId} />}
      <CareSummary status={status} dogName={file.dog.name} />
      {logs && <CareHistory file={file} item={item} logs={logs} />}
      {sheet === "note" && (
        <NoteSheet dogId={dogId} start={{ type: "vet_visit", date: visitedOn }} onClose={close} />
      )}
      {sheet === "edit" && <CareSheet file={file} status={status} onClose={close} />}
      {sheet === "backdate" && (
        <BackdateSheet
          status={status}
          onSave={(date) => markCareDone({ ...file, careLog: logs ?? [] }, item, date)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
