import { daysBetween, type Day } from "../days";
import { ageInWeeks, lifeStage } from "../dog/age";
import { currentWeight } from "../dog/measurements";
import type { Dog, DogFile } from "../records";
import type { FoodUnit } from "../vocabulary";
import { withCommas } from "../words";
import { dailyCalories } from "./calories";

export const BAG_IS_AUTHORITY = "Check your food bag's feeding guide; it is the authority.";
const SMALL_MEAL_KEY = "fourth_meal";
const EIGHTHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"];

export interface Portion {
  /** "About 95 g", or what stands in its place when there is no safe figure. */
  portionText: string;
  detail: string;
  /** What the owner can give to get a figure back. */
  needs?: "weight" | "amount" | "vet";
}

export function mealsPerDay(dog: Dog, day: Day): number {
  const weeks = ageInWeeks(dog, day);
  if (weeks < 16) return 4;
  return weeks < 26 ? 3 : 2;
}

function shareOfDay(mealKey: string, meals: number): number {
  if (meals < 4) return 1 / meals;
  return mealKey === SMALL_MEAL_KEY ? 0.1 : 0.3;
}

function describeFood(amount: number, unit: FoodUnit | "kcal"): string {
  if (unit !== "cup") return `${withCommas(Math.max(1, Math.round(amount)))} ${unit}`;
  // Rounding a toy dog's meal to eighths of a cup could nearly double it.
  if (amount < 0.25) return `${Math.max(1, Math.round(amount * 48))} tsp`;
  const eighths = Math.round(amount * 8);
  return `${Math.floor(eighths / 8) || ""}${EIGHTHS[eighths % 8]} ${eighths > 8 ? "cups" : "cup"}`;
}

/** A figure taken while the dog was growing soon underfeeds, even once the dog is grown. */
function isOutgrown(dog: Dog, takenOn: Day, day: Day): boolean {
  const freshDays = ageInWeeks(dog, day) < 26 ? 14 : 30;
  return lifeStage(dog, takenOn) === "puppy" && daysBetween(takenOn, day) > freshDays;
}

export function portionFor(file: DogFile, mealKey: string, day: Day): Portion {
  const { dog } = file;
  const meals = mealsPerDay(dog, day);
  const split = (daily: number, unit: FoodUnit | "kcal"): Portion => ({
    portionText: `About ${describeFood(daily * shareOfDay(mealKey, meals), unit)}`,
    detail: `of ${describeFood(daily, unit)} a day, over ${meals} meals`,
  });

  const tooYoungForBag = ageInWeeks(dog, day) < 8 && !dog.specialDiet;
  if (dog.dailyFood && !tooYoungForBag) {
    const { amount, unit, date } = dog.dailyFood;
    if (!isOutgrown(dog, date, day)) return split(amount, unit);
    const detail = `${dog.name} has grown since you entered the last one.`;
    return { portionText: "Time for a new daily amount", detail, needs: "amount" };
  }

  const weight = currentWeight(file);
  const kcal = dailyCalories(dog, weight.weightKg, day);
  if (kcal === null) {
    const detail = dog.specialDiet
      ? "On a special diet, Wagday shows only the amount that you enter."
      : `Under 8 weeks, ${dog.name} is too young for an estimate.`;
    return { portionText: "Ask your vet", detail, needs: "vet" };
  }
  if (isOutgrown(dog, weight.date, day)) {
    const detail = `${dog.name} has grown, and an old weight would give too small a meal.`;
    return { portionText: "Time for a new weight", detail, needs: "weight" };
  }
  if (dog.kcalPerKg) return split((kcal * 1000) / dog.kcalPerKg, "g");
  return dog.kcalPerCup ? split(kcal / dog.kcalPerCup, "cup") : split(kcal, "kcal");
}
