import { findBreed } from "../breeds";
import notes from "../data/tick-notes.json";
import type { Day } from "../days";
import { describeAge } from "../dog/age";
import type { Dog } from "../records";
import { fillIn, PRONOUNS } from "../words";
import { mealsPerDay } from "./portions";
import type { Task } from "./tasks";
import { fittingCautions, type TaskCategory } from "./templates";
import { walkMinutes } from "./walks";

export interface TaskText {
  title: string;
  reason: string;
  steps: string[];
}

const MEAL_COUNTS = ["", "", "two", "three", "four"];
const TEMPERAMENTS = { low: "laid-back", medium: "steady", high: "lively" };

/** "a Beagle" or "part Beagle": the breed that calls for this task. */
function breedBehind(dog: Dog, key: string): string {
  const breed = dog.breedIds.map(findBreed).find((each) => each?.suggestedTaskKeys.includes(key));
  if (!breed) return "";
  if (dog.breedIds.length > 1 || dog.breedText) return `part ${breed.name}`;
  return `${/^(?!Eu)[AEIOU]/.test(breed.name) ? "an" : "a"} ${breed.name}`;
}

const wordsFor = (dog: Dog, day: Day): Record<string, string> => ({
  ...PRONOUNS[dog.sex],
  name: dog.name,
  age: describeAge(dog, day),
  size: dog.size === "medium" || dog.size === "toy" ? `${dog.size}-sized` : dog.size,
  temperament: TEMPERAMENTS[dog.energy],
  minutes: String(walkMinutes(dog, day)),
  meals: MEAL_COUNTS[mealsPerDay(dog, day)] ?? "",
});

/** Gives a function that words any task for this dog on this day. */
export function taskWriter(dog: Dog, day: Day): (task: Task) => TaskText {
  const dogWords = wordsFor(dog, day);
  return ({ template, record }) => {
    if (!template) {
      const reason = record.reason || `Something you chose for ${dog.name}.`;
      return { title: record.title ?? "Your own task", reason, steps: [] };
    }
    const words = { ...dogWords, breed: breedBehind(dog, template.key) };
    return {
      title: fillIn(template.title, words),
      reason: fillIn(template.reason, words),
      steps: template.steps.map((step) => fillIn(step, words)),
    };
  };
}

export const cautionsFor = (dog: Dog, task: Task, day: Day): string[] =>
  fittingCautions(dog, task.template?.key ?? "", day).map((text) =>
    fillIn(text, wordsFor(dog, day)),
  );

/** "Morning walk", without its minutes. The owner's own titles stay whole. */
export const shortTitle = ({ template, title }: Task & TaskText): string =>
  template ? title.replace(/,.*/, "") : title;

export const categoryOf = (task: Task): TaskCategory => task.template?.category ?? "care";

/** A short note for a tick. Consecutive values of `turn` never give the same one. */
export function tickNote(dog: Dog, category: TaskCategory, turn: number): string {
  const choices = notes[category];
  return fillIn(choices[turn % choices.length] ?? "", { ...PRONOUNS[dog.sex], name: dog.name });
}
