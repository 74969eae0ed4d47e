import { boolean, date, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { deedColumns } from "./routine";
import { recordColumns, recordKeys } from "./sync";

const medicineSchedule = {
  times: text().array().notNull(),
  everyDays: integer().notNull(),
  startsOn: date().notNull(),
  countsFrom: date(),
  endsOn: date(),
};

export const medicines = pgTable(
  "medicines",
  {
    ...recordColumns,
    ...medicineSchedule,
    name: text().notNull(),
    instructions: text().notNull(),
    purpose: text().notNull(),
    createdAt: instant().notNull(),
  },
  recordKeys,
);

export const medicineRevisions = pgTable(
  "medicine_revisions",
  { ...recordColumns, ...medicineSchedule, medicineId: text().notNull(), date: date().notNull() },
  recordKeys,
);

export const doses = pgTable(
  "doses",
  {
    ...deedColumns,
    medicineId: text().notNull(),
    time: text().notNull(),
    status: text().notNull(),
  },
  recordKeys,
);

export const vaccines = pgTable(
  "vaccines",
  {
    ...recordColumns,
    name: text().notNull(),
    date: date().notNull(),
    nextItemId: text(),
    createdAt: instant().notNull(),
  },
  recordKeys,
);

export const notes = pgTable(
  "notes",
  {
    ...deedColumns,
    type: text().notNull(),
    text: text().notNull(),
    ongoing: boolean().notNull(),
    photoUri: text(),
  },
  recordKeys,
);
