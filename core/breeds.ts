import breedRows from "./data/breeds.json";
import { ENERGIES, SIZES } from "./vocabulary";
import type { BreedFlag, Coat, Energy, Size, Trait } from "./vocabulary";

export interface Breed {
  id: string;
  name: string;
  /** Nicknames and other registries' names. */
  aliases: string[];
  size: Size;
  coat: Coat;
  energy: Energy;
  flags: BreedFlag[];
  /** Typical care that no flag covers, such as back care for a Dachshund. */
  suggestedTaskKeys: string[];
}

export interface BreedDefaults {
  size: Size;
  coat: Coat;
  energy: Energy;
  traits: Trait[];
}

// The tests check the file against the vocabulary, so that start-up does not have to.
export const BREEDS = breedRows as Breed[];

/** From the least grooming to the most. */
const COATS_BY_CARE: readonly Coat[] = ["short", "hairless", "double", "wire", "curly", "long"];

export function findBreed(id: string): Breed | undefined {
  return BREEDS.find((breed) => breed.id === id);
}

/** What a breed, or a mix of breeds, pre-fills in a dog's profile. Null when no id is known. */
export function breedDefaults(ids: string[]): BreedDefaults | null {
  const breeds = ids.flatMap((id) => findBreed(id) ?? []);
  if (breeds.length === 0) return null;

  const size = breeds.map((breed) => breed.size).reduce(higherOn(SIZES));
  const coat = breeds.map((breed) => breed.coat).reduce(higherOn(COATS_BY_CARE));
  const energy = breeds.map((breed) => breed.energy).reduce(higherOn(ENERGIES));
  const traits = new Set<Trait>(breeds.flatMap((breed) => breed.flags));
  if (coat === "long") traits.add("long_coat");
  return { size, coat, energy, traits: [...traits] };
}

function higherOn<Step>(scale: readonly Step[]): (a: Step, b: Step) => Step {
  return (a, b) => (scale.indexOf(b) > scale.indexOf(a) ? b : a);
}
