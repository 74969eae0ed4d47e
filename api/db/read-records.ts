import type { DogPage } from "@wagday/core";
import { and, eq, getTableColumns, gt, sql, type SQL } from "drizzle-orm";
import { unionAll, type PgColumn } from "drizzle-orm/pg-core";
import { oncePer, type Queries } from "./connection";
import { RECORD_TABLES, type RecordTable } from "./record-tables";
import { deletedRecords, recordColumns } from "./schema";

export const PAGE_SIZE = 1000;

export type VersionedRecord = DogPage["records"][number] & { version: number };

const asJsonValue = (column: PgColumn): SQL =>
  column.getSQLType() === "timestamptz"
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;

function fieldsOf(table: RecordTable): SQL {
  const pairs = Object.entries(getTableColumns(table))
    .filter(([name]) => !(name in recordColumns))
    .map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${asJsonValue(column)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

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
    pageOf(table, sql.raw(`'${kind}'`), fieldsOf(table)),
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
