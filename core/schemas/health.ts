import { z } from "zod";
import { LIMITS } from "../limits";
import { NOTE_TYPES } from "../vocabulary";
import {
  by,
  clockTime,
  day,
  instant,
  orNull,
  photoUri,
  recordId,
  repeatDays,
  text,
} from "./fields";

const name = text(LIMITS.titleLength).min(1, "Enter its name.");

export const medicine = z.object({
  name,
  /** The vet's words, as the owner typed them. Wagday never suggests a dose. */
  instructions: text(LIMITS.noteLength).default(""),
  purpose: text(LIMITS.titleLength).default(""),
  times: z
    .array(clockTime)
    .min(1)
    .max(LIMITS.dosesPerDay, `A medicine can have up to ${LIMITS.dosesPerDay} times a day.`)
    .refine((times) => new Set(times).size === times.length, "Two of these times are the same."),
  everyDays: repeatDays,
  startsOn: day,
  /** The dose day from which a changed repeat counts. Otherwise it counts from the start. */
  countsFrom: orNull(day),
  /** The last day with doses. */
  endsOn: orNull(day),
  createdAt: instant,
});

/** A medicine's schedule before a change on `date`. */
export const medicineRevision = medicine
  .pick({ times: true, everyDays: true, startsOn: true, countsFrom: true, endsOn: true })
  .extend({ medicineId: recordId, date: day });

export const dose = z.object({
  medicineId: recordId,
  date: day,
  time: clockTime,
  status: z.enum(["given", "skipped"]),
  createdAt: instant,
  by,
});

export const vaccine = z.object({
  name,
  date: day,
  /** The calendar item for the next one. */
  nextItemId: orNull(recordId),
  createdAt: instant,
});

export const note = z.object({
  type: z.enum(NOTE_TYPES),
  date: day,
  text: text(LIMITS.noteLength).min(1, "Write a few words."),
  /** For a symptom or illness that isn't over. */
  ongoing: z.boolean().default(false),
  photoUri,
  createdAt: instant,
  by,
});
