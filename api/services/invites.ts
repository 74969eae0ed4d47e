import {
  DAY_MS,
  LIMITS,
  tidyCode,
  type Invitation,
  type NewInvite,
  type OpenInvite,
} from "@wagday/core";
import { and, eq, gt, sql } from "drizzle-orm";
import { transaction, type Database, type Queries } from "../db/connection";
import { dogProfiles, invites, owners } from "../db/schema";
import { takeTurn } from "../db/write-records";
import { addOwner, holdUser, ownersOf } from "./owners";
import type { Ports } from "./ports";
import { noSuchDog, Problem } from "./problem";
import { spend } from "./rate-limits";
import { fingerprint, newCode } from "./secrets";
import { ownsDog, type Caller } from "./sessions";
import { instantNow } from "./time";

const noSuchInvite = (): Problem =>
  new Problem(404, "That invite is wrong, used or expired. Ask for a new one.");

async function checkRoom(db: Queries, dogId: string): Promise<void> {
  if ((await ownersOf(db, dogId)).length >= LIMITS.ownersPerDog) {
    throw new Problem(409, `A dog can have up to ${LIMITS.ownersPerDog} people.`);
  }
}

export async function makeInvite(
  { db, publicUrl }: Ports,
  caller: Caller,
  dogIds: string[],
): Promise<NewInvite> {
  for (const dogId of dogIds) {
    if (!ownsDog(caller, dogId)) throw noSuchDog();
    await checkRoom(db, dogId);
  }
  await spend(db, "invites", caller.user.id);
  const code = newCode(LIMITS.inviteCodeLength);
  const expiresAt = instantNow(LIMITS.inviteDays * DAY_MS);
  const [invite] = await db
    .insert(invites)
    .values({ codeHash: fingerprint(code), inviterId: caller.user.id, dogIds, expiresAt })
    .returning();
  return { ...invite!, code, link: `${publicUrl}/invite?code=${code}` };
}

export const openInvites = (db: Queries, caller: Caller): Promise<OpenInvite[]> =>
  db
    .select()
    .from(invites)
    .where(and(eq(invites.inviterId, caller.user.id), gt(invites.expiresAt, instantNow())))
    .orderBy(invites.expiresAt);

export async function withdrawInvite(db: Queries, caller: Caller, id: string): Promise<void> {
  const { rowCount } = await db
    .delete(invites)
    .where(and(eq(invites.id, id), eq(invites.inviterId, caller.user.id)));
  if (rowCount === 0) throw new Problem(404, "That invite has already been used or withdrawn.");
}

export async function readInvite(
  db: Queries,
  code: string,
): Promise<Invitation & { id: string; inviterId: string }> {
  const rows = await db
    .select({
      invite: invites,
      inviterName: owners.name,
      dog: { id: dogProfiles.dogId, name: dogProfiles.name },
    })
    .from(invites)
    .innerJoin(
      owners,
      and(eq(owners.userId, invites.inviterId), sql`${owners.dogId} = any(${invites.dogIds})`),
    )
    .innerJoin(dogProfiles, eq(dogProfiles.dogId, owners.dogId))
    .where(
      and(eq(invites.codeHash, fingerprint(tidyCode(code))), gt(invites.expiresAt, instantNow())),
    )
    .orderBy(owners.dogId);
  if (!rows[0]) throw noSuchInvite();
  return { ...rows[0].invite, inviterName: rows[0].inviterName, dogs: rows.map(({ dog }) => dog) };
}

/** All of its dogs or none, and the invite is used up only if it worked. */
export const acceptInvite = (db: Database, userId: string, code: string): Promise<Invitation> =>
  transaction(db, async (tx) => {
    const { places } = await holdUser(tx, userId);
    const invitation = await readInvite(tx, code);
    const newDogs = invitation.dogs.filter(({ id }) => !places.some(({ dogId }) => dogId === id));
    if (newDogs.length === 0) throw new Problem(409, "You already have every dog in this invite.");
    for (const { id } of newDogs) {
      const turn = await takeTurn(tx, id, invitation.inviterId);
      if (!turn) throw noSuchInvite();
      await checkRoom(tx, id);
      await addOwner(tx, id, userId, turn.version);
    }
    if ((await tx.delete(invites).where(eq(invites.id, invitation.id))).rowCount === 0)
      throw noSuchInvite();
    return invitation;
  });
