import {
  afterQuietHours,
  CARE_NAMES,
  DEFAULT_CARE_TIME,
  intervalAdvice,
  type CareStatus,
  type CareType,
  type ClockTime,
  type Day,
  type Dog,
  type QuietHours,
} from "@wagday/core";
import { RECORD_SCHEMAS, typedRepeat } from "@wagday/core/schemas";
import { z } from "zod";
import { formatClock } from "../format";

export const careFormSchema = RECORD_SCHEMAS.careItem
  .pick({ type: true, title: true, nextDue: true, time: true, remind: true })
  .extend({
    intervalDays: z
      .string()
      .trim()
      .min(1, "Choose how often it repeats.")
      .pipe(typedRepeat)
      .nullable(),
  });

export type CareFormValues = z.input<typeof careFormSchema>;

export function valuesForType(
  type: CareType,
  dog: Dog,
  today: Day,
): Pick<CareFormValues, "type" | "title" | "intervalDays"> {
  const { preset } = intervalAdvice(type, dog, today);
  return {
    type,
    title: type === "custom" ? "" : CARE_NAMES[type],
    intervalDays: preset === null ? null : String(preset ?? ""),
  };
}

export function careFormDefaults(
  dog: Dog,
  status: CareStatus | undefined,
  startsOn: Day,
  today: Day,
): CareFormValues {
  if (!status)
    return {
      ...valuesForType("nail_trim", dog, today),
      nextDue: startsOn,
      time: DEFAULT_CARE_TIME,
      remind: true,
    };
  const { type, title, time, remind, intervalDays, nextDue } = status.item;
  return {
    type,
    title,
    time,
    remind,
    intervalDays: intervalDays === null ? null : String(intervalDays),
    nextDue: status.nextDue ?? nextDue,
  };
}

/** Says when a reminder will really come, if quiet hours move it. */
export function quietHoursNote(wanted: ClockTime, quiet: QuietHours): string | undefined {
  const { time, daysLater } = afterQuietHours(wanted, quiet);
  if (time === wanted) return undefined;
  return `In your quiet hours, so it comes at ${formatClock(time)}${daysLater ? " the next day" : ""}.`;
}
