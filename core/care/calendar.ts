import { daysBetween, type Day } from "../days";
import type { CareItem, CareLog, DogFile } from "../records";
import { currentCare, type CareStatus } from "./status";

export interface CareEntry {
  item: CareItem;
  /** `due` has come, `next` is the coming due date, and `repeat` is one of those after it. */
  state: "done" | "due" | "next" | "repeat";
  logs: CareLog[];
  /** Absent once the item has been removed. */
  status?: CareStatus;
}

function plannedState(
  { item, nextDue }: CareStatus,
  day: Day,
  today: Day,
): CareEntry["state"] | null {
  if (nextDue === null || day < nextDue) return null;
  if (nextDue <= today && (day === nextDue || day === today)) return "due";
  if (day === nextDue) return "next";
  // A due item can't be done before today, so its repeats count from there.
  const wait = daysBetween(nextDue > today ? nextDue : today, day);
  return item.intervalDays && wait > 0 && wait % item.intervalDays === 0 ? "repeat" : null;
}

/** Gives a function that lists any day's care. `past` holds the logs of older days than `file`. */
export function careCalendar(file: DogFile, today: Day, past = file): (day: Day) => CareEntry[] {
  const statuses = currentCare(file);
  return (day) => {
    const logsOfDay = past.careLog.filter(({ date }) => date === day);
    const done = past.careItem.flatMap((item): CareEntry[] => {
      const logs = logsOfDay.filter(({ careItemId }) => careItemId === item.id);
      if (logs.length === 0) return [];
      return [
        { item, state: "done", logs, status: statuses.find((each) => each.item.id === item.id) },
      ];
    });
    const planned = statuses.flatMap((status): CareEntry[] => {
      const state = plannedState(status, day, today);
      const isListed = done.some(({ item }) => item.id === status.item.id);
      return state && !isListed ? [{ item: status.item, state, logs: [], status }] : [];
    });
    const place = ({ status }: CareEntry): number => (status ? statuses.indexOf(status) : -1);
    return [...done, ...planned].sort((a, b) => place(a) - place(b));
  };
}
