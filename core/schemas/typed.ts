import { z } from "zod";
import { type Day } from "../days";
import { readNumber, type Reading } from "../input/number";
import { LIMITS, type Range } from "../limits";
import { day, repeatDays } from "./fields";

/** A form field: text as people type it, read into a value or a sentence about what is wrong. */
export const typed = <T>(read: (text: string) => Reading<T>): z.ZodType<T, string> =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if ("value" in reading) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

/** Blank is null. */
export const typedAmount = (range: Range, unit: string): z.ZodType<number | null, string> =>
  typed<number | null>((text) => (text.trim() ? readNumber(text, range, unit) : { value: null }));

export const dayUpTo = (today: Day): typeof day =>
  day.refine((value) => value <= today, "That day is in the future. Choose today or earlier.");

export const typedRepeat = typed((text) => readNumber(text, LIMITS.repeatDays, "days")).pipe(
  repeatDays,
);
