import type { Day } from "../days";
import { ageInWeeks, lifeStage } from "../dog/age";
import type { Dog } from "../records";
import type { CareType } from "../vocabulary";

export const CARE_NAMES: Record<CareType, string> = {
  nail_trim: "Nail trim",
  flea_tick: "Flea and tick",
  heartworm: "Heartworm",
  bath: "Bath",
  grooming: "Grooming",
  vet_visit: "Vet visit",
  custom: "Custom",
};

export const DEFAULT_CARE_TIME = "09:00";

/** Care that must not be given twice. */
export const isTreatment = (type: CareType): boolean =>
  type === "flea_tick" || type === "heartworm";

export interface IntervalAdvice {
  /** Null is no repeat. Absent where only the product's label can say. */
  preset?: number | null;
  usual: number[];
  why: string;
}

const preset = (days: number, why: string): IntervalAdvice => ({
  preset: days,
  usual: [days],
  why,
});

function groomingAdvice({ coat, traits, name }: Dog): IntervalAdvice {
  if (coat === "wire")
    return preset(56, `${name}’s wiry coat does well stripped or clipped every 56 days.`);
  if (coat === "long" || coat === "curly" || traits.includes("long_coat")) {
    return preset(
      42,
      `${name}’s ${coat === "curly" ? coat : "long"} coat mats without a groom every 42 days.`,
    );
  }
  return preset(84, `Routine care does most of the work for ${name}, so now and then is plenty.`);
}

function checkUpAdvice(dog: Dog, today: Day): IntervalAdvice {
  if (ageInWeeks(dog, today) < 16)
    return preset(28, "Young puppies see the vet about every 28 days.");
  return lifeStage(dog, today) === "senior"
    ? preset(182, `Two check-ups a year suit a senior like ${dog.name}.`)
    : preset(365, `One check-up a year suits a dog of ${dog.name}’s age.`);
}

export function intervalAdvice(type: CareType, dog: Dog, today: Day): IntervalAdvice {
  if (ageInWeeks(dog, today) < 8 && (type === "bath" || isTreatment(type))) {
    return { usual: [], why: "Under 8 weeks, use no baths or parasite products without a vet." };
  }
  switch (type) {
    case "nail_trim":
      return preset(21, `A little every 21 days keeps ${dog.name}’s nails short and comfortable.`);
    case "flea_tick":
      return { usual: [30, 84], why: "Products differ. Use the interval on the label." };
    case "heartworm":
      return {
        usual: [30, 180, 365],
        why: "Use the interval on the label. If there has never been a dose, or you don’t know when the last was, phone your vet first.",
      };
    case "bath":
      return dog.coat === "hairless"
        ? preset(7, "Bare skin needs a wash every 7 days.")
        : preset(42, `About every 42 days suits a ${dog.coat} coat.`);
    case "grooming":
      return groomingAdvice(dog);
    case "vet_visit":
      return checkUpAdvice(dog, today);
    case "custom":
      return { preset: null, usual: [7, 30], why: "Any interval that suits you, or none." };
  }
}
