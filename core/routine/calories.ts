import type { Day } from "../days";
import { ageInWeeks, lifeStage, puppyWeeks } from "../dog/age";
import type { Dog } from "../records";

const EASY_GAINER = { low: 1.2, medium: 1.3, high: 1.4 };
const INTACT = { low: 1.6, medium: 1.7, high: 1.8 };
const NEUTERED = { low: 1.4, medium: 1.45, high: 1.6 };
const SENIOR = 1.4;

function grownFactor(dog: Dog, day: Day): number {
  if (dog.traits.includes("easy_gainer")) return EASY_GAINER[dog.energy];
  if (lifeStage(dog, day) === "senior") return SENIOR;
  // Unknown counts as neutered: the lower estimate is the safer start.
  return (dog.neutered === false ? INTACT : NEUTERED)[dog.energy];
}

function energyFactor(dog: Dog, day: Day): number {
  const weeks = ageInWeeks(dog, day);
  const grownAt = puppyWeeks(dog);
  if (weeks < 16) return 3;
  if (weeks < 26) return 3 - (weeks - 16) / 10;
  if (weeks < grownAt) return 2 - ((2 - grownFactor(dog, day)) * (weeks - 26)) / (grownAt - 26);
  return grownFactor(dog, day);
}

/** A starting estimate in kcal a day, or null where only a vet should say. */
export function dailyCalories(dog: Dog, weightKg: number, day: Day): number | null {
  if (dog.specialDiet || ageInWeeks(dog, day) < 8) return null;
  const restingEnergy = 70 * weightKg ** 0.75;
  return Math.round(restingEnergy * energyFactor(dog, day));
}
