import {
  breedDefaults,
  newDog,
  plusDays,
  plusMonths,
  type Day,
  type Dog,
  type DogDetails,
} from "@wagday/core";
import { randomUUID } from "node:crypto";

type Sketch = Pick<DogDetails, "name" | "sex" | "weightKg" | "breedIds"> & {
  birthDate(addedOn: Day, today: Day): Day;
};

const SKETCHES: Sketch[] = [
  {
    name: "Maple",
    sex: "f",
    weightKg: 17.4,
    breedIds: ["golden-retriever"],
    birthDate: (addedOn) => plusDays(addedOn, -9 * 7),
  },
  {
    name: "Otis",
    sex: "m",
    weightKg: 8.1,
    breedIds: ["cavalier-king-charles-spaniel"],
    birthDate: (_, today) => plusMonths(today, -9 * 12 - 4),
  },
  {
    name: "Fig",
    sex: "f",
    weightKg: 12.3,
    breedIds: ["whippet"],
    birthDate: (addedOn) => plusMonths(addedOn, -14),
  },
];

export function sampleDog(index: number, addedOn: Day, today: Day): Dog {
  const { birthDate, name, ...sketch } = SKETCHES[index % SKETCHES.length]!;
  const details: DogDetails = {
    ...sketch,
    ...breedDefaults(sketch.breedIds)!,
    name: index < SKETCHES.length ? name : `${name} ${index}`,
    birthDate: birthDate(addedOn, today),
    birthDateEstimated: false,
    neutered: null,
    breedText: null,
  };
  return { ...newDog(randomUUID(), details, addedOn), kcalPerKg: 3800 };
}
