import { DAY_MS, type Day } from "./days";
import { type Slot } from "./vocabulary";

/** Local wall time, `HH:MM`. */
export type ClockTime = string;

/** When something happens, as the owner's phone sees it. The rules have no clock of their own. */
export interface Moment {
  /** UTC, ISO 8601. */
  instant: string;
  day: Day;
  time: ClockTime;
  timeZone: string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

// Time zone libraries ask Intl for "longOffset" names, which Hermes lacks. It can format digits.
function wallTimeAsUtc(instantMs: number, timeZone: string): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formats.set(timeZone, format);
  const [month = 1, date, year = 0, hour = 0, minute] = format
    .format(instantMs)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, date, hour % 24, minute);
}

export function momentAt(instantMs: number, timeZone: string): Moment {
  const wall = new Date(wallTimeAsUtc(instantMs, timeZone)).toISOString();
  const instant = new Date(instantMs).toISOString();
  return { instant, day: wall.slice(0, 10), time: wall.slice(11, 16), timeZone };
}

/** A time that the clocks skip moves later by the gap; one that comes twice is the first. */
export function instantOf(day: Day, time: ClockTime, timeZone: string): number {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const withOffsetAt = (near: number): number => wall - (wallTimeAsUtc(near, timeZone) - near);
  const before = withOffsetAt(wall - DAY_MS);
  const after = withOffsetAt(wall + DAY_MS);
  if (before === after) return before;
  return [before, after].find((instant) => wallTimeAsUtc(instant, timeZone) === wall) ?? before;
}

export function slotOf(time: ClockTime): Slot {
  if (time < "11:00") return "morning";
  return time < "17:00" ? "midday" : "evening";
}
