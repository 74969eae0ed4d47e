import { daysBetween, momentAt, type ClockTime, type Day, type WeightUnit } from "@wagday/core";
import { getCalendars, getLocales } from "expo-localization";

const STYLES = {
  short: { day: "numeric", month: "short" },
  dated: { day: "numeric", month: "short", year: "numeric" },
  long: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "long" },
  initial: { weekday: "narrow" },
  month: { month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const formats = new Map<Style, Intl.DateTimeFormat>();

/** Call on resume: the owner may have changed the phone's language or clock. */
export const forgetFormats = (): void => formats.clear();

// Days and clock times are already local, so they are formatted as UTC and never shifted.
function format(style: Style, utc: string): string {
  if (!formats.has(style)) {
    const { uses24hourClock } = getCalendars()[0];
    const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? "h23" : "h12";
    const options = { ...STYLES[style], hourCycle, timeZone: "UTC" } as const;
    formats.set(style, new Intl.DateTimeFormat(getLocales()[0].languageTag, options));
  }
  return formats.get(style)!.format(Date.parse(utc));
}

export const formatDay = (day: Day, style: Exclude<Style, "time">): string => format(style, day);
export const formatClock = (time: ClockTime): string => format("time", `2000-01-01T${time}:00Z`);

/** The date, on this phone, of a UTC instant. */
export const formatDayOf = (instant: string): string =>
  formatDay(momentAt(Date.parse(instant), getCalendars()[0].timeZone ?? "UTC").day, "dated");

/** "22 May", with the year when it isn't this one. */
export const formatDate = (day: Day, today: Day): string =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "short" : "dated");

/** "today", "tomorrow", "yesterday", or `lead` and the date. */
export function formatRelative(day: Day, today: Day, lead = ""): string {
  const near = ["yesterday", "today", "tomorrow"][daysBetween(today, day) + 1];
  return near ?? lead + formatDate(day, today);
}

export function localUnits(): WeightUnit {
  const { measurementSystem, regionCode } = getLocales()[0];
  return (measurementSystem ?? regionCode?.toLowerCase()) === "us" ? "lb" : "kg";
}

export const formatMoney = (amount: number, currency: string): string =>
  new Intl.NumberFormat(getLocales()[0].languageTag, { style: "currency", currency }).format(
    amount,
  );
