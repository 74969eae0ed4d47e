import { useNavigation } from "@react-navigation/native";
import {
  isShared,
  nameOfDoer,
  nextVaccine,
  valueFlag,
  type DogFile,
  type LogEntry,
} from "@wagday/core";
import type { ReactElement } from "react";
import { StripedRow } from "@/components/StripedRow";
import { formatClock, formatRelative } from "@/lib/format";
import { describeCourse } from "@/lib/medicine";
import { useToday } from "@/stores/clock";
import { useRecords } from "@/stores/records";

interface Props {
  file: DogFile;
  entry: LogEntry;
  onEdit: (entry: LogEntry) => void;
}

export function JournalRow({ file, entry, onEdit }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const myId = useRecords(({ user }) => user.id);
  const { kind, record } = entry;
  const next = kind === "vaccine" && nextVaccine(file, record)?.nextDue;
  const parts = [
    entry.category,
    kind === "medicine" ? describeCourse(record, today) : formatRelative(entry.date, today),
    kind === "dose" && formatClock(record.time),
    isShared(file) && "by" in record && `by ${nameOfDoer(file, myId, record)}`,
    next && `next ${formatRelative(next, today, "on ")}`,
    kind === "measurement" && valueFlag(record.type, record.value),
    kind === "note" && record.photoUri && "with a photo",
    (kind === "note" || kind === "medicine") && entry.detail,
  ];

  function opener(): (() => void) | undefined {
    if (kind === "scan") return () => navigation.navigate("SavedScan", { scan: record });
    if (kind === "dose") return () => navigation.navigate("Dose", record);
    if (kind !== "careLog") return () => onEdit(entry);
    const isCurrent = file.careItem.some(({ id, endedOn }) => id === record.careItemId && !endedOn);
    return isCurrent ? () => navigation.navigate("CareItem", record) : undefined;
  }
  return (
    <StripedRow
      stripe={kind === "note" || kind === "careLog" ? "action" : "health"}
      title={entry.title}
      detail={parts.filter(Boolean).join(" · ")}
      onPress={opener()}
    />
  );
}
