import {
  categoryOf,
  changeTask,
  daysBetween,
  describeValue,
  edit,
  LIMITS,
  logMeasurement,
  planDay,
  remove,
  shortTitle,
  tickNote,
  tickTask,
  valueFlag,
  type Day,
  type DogFile,
  type Household,
  type Measure,
  type Measurement,
  type PlannedTask,
  type TaskCategory,
} from "@wagday/core";
import { showNote, type ShortNote } from "@/lib/notes";
import { actNow } from "@/lib/now";
import { creditLine, myDeeds, saveDeed, undoDeeds } from "./deeds";
import { useRecords } from "./records";
import { save } from "./saving";

const VERBS: Record<TaskCategory, string> = {
  meal: "Fed",
  walk: "Walked",
  care: "Done",
  health: "Done",
};

// It starts anywhere, so that each morning's first note isn't the same one.
let noteTurn = Math.floor(Math.random() * 100);

/** Plain, since a cheerful note could sit beside a number that needs a vet. */
function valueNote(type: Measure, value: number): ShortNote {
  const text = valueFlag(type, value);
  return {
    title: `Saved: ${describeValue(type, value, useRecords.getState().user.units)}.`,
    text,
    isTrouble: !!text,
  };
}

/** A value replaces the owner's own plain tick of that day. */
export function tick(
  file: Household,
  task: PlannedTask,
  day: Day,
  value: number | null = null,
): Promise<boolean> {
  const replaced = myDeeds(file, task.completions).map((completion) =>
    remove("completion", completion),
  );
  const measure = task.template?.measure;
  const note =
    measure && value !== null
      ? valueNote(measure, value)
      : {
          title: `${shortTitle(task)}: done.`,
          text: tickNote(file.dog, categoryOf(task), (noteTurn += 1)),
        };
  return saveDeed([...replaced, ...tickTask(task, day, actNow(), value)], note);
}

/** Logs a weight, breath count or shape score, and ticks the task that asks for one. */
export function logValue(
  file: DogFile,
  logged: Pick<Measurement, "type" | "date" | "value">,
): Promise<boolean> {
  const task = planDay(file, logged.date).find(
    ({ template, enabled }) => enabled && template?.measure === logged.type,
  );
  const canTick = daysBetween(logged.date, actNow().day) <= LIMITS.fillInDays;
  if (task && canTick) return tick(file, task, logged.date, logged.value);
  return saveDeed(
    [logMeasurement(file.dog.id, logged, actNow())],
    valueNote(logged.type, logged.value),
  );
}

export const toggleTick = (file: Household, task: PlannedTask, day: Day): Promise<unknown> =>
  task.state === "done" ? undoDeeds(file, ["completion"], task.completions) : tick(file, task, day);

export const taskCredit = (file: Household, task: PlannedTask): string =>
  creditLine(VERBS[categoryOf(task)], task.completions, file);

export async function hideTask(file: DogFile, task: PlannedTask, today: Day): Promise<boolean> {
  const saved = await save(changeTask(file, task, { enabled: false }, today));
  const onUndo = (): unknown =>
    save(edit("routineTask", { ...task.record, enabled: false }, { enabled: true }));
  if (saved)
    showNote({
      title: `${shortTitle(task)}: hidden.`,
      text: "It’s listed at the foot of Today.",
      onUndo,
    });
  return saved;
}
