import { LIMITS, type Change } from "@wagday/core";
import { selectJson, type Sql } from "./local-db";

export type QueuedChange = Change & { id: string };

// The rest of a request is left for its cursors.
const BATCH_BYTES = LIMITS.syncBytes - 32 * 1024;

export async function dropDog(sql: Sql, dogId: string): Promise<void> {
  for (const table of ["records", "cursors", "photos"]) {
    await sql.runAsync(`DELETE FROM ${table} WHERE dog_id = ?`, [dogId]);
  }
}

/** Does to the phone's copy what the server will do to its own. */
export async function layOver(sql: Sql, change: Change): Promise<void> {
  const { op, kind, dogId = "", fields } = change;
  const key = [dogId, kind, kind === "user" ? "" : change.recordId];
  if (op === "edit") {
    const values = Object.entries(fields);
    await sql.runAsync(
      `UPDATE records SET fields = json_set(fields${", ?, json(?)".repeat(values.length)})
       WHERE dog_id = ? AND kind = ? AND id = ?`,
      [...values.flatMap(([name, value]) => [`$.${name}`, JSON.stringify(value)]), ...key],
    );
    return;
  }
  if (kind === "dog" && op === "delete") return dropDog(sql, dogId);
  if (kind === "dog")
    await sql.runAsync("INSERT OR IGNORE INTO cursors (dog_id) VALUES (?)", [dogId]);
  await sql.runAsync(
    `INSERT OR ${op === "create" ? "IGNORE" : "REPLACE"} INTO records
     SELECT dog_id, ?2, ?3, ?4 FROM cursors WHERE dog_id = ?1`,
    [...key, op === "create" ? JSON.stringify(fields) : null],
  );
}

export async function enqueue(sql: Sql, changes: QueuedChange[]): Promise<void> {
  await sql.runAsync(
    "INSERT INTO outbox (id, change) SELECT value ->> 'id', value FROM json_each(?) ORDER BY key",
    [JSON.stringify(changes)],
  );
}

/** Call it in a transaction: a change and its outbox entry are saved together or not at all. */
export async function recordChanges(sql: Sql, changes: QueuedChange[]): Promise<void> {
  for (const change of changes) await layOver(sql, change);
  await enqueue(sql, changes);
}

export const unsentChanges = (sql: Sql): Promise<QueuedChange[]> =>
  selectJson(sql, "SELECT json_group_array(json(change) ORDER BY seq) FROM outbox");

/** The oldest changes that fit in one request. */
export const NEXT_BATCH = `
  SELECT json_group_array(json(change) ORDER BY seq) FROM (
    SELECT seq, change, sum(octet_length(change) + 1) OVER (ORDER BY seq) AS bytes
    FROM (SELECT * FROM outbox ORDER BY seq LIMIT ${LIMITS.syncChanges})
  ) WHERE bytes <= ${BATCH_BYTES}`;

export async function trimOutbox(sql: Sql, changeIds: string[]): Promise<void> {
  await sql.runAsync("DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(changeIds),
  ]);
}
