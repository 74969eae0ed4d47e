import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnDatabase, runTool } from "./postgres-tools";

// pg_restore's --clean would leave a later migration's tables, and that migration would then fail.
const DROP_EVERYTHING = `
  set client_min_messages = warning;
  drop schema if exists drizzle cascade;
  do $$ declare each text; begin
    for each in select tablename from pg_tables where schemaname = 'public' loop
      execute format('drop table public.%I cascade', each);
    end loop;
  end $$`;

const NEW_EPOCH = "update public.server_state set epoch = gen_random_uuid()";

const dumpIn = (backup: string): string => join(backup, "database.dump");

const inOneTransaction = (databaseUrl: string, steps: string[]): Promise<void> =>
  runOnDatabase("psql", databaseUrl, [
    "--no-psqlrc",
    "--quiet",
    "--single-transaction",
    "--set=ON_ERROR_STOP=1",
    ...steps,
  ]);

export const dumpDatabase = (databaseUrl: string, backup: string): Promise<void> =>
  runOnDatabase("pg_dump", databaseUrl, ["--format=custom", `--file=${dumpIn(backup)}`]);

export const setNewEpoch = (databaseUrl: string): Promise<void> =>
  inOneTransaction(databaseUrl, [`--command=${NEW_EPOCH}`]);

/** All or nothing, the epoch included: phones would drop what old records under the old one lack. */
export async function replaceDatabase(databaseUrl: string, backup: string): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), "wagday-restore-"));
  // Not a pipe, since psql would commit a script that broke off.
  const script = `--file=${join(scratch, "database.sql")}`;
  try {
    await runTool("pg_restore", ["--no-owner", "--no-privileges", script, dumpIn(backup)]);
    await inOneTransaction(databaseUrl, [
      `--command=${DROP_EVERYTHING}`,
      script,
      `--command=${NEW_EPOCH}`,
    ]);
  } finally {
    await rm(scratch, { recursive: true });
  }
}
