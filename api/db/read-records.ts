import type { DogPage } from "@wagday/core";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { oncePer, type Queries } from "./connection";
import { RECORD_TABLES, type RecordTable } from "./record-tables";
import { rowAsJson } from "./row-as-json";
import { deletedRecords, recordColumns } from "./schema";

export const PAGE_SIZE = 1000;

export type VersionedRecord = DogPage["records"][number] & { version: number };

const recordsPastCursor = oncePer((db: Queries) => {
  const pageOf = (table: RecordTable, kind: SQL, fields: SQL) =>
    db
      .select({
        kind: sql<string>`${kind}`.as("kind"),
        id: sql<string>`${table.id}`.as("id"),
        version: sql<number>`${table.version}`.as("version"),
        deleted: sql<boolean>`${sql.raw(String(table === deletedRecords))}`.as("deleted"),
        fields: sql<Record<string, unknown>>`${fields}`.as("fields"),
      })
      .from(table)
      .where(
        and(
          eq(table.dogId, sql.placeholder("dogId")),
          gt(table.version, sql.placeholder("cursor")),
        ),
      )
      .orderBy(table.version)
      .limit(PAGE_SIZE);
  const [first, ...others] = Object.entries(RECORD_TABLES).map(([kind, table]) =>
    pageOf(table, sql.raw(`'${kind}'`), rowAsJson(table, Object.keys(recordColumns))),
  );
  const markers = pageOf(deletedRecords, sql`${deletedRecords.kind}`, sql`'{}'::json`);
  return unionAll(markers, first!, ...others)
    .orderBy(sql`version`)
    .limit(PAGE_SIZE)
    .prepare("records_past_cursor");
});

/** One page of every kind, in the order written. One statement, so it sees one snapshot. */
export const readRecords = (
  db: Queries,
  dogId: string,
  cursor: number,
): Promise<VersionedRecord[]> => recordsPastCursor(db).execute({ dogId, cursor });
