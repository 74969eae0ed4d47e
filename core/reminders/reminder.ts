import { instantOf, type ClockTime, type Moment } from "../clock";
import { plusDays, type Day } from "../days";
import { afterQuietHours, type QuietHours } from "./quiet-hours";

/** What a reminder opens, and what its Done button marks. */
export type ReminderTarget =
  | { type: "care"; dogId: string; careItemId: string; due: Day }
  | { type: "dose"; dogId: string; medicineId: string; date: Day; time: ClockTime };

export interface Reminder {
  /** The same on every planning, so that scheduling it again replaces it. */
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** Null opens Today. */
  target: ReminderTarget | null;
}

/** A closed app can't know what a shared dog's other people have done. */
export const CHECK_FIRST = "Check Wagday before giving it, in case someone else has.";

export function gentleInstant(day: Day, wanted: ClockTime, quiet: QuietHours, now: Moment): number {
  const { time, daysLater } = afterQuietHours(wanted, quiet);
  return instantOf(plusDays(day, daysLater), time, now.timeZone);
}
