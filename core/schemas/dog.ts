import { z } from "zod";
import { tidyCode } from "../input/code";
import { dialable } from "../input/phone";
import { LIMITS } from "../limits";
import { COATS, ENERGIES, FOOD_UNITS, SEXES, SIZES, TRAITS } from "../vocabulary";
import { day, instant, numberIn, orNull, photoUri, recordId, text, uuid } from "./fields";

const phone = text(LIMITS.nameLength).refine(
  (typed) => typed === "" || dialable(typed) !== null,
  "Enter one phone number, in digits.",
);

export const dog = z.object({
  name: text(LIMITS.nameLength).min(1, "Tell us your dog’s name."),
  birthDate: day,
  birthDateEstimated: z.boolean().default(false),
  sex: z.enum(SEXES, "Choose female or male."),
  neutered: orNull(z.boolean()),
  weightKg: numberIn(LIMITS.weightKg, "Enter a weight between 0.1 and 120 kg."),
  breedIds: z.array(recordId).max(2, "A mix holds up to two breeds.").default([]),
  breedText: orNull(text(LIMITS.titleLength)),
  size: z.enum(SIZES, "Choose the size your dog is, or will grow to."),
  coat: z.enum(COATS, "Choose the coat that is closest."),
  energy: z.enum(ENERGIES, "Choose an energy level."),
  traits: z.array(z.enum(TRAITS)).max(TRAITS.length).default([]),
  photoUri,
  /** The server fills in its own date when a phone gives none. */
  addedOn: day,
  kcalPerCup: orNull(numberIn(LIMITS.kcalPerCup, "Enter 100 to 1,000 kcal per cup.")),
  kcalPerKg: orNull(numberIn(LIMITS.kcalPerKg, "Enter 300 to 7,000 kcal per kg.")),
  dailyFood: orNull(
    z.object({
      amount: z.number().min(LIMITS.cupsPerDay.min).max(LIMITS.gramsPerDay.max),
      unit: z.enum(FOOD_UNITS),
      date: day,
    }),
  ),
  specialDiet: z.boolean().default(false),
  microchip: orNull(text(LIMITS.nameLength).overwrite(tidyCode)),
  vetName: orNull(text(LIMITS.titleLength)),
  vetPhone: orNull(phone),
  outOfHoursPhone: orNull(phone),
  poisonPhone: orNull(phone),
});

/** What shaped the routine before an edit on `date`. */
export const dogRevision = dog
  .pick({ birthDate: true, size: true, coat: true, energy: true, traits: true, breedIds: true })
  .extend({ date: day });

/** One of a dog's people. Only the server writes these. */
export const owner = z.object({
  userId: uuid,
  name: orNull(text(LIMITS.nameLength)),
  joinedAt: instant,
});
