import { byDate, compareText, type Day } from "../days";
import { describeValue, MEASURE_NAMES } from "../dog/measurements";
import { type DogFile, type RecordLists, type Stored } from "../records";
import { tasksOn } from "../routine/tasks";
import { shortTitle, taskWriter } from "../routine/wording";
import { URGENCY_NAMES } from "../scans/compose";
import { type NoteType, type WeightUnit } from "../vocabulary";
import { capitalise, fold } from "../words";

export const LOGGED_KINDS = [
  "completion",
  "careLog",
  "measurement",
  "scan",
  "medicine",
  "dose",
  "vaccine",
  "note",
] as const;
export type LoggedKind = (typeof LOGGED_KINDS)[number];

export const NOTE_NAMES: Record<NoteType, string> = {
  general: "Note",
  illness: "Symptom or illness",
  vet_visit: "Vet visit",
};

interface Words {
  category: string;
  title: string;
  detail?: string;
}

/** Something that happened on a day, in words. */
export type LogEntry = Words & { date: Day } & {
    [K in LoggedKind]: { kind: K; record: Stored<K> };
  }[LoggedKind];

function taskTitles(file: DogFile): (taskId: string, day: Day) => string {
  const byDay = new Map<Day, Map<string, string>>();
  return (taskId, day) => {
    if (!byDay.has(day)) {
      const write = taskWriter(file.dog, day);
      byDay.set(
        day,
        new Map(
          tasksOn(file, day).map((task) => [task.id, shortTitle({ ...task, ...write(task) })]),
        ),
      );
    }
    const own = (): string | null | undefined =>
      file.routineTask.find(({ id }) => id === taskId)?.title;
    return byDay.get(day)!.get(taskId) ?? own() ?? capitalise(taskId.replaceAll("_", " "));
  };
}

const dateOf = (record: object): Day =>
  ("startsOn" in record ? record.startsOn : "date" in record && record.date) as Day;

/** Everything that `file` logs, newest first. */
export function logEntries(file: DogFile, units: WeightUnit): LogEntry[] {
  const titleOfTask = taskTitles(file);
  const wordings: { [K in LoggedKind]: (record: Stored<K>) => Words } = {
    completion: ({ taskId, date }) => ({ category: "Routine", title: titleOfTask(taskId, date) }),
    careLog: ({ careItemId }) => ({
      category: "Care",
      title: file.careItem.find(({ id }) => id === careItemId)?.title ?? "Care",
    }),
    measurement: ({ type, value }) => ({
      category: MEASURE_NAMES[type],
      title: describeValue(type, value, units),
    }),
    scan: ({ area, result }) => ({
      category: "Scan",
      title: `${capitalise(area)} scan${result?.urgency ? `: ${URGENCY_NAMES[result.urgency].toLowerCase()}` : ""}`,
      detail: result?.observations.join(" "),
    }),
    medicine: ({ name, purpose, instructions }) => ({
      category: "Medicine",
      title: name,
      detail: [purpose, instructions].filter(Boolean).join(": "),
    }),
    dose: ({ medicineId, status, time }) => ({
      category: `Dose ${status}`,
      title: file.medicine.find(({ id }) => id === medicineId)?.name ?? "Medicine",
      detail: `Due at ${time}`,
    }),
    vaccine: ({ name }) => ({ category: "Vaccine", title: name }),
    note: ({ type, text, ongoing }) => ({
      category: NOTE_NAMES[type],
      title: text,
      detail: type === "illness" ? (ongoing ? "Ongoing" : "Over") : undefined,
    }),
  };
  // A vaccine that was marked done in the calendar is one event, under one id.
  const lists: RecordLists = {
    ...file,
    careLog: file.careLog.filter((log) => !file.vaccine.some(({ id }) => id === log.id)),
  };
  const entriesOf = <K extends LoggedKind>(kind: K): LogEntry[] =>
    lists[kind].map(
      (record) => ({ kind, record, date: dateOf(record), ...wordings[kind](record) }) as LogEntry,
    );
  return LOGGED_KINDS.flatMap(entriesOf).sort(
    (a, b) => byDate(b, a) || compareText(b.record.createdAt, a.record.createdAt),
  );
}

/** Entries that hold every word typed, whatever its case or accents. */
export function searchEntries(entries: LogEntry[], typed: string): LogEntry[] {
  const words = fold(typed).split(/\s+/);
  return entries.filter(({ category, title, detail = "" }) => {
    const text = fold(`${category} ${title} ${detail}`);
    return words.every((word) => text.includes(word));
  });
}
