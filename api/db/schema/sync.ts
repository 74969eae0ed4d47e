import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";

/** The unit of sync and of access. Each write to a dog's records takes the counter's next number. */
export const dogs = pgTable("dogs", {
  id: uuid().primaryKey(),
  counter: integer().notNull().default(0),
});

/** What every kind's table starts with. */
export const recordColumns = {
  dogId: uuid()
    .notNull()
    .references(() => dogs.id, { onDelete: "cascade" }),
  id: text().notNull(),
  version: integer().notNull(),
};

export const recordKeys = (
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] => [
  primaryKey({ columns: [table.dogId, table.id] }),
  index().on(table.dogId, table.version),
];

/** What a delete leaves: a marker without the content. */
export const deletedRecords = pgTable(
  "deleted_records",
  { ...recordColumns, kind: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.dogId, table.kind, table.id] }),
    index().on(table.dogId, table.version),
  ],
);

export const deletedDogs = pgTable("deleted_dogs", { id: uuid().primaryKey() });

export const appliedChanges = pgTable(
  "applied_changes",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** One row. Restoring a backup sets the epoch anew, which tells phones that they may be ahead. */
export const serverState = pgTable("server_state", {
  id: integer().primaryKey().default(1),
  epoch: uuid().notNull().defaultRandom(),
});
