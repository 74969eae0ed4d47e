import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

const asJsonValue = (column: PgColumn): SQL =>
  column.getSQLType() === "timestamptz"
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;

/** A row as one JSON value under its TypeScript names, which is much cheaper to read than columns. */
export function rowAsJson<Table extends PgTable>(
  table: Table,
  without: string[] = [],
): SQL<Table["$inferSelect"]> {
  const pairs = Object.entries(getTableColumns(table))
    .filter(([name]) => !without.includes(name))
    .map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${asJsonValue(column)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
