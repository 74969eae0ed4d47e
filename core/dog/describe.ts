import { findBreed } from "../breeds";
import type { Dog } from "../records";
import type { Sex, Trait } from "../vocabulary";

export const SEX_LABELS: Record<Sex, string> = { f: "Female", m: "Male" };

export const TRAIT_LABELS: Record<Trait, string> = {
  floppy_ears: "Floppy ears",
  brachycephalic: "Flat face",
  deep_chested: "Deep chest",
  cardiac_prone: "Prone to heart trouble",
  easy_gainer: "Gains weight easily",
  skin_folds: "Skin folds",
  sensitive_skin: "Sensitive skin",
  long_coat: "Long coat",
};

/** "Beagle", "Labrador Retriever × Standard Poodle", the owner's words, or null for "Not sure". */
export function describeBreed(dog: Pick<Dog, "breedIds" | "breedText">): string | null {
  const names = [...dog.breedIds.map((id) => findBreed(id)?.name), dog.breedText];
  return names.filter(Boolean).join(" × ") || null;
}
