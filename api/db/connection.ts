import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { serverState } from "./schema";

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool, or one connection inside a transaction. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));
const MIGRATION_LOCK = 7_2027;
const casing = "snake_case";

/** Caches what `make` builds for each database or connection: a prepared statement, usually. */
export function oncePer<Key extends object, T>(make: (key: Key) => T): (key: Key) => T {
  const made = new WeakMap<Key, T>();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key)!;
}

export function connect(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // A cut connection fails its own query and is replaced. Unheard, the event would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  return drizzle(pool, { casing });
}

const queriesOn = oncePer((client: pg.PoolClient): NodePgDatabase => drizzle(client, { casing }));

/** Unlike Drizzle's own, this keeps one object per connection, so prepared statements last. */
export async function transaction<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  try {
    await client.query("begin");
    const result = await work(queriesOn(client));
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback");
    throw error;
  } finally {
    client.release();
  }
}

/** Whether a query broke a foreign key. */
export const isMissingParent = (error: unknown): boolean =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === "23503";

/** Safe to run from several processes at once: they take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(queriesOn(client), { migrationsFolder: MIGRATIONS });
    await queriesOn(client).insert(serverState).values({}).onConflictDoNothing();
  } finally {
    // Closing the connection lets go of the lock.
    client.release(true);
  }
}
