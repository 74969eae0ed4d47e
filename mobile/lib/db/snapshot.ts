import { LIMITS, plusDays, type Day, type DogFile, type User } from "@wagday/core";
import { ROWS_SINCE, toDogFiles, type RecordRow } from "./dog-files";
import { selectJson, type Sql } from "./local-db";

/** What the app keeps in memory: enough for Today, the days that can be filled in, and reminders. */
export interface Snapshot {
  user: User;
  files: DogFile[];
  /** Dogs whose records are still arriving. Nothing is generated for these. */
  arrivingDogIds: string[];
  hasEverSynced: boolean;
  unsentCount: number;
  refusals: string[];
  /** File names, by `dogId/kind/id`, of photos that the server has not yet accepted. */
  localPhotos: Record<string, string>;
}

const QUERY = `json_object(
  'user', json((SELECT fields FROM records WHERE dog_id = '' AND kind = 'user')),
  'rows', json((${ROWS_SINCE})),
  'dogIds', json((SELECT json_group_array(dog_id ORDER BY rowid) FROM cursors)),
  'arrivingDogIds', json((SELECT json_group_array(dog_id) FROM cursors WHERE more)),
  'hasEverSynced', json(iif(EXISTS (SELECT * FROM server), 'true', 'false')),
  'unsentCount', (SELECT count(*) FROM outbox) + (SELECT count(*) FROM set_aside)
    + (SELECT count(*) FROM photos WHERE change_id IS NULL),
  'refusals', json((SELECT json_group_array(reason) FROM refusals)),
  'localPhotos', json((SELECT json_group_object(dog_id || '/' || kind || '/' || record_id, file) FROM photos))
)`;

/** After a change to one dog, `only` names it and holds the others, which aren't read again. */
export async function readSnapshot(
  sql: Sql,
  today: Day,
  only?: { dogId: string; others: DogFile[] },
): Promise<Snapshot> {
  const { rows, dogIds, ...rest } = await selectJson<
    Omit<Snapshot, "files"> & { rows: RecordRow[]; dogIds: string[] }
  >(sql, QUERY, [plusDays(today, -LIMITS.fillInDays), only?.dogId ?? null]);
  const files = [...toDogFiles(rows), ...(only?.others ?? [])];
  return { ...rest, files: dogIds.flatMap((id) => files.find(({ dog }) => dog.id === id) ?? []) };
}

export async function storeUser(sql: Sql, user: User): Promise<void> {
  await sql.runAsync("INSERT OR REPLACE INTO records VALUES ('', 'user', '', ?)", [
    JSON.stringify(user),
  ]);
}

export async function noteRefusal(sql: Sql, changeId: string, reason: string): Promise<void> {
  await sql.runAsync("INSERT OR IGNORE INTO refusals VALUES (?, ?)", [changeId, reason]);
}

export const clearRefusals = (sql: Sql): Promise<void> => sql.execAsync("DELETE FROM refusals");
