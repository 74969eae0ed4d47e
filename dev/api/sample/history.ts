import {
  create,
  daysBetween,
  emptyFile,
  lifeStage,
  logMeasurement,
  plusDays,
  rebuildRoutine,
  tasksOn,
  tickTask,
  type Act,
  type Change,
  type Day,
  type Dog,
  type Measure,
  type Slot,
} from "@wagday/core";
import { randomUUID } from "node:crypto";

const TIMES: Record<Slot, string> = { morning: "07:42", midday: "12:31", evening: "18:10" };

export const actOn = (day: Day, time = "09:10"): Act => ({
  day,
  time,
  instant: `${day}T${time}:00.000Z`,
  timeZone: "UTC",
  newId: randomUUID,
});

function valueOn(dog: Dog, measure: Measure, daysAgo: number, today: Day): number {
  if (measure === "breaths") return 20 + (daysAgo % 5);
  if (measure === "shape") return daysAgo % 4 === 0 ? 6 : 5;
  const grown = lifeStage(dog, today) === "puppy" ? 1 - daysAgo / 140 : 1 + (daysAgo % 4) / 100;
  return Math.round(dog.weightKg * Math.max(grown, 0.3) * 10) / 10;
}

/** A kept-up but human routine over `days`, which end yesterday: the odd task and day are missed. */
export function routineHistory(dog: Dog, days: Day[], today: Day): Change[] {
  const file = emptyFile(dog);
  const changes = [create("dog", dog.id, dog.id, dog), ...rebuildRoutine(file, today)];
  const lastDone = new Map<string, Day>();
  for (const day of days) {
    const daysAgo = daysBetween(day, today);
    if (daysAgo % 30 === 3 && lifeStage(dog, day) !== "puppy") {
      changes.push(
        logMeasurement(
          dog.id,
          { type: "weight", date: day, value: valueOn(dog, "weight", daysAgo, today) },
          actOn(day),
        ),
      );
    }
    // The last gap is a week back, so that today's first tick earns the 7-day badge.
    if (daysAgo % 23 === 7) continue;
    for (const [index, task] of tasksOn(file, day).entries()) {
      const isResting = daysBetween(lastDone.get(task.id) ?? dog.birthDate, day) < task.everyDays;
      const isMissed = task.template?.category !== "meal" && (daysAgo + index * 3) % 7 === 0;
      if (isResting || isMissed) continue;
      const measure = task.template?.measure;
      const value = measure ? valueOn(dog, measure, daysAgo, today) : null;
      changes.push(...tickTask(task, day, actOn(day, TIMES[task.record.slot]), value));
      lastDone.set(task.id, day);
    }
  }
  if (days.length > 4)
    changes.push(create("badge", dog.id, "shown", { days: 3, date: plusDays(today, -4) }));
  return changes;
}
