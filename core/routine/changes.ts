import { create, edit, remove, type Act, type Change } from "../changes";
import type { Day } from "../days";
import { logMeasurement } from "../dog/measurements";
import type { DogFile, Fields, RoutineTask } from "../records";
import { revise } from "../revisions";
import { tasksOn, type Task } from "./tasks";

export type OwnTask = Pick<RoutineTask, "title" | "reason" | "slot" | "everyDays">;

const store = ({ id, dogId, ...fields }: RoutineTask): Change =>
  create("routineTask", dogId, id, fields);

const isStored = (file: DogFile, task: Task): boolean =>
  file.routineTask.some(({ id }) => id === task.id);

/** Adds the tasks that newly fit. It only ever creates, so it can't undo an owner's choice. */
export const rebuildRoutine = (file: DogFile, today: Day): Change[] =>
  tasksOn(file, today)
    .filter((task) => !isStored(file, task))
    .map(({ record }) => store(record));

/** The tasks that come from the dog's flags, traits and breeds, for the owner to choose from. */
export const suggestedTasks = (file: DogFile, today: Day): Task[] =>
  tasksOn(file, today).filter(
    ({ record, template }) =>
      record.source === "breed" ||
      template?.variants?.some(({ conditions }) =>
        conditions.traits?.every((trait) => file.dog.traits.includes(trait)),
      ),
  );

/** Moves, hides, brings back, rewords or ends a task, from today on. */
export function changeTask(
  file: DogFile,
  task: Task,
  wanted: Partial<Fields<"routineTask">>,
  today: Day,
): Change[] {
  const { record } = task;
  const before = {
    taskId: record.id,
    enabled: record.enabled,
    everyDays: record.everyDays,
    date: today,
  };
  return [
    ...(isStored(file, task) ? [] : [store(record)]),
    ...revise("taskRevision", record, wanted, before),
    ...edit("routineTask", record, wanted),
  ];
}

export const addOwnTask = (dogId: string, task: OwnTask, act: Act): Change =>
  create("routineTask", dogId, act.newId(), {
    ...task,
    templateKey: null,
    enabled: true,
    source: "user",
    addedOn: act.day,
    endedOn: null,
  });

/** A value also goes into the journal, as a measurement with the completion's id. */
export function tickTask(task: Task, date: Day, act: Act, value: number | null = null): Change[] {
  const { dogId } = task.record;
  const id = act.newId();
  const type = task.template?.measure;
  const tick = { taskId: task.id, date, value, createdAt: act.instant, by: null };
  return [
    create("completion", dogId, id, tick),
    ...(type && value !== null ? [logMeasurement(dogId, { type, date, value }, act, id)] : []),
  ];
}

export const skipTask = (task: Task, date: Day, act: Act): Change =>
  create("skip", task.record.dogId, act.newId(), { taskId: task.id, date });

export const unskipTask = (file: DogFile, task: Task, day: Day): Change[] =>
  file.skip
    .filter(({ taskId, date }) => taskId === task.id && date === day)
    .map((skip) => remove("skip", skip));
