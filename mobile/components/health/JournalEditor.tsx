import { MEASURE_NAMES, type DogFile, type LogEntry, type Measure } from "@wagday/core";
import { useState, type ReactElement } from "react";
import type { IconName } from "@/components/Icon";
import { Divided, ListRow } from "@/components/ListRow";
import { MeasureSheet } from "@/components/measure/MeasureSheet";
import { MedicineSheet } from "@/components/medicine/MedicineSheet";
import { Sheet } from "@/components/Sheet";
import { NoteSheet } from "./NoteSheet";
import { VaccineSheet } from "./VaccineSheet";

export type Addable = Measure | "note" | "medicine" | "vaccine";

const ADDABLES: [Addable, string, IconName][] = [
  ["note", "Note", "note-text-outline"],
  ["medicine", "Medicine", "pill"],
  ["vaccine", "Vaccine", "needle"],
  ["weight", MEASURE_NAMES.weight, "scale-bathroom"],
  ["breaths", MEASURE_NAMES.breaths, "lungs"],
  ["shape", MEASURE_NAMES.shape, "dog-side"],
];

interface Props {
  file: DogFile;
  /** The entry to correct. Without one, the owner is asked what to add. */
  entry?: LogEntry;
  onClose: () => void;
}

export function JournalEditor({ file, entry, onClose }: Props): ReactElement {
  const [adding, setAdding] = useState<Addable>();
  const shared = { file, dogId: file.dog.id, onClose };
  if (entry?.kind === "note") return <NoteSheet {...shared} note={entry.record} />;
  if (entry?.kind === "medicine") return <MedicineSheet {...shared} medicine={entry.record} />;
  if (entry?.kind === "vaccine") return <VaccineSheet {...shared} vaccine={entry.record} />;
  if (entry?.kind === "measurement")
    return <MeasureSheet {...shared} type={entry.record.type} entry={entry.record} />;
  if (adding === "note") return <NoteSheet {...shared} />;
  if (adding === "medicine") return <MedicineSheet {...shared} />;
  if (adding === "vaccine") return <VaccineSheet {...shared} />;
  if (adding) return <MeasureSheet {...shared} type={adding} />;
  return (
    <Sheet title="Add to the journal" onClose={onClose}>
      <Divided>
        {ADDABLES.map(([what, title, icon]) => (
          <ListRow key={what} icon={icon} title={title} onPress={() => setAdding(what)} />
        ))}
      </Divided>
    </Sheet>
  );
}
