import { momentAt, type Act, type Moment } from "@wagday/core";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

export const newId = (): string => randomUUID();

let timeZone: string | undefined;

/** Hermes keeps the time zone that it started in, so the system is asked instead. */
export function checkTimeZone(): string {
  return (timeZone = getCalendars()[0].timeZone ?? "UTC");
}

export const now = (): Moment => momentAt(Date.now(), timeZone ?? checkTimeZone());

export const actNow = (): Act => ({ ...now(), newId });
