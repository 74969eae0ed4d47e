import { changedFields, parseWeight } from "@wagday/core";
import { expect, test } from "vitest";
import { aFile, TODAY } from "../../../test/support/dogs";
import { afterBreedChange, dogForm } from "./dog-form";

test("55 lb stays 55 lb through 20 saves and switches of unit", () => {
  let file = aFile({ weightKg: parseWeight("55", "lb") });
  for (let save = 0; save < 20; save += 1) {
    const { schema, defaults } = dogForm(file, TODAY, save % 2 ? "lb" : "kg");
    file = { ...file, dog: { ...file.dog, ...schema.parse(defaults) } };
  }
  expect(file.dog.weightKg).toBe(parseWeight("55", "lb"));
  expect(dogForm(file, TODAY, "lb").defaults.weight).toBe("55");
});

test("an estimated age that is left alone changes nothing", () => {
  const { schema, defaults, before } = dogForm(
    aFile({ weeks: 230, birthDateEstimated: true }),
    TODAY,
    "kg",
  );
  expect(defaults.birth).toBe("about 4 years");
  expect(changedFields(before, schema.parse({ ...defaults, name: " Fig " }))).toEqual({
    name: "Fig",
  });
});

test("a change of breed keeps the owner's own choices, and drops the old breed's", () => {
  const labrador = aFile({ breedIds: ["labrador-retriever"] }).dog;
  const values = { ...labrador, energy: "low", traits: [...labrador.traits, "sensitive_skin"] };
  expect(afterBreedChange(values, ["beagle"])).toMatchObject({
    size: "small",
    energy: "low",
    traits: ["floppy_ears", "easy_gainer", "sensitive_skin"],
  });
  expect(afterBreedChange(values, []).traits).toEqual(["sensitive_skin"]);
});
