import type { Day } from "../days";
import { ageInWeeks, lifeStage } from "../dog/age";
import type { Dog } from "../records";
import type { Energy, Size } from "../vocabulary";

type ByEnergy = Record<Energy, number>;
const minutes = (low: number, medium: number, high: number): ByEnergy => ({ low, medium, high });

const ADULT: Record<Size, ByEnergy> = {
  toy: minutes(15, 20, 25),
  small: minutes(15, 25, 30),
  medium: minutes(20, 30, 45),
  large: minutes(25, 40, 50),
  giant: minutes(25, 30, 40),
};
const GROWING = minutes(15, 20, 20);
const GROWING_MEDIUM = minutes(20, 25, 30);
const FLAT_FACED_MOST = minutes(20, 25, 30);

function minutesForAge(dog: Dog, day: Day): number {
  const weeks = ageInWeeks(dog, day);
  if (weeks < 8) return 0;
  if (weeks < 18) return 10;
  if (weeks < 26) return 15;
  const stage = lifeStage(dog, day);
  if (stage === "puppy") return (dog.size === "medium" ? GROWING_MEDIUM : GROWING)[dog.energy];
  const adult = ADULT[dog.size][dog.energy];
  return stage === "adult" ? adult : 5 * Math.floor((adult * 0.75) / 5);
}

/** The length of each walk. The templates decide how many there are. */
export function walkMinutes(dog: Dog, day: Day): number {
  const most = dog.traits.includes("brachycephalic") ? FLAT_FACED_MOST[dog.energy] : Infinity;
  return Math.min(minutesForAge(dog, day), most);
}
