/** The closed lists that records are built from. Types and schemas derive from these. */

export const SIZES = ["toy", "small", "medium", "large", "giant"] as const;
export const COATS = ["short", "double", "long", "curly", "wire", "hairless"] as const;
export const ENERGIES = ["low", "medium", "high"] as const;
export const SEXES = ["m", "f"] as const;
export const BREED_FLAGS = [
  "floppy_ears",
  "brachycephalic",
  "deep_chested",
  "cardiac_prone",
  "easy_gainer",
  "skin_folds",
] as const;
export const TRAITS = [...BREED_FLAGS, "sensitive_skin", "long_coat"] as const;
export const SLOTS = ["morning", "midday", "evening"] as const;
export const TASK_SOURCES = ["rule", "breed", "user"] as const;
export const WEIGHT_UNITS = ["kg", "lb"] as const;
export const FOOD_UNITS = ["g", "cup"] as const;
export const MEASURES = ["weight", "breaths", "shape"] as const;
export const CARE_TYPES = [
  "nail_trim",
  "flea_tick",
  "heartworm",
  "bath",
  "grooming",
  "vet_visit",
  "custom",
] as const;
export const SCAN_AREAS = ["ears", "eyes", "teeth", "coat", "paws", "skin"] as const;
/** Lowest first. */
export const URGENCIES = ["monitor", "consider_vet", "vet_soon"] as const;
export const NOTE_TYPES = ["general", "illness", "vet_visit"] as const;

export type Size = (typeof SIZES)[number];
export type Coat = (typeof COATS)[number];
export type Energy = (typeof ENERGIES)[number];
export type Sex = (typeof SEXES)[number];
export type BreedFlag = (typeof BREED_FLAGS)[number];
export type Trait = (typeof TRAITS)[number];
export type Slot = (typeof SLOTS)[number];
export type TaskSource = (typeof TASK_SOURCES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type FoodUnit = (typeof FOOD_UNITS)[number];
export type Measure = (typeof MEASURES)[number];
export type CareType = (typeof CARE_TYPES)[number];
export type ScanArea = (typeof SCAN_AREAS)[number];
export type Urgency = (typeof URGENCIES)[number];
export type NoteType = (typeof NOTE_TYPES)[number];
