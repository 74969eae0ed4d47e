import { LIMITS, type UserSettings } from "@wagday/core";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { transaction, type Database, type Queries } from "../db/connection";
import { deletedDogs, dogs, owners, users } from "../db/schema";
import { deleteRecord, takeTurn, updateRecord } from "../db/write-records";
import { noSuchDog, Problem } from "./problem";
import { instantNow } from "./time";

type OwnerRow = typeof owners.$inferSelect;

/** Longest-standing first. The first is the dog's keeper, who alone can delete it. */
export const ownersOf = (tx: Queries, dogId: string): Promise<OwnerRow[]> =>
  tx.select().from(owners).where(eq(owners.dogId, dogId)).orderBy(owners.joinedAt, owners.id);

/**
 * Holds the user's row, so that their list of dogs can't grow meanwhile. The list is in id order:
 * taking several dogs' rows in one order is what avoids deadlock.
 */
export async function holdUser(
  tx: Queries,
  userId: string,
): Promise<{ name: string | null; places: OwnerRow[] }> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw new Problem(401, "Sign in to continue.");
  const places = await tx
    .select()
    .from(owners)
    .where(eq(owners.userId, userId))
    .orderBy(owners.dogId);
  return { name: user.name, places };
}

export async function addOwner(
  tx: Queries,
  dogId: string,
  userId: string,
  version: number,
): Promise<void> {
  const { name, places } = await holdUser(tx, userId);
  if (places.length >= LIMITS.dogsPerOwner) {
    throw new Problem(409, `An account holds up to ${LIMITS.dogsPerOwner} dogs.`);
  }
  await tx
    .insert(owners)
    .values({ dogId, id: randomUUID(), version, userId, name, joinedAt: instantNow() });
}

/** Does nothing when the id is taken, or belonged to a dog that was deleted. */
export async function openDog(tx: Queries, dogId: string, userId: string): Promise<void> {
  if (await tx.$count(deletedDogs, eq(deletedDogs.id, dogId))) return;
  const { rowCount } = await tx
    .insert(dogs)
    .values({ id: dogId, counter: 1 })
    .onConflictDoNothing();
  if (rowCount === 1) await addOwner(tx, dogId, userId, 1);
}

/** Its records go with it, by cascade, and its photos are released. */
export async function eraseDog(tx: Queries, dogId: string): Promise<void> {
  await tx.delete(dogs).where(eq(dogs.id, dogId));
  await tx.insert(deletedDogs).values({ id: dogId }).onConflictDoNothing();
}

/**
 * The dog stays with its other people, whose longest-standing is then its keeper, or is erased when
 * there are none. False when it wasn't this user's.
 */
export async function leaveDog(tx: Queries, dogId: string, userId: string): Promise<boolean> {
  const turn = await takeTurn(tx, dogId, userId);
  if (!turn) return false;
  await deleteRecord(tx, { kind: "owner", dogId, id: turn.ownerId }, turn.version);
  if ((await ownersOf(tx, dogId)).length === 0) await eraseDog(tx, dogId);
  return true;
}

/** A new name also goes to each of the user's `owner` records, where other people read it. */
export async function saveSettings(
  tx: Queries,
  userId: string,
  settings: Partial<UserSettings>,
): Promise<void> {
  const { places } = await holdUser(tx, userId);
  await tx.update(users).set(settings).where(eq(users.id, userId));
  if (settings.name === undefined) return;
  for (const { dogId, id } of places) {
    const turn = await takeTurn(tx, dogId, userId);
    if (turn)
      await updateRecord(tx, { kind: "owner", dogId, id }, turn.version, { name: settings.name });
  }
}

/** Anyone can leave. Only the keeper can remove someone else. */
export const removeOwner = (
  db: Database,
  userId: string,
  dogId: string,
  ownerId: string,
): Promise<void> =>
  transaction(db, async (tx) => {
    const turn = await takeTurn(tx, dogId, userId);
    if (!turn) throw noSuchDog();
    const people = await ownersOf(tx, dogId);
    if (!people.some(({ id }) => id === ownerId)) throw new Problem(404, "They have already left.");
    if (people.length === 1)
      throw new Problem(409, "You’re this dog’s only person, so you can’t leave.");
    if (turn.ownerId !== ownerId && turn.ownerId !== people[0]?.id) {
      throw new Problem(403, "Only the person who added this dog can remove others.");
    }
    await deleteRecord(tx, { kind: "owner", dogId, id: ownerId }, turn.version);
  });
