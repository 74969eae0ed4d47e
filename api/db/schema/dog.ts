import {
  boolean,
  date,
  doublePrecision,
  index,
  json,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";
import { dogs, recordColumns, recordKeys } from "./sync";

const routineProfile = {
  birthDate: date().notNull(),
  size: text().notNull(),
  coat: text().notNull(),
  energy: text().notNull(),
  traits: text().array().notNull(),
  breedIds: text().array().notNull(),
};

export const dogProfiles = pgTable(
  "dog_profiles",
  {
    ...recordColumns,
    ...routineProfile,
    name: text().notNull(),
    birthDateEstimated: boolean().notNull(),
    sex: text().notNull(),
    neutered: boolean(),
    weightKg: doublePrecision().notNull(),
    breedText: text(),
    photoUri: text(),
    addedOn: date().notNull(),
    kcalPerCup: doublePrecision(),
    kcalPerKg: doublePrecision(),
    dailyFood: json(),
    specialDiet: boolean().notNull(),
    microchip: text(),
    vetName: text(),
    vetPhone: text(),
    outOfHoursPhone: text(),
    poisonPhone: text(),
  },
  recordKeys,
);

export const dogRevisions = pgTable(
  "dog_revisions",
  { ...recordColumns, ...routineProfile, date: date().notNull() },
  recordKeys,
);

export const owners = pgTable(
  "owners",
  {
    ...recordColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text(),
    joinedAt: instant().notNull(),
  },
  (table) => [...recordKeys(table), unique().on(table.userId, table.dogId)],
);

/**
 * A photo is its uploader's until a record refers to it, and the dog's from then on. One that has
 * neither is waiting for its file to be removed.
 */
export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    uploaderId: uuid().references(() => users.id, { onDelete: "set null" }),
    dogId: uuid().references(() => dogs.id, { onDelete: "set null" }),
    /** `kind/id` of the record that refers to it. */
    record: text(),
    isDarkOrBlank: boolean().notNull().default(false),
    uploadedAt: instant().notNull(),
  },
  (table) => [index().on(table.dogId, table.record), index().on(table.uploaderId, table.dogId)],
);
