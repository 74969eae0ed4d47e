import { boolean, date, doublePrecision, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { recordColumns, recordKeys } from "./sync";

/** Something that an owner did on a day. */
export const deedColumns = {
  ...recordColumns,
  date: date().notNull(),
  createdAt: instant().notNull(),
  by: text().notNull(),
};

export const routineTasks = pgTable(
  "routine_tasks",
  {
    ...recordColumns,
    templateKey: text(),
    slot: text().notNull(),
    enabled: boolean().notNull(),
    source: text().notNull(),
    title: text(),
    reason: text(),
    everyDays: integer(),
    addedOn: date(),
    endedOn: date(),
  },
  recordKeys,
);

export const taskRevisions = pgTable(
  "task_revisions",
  {
    ...recordColumns,
    taskId: text().notNull(),
    date: date().notNull(),
    enabled: boolean().notNull(),
    everyDays: integer(),
  },
  recordKeys,
);

export const completions = pgTable(
  "completions",
  { ...deedColumns, taskId: text().notNull(), value: doublePrecision() },
  recordKeys,
);

export const skips = pgTable(
  "skips",
  { ...recordColumns, taskId: text().notNull(), date: date().notNull() },
  recordKeys,
);

export const badges = pgTable(
  "badges",
  { ...recordColumns, days: integer().notNull(), date: date().notNull() },
  recordKeys,
);

export const measurements = pgTable(
  "measurements",
  { ...deedColumns, type: text().notNull(), value: doublePrecision().notNull() },
  recordKeys,
);

export const recaps = pgTable(
  "recaps",
  {
    ...recordColumns,
    month: text().notNull(),
    completionRate: doublePrecision(),
    bestStreak: integer().notNull(),
    careDone: integer().notNull(),
    careOverdue: integer().notNull(),
    scans: integer().notNull(),
    focus: text().array().notNull(),
  },
  recordKeys,
);
