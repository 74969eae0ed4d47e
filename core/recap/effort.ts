import type { Day } from "../days";
import type { DogFile } from "../records";
import { tasksOn, type Task } from "../routine/tasks";
import { repeatOf, TASK_TEMPLATES } from "../routine/templates";

export interface Effort {
  taskId: string;
  expected: number;
  /** Never more than `expected`. */
  done: number;
}

/** For a day that was ticked although the task no longer fitted, or had been removed. */
function usualRepeat(file: DogFile, taskId: string): number {
  const record = file.routineTask.find(({ id }) => id === taskId);
  const template = TASK_TEMPLATES.find(({ key }) => key === (record?.templateKey ?? taskId));
  return template ? repeatOf(template) : (record?.everyDays ?? 1);
}

/** For each task, expected is its days in force ÷ its repeat, rounded down. */
export function effortOver(file: DogFile, days: Day[], today: Day): Effort[] {
  const totals = new Map<string, { share: number; ticks: number }>();
  for (const day of days) {
    const idsIn = (records: { taskId: string; date: Day }[]): Set<string> =>
      new Set(records.filter(({ date }) => date === day).map(({ taskId }) => taskId));
    const [ticked, skipped] = [idsIn(file.completion), idsIn(file.skip)];
    const tasks = tasksOn(file, day);
    const wasAsked = ({ id, enabled }: Task): boolean =>
      enabled && !skipped.has(id) && day >= file.dog.addedOn && day < today;

    for (const id of new Set([...tasks.filter(wasAsked).map((task) => task.id), ...ticked])) {
      const everyDays = tasks.find((task) => task.id === id)?.everyDays ?? usualRepeat(file, id);
      const { share, ticks } = totals.get(id) ?? { share: 0, ticks: 0 };
      totals.set(id, { share: share + 1 / everyDays, ticks: ticks + Number(ticked.has(id)) });
    }
  }
  return [...totals].map(([taskId, { share, ticks }]) => {
    // Seven sevenths add up to a hair under one.
    const expected = Math.floor(share + 1e-9);
    return { taskId, expected, done: Math.min(ticks, expected) };
  });
}
