import { describe, expect, it } from "vitest";
import { searchBreeds } from "./breed-search";
import { BREEDS } from "./breeds";

const idsFor = (text: string): string[] => searchBreeds(text).map(({ id }) => id);

const FORGIVEN: Record<string, [text: string, id: string][]> = {
  "case, accents and punctuation": [
    ["  WHIPPET ", "whippet"],
    ["lowchen", "lowchen"],
    ["Bichón Frisé", "bichon-frise"],
    ["St. Bernard!", "saint-bernard"],
    ["G.S.D.", "german-shepherd-dog"],
    ["cirneco dell’etna", "cirneco-dell-etna"],
  ],
  "word order and spacing": [
    ["setter, irish", "irish-setter"],
    ["poodle toy", "toy-poodle"],
    ["grey hound", "greyhound"],
    ["golden doodle", "goldendoodle"],
    ["jackrussellterrier", "jack-russell-terrier"],
  ],
  nicknames: [
    ["lab", "labrador-retriever"],
    ["GSD", "german-shepherd-dog"],
    ["frenchie", "french-bulldog"],
    ["shitzu", "shih-tzu"],
  ],
  "half-typed words": [
    ["x", "xoloitzcuintli"],
    ["gold", "golden-retriever"],
    ["german s", "german-shepherd-dog"],
    ["french b", "french-bulldog"],
    ["bern mount", "bernese-mountain-dog"],
    ["bordercol", "border-collie"],
  ],
  typos: [
    ["labrdor", "labrador-retriever"],
    ["huskey", "siberian-husky"],
    ["bxoer", "boxer"],
    ["veagle", "beagle"],
    ["dashund", "dachshund"],
    ["rotwei", "rottweiler"],
  ],
  "other words": [
    ["beagle mix", "beagle"],
    ["beagle mi", "beagle"],
    ["Dachshund Smooth Coat", "dachshund"],
    ["my dog is a beagle", "beagle"],
    ["blue great dane", "great-dane"],
  ],
};

describe("searchBreeds", () => {
  describe.each(Object.entries(FORGIVEN))("forgives %s", (_, examples) => {
    it.each(examples)("%j puts %s first", (text, id) => {
      expect(idsFor(text)[0]).toBe(id);
    });
  });

  it("puts every breed first for its name and for each alias", () => {
    for (const { id, name, aliases } of BREEDS) {
      for (const text of [name, ...aliases]) expect(idsFor(text)[0], text).toBe(id);
    }
  });

  it("keeps every breed listed at each keystroke of its name", () => {
    for (const { id, name } of BREEDS) {
      for (let length = 1; length <= name.length; length++) {
        const text = name.slice(0, length);
        expect(idsFor(text), text).toContain(id);
      }
    }
  });

  it.each([
    ["Pit/Lab", ["labrador-retriever", "pit-bull-type"]],
    ["german shepherd x husky", ["german-shepherd-dog", "siberian-husky"]],
    ["poodle", ["miniature-poodle", "standard-poodle", "toy-poodle"]],
  ])("leads with every breed that %j names", (text, ids) => {
    expect(idsFor(text).slice(0, ids.length).sort()).toEqual(ids);
  });

  it("finds a word inside a longer one", () => {
    expect(idsFor("doodle")).toEqual(expect.arrayContaining(["goldendoodle", "labradoodle"]));
  });

  it("does not take a word that fits for a typo", () => {
    expect(idsFor("gold")).not.toContain("old-english-sheepdog");
  });

  it("lists a breed once, however many of its names match", () => {
    expect(idsFor("lab")).toEqual(["labrador-retriever", "labradoodle"]);
  });

  it.each(["", " \t\n"])("lists every breed alphabetically for %j", (text) => {
    const names = BREEDS.map(({ name }) => name).sort(new Intl.Collator("en").compare);
    expect(searchBreeds(text).map(({ name }) => name)).toEqual(names);
  });

  it("lets the caller change the list that it gets", () => {
    searchBreeds("").pop();
    expect(searchBreeds("")).toHaveLength(BREEDS.length);
  });

  it.each(["qwerty", "zzz a", "12345", "(.*)[", "🐕", "not sure", "mixed breed", "constructor"])(
    "finds nothing for %j",
    (text) => {
      expect(idsFor(text)).toEqual([]);
    },
  );

  it("reads only the start of a long paste", () => {
    expect(idsFor(`samoyed ${"zzzz ".repeat(200_000)} beagle`)).toEqual(["samoyed"]);
    expect(idsFor("z".repeat(1_000_000))).toEqual([]);
  });
});
