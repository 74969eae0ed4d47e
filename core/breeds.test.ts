import { describe, expect, it } from "vitest";
import { z } from "zod";
import { breedDefaults, BREEDS, findBreed } from "./breeds";
import { BREED_FLAGS, COATS, ENERGIES, SIZES } from "./vocabulary";

const EXAMPLE_BY_TASK_KEY = {
  back_care: "dachshund",
  sniff_walk: "bloodhound",
  brain_game: "border-collie",
  fetch_game: "labrador-retriever",
  dig_game: "cairn-terrier",
  safe_sprint: "whippet",
  face_wipe: "maltese",
  beard_wipe: "standard-schnauzer",
  paw_check: "siberian-husky",
  manners_practice: "cane-corso",
  warmth_check: "italian-greyhound",
  alone_practice: "havanese",
};

const isUnique = (values: unknown[]): boolean => new Set(values).size === values.length;

describe("BREEDS", () => {
  it("holds 299 well-formed breeds", () => {
    const taskKey = z.enum(Object.keys(EXAMPLE_BY_TASK_KEY));
    const breed = z.strictObject({
      id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
      name: z.string().min(1),
      aliases: z.array(z.string().min(1)),
      size: z.enum(SIZES),
      coat: z.enum(COATS),
      energy: z.enum(ENERGIES),
      flags: z.array(z.enum(BREED_FLAGS)).refine(isUnique),
      suggestedTaskKeys: z.array(taskKey).min(1).max(3).refine(isUnique),
    });
    expect(z.array(breed).parse(BREEDS)).toHaveLength(299);
  });

  it("gives no id, name or alias to two breeds", () => {
    const names = BREEDS.flatMap(({ name, aliases }) => [name, ...aliases]);
    expect(BREEDS.map(({ id }) => id)).toSatisfy(isUnique);
    expect(names.map((name) => name.toLowerCase())).toSatisfy(isUnique);
  });

  it.each(Object.entries(EXAMPLE_BY_TASK_KEY))("suggests %s for a %s", (key, id) => {
    expect(findBreed(id)?.suggestedTaskKeys).toContain(key);
  });
});

describe("findBreed", () => {
  it("finds a breed by its id", () => {
    expect(findBreed("lowchen")?.name).toBe("Löwchen");
  });

  it.each(["", "Beagle", "dire-wolf", "constructor"])("finds nothing for %j", (id) => {
    expect(findBreed(id)).toBeUndefined();
  });
});

describe("breedDefaults", () => {
  it("gives one breed's own values", () => {
    expect(breedDefaults(["beagle"])).toEqual({
      size: "small",
      coat: "short",
      energy: "high",
      traits: ["floppy_ears", "easy_gainer"],
    });
  });

  it("is null when no id is known", () => {
    expect(breedDefaults([])).toBeNull();
    expect(breedDefaults(["dire-wolf"])).toBeNull();
  });

  it("ignores an unknown id beside a known one", () => {
    expect(breedDefaults(["dire-wolf", "pug"])).toEqual(breedDefaults(["pug"]));
  });

  it("gives a mix the larger size and the higher energy, in either order", () => {
    expect(breedDefaults(["mastiff", "beagle"])).toMatchObject({ size: "giant", energy: "high" });
    expect(breedDefaults(["beagle", "mastiff"])).toMatchObject({ size: "giant", energy: "high" });
  });

  it("gives a mix both breeds' flags, once each", () => {
    expect(breedDefaults(["beagle", "pug"])?.traits).toEqual([
      "floppy_ears",
      "easy_gainer",
      "brachycephalic",
      "skin_folds",
    ]);
  });

  it.each([
    ["beagle", "xoloitzcuintli", "hairless"],
    ["xoloitzcuintli", "samoyed", "double"],
    ["samoyed", "border-terrier", "wire"],
    ["border-terrier", "toy-poodle", "curly"],
    ["toy-poodle", "maltese", "long"],
  ])("gives %s with %s the coat that needs more care: %s", (first, second, coat) => {
    expect(breedDefaults([first, second])?.coat).toBe(coat);
    expect(breedDefaults([second, first])?.coat).toBe(coat);
  });

  it("sets the long coat trait without changing the breed", () => {
    expect(breedDefaults(["papillon"])?.traits).toEqual(["long_coat"]);
    expect(breedDefaults(["pug", "papillon"])?.traits).toContain("long_coat");
    expect(findBreed("papillon")?.flags).toEqual([]);
  });
});
