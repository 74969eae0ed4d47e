import type { Kind } from "@wagday/core";
import { and, eq, exists, getTableColumns, notExists, sql, type SQL } from "drizzle-orm";
import { oncePer, type Queries } from "./connection";
import { RECORD_TABLES, type RecordTable } from "./record-tables";
import { appliedChanges, deletedRecords, dogs, owners, users } from "./schema";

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

interface PreparedInsert {
  execute(row: Record<string, unknown>): Promise<{ rowCount: number | null }>;
}

const { placeholder } = sql;

const nextNumber = (db: Queries, onlyIf?: SQL) =>
  db
    .update(dogs)
    .set({ counter: sql`${dogs.counter} + 1` })
    .from(owners)
    .where(
      and(
        eq(dogs.id, placeholder("dogId")),
        eq(owners.dogId, dogs.id),
        eq(owners.userId, placeholder("userId")),
        onlyIf,
      ),
    )
    .returning({ version: dogs.counter, ownerId: owners.id });

function prepareBeginChange(db: Queries) {
  const mark = db
    .insert(appliedChanges)
    .values({ userId: placeholder("userId"), id: placeholder("id") });
  const fresh = db
    .$with("fresh")
    .as(mark.onConflictDoNothing().returning({ id: appliedChanges.id }));
  // The user's row comes before the dog's, as in deleting an account, or the two could deadlock.
  const user = db
    .select()
    .from(users)
    .where(eq(users.id, placeholder("userId")))
    .for("key share");
  const turn = db
    .$with("turn")
    .as(nextNumber(db, and(sql`exists (select from fresh)`, exists(user))));
  return db
    .with(fresh, turn)
    .select()
    .from(fresh)
    .leftJoin(turn, sql`true`)
    .prepare("begin_change");
}

function prepareInsert(db: Queries, kind: string, table: RecordTable): PreparedInsert {
  const values = Object.entries(getTableColumns(table)).map(([name, column]) =>
    sql.param(placeholder(name), column),
  );
  const marker = db
    .select()
    .from(deletedRecords)
    .where(
      and(
        eq(deletedRecords.dogId, placeholder("dogId")),
        eq(deletedRecords.kind, kind),
        eq(deletedRecords.id, placeholder("id")),
      ),
    );
  return db
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} where ${notExists(marker)}`)
    .onConflictDoNothing()
    .prepare(`insert_${kind}`);
}

const statements = oncePer((db: Queries) => ({
  takeTurn: nextNumber(db).prepare("take_turn"),
  beginChange: prepareBeginChange(db),
  inserts: new Map(
    Object.entries(RECORD_TABLES).map(([kind, table]) => [kind, prepareInsert(db, kind, table)]),
  ),
}));

function matching({ kind, dogId, id }: RecordKey): SQL | undefined {
  const table = RECORD_TABLES[kind];
  return and(eq(table.dogId, dogId), eq(table.id, id));
}

/** Records the change's id and takes the dog's turn in one round trip. Gives nothing for a repeat. */
export async function beginChange(
  tx: Queries,
  userId: string,
  id: string,
  dogId: string | null,
): Promise<{ turn: Turn | null } | undefined> {
  return (await statements(tx).beginChange.execute({ userId, id, dogId }))[0];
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

/** False when a record with this id exists, or once did. */
export async function insertRecord(
  tx: Queries,
  { kind, dogId, id }: RecordKey,
  version: number,
  fields: object,
): Promise<boolean> {
  const row = { ...fields, dogId, id, version };
  return (await statements(tx).inserts.get(kind)!.execute(row)).rowCount === 1;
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
