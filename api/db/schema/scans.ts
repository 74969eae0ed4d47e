import type { ScanArea, ScanResult } from "@wagday/core";
import { date, index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";
import { dogs, recordColumns, recordKeys } from "./sync";

export const scans = pgTable(
  "scans",
  {
    ...recordColumns,
    area: text().notNull(),
    photoUri: text(),
    status: text().notNull(),
    result: json(),
    createdAt: instant().notNull(),
    date: date().notNull(),
  },
  recordKeys,
);

/** For the operator to read. It holds its own copy of the result, which may never be saved. */
export const scanReports = pgTable(
  "scan_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    dogId: uuid()
      .notNull()
      .references(() => dogs.id, { onDelete: "cascade" }),
    area: text().$type<ScanArea>().notNull(),
    result: json().$type<ScanResult>().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.dogId)],
);
