import { daysBetween, monthsBetween, plusDays, plusMonths, type Day } from "../days";
import type { Dog } from "../records";
import { countOf } from "../words";

export type LifeStage = "puppy" | "adult" | "senior";
type Growing = Pick<Dog, "birthDate" | "size">;

/** Completed weeks. */
export const ageInWeeks = (dog: Pick<Dog, "birthDate">, day: Day): number =>
  Math.max(0, Math.floor(daysBetween(dog.birthDate, day) / 7));

export const isBigBreed = (dog: Pick<Dog, "size">): boolean =>
  dog.size === "large" || dog.size === "giant";

export const puppyWeeks = (dog: Pick<Dog, "size">): number => (isBigBreed(dog) ? 78 : 52);

export const dayAtWeeks = (dog: Growing, weeks: number): Day => plusDays(dog.birthDate, weeks * 7);

export const seniorFrom = (dog: Growing): Day =>
  plusMonths(dog.birthDate, 12 * (dog.size === "giant" ? 6 : 7));

export function lifeStage(dog: Growing, day: Day): LifeStage {
  if (ageInWeeks(dog, day) < puppyWeeks(dog)) return "puppy";
  return day < seniorFrom(dog) ? "adult" : "senior";
}

/** "14 weeks", "9 months", "about 4 years". */
export function describeAge(dog: Pick<Dog, "birthDate" | "birthDateEstimated">, day: Day): string {
  const weeks = ageInWeeks(dog, day);
  if (weeks === 0) return "under a week";
  const about = dog.birthDateEstimated ? "about " : "";
  if (weeks < 26) return about + countOf(weeks, "week");
  // A week of slack, or a dog entered today as "9 years" would be "about 8" on yesterday's page.
  const months = Math.max(6, monthsBetween(dog.birthDate, about ? plusDays(day, 7) : day));
  return (
    about + (months < 24 ? countOf(months, "month") : countOf(Math.floor(months / 12), "year"))
  );
}
