import { z } from "zod";
import { LIMITS, type Range } from "../limits";
import { withCommas } from "../words";

const DATE_MESSAGE = "Choose a date between 1970 and 2199.";
const inOurEra = (value: string): boolean => value >= "1970" && value < "2200";

export const day = z.iso.date(DATE_MESSAGE).refine(inOurEra, DATE_MESSAGE);
export const clockTime = z.iso.time({ precision: -1, error: "Choose a time of day." });
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toJSON() ?? value)
  .refine(inOurEra, DATE_MESSAGE);

export const uuid = z.guid().toLowerCase();
export const recordId = z.string().regex(/^[\w@:.-]{1,120}$/, "That is not a record id.");

/** Trimmed, without the NULs and half characters that PostgreSQL can't hold. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .overwrite((value) => value.replace(/[\0\uD800-\uDFFF]/gu, "").trim())
    .max(max, `Keep this to ${withCommas(max)} characters or fewer.`);

export const title = text(LIMITS.titleLength).min(1, "Give it a short title.");

export const numberIn = ({ min, max }: Range, message: string): z.ZodNumber =>
  z.number(message).min(min, message).max(max, message);

const REPEAT_MESSAGE = `Enter a whole number of days, from 1 to ${withCommas(LIMITS.repeatDays.max)}.`;
export const repeatDays = numberIn(LIMITS.repeatDays, REPEAT_MESSAGE).int(REPEAT_MESSAGE);

export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);

/** The `owner` record of whoever did it. The server sets it, so it is null until first synced. */
export const by = orNull(recordId);
export const photoUri = orNull(text(300));
