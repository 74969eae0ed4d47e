import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import { openLocalDb, type LocalDb, type Sql, type SqlValue } from "./local-db";

/**
 * Names an owner's database, photo folder and stored keys. It comes from the email and not the
 * account's id, so that it holds even if a restored server has to make the account again.
 */
export const ownerKeyFor = async (email: string): Promise<string> =>
  (await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)).slice(0, 24);

/** Each call to SQLite crosses to another thread, and keeping its statements saves half of them. */
function keepingStatements(database: SQLiteDatabase): Sql {
  const statements = new Map<string, SQLiteStatement>();
  async function execute<Row>(
    source: string,
    params: SqlValue[],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    if (!statements.has(source)) statements.set(source, await database.prepareAsync(source));
    return statements.get(source)!.executeAsync<Row>(params);
  }
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: execute,
    getAllAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await execute<Row>(source, params)).getAllAsync(),
    async closeAsync() {
      await Promise.allSettled(
        [...statements.values()].map((statement) => statement.finalizeAsync()),
      );
      await database.closeAsync();
    },
  };
}

export async function openOwnerDatabase(ownerKey: string): Promise<LocalDb> {
  const sql = await openDatabaseAsync(`${ownerKey}.db`);
  await sql.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL");
  return openLocalDb(keepingStatements(sql));
}

export const deleteOwnerDatabase = (ownerKey: string): Promise<void> =>
  deleteDatabaseAsync(`${ownerKey}.db`);
