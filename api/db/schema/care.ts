import { boolean, date, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { deedColumns } from "./routine";
import { recordColumns, recordKeys } from "./sync";

const careSchedule = { nextDue: date().notNull(), dueSetAfter: text(), intervalDays: integer() };

export const careItems = pgTable(
  "care_items",
  {
    ...recordColumns,
    ...careSchedule,
    type: text().notNull(),
    title: text().notNull(),
    time: text().notNull(),
    remind: boolean().notNull(),
    addedOn: date().notNull(),
    endedOn: date(),
    vaccineName: text(),
  },
  recordKeys,
);

export const careRevisions = pgTable(
  "care_revisions",
  { ...recordColumns, ...careSchedule, careItemId: text().notNull(), date: date().notNull() },
  recordKeys,
);

export const careLogs = pgTable(
  "care_logs",
  { ...deedColumns, careItemId: text().notNull(), doneAt: instant().notNull() },
  recordKeys,
);
