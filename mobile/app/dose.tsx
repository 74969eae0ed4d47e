import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { capitalise, findDose, isShared, monthOf, type ClockTime, type Day } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { RemindersOff } from "@/components/care/RemindersOff";
import { Gone } from "@/components/Gone";
import { DoubleDose } from "@/components/medicine/DoubleDose";
import { MedicineSheet } from "@/components/medicine/MedicineSheet";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SyncStatus } from "@/components/today/SyncStatus";
import { useStored } from "@/hooks/useStored";
import { readMonth } from "@/lib/db/dog-files";
import { formatClock, formatRelative } from "@/lib/format";
import { describeCourse } from "@/lib/medicine";
import { useToday } from "@/stores/clock";
import { myDeeds, undoDeeds } from "@/stores/deeds";
import { doseCredit, markDose } from "@/stores/doses";

type Props = StaticScreenProps<{ dogId: string; medicineId: string; date: Day; time: ClockTime }>;

/** One dose, of any day. It can be marked here even while the app is locked. */
export function DoseScreen({ route }: Props): ReactElement {
  const { dogId, date, time } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const [isEditing, setEditing] = useState(false);
  const files = useStored(readMonth, [dogId], monthOf(date), ["dose"]);
  if (!files) return <Screen header={<TitleBar />} />;
  const [file] = files;
  const dose = file && findDose(file, route.params);
  if (!file || !dose) return <Gone />;

  const { medicine, state, records } = dose;
  const isMine = myDeeds(file, records).length > 0;
  const footer = (
    <>
      {state !== "given" && (
        <Button label="Mark as given" icon="check" onPress={() => markDose(dose, "given")} />
      )}
      {state === "given" && !isMine && (
        <Button label="I gave it too" variant="neutral" onPress={() => markDose(dose, "given")} />
      )}
      {state === "open" && (
        <Button
          label="Skip this dose"
          variant="neutral"
          onPress={() => markDose(dose, "skipped")}
        />
      )}
      {isMine && (
        <Button
          label={`Mark as not ${state}`}
          icon="undo"
          variant="neutral"
          onPress={() => undoDeeds(file, ["dose"], records)}
        />
      )}
    </>
  );
  const edit = (
    <IconButton label="Edit medicine" icon="pencil-outline" onPress={() => setEditing(true)} />
  );
  return (
    <Screen header={<TitleBar title={medicine.name} action={edit} />} footer={footer}>
      {isShared(file) && <SyncStatus isShared />}
      {state !== "open" && (
        <Notice
          tone={state === "given" ? "tint" : "info"}
          icon="check-circle-outline"
          title={doseCredit(file, dose)}
        />
      )}
      {dose.isDoubled && <DoubleDose dogId={dogId} />}
      <Card icon="pill" label={`A dose for ${file.dog.name}`}>
        <Text variant="title">
          {capitalise(formatRelative(date, today))}, {formatClock(time)}
        </Text>
        <Text variant="cardBody" color="textSoft">
          {describeCourse(medicine, today)}.{!!medicine.purpose && `\nFor: ${medicine.purpose}`}
        </Text>
      </Card>
      {!!medicine.instructions && (
        <Card icon="stethoscope" label="Your vet’s instructions">
          <Text>{medicine.instructions}</Text>
        </Card>
      )}
      <RemindersOff />
      {isEditing && (
        <MedicineSheet
          file={file}
          medicine={medicine}
          onChanged={navigation.goBack}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
