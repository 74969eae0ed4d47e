import type { SyncReply, SyncRequest, User } from "@wagday/core";
import { selectJson, type LocalDb } from "../db/local-db";
import { NEXT_BATCH, type QueuedChange } from "../db/outbox";
import { receive } from "./receive";
import { resendEverything } from "./restore";

/** All that syncing needs. It holds nothing else, so the app can be killed between any two steps. */
export interface SyncContext {
  db: LocalDb;
  post(request: SyncRequest): Promise<SyncReply>;
  newId(): string;
}

export interface Exchanged {
  reply: SyncReply;
  /** The phone's copy may have changed. */
  changed: boolean;
  /** There is more to send or to fetch. */
  again: boolean;
}

interface Held {
  changes: QueuedChange[];
  cursors: SyncRequest["cursors"];
  arriving: number;
  epoch: string | null;
  user: User | null;
}

const HELD = `json_object(
  'changes', json((${NEXT_BATCH})),
  'cursors', json((SELECT json_group_object(dog_id, version) FROM cursors)),
  'arriving', (SELECT count(*) FROM cursors WHERE more),
  'epoch', (SELECT epoch FROM server),
  'user', json((SELECT fields FROM records WHERE dog_id = '' AND kind = 'user'))
)`;

const isNothingNew = (held: Held, reply: SyncReply): boolean =>
  held.changes.length + held.arriving === 0 &&
  held.epoch === reply.epoch &&
  JSON.stringify(held.user) === JSON.stringify(reply.user) &&
  Object.keys(held.cursors).length === reply.dogs.length &&
  reply.dogs.every(({ id, version, more }) => held.cursors[id] === version && !more);

/** One round trip: sends the oldest unsent changes, and stores the reply in one transaction. */
export async function exchange({ db, post, newId }: SyncContext): Promise<Exchanged> {
  const held = await db.read((sql) => selectJson<Held>(sql, HELD));
  const { cursors, changes } = held;
  const reply = await post({ cursors, changes });
  if (isNothingNew(held, reply)) return { reply, changed: false, again: false };
  if (held.epoch && held.epoch !== reply.epoch) {
    await db.write((sql) => resendEverything(sql, changes, reply, newId));
    return { reply, changed: true, again: true };
  }
  const again = await db.write((sql) => receive(sql, changes, reply));
  return { reply, changed: true, again };
}
