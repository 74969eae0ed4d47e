import { editSettings, UNKNOWN_OWNER, type Change, type SyncReply, type User } from "@wagday/core";
import type { RecordRow } from "../db/dog-files";
import { selectJson, type Sql } from "../db/local-db";
import { enqueue, trimOutbox, unsentChanges, type QueuedChange } from "../db/outbox";
import { setAsideIfMissing } from "./set-aside";
import { referencesToSpares, takeOutSpares } from "./spare-photos";

type Values = Record<string, unknown>;

interface HeldDog {
  id: string;
  isKeeper: number;
}

// Dogs first, since every other record needs its dog.
const EVERY_RECORD = `
  SELECT json_group_array(json_array(dog_id, kind, id, json(fields)) ORDER BY kind <> 'dog', rowid)
  FROM records WHERE kind <> 'user'`;

function changeThatRebuilds([dogId, kind, recordId, held]: RecordRow, mine: Set<unknown>): Change {
  const key = { kind, dogId, recordId };
  if (!held) return { ...key, op: "delete", fields: {} };
  // The photo goes apart, so that one which the restore lost doesn't take its record with it.
  const { photoUri, ...fields } = held as Values;
  // Otherwise the server would credit this phone's owner with what someone else did.
  if (fields.by && !mine.has(fields.by)) fields.by = UNKNOWN_OWNER;
  return { ...key, op: "create", fields };
}

async function recordsToResend(sql: Sql, dogs: HeldDog[], userId: string): Promise<Change[]> {
  const rows = await selectJson<RecordRow[]>(sql, EVERY_RECORD);
  const isMyPlace = ([, kind, , fields]: RecordRow): boolean =>
    kind === "owner" && (fields as Values | null)?.userId === userId;
  const mine = new Set(rows.filter(isMyPlace).map(([, , id]) => id));
  // Whoever creates a dog is its keeper, so nobody else may.
  const kept = new Set(dogs.filter(({ isKeeper }) => isKeeper).map(({ id }) => id));
  return rows
    .filter(([dogId, kind]) => (kind === "dog" ? kept.has(dogId) : kind !== "owner"))
    .map((row) => changeThatRebuilds(row, mine));
}

/** An account that the backup lacked was made anew at sign-in, without its settings. */
function settingsToResend(before: User, sent: QueuedChange[], { user }: SyncReply): Change[] {
  const { id, email, createdAt, ...settings } = before;
  const editsSince = sent.filter(({ kind }) => kind === "user").map(({ fields }) => fields);
  return id === user.id ? [] : [editSettings(user.id, Object.assign(settings, ...editsSince))];
}

/**
 * The server was restored from a backup, and this phone may be ahead of it. So it drops nothing,
 * and queues all that it holds before its unsent changes. Call it in a transaction.
 */
export async function resendEverything(
  sql: Sql,
  sent: QueuedChange[],
  reply: SyncReply,
  newId: () => string,
): Promise<void> {
  // What was refused may only have lacked its dog or record, so it gets another try.
  const refusedIds = new Set(reply.refused.map(({ id }) => id));
  await trimOutbox(
    sql,
    sent.map(({ id }) => id).filter((id) => !refusedIds.has(id)),
  );
  const unsent = await unsentChanges(sql);

  const before = await selectJson<User>(sql, "SELECT user FROM server");
  const dogs = await sql.getAllAsync<HeldDog>(
    "SELECT dog_id AS id, is_keeper AS isKeeper FROM cursors",
    [],
  );
  const rebuilding = [
    ...settingsToResend(before, sent, reply),
    ...(await recordsToResend(sql, dogs, before.id)),
  ].map((change) => ({ ...change, id: newId() }));

  await sql.execAsync("DELETE FROM outbox; DELETE FROM records WHERE kind = 'owner'");
  await enqueue(sql, [...rebuilding, ...(await referencesToSpares(sql)), ...unsent]);
  await sql.runAsync(
    `UPDATE cursors SET version = 0, more = 1, recaps_until = '',
       is_missing = dog_id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(reply.dogs.map(({ id }) => id))],
  );
  for (const { id, isKeeper } of dogs) {
    await takeOutSpares(sql, id);
    if (!isKeeper) await setAsideIfMissing(sql, id);
  }
  await sql.runAsync("UPDATE server SET epoch = ?", [reply.epoch]);
}
