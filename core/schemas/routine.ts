import { z } from "zod";
import { LIMITS } from "../limits";
import { MEASURES, SLOTS, TASK_SOURCES } from "../vocabulary";
import { by, day, instant, orNull, recordId, repeatDays, text, title } from "./fields";

export const routineTask = z.object({
  templateKey: orNull(recordId),
  slot: z.enum(SLOTS),
  enabled: z.boolean().default(true),
  source: z.enum(TASK_SOURCES),
  // The rest belongs to the owner's own tasks. A template's come from the template.
  title: orNull(title),
  reason: orNull(text(LIMITS.noteLength)),
  everyDays: orNull(repeatDays),
  addedOn: orNull(day),
  endedOn: orNull(day),
});

/** How a task stood before a change on `date`. */
export const taskRevision = routineTask
  .pick({ enabled: true, everyDays: true })
  .extend({ taskId: recordId, date: day });

const loggedValue = z.number().min(0).max(1000);

export const completion = z.object({
  taskId: recordId,
  date: day,
  value: orNull(loggedValue),
  createdAt: instant,
  by,
});

export const skip = z.object({ taskId: recordId, date: day });

export const badge = z.object({ days: z.int().min(1).max(366), date: day });

/** Weights are in kg. */
export const measurement = z.object({
  type: z.enum(MEASURES),
  date: day,
  value: loggedValue,
  createdAt: instant,
  by,
});
