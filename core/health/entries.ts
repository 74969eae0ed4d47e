import { byDate, compareText, type Day } from "../days";
import { describeValue, MEASURE_NAMES } from "../dog/measurements";
import { type DogFile, type RecordLists, type Stored } from "../records";
import { tasksOn } from "../routine/tasks";
import { shortTitle, taskWriter } from "../routine/wording";
import { URGENCY_NAMES } from "../scans/compose";
import type { WeightUnit } from "../vocabulary";
import { capitalise } from "../words";

export const LOGGED_KINDS = ["completion", "careLog", "measurement", "scan"] as const;
export type LoggedKind = (typeof LOGGED_KINDS)[number];

interface Words {
  category: string;
  title: string;
  detail?: string;
}

/** Something that happened on a day, in words. */
export type LogEntry = Words & { [K in LoggedKind]: { kind: K; record: Stored<K> } }[LoggedKind];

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
  };
  const lists: RecordLists = file;
  const entriesOf = <K extends LoggedKind>(kind: K): LogEntry[] =>
    lists[kind].map((record) => ({ kind, record, ...wordings[kind](record) }) as LogEntry);
  return LOGGED_KINDS.flatMap(entriesOf).sort(
    ({ record: a }, { record: b }) => byDate(b, a) || compareText(b.createdAt, a.createdAt),
  );
}
