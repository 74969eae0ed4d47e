import { UNKNOWN_OWNER, type Change, type SyncReply } from "@wagday/core";
import type { RecordRow } from "../db/dog-files";
import { selectJson, type Sql } from "../db/local-db";
import { enqueue, trimOutbox, unsentChanges, type QueuedChange } from "../db/outbox";

type Values = Record<string, unknown>;

// Dogs first, since every other record needs its dog.
const EVERY_RECORD = `
  SELECT json_group_array(json_array(dog_id, kind, id, json(fields)) ORDER BY kind <> 'dog', rowid)
  FROM records WHERE kind <> 'user'`;

function changesThatRebuild(
  [dogId, kind, recordId, held]: RecordRow,
  mine: Set<unknown>,
): Change[] {
  const key = { kind, dogId, recordId };
  if (!held) return [{ ...key, op: "delete", fields: {} }];
  const { photoUri, by, ...fields } = held as Values;
  // Otherwise the server would credit this phone's owner with what someone else did.
  if (by && !mine.has(by)) fields.by = UNKNOWN_OWNER;
  const changes: Change[] = [{ ...key, op: "create", fields }];
  // The photo goes apart, so that one which the restore lost doesn't take its record with it.
  if (photoUri) changes.push({ ...key, op: "edit", fields: { photoUri } });
  return changes;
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

  const rows = await selectJson<RecordRow[]>(sql, EVERY_RECORD);
  const userId = await selectJson(sql, "SELECT fields -> 'id' FROM records WHERE dog_id = ''");
  const isMyPlace = ([, kind, , fields]: RecordRow): boolean =>
    kind === "owner" && (fields as Values | null)?.userId === userId;
  const mine = new Set(rows.filter(isMyPlace).map(([, , id]) => id));
  const rebuilding = rows
    .filter(([, kind]) => kind !== "owner")
    .flatMap((row) => changesThatRebuild(row, mine))
    .map((change) => ({ ...change, id: newId() }));

  await sql.execAsync(`
    DELETE FROM outbox;
    DELETE FROM records WHERE kind = 'owner';
    UPDATE cursors SET version = 0, more = 1;`);
  await enqueue(sql, [...rebuilding, ...unsent]);
  await sql.runAsync("UPDATE server SET epoch = ?", [reply.epoch]);
}
