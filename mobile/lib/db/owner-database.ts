import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { openLocalDb, type LocalDb } from "./local-db";

/**
 * Names an owner's database, photo folder and stored keys. It comes from the email and not the
 * account's id, so that it holds even if a restored server has to make the account again.
 */
export const ownerKeyFor = async (email: string): Promise<string> =>
  (await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)).slice(0, 24);

export async function openOwnerDatabase(ownerKey: string): Promise<LocalDb> {
  const sql = await openDatabaseAsync(`${ownerKey}.db`);
  await sql.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL");
  return openLocalDb(sql);
}

export const deleteOwnerDatabase = (ownerKey: string): Promise<void> =>
  deleteDatabaseAsync(`${ownerKey}.db`);
