import type { DogFile, LoggedKind } from "@wagday/core";
import { AS_ROWS, toDogFiles } from "./dog-files";
import { selectJson, type Sql } from "./local-db";

export interface JournalFilter {
  kinds: LoggedKind[];
  /** A kind of measurement. */
  subject?: string;
}

/** A dog with the latest `limit` records of each kind asked for, and those that name them. */
export async function readJournal(
  sql: Sql,
  dogId: string,
  { kinds, subject }: JournalFilter,
  limit: number,
): Promise<DogFile | undefined> {
  const latest = kinds
    .filter((kind) => kind !== "medicine")
    .map(
      (kind) => `UNION ALL SELECT * FROM (
        SELECT * FROM records
        WHERE dog_id = ?1 AND kind = '${kind}' AND day IS NOT NULL AND subject IS coalesce(?3, subject)
        ORDER BY day DESC LIMIT ?2)`,
    );
  const query = `SELECT ${AS_ROWS} FROM (
    SELECT * FROM records
    WHERE dog_id = ?1 AND kind IN ('dog', 'owner', 'careItem', 'medicine') AND fields IS NOT NULL
    ${latest.join(" ")})`;
  return toDogFiles(await selectJson(sql, query, [dogId, limit, subject ?? null]))[0];
}

export const hasRecord = (
  sql: Sql,
  kind: LoggedKind,
  { dogId, id }: { dogId: string; id: string },
): Promise<boolean> =>
  selectJson(sql, "SELECT count(fields) FROM records WHERE (dog_id, kind, id) = (?, ?, ?)", [
    dogId,
    kind,
    id,
  ]).then(Boolean);
