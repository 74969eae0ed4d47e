import { byDate, compareText, daysBetween, plusDays, type Day } from "../days";
import type { CareItem, CareLog, DogFile } from "../records";
import { revisionOn } from "../revisions";
import { existedOn } from "../routine/tasks";
import { isTreatment } from "./types";

export interface CareStatus {
  item: CareItem;
  /** Null once an item that doesn't repeat is done. */
  nextDue: Day | null;
  /** The logs of the latest day on which it was done. */
  lastLogs: CareLog[];
}

/** Worked out on read: the later day decides, whichever phone's log arrived first. */
export function careStatus(item: CareItem, logs: CareLog[]): CareStatus {
  const own = logs.filter(({ careItemId }) => careItemId === item.id).sort(byDate);
  const lastDone = own.at(-1)?.date;
  const lastLogs = own.filter(({ date }) => date === lastDone);
  if (!lastDone || lastLogs.some(({ id }) => id === item.dueSetAfter)) {
    return { item, lastLogs, nextDue: item.nextDue };
  }
  return {
    item,
    lastLogs,
    nextDue: item.intervalDays ? plusDays(lastDone, item.intervalDays) : null,
  };
}

/** The items that have not been removed, by time of day. */
export const currentCare = (file: DogFile): CareStatus[] =>
  file.careItem
    .filter(({ endedOn }) => endedOn === null)
    .sort((a, b) => compareText(a.time, b.time) || compareText(a.title, b.title))
    .map((item) => careStatus(item, file.careLog));

/** What was past due when `day` ended, or is now. Nothing done since that day alters it. */
export function careOverdueOn(file: DogFile, day: Day, today: Day): CareItem[] {
  const logs = file.careLog.filter(({ date }) => date <= day);
  return file.careItem.filter((item) => {
    const then = revisionOn(
      file.careRevision.filter(({ careItemId }) => careItemId === item.id),
      day,
    );
    const { nextDue } = careStatus({ ...item, ...then, id: item.id }, logs);
    return existedOn(item, day) && nextDue !== null && nextDue <= day && nextDue < today;
  });
}

/** What to say of an item that is still due on `day`: neutral, but never casual about a treatment. */
export function dueAdvice(status: CareStatus, day: Day): string {
  const { type } = status.item;
  if (type === "vet_visit") return "Mark it done once you’ve been, or move the date.";
  if (!isTreatment(type)) return "Whenever you both have a quiet moment.";
  return lateHeartwormAdvice(status, day) ?? "Follow the product’s label.";
}

export function lateHeartwormAdvice(
  { item, nextDue, lastLogs }: CareStatus,
  today: Day,
): string | null {
  if (item.type !== "heartworm" || nextDue === null || nextDue >= today) return null;
  if (daysBetween(nextDue, today) > 14) {
    return "Never double up. It is more than 14 days late, so phone your vet first: testing may be needed now and in 6 to 7 months.";
  }
  const unknown = " If there was no earlier dose, or you don’t know when, phone your vet first.";
  return `Never double up. Up to 14 days late, follow the product’s label.${lastLogs.length > 0 ? "" : unknown}`;
}

/** The due date that logging `date` would leave. */
export const dueAfter = ({ item, lastLogs }: CareStatus, date: Day): Day | null =>
  careStatus(item, [...lastLogs, { careItemId: item.id, date } as CareLog]).nextDue;

/** A treatment with more than one log on the same day. */
export const isDoubled = (item: CareItem, logsOfDay: CareLog[]): boolean =>
  isTreatment(item.type) && logsOfDay.length > 1;
