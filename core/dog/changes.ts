import { create, edit, type Act, type Change } from "../changes";
import type { Dog, Fields } from "../records";
import { revise } from "../revisions";
import { logMeasurement } from "./measurements";

/** What the dog form asks for. */
export type DogDetails = Pick<
  Dog,
  | "name"
  | "birthDate"
  | "birthDateEstimated"
  | "sex"
  | "neutered"
  | "weightKg"
  | "breedIds"
  | "breedText"
  | "size"
  | "coat"
  | "energy"
  | "traits"
>;

export const newDog = (id: string, details: DogDetails, addedOn: string): Dog => ({
  ...details,
  id,
  dogId: id,
  addedOn,
  photoUri: null,
  kcalPerCup: null,
  kcalPerKg: null,
  dailyFood: null,
  specialDiet: false,
  vetName: null,
  vetPhone: null,
  outOfHoursPhone: null,
  poisonPhone: null,
  microchip: null,
});

const weighIn = (dogId: string, value: number, act: Act): Change =>
  logMeasurement(dogId, { type: "weight", date: act.day, value }, act);

export const addDog = ({ id, dogId, ...fields }: Dog, act: Act): Change[] => [
  create("dog", dogId, id, fields),
  weighIn(dogId, fields.weightKg, act),
];

/** Pass `weightKg` only when the owner gave a new one: it is logged as today's weight. */
export function editDog(dog: Dog, wanted: Partial<Fields<"dog">>, act: Act): Change[] {
  const { birthDate, size, coat, energy, traits, breedIds } = dog;
  const before = { birthDate, size, coat, energy, traits, breedIds, date: act.day };
  return [
    ...revise("dogRevision", dog, wanted, before),
    ...edit("dog", dog, wanted),
    ...(wanted.weightKg === undefined ? [] : [weighIn(dog.id, wanted.weightKg, act)]),
  ];
}
