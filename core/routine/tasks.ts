import type { Day } from "../days";
import type { DogFile, RoutineTask } from "../records";
import { revisionOn } from "../revisions";
import { fittingTemplates, repeatOf, sourceOf, type TaskTemplate } from "./templates";

/** A task as it stood on one day. */
export interface Task {
  id: string;
  record: RoutineTask;
  /** Absent on the owner's own tasks. */
  template?: TaskTemplate;
  enabled: boolean;
  everyDays: number;
}

/** The record that any phone would generate for a template: the same id, and no choice made. */
const untouchedRecord = (dogId: string, template: TaskTemplate): RoutineTask => ({
  id: template.key,
  dogId,
  templateKey: template.key,
  slot: template.slot,
  enabled: true,
  source: sourceOf(template),
  title: null,
  reason: null,
  everyDays: null,
  addedOn: null,
  endedOn: null,
});

/** From the day something was added until the day before it was ended. */
export const existedOn = (
  { addedOn, endedOn }: Pick<RoutineTask, "addedOn" | "endedOn">,
  day: Day,
): boolean => (addedOn === null || addedOn <= day) && (endedOn === null || day < endedOn);

/** Every task that fitted the dog on `day`, hidden ones included. */
export function tasksOn(file: DogFile, day: Day): Task[] {
  const asTask = (record: RoutineTask, template?: TaskTemplate): Task => {
    const revisions = file.taskRevision.filter(({ taskId }) => taskId === record.id);
    const then = revisionOn(revisions, day) ?? record;
    const everyDays = template ? repeatOf(template) : (then.everyDays ?? 1);
    return { id: record.id, record, template, enabled: then.enabled, everyDays };
  };
  const profile = revisionOn(file.dogRevision, day) ?? file.dog;
  const fromTemplates = fittingTemplates(profile, day).map((template) => {
    const stored = file.routineTask.find(({ templateKey }) => templateKey === template.key);
    return asTask(stored ?? untouchedRecord(file.dog.id, template), template);
  });
  const own = file.routineTask.filter((task) => task.source === "user" && existedOn(task, day));
  return [...fromTemplates, ...own.map((record) => asTask(record))];
}
