import pLimit from "p-limit";
import { MIGRATIONS } from "./migrations";

export type SqlValue = string | number | null;

/** The part of expo-sqlite that we use. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** One owner's database. Work takes turns, so that a read never sees half of a write. */
export interface LocalDb {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.execAsync("BEGIN");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and objects to doing it twice.
    await sql.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

export async function openLocalDb(sql: Sql): Promise<LocalDb> {
  const [format] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < format!.user_version) continue;
    await inTransaction(sql, () =>
      sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  const inTurn = pLimit(1);
  return {
    read: (work) => inTurn(() => work(sql)),
    write: (work) => inTurn(() => inTransaction(sql, work)),
    close: () => inTurn(() => sql.closeAsync()),
  };
}

/** Runs a query that gives one JSON value. One string crosses the bridge far faster than rows do. */
export async function selectJson<T>(sql: Sql, query: string, params: SqlValue[] = []): Promise<T> {
  const [row] = await sql.getAllAsync<{ json: string | null }>(`SELECT (${query}) AS json`, params);
  return JSON.parse(row?.json ?? "null");
}
