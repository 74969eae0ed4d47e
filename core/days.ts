import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

/** A calendar date, `YYYY-MM-DD`. It never passes through a time zone, and sorts as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export const DAY_MS = 86_400_000;

// UTC has no clock changes, so arithmetic there is pure calendar arithmetic.
const toDate = (day: Day): Date => new UTCDateMini(day);
const toDay = (date: Date): Day => date.toISOString().slice(0, 10);

export const plusDays = (day: Day, days: number): Day => toDay(addDays(toDate(day), days));
export const plusMonths = (day: Day, months: number): Day => toDay(addMonths(toDate(day), months));

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Whole months: the largest count for which `plusMonths` has been reached. */
export function monthsBetween(from: Day, to: Day): number {
  const index = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const months = index(to) - index(from);
  return plusMonths(from, months) > to ? months - 1 : months;
}

/** Every day from `first` to `last`, both included. */
export const daysFrom = (first: Day, last: Day): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => plusDays(first, offset));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => plusDays(plusMonths(firstDayOf(month), 1), -1);
export const shiftMonth = (month: Month, by: number): Month =>
  monthOf(plusMonths(firstDayOf(month), by));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => toDate(day).getDay();

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** Null when the calendar has no such date. */
export function dayFromParts(year: number, month: number, date: number): Day | null {
  const day = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  return toDay(new UTCDateMini(year, month - 1, date)) === day ? day : null;
}

export const byDate = (a: { date: Day }, b: { date: Day }): number => compareText(a.date, b.date);

/** Code-point order, which is time order for days, clock times and instants. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
