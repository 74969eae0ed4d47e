import { momentAt, type Act, type Moment } from "@wagday/core";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

export const newId = (): string => randomUUID();

// Hermes keeps the time zone that it started in, so the system is asked each time.
export const now = (): Moment => momentAt(Date.now(), getCalendars()[0].timeZone ?? "UTC");

export const actNow = (): Act => ({ ...now(), newId });
