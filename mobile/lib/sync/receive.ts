import type { DogPage, SyncReply } from "@wagday/core";
import { selectJson, type Sql } from "../db/local-db";
import { dropDog, layOver, trimOutbox, unsentChanges, type QueuedChange } from "../db/outbox";
import { noteRefusal, storeUser } from "../db/snapshot";
import { forgetSettledPhotos, uploadAgain } from "./photos";

async function storePage(sql: Sql, { id, version, more, records }: DogPage): Promise<void> {
  if (records.length > 0) {
    await sql.runAsync(
      `INSERT OR REPLACE INTO records
       SELECT ?, value ->> 'kind', value ->> 'id', iif(value ->> 'deleted', NULL, value -> 'fields')
       FROM json_each(?)`,
      [id, JSON.stringify(records)],
    );
  }
  await sql.runAsync(
    `INSERT INTO cursors (dog_id, version, more) VALUES (?1, ?2, ?3)
     ON CONFLICT DO UPDATE SET version = ?2, more = ?3`,
    [id, version, Number(more)],
  );
}

/** Fetching the dog afresh puts back whatever the refused change had covered. */
async function undoRefused(sql: Sql, change: QueuedChange, reason: string): Promise<void> {
  const { id, op, kind, dogId = "", recordId } = change;
  if (op === "create") {
    await sql.runAsync("DELETE FROM records WHERE dog_id = ? AND kind = ? AND id = ?", [
      dogId,
      kind,
      recordId,
    ]);
  }
  await sql.runAsync("UPDATE cursors SET version = 0, more = 1 WHERE dog_id = ?", [dogId]);
  if (!(await uploadAgain(sql, id))) await noteRefusal(sql, id, reason);
}

async function dropAbsentDogs(sql: Sql, reply: SyncReply, unsent: QueuedChange[]): Promise<void> {
  const staying = new Set([
    ...reply.dogs.map(({ id }) => id),
    ...unsent.filter(({ op, kind }) => op === "create" && kind === "dog").map(({ dogId }) => dogId),
  ]);
  for (const dogId of await selectJson<string[]>(
    sql,
    "SELECT json_group_array(dog_id) FROM cursors",
  )) {
    if (!staying.has(dogId)) await dropDog(sql, dogId);
  }
}

/** Stores a reply, and says whether another round is needed. Call it in a transaction. */
export async function receive(sql: Sql, sent: QueuedChange[], reply: SyncReply): Promise<boolean> {
  await sql.runAsync("INSERT OR IGNORE INTO server VALUES (1, ?)", [reply.epoch]);
  await storeUser(sql, reply.user);
  for (const page of reply.dogs) await storePage(sql, page);

  await trimOutbox(
    sql,
    sent.map(({ id }) => id),
  );
  for (const { id, reason } of reply.refused) {
    await undoRefused(
      sql,
      sent.find((change) => change.id === id)!,
      reason,
    );
  }

  const unsent = await unsentChanges(sql);
  await dropAbsentDogs(sql, reply, unsent);
  const arrived = new Set(reply.dogs.flatMap(({ records }) => records.map(({ id }) => id)));
  for (const change of unsent) {
    const wasCovered =
      change.kind === "user" || change.kind === "dog" || arrived.has(change.recordId);
    if (wasCovered) await layOver(sql, change);
  }
  await forgetSettledPhotos(sql);
  return unsent.length + reply.refused.length > 0 || reply.dogs.some(({ more }) => more);
}
