import { z } from "zod";
import { CARE_TYPES } from "../vocabulary";
import { by, clockTime, day, instant, orNull, recordId, repeatDays, title } from "./fields";

export const careItem = z.object({
  type: z.enum(CARE_TYPES),
  title,
  /** The date that the owner last set. Logs move it on when it is read: see `careStatus`. */
  nextDue: day,
  /** The log that was latest when the owner set `nextDue`, which therefore outranks it. */
  dueSetAfter: orNull(recordId),
  intervalDays: orNull(repeatDays),
  time: clockTime,
  remind: z.boolean(),
  addedOn: day,
  endedOn: orNull(day),
  /** Set when the item is a vaccine's next date. */
  vaccineName: orNull(title),
});

/** How an item's schedule stood before a change on `date`. */
export const careRevision = careItem
  .pick({ nextDue: true, dueSetAfter: true, intervalDays: true })
  .extend({ careItemId: recordId, date: day });

/** `date` is the owner's day of `doneAt`. The server takes the UTC day when a phone gives none. */
export const careLog = z.object({
  careItemId: recordId,
  doneAt: instant,
  date: day,
  createdAt: instant,
  by,
});
