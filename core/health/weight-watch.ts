import { plusMonths, type Day } from "../days";
import { lifeStage } from "../dog/age";
import { measurementsOf } from "../dog/measurements";
import type { Dog, Measurement } from "../records";

const WORTH_TELLING = 0.1;

/** Double or half the last weight is more often the wrong unit than a real change. */
export const looksLikeOtherUnit = (weightKg: number, lastKg: number): boolean =>
  weightKg >= lastKg * 2 || weightKg <= lastKg / 2;

/** One calm note, when an adult's latest weight is 10% from any in the six months before it. */
export function weightChangeNote(dog: Dog, measurements: Measurement[], today: Day): string | null {
  const weights = measurementsOf(measurements, "weight").filter(
    ({ date }) => lifeStage(dog, date) !== "puppy",
  );
  const latest = weights.at(-1);
  if (!latest || latest.date < plusMonths(today, -6)) return null;
  const [change = 0] = weights
    .filter(({ date }) => date >= plusMonths(latest.date, -6) && date < latest.date)
    .map(({ value }) => latest.value / value - 1)
    .sort((a, b) => Math.abs(b) - Math.abs(a));
  if (Math.abs(change) < WORTH_TELLING - 1e-9) return null;
  const moved = `${change > 0 ? "up" : "down"} ${Math.round(Math.abs(change) * 100)}%`;
  return `${dog.name}’s weight is ${moved} within six months. It’s worth telling your vet.`;
}
