import { eq, inArray } from "drizzle-orm";
import { transaction } from "../db/connection";
import { deletedDogs, emailProofs, users } from "../db/schema";
import { deleteAccountMail } from "../pages/mails";
import { mailProof, redeemProof, type Proof } from "./email-proofs";
import { holdUser, leaveDog } from "./owners";
import { removeReleasedPhotos } from "./photos";
import type { Ports } from "./ports";
import { forgetSpending } from "./rate-limits";

/** Does nothing more than tidy up when the address has no account. */
export async function deleteAccount(ports: Ports, email: string): Promise<void> {
  await transaction(ports.db, async (tx) => {
    // The strongest lock comes first. Taken only by the delete, it could deadlock with a sync.
    const [user] = await tx.select().from(users).where(eq(users.email, email)).for("update");
    await tx.delete(emailProofs).where(eq(emailProofs.email, email));
    await forgetSpending(tx, email);
    if (!user) return;

    const dogIds = (await holdUser(tx, user.id)).places.map(({ dogId }) => dogId);
    for (const dogId of dogIds) await leaveDog(tx, dogId, user.id);
    // No phone is left that could send these dogs again, so not even their ids need to stay.
    await tx.delete(deletedDogs).where(inArray(deletedDogs.id, dogIds));
    await forgetSpending(tx, user.id);
    await tx.delete(users).where(eq(users.id, user.id));
  });
  await removeReleasedPhotos(ports);
}

/** It never looks the address up, so it answers alike for known and unknown ones. */
export const mailDeletionCode = (ports: Ports, email: string): Promise<void> =>
  mailProof(ports, email, "delete-account", ({ code }) => deleteAccountMail(code));

export const deleteAccountByProof = async (ports: Ports, proof: Proof): Promise<void> =>
  deleteAccount(ports, await redeemProof(ports.db, "delete-account", proof));
