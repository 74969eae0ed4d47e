import type { Kind } from "@wagday/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { oncePer, type Queries } from "./connection";
import { RECORD_TABLES } from "./record-tables";
import { appliedChanges, deletedRecords, dogs, owners } from "./schema";

export interface RecordKey {
  kind: Kind;
  dogId: string;
  id: string;
}

/** A dog's next number, and the `owner` record of the person who took it. */
export interface Turn {
  version: number;
  ownerId: string;
}

const { placeholder } = sql;

const statements = oncePer((db: Queries) => ({
  markApplied: db
    .insert(appliedChanges)
    .values({ userId: placeholder("userId"), id: placeholder("id") })
    .onConflictDoNothing()
    .prepare("mark_applied"),
  takeTurn: db
    .update(dogs)
    .set({ counter: sql`${dogs.counter} + 1` })
    .from(owners)
    .where(
      and(
        eq(dogs.id, placeholder("dogId")),
        eq(owners.dogId, dogs.id),
        eq(owners.userId, placeholder("userId")),
      ),
    )
    .returning({ version: dogs.counter, ownerId: owners.id })
    .prepare("take_turn"),
  findMarker: db
    .select({ id: deletedRecords.id })
    .from(deletedRecords)
    .where(
      and(
        eq(deletedRecords.dogId, placeholder("dogId")),
        eq(deletedRecords.kind, placeholder("kind")),
        eq(deletedRecords.id, placeholder("id")),
      ),
    )
    .prepare("find_marker"),
}));

function matching({ kind, dogId, id }: RecordKey): SQL | undefined {
  const table = RECORD_TABLES[kind];
  return and(eq(table.dogId, dogId), eq(table.id, id));
}

/** False when this change has been applied before. */
export async function markApplied(tx: Queries, userId: string, id: string): Promise<boolean> {
  return (await statements(tx).markApplied.execute({ userId, id })).rowCount === 1;
}

/**
 * Holds the dog's row until the transaction ends, so that its writes commit in the order of their
 * numbers. Gives nothing unless the dog is this user's: every write passes through here.
 */
export async function takeTurn(
  tx: Queries,
  dogId: string,
  userId: string,
): Promise<Turn | undefined> {
  return (await statements(tx).takeTurn.execute({ dogId, userId }))[0];
}

export async function wasDeleted(tx: Queries, key: RecordKey): Promise<boolean> {
  return (await statements(tx).findMarker.execute({ ...key })).length > 0;
}

/** False when a record with this id exists. */
export async function insertRecord(
  tx: Queries,
  { kind, dogId, id }: RecordKey,
  version: number,
  fields: object,
): Promise<boolean> {
  const row = { ...fields, dogId, id, version };
  return (await tx.insert(RECORD_TABLES[kind]).values(row).onConflictDoNothing()).rowCount === 1;
}

/** False when there is no such record. */
export async function updateRecord(
  tx: Queries,
  key: RecordKey,
  version: number,
  fields: object,
): Promise<boolean> {
  const update = tx.update(RECORD_TABLES[key.kind]).set({ ...fields, version });
  return (await update.where(matching(key))).rowCount === 1;
}

/** A record that this transaction has just written, whole. */
export async function heldRecord(tx: Queries, key: RecordKey): Promise<Record<string, unknown>> {
  const [row] = await tx.select().from(RECORD_TABLES[key.kind]).where(matching(key));
  return row!;
}

/** False when it was deleted before. */
export async function deleteRecord(tx: Queries, key: RecordKey, version: number): Promise<boolean> {
  await tx.delete(RECORD_TABLES[key.kind]).where(matching(key));
  const marker = tx.insert(deletedRecords).values({ ...key, version });
  return (await marker.onConflictDoNothing()).rowCount === 1;
}

/** Hands back a number that no record took, so that the counter is always the last record's. */
export async function returnTurn(tx: Queries, dogId: string, { version }: Turn): Promise<void> {
  await tx
    .update(dogs)
    .set({ counter: version - 1 })
    .where(eq(dogs.id, dogId));
}
