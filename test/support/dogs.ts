import { breedDefaults, emptyFile, newDog, plusDays } from "@wagday/core";
import { randomUUID } from "node:crypto";

export { actOn } from "../../dev/api/sample/history";

export const TODAY = "2027-03-10";

export const DOG_DETAILS = {
  name: "Maple",
  birthDate: "2023-03-01",
  birthDateEstimated: false,
  sex: "f",
  neutered: null,
  weightKg: 10,
  breedIds: [],
  breedText: null,
  size: "medium",
  coat: "short",
  energy: "medium",
  traits: [],
};

/** A dog added on TODAY. `weeks` is its age then. */
export function aDog({ weeks = 210, breedIds = [], ...rest } = {}) {
  const details = {
    ...DOG_DETAILS,
    birthDate: plusDays(TODAY, -7 * weeks),
    breedIds,
    ...breedDefaults(breedIds),
  };
  return { ...newDog(randomUUID(), details, TODAY), ...rest };
}

export const aFile = (dog) => emptyFile(aDog(dog));

/** The file after the changes, by the sync rules. */
export function after(file, ...changes) {
  return changes.flat().reduce((held, { op, kind, dogId, recordId: id, fields }) => {
    if (kind === "dog") return { ...held, dog: { ...held.dog, ...fields } };
    const records = held[kind];
    const next = {
      create: () =>
        records.some((record) => record.id === id)
          ? records
          : [...records, { ...fields, id, dogId }],
      edit: () => records.map((record) => (record.id === id ? { ...record, ...fields } : record)),
      delete: () => records.filter((record) => record.id !== id),
    };
    return { ...held, [kind]: next[op]() };
  }, file);
}
