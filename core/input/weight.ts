import { LIMITS, within } from "../limits";
import type { WeightUnit } from "../vocabulary";
import { possibleNumbers, tidy, type Reading } from "./number";

const KG_PER_LB = 0.45359237;

const TYPED_UNITS: [RegExp, number][] = [
  [/^(kgs?|kilos?|kilogram(me)?s?)$/, 1],
  [/^(lbs?|pounds?)$/, KG_PER_LB],
  [/^(g|gram(me)?s?)$/, 0.001],
  [/^(oz|ounces?)$/, KG_PER_LB / 16],
];

/** Kilograms, unrounded, or null when unreadable or out of range. A typed unit beats `unit`. */
export function parseWeight(text: string, unit: WeightUnit): number | null {
  const plain = tidy(text).replace(
    /^(\d+) ?(?:lbs?|pounds?),? ?(\d+) ?(?:oz|ounces?)$/,
    (_, pounds: string, ounces: string) => `${Number(pounds) * 16 + Number(ounces)} oz`,
  );
  const [, digits = "", typedUnit] = /^([\d.,/ ]+?) ?(?:([a-z]+)\.?)?$/.exec(plain) ?? [];
  const kgPerUnit = TYPED_UNITS.find(([pattern]) => pattern.test(typedUnit ?? unit))?.[1] ?? NaN;
  const weights = possibleNumbers(digits).map((amount) => amount * kgPerUnit);
  return weights.find((kg) => within(kg, LIMITS.weightKg)) ?? null;
}

export function readWeight(text: string, unit: WeightUnit): Reading<number> {
  const value = parseWeight(text, unit);
  const range = unit === "kg" ? "0.1 and 120 kg" : "0.3 and 264 lb";
  return value === null ? { problem: `Enter a weight between ${range}.` } : { value };
}

/** The number that the owner sees, to one decimal. */
export const weightIn = (kg: number, unit: WeightUnit): number =>
  Math.round((unit === "kg" ? kg : kg / KG_PER_LB) * 10) / 10;

export const describeWeight = (kg: number, unit: WeightUnit): string =>
  `${weightIn(kg, unit)} ${unit}`;
