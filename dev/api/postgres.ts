import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

/** The server at DATABASE_URL with another database's name: ours never touches the one named there. */
function urlOf(database: string): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost:5432`,
  );
  url.pathname = `/${database}`;
  return url.href;
}

async function onServer<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({
    connectionString: urlOf("postgres"),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Ends the process with one line when there is no server to work with. */
export async function requirePostgres(): Promise<void> {
  await onServer((client) => client.query("select 1")).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `PostgreSQL can't be reached (${error.message || error.code}). Start it, or set DATABASE_URL, like postgres://user:password@localhost:5432`,
    );
    process.exit(1);
  });
}

/** Creates the database if it is missing, and gives its address. */
export const ensureDatabase = (name: string): Promise<string> =>
  onServer(async (client) => {
    const found = await client.query("select from pg_database where datname = $1", [name]);
    if (found.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    }
    return urlOf(name);
  });

export async function throwawayDatabase(): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `wagday_test_${randomBytes(6).toString("hex")}`;
  const drop = (): Promise<unknown> =>
    onServer((client) => client.query(`drop database ${name} with (force)`));
  return { url: await ensureDatabase(name), drop };
}
