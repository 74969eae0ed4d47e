import {
  breedDefaults,
  changedFields,
  currentWeight,
  describeAge,
  readBirth,
  readWeight,
  spellDay,
  TRAITS,
  weightIn,
  type Birth,
  type Day,
  type DogDetails,
  type DogFile,
  type Reading,
  type WeightUnit,
} from "@wagday/core";
import { RECORD_SCHEMAS, typed } from "@wagday/core/schemas";
import type { z } from "zod";

type Chosen = Omit<DogDetails, keyof Birth | "weightKg">;
export type DogFormValues = Chosen & { birth: string; weight: string };

export interface DogForm {
  schema: z.ZodType<DogDetails, DogFormValues>;
  defaults: Partial<DogFormValues>;
  /** The details as they were when the form opened. */
  before?: DogDetails;
  readBirth(text: string): Reading<Birth>;
}

const BLANK = {
  name: "",
  birth: "",
  weight: "",
  neutered: null,
  breedIds: [],
  breedText: null,
  traits: [],
};
const chosenFields = RECORD_SCHEMAS.dog
  .pick({
    name: true,
    sex: true,
    neutered: true,
    breedIds: true,
    breedText: true,
    size: true,
    coat: true,
    energy: true,
    traits: true,
  })
  .required();

/** Text that the owner leaves alone keeps its exact value, so saving again never makes it drift. */
export function dogForm(file: DogFile | undefined, today: Day, units: WeightUnit): DogForm {
  const before = file && { ...file.dog, weightKg: currentWeight(file).weightKg };
  const defaults = before
    ? {
        ...chosenFields.parse(before),
        birth: before.birthDateEstimated ? describeAge(before, today) : spellDay(before.birthDate),
        weight: String(weightIn(before.weightKg, units)),
      }
    : BLANK;
  const birthIn = (text: string): Reading<Birth> =>
    before && text === defaults.birth
      ? { value: { birthDate: before.birthDate, birthDateEstimated: before.birthDateEstimated } }
      : readBirth(text, today);
  const weightKgIn = (text: string): Reading<number> =>
    before && text === defaults.weight ? { value: before.weightKg } : readWeight(text, units);

  const schema = chosenFields
    .extend({ birth: typed(birthIn), weight: typed(weightKgIn) })
    .transform(({ birth, weight, ...chosen }) => ({ ...chosen, ...birth, weightKg: weight }));
  return { schema, defaults, before, readBirth: birthIn };
}

/** What a change of breed fills in. Whatever the owner chose over the last breed's values stays. */
export function afterBreedChange(
  values: DogFormValues,
  breedIds: string[],
): Partial<DogFormValues> {
  const [old, next] = [breedDefaults(values.breedIds), breedDefaults(breedIds)];
  const traits = TRAITS.filter((trait) => {
    const has = values.traits.includes(trait);
    return has === !!old?.traits.includes(trait) ? next?.traits.includes(trait) : has;
  });
  const { size, coat, energy } = values;
  return { ...next, ...(old && changedFields(old, { size, coat, energy })), traits };
}
