import { ownersInOrder, type DogPage, type Owner, type SyncReply } from "@wagday/core";
import { selectJson, type Sql } from "../db/local-db";
import { dropDog, layOver, trimOutbox, unsentChanges, type QueuedChange } from "../db/outbox";
import { noteRefusal, storeUser } from "../db/snapshot";
import { forgetSettledPhotos, reportUnsentPhotos, uploadAgain } from "./photos";
import { sendSetAside, setAsideIfMissing } from "./set-aside";

/** Only a whole dog says who its keeper is: any of its people may be on a page still to come. */
async function noteKeeper(sql: Sql, dogId: string, userId: string): Promise<void> {
  const owners = await selectJson<Owner[]>(
    sql,
    `SELECT json_group_array(json_set(fields, '$.id', id)) FROM records
     WHERE dog_id = ? AND kind = 'owner' AND fields IS NOT NULL`,
    [dogId],
  );
  await sql.runAsync("UPDATE cursors SET is_keeper = ? WHERE dog_id = ?", [
    Number(ownersInOrder(owners)[0]?.userId === userId),
    dogId,
  ]);
}

async function storePage(sql: Sql, page: DogPage, userId: string): Promise<void> {
  const { id, version, more, records } = page;
  if (records.length > 0) {
    await sql.runAsync(
      `INSERT OR REPLACE INTO records
       SELECT ?, value ->> 'kind', value ->> 'id', iif(value ->> 'deleted', NULL, value -> 'fields')
       FROM json_each(?)`,
      [id, JSON.stringify(records)],
    );
  }
  await sql.runAsync(
    `INSERT INTO cursors (dog_id, version, more, is_keeper) VALUES (?1, ?2, ?3, 0)
     ON CONFLICT DO UPDATE SET version = ?2, more = ?3, is_missing = 0`,
    [id, version, Number(more)],
  );
  if (records.length > 0 && !more) await noteKeeper(sql, id, userId);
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

async function hearRefusals(sql: Sql, sent: QueuedChange[], reply: SyncReply): Promise<void> {
  const setAside = new Set<string>();
  for (const { id, reason } of reply.refused) {
    const change = sent.find((each) => each.id === id)!;
    const { dogId = "" } = change;
    if (setAside.has(dogId) || (await setAsideIfMissing(sql, dogId))) setAside.add(dogId);
    else await undoRefused(sql, change, reason);
  }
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
    if (staying.has(dogId)) continue;
    await reportUnsentPhotos(sql, dogId);
    await dropDog(sql, dogId);
  }
}

/** Stores a reply, and says whether another round is needed. Call it in a transaction. */
export async function receive(sql: Sql, sent: QueuedChange[], reply: SyncReply): Promise<boolean> {
  const { epoch, user } = reply;
  await sql.runAsync("REPLACE INTO server VALUES (1, ?, ?)", [epoch, JSON.stringify(user)]);
  await storeUser(sql, user);
  for (const page of reply.dogs) await storePage(sql, page, user.id);
  await hearRefusals(sql, sent, reply);
  await trimOutbox(
    sql,
    sent.map(({ id }) => id),
  );
  await sendSetAside(sql);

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
