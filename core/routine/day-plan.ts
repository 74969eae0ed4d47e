import { plusDays, type Day } from "../days";
import type { Completion, DogFile } from "../records";
import { portionFor, type Portion } from "./portions";
import { tasksOn, type Task } from "./tasks";
import { taskWriter, type TaskText } from "./wording";

export type TaskState = "open" | "done" | "skipped" | "upcoming" | "hidden";

export interface PlannedTask extends Task, TaskText {
  state: TaskState;
  /** One for each person who ticked it. The task counts once. */
  completions: Completion[];
  /** When a task that rests between repeats comes back. */
  returnsOn: Day | null;
  portion: Portion | null;
}

/** The routine as Today shows it. */
export function planDay(file: DogFile, day: Day): PlannedTask[] {
  const write = taskWriter(file.dog, day);
  return tasksOn(file, day).map((task) => {
    const history = file.completion.filter(({ taskId }) => taskId === task.id);
    const completions = history.filter(({ date }) => date === day);
    const lastDone = history.reduce(
      (last, { date }) => (date < day && date > last ? date : last),
      "",
    );
    const dueOn = lastDone ? plusDays(lastDone, task.everyDays) : day;

    const stateOf = (): TaskState => {
      if (!task.enabled) return "hidden";
      if (completions.length > 0) return "done";
      if (dueOn > day) return "upcoming";
      const skipped = file.skip.some(({ taskId, date }) => taskId === task.id && date === day);
      return skipped ? "skipped" : "open";
    };
    return {
      ...task,
      ...write(task),
      state: stateOf(),
      completions,
      returnsOn: dueOn > day ? dueOn : null,
      portion: task.template?.category === "meal" ? portionFor(file, task.template.key, day) : null,
    };
  });
}
