import { create, type Act, type Change } from "../changes";
import { byDate, compareText, type Day } from "../days";
import { readNumber, type Reading } from "../input/number";
import { describeWeight, readWeight } from "../input/weight";
import { LIMITS, within, type Range } from "../limits";
import type { DogFile, Fields, Measurement } from "../records";
import type { Measure, WeightUnit } from "../vocabulary";

export const USUAL_BREATHS_MAX = 30;
const URGENT_BREATHS = 40;

export const MEASURE_NAMES: Record<Measure, string> = {
  weight: "Weight",
  breaths: "Resting breaths",
  shape: "Body shape",
};

export const SHAPE_STEPS = [
  "Very thin: ribs, spine and hips show from a distance",
  "Thin: ribs and spine are easy to see, with no fat to feel",
  "Lean: ribs may show, with a very marked waist",
  "Ideal: ribs are easy to feel, with a clear waist",
  "Ideal: ribs are felt under a thin layer, and the tummy tucks up",
  "A little over: ribs need a light press, and the waist is faint",
  "Heavy: ribs are hard to feel, with hardly a waist",
  "Very heavy: ribs need a firm press, with no waist or tuck",
  "Far too heavy: thick fat over the chest, spine and tail",
];

const RANGES: Record<Measure, Range> = {
  weight: LIMITS.weightKg,
  breaths: LIMITS.breaths,
  shape: LIMITS.shape,
};

export const isPossible = (type: Measure, value: number): boolean =>
  within(value, RANGES[type]) && (type === "weight" || Number.isInteger(value));

export function readMeasure(type: Measure, text: string, units: WeightUnit): Reading<number> {
  if (type === "weight") return readWeight(text, units);
  if (type === "shape" && !text) return { problem: "Choose the step that is closest." };
  const reading = readNumber(text, RANGES[type], type);
  if ("problem" in reading || isPossible(type, reading.value)) return reading;
  return { problem: "Enter a whole number." };
}

/** Oldest first. */
export const measurementsOf = (measurements: Measurement[], type: Measure): Measurement[] =>
  measurements
    .filter((measurement) => measurement.type === type)
    .sort((a, b) => byDate(a, b) || compareText(a.createdAt, b.createdAt));

/** The latest-dated weight is the dog's weight, whichever phone logged it and whenever. */
export function currentWeight({ dog, measurement }: DogFile): { weightKg: number; date: Day } {
  const latest = measurementsOf(measurement, "weight").at(-1);
  return { weightKg: latest?.value ?? dog.weightKg, date: latest?.date ?? dog.addedOn };
}

export function describeValue(type: Measure, value: number, units: WeightUnit): string {
  if (type === "weight") return describeWeight(value, units);
  return type === "breaths" ? `${value} breaths a minute` : `${value} of 9`;
}

export function breathAdvice(perMinute: number): { title: string; text: string } | null {
  if (perMinute <= USUAL_BREATHS_MAX) return null;
  const recount =
    perMinute > URGENT_BREATHS
      ? "It’s above 40. Count again in 10 minutes, and if it is still over 40, phone your vet now."
      : "It’s above 30. Count again within an hour, and if it is still high, phone within a day.";
  return {
    title: "One to mention to your vet.",
    text: `${recount} If breathing looks hard, call now and don’t recount.`,
  };
}

/** A few words for a value outside the usual range. */
export function valueFlag(type: Measure, value: number): string | undefined {
  if (type === "breaths") return breathAdvice(value)?.title;
  return type === "shape" && (value <= 3 || value >= 7)
    ? "Worth asking your vet about portions."
    : undefined;
}

export const logMeasurement = (
  dogId: string,
  logged: Pick<Fields<"measurement">, "type" | "date" | "value">,
  act: Act,
  id = act.newId(),
): Change => create("measurement", dogId, id, { ...logged, createdAt: act.instant, by: null });
