import {
  careStatus,
  dueAfter,
  isTreatment,
  logCare,
  type CareItem,
  type CareLog,
  type Day,
  type DogFile,
} from "@wagday/core";
import { formatRelative } from "@/lib/format";
import { actNow } from "@/lib/now";
import { creditLine, myDeeds, saveDeed } from "./deeds";

/** Does nothing when this owner has already logged that day. */
export async function markCareDone(file: DogFile, item: CareItem, date: Day): Promise<boolean> {
  const sameDay = file.careLog.filter((log) => log.careItemId === item.id && log.date === date);
  if (myDeeds(file, sameDay).length > 0) return true;
  const act = actNow();
  const nextDue = dueAfter(careStatus(item, file.careLog), date);
  return saveDeed(logCare(item, date, act), {
    title: `${item.title}: done.`,
    text: nextDue
      ? `Next due ${formatRelative(nextDue, act.day, "on ")}.`
      : "One less thing to remember.",
  });
}

export const careCredit = (file: DogFile, item: CareItem, logs: CareLog[]): string =>
  creditLine(isTreatment(item.type) ? "Given" : "Done", logs, file);
