import {
  categoryOf,
  logMeasurement,
  planDay,
  remove,
  shortTitle,
  tickNote,
  tickTask,
  type Day,
  type DogFile,
  type Measurement,
  type PlannedTask,
  type TaskCategory,
} from "@wagday/core";
import { actNow } from "@/lib/now";
import { creditLine, myDeeds, saveDeed, undoDeeds } from "./deeds";

const VERBS: Record<TaskCategory, string> = {
  meal: "Fed",
  walk: "Walked",
  care: "Done",
  health: "Done",
};

// It starts anywhere, so that each morning's first note isn't the same one.
let noteTurn = Math.floor(Math.random() * 100);

/** A value replaces the owner's own plain tick of that day. */
export function tick(
  file: DogFile,
  task: PlannedTask,
  day: Day,
  value: number | null = null,
): Promise<boolean> {
  const replaced = myDeeds(file, task.completions).map((completion) =>
    remove("completion", completion),
  );
  return saveDeed([...replaced, ...tickTask(task, day, actNow(), value)], {
    title: `${shortTitle(task)}: done.`,
    text: tickNote(file.dog, categoryOf(task), (noteTurn += 1)),
  });
}

/** Logs a weight, breath count or shape score, and ticks the task that asks for one. */
export function logValue(
  file: DogFile,
  logged: Pick<Measurement, "type" | "date" | "value">,
): Promise<boolean> {
  const task = planDay(file, logged.date).find(
    ({ template, enabled }) => enabled && template?.measure === logged.type,
  );
  if (task) return tick(file, task, logged.date, logged.value);
  return saveDeed([logMeasurement(file.dog.id, logged, actNow())], {
    title: `Saved for ${file.dog.name}.`,
  });
}

export const toggleTick = (file: DogFile, task: PlannedTask, day: Day): Promise<unknown> =>
  task.state === "done" ? undoDeeds(file, "completion", task.completions) : tick(file, task, day);

export const taskCredit = (file: DogFile, task: PlannedTask): string =>
  creditLine(VERBS[categoryOf(task)], task.completions, file);
