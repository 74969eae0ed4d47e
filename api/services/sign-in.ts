import { trialEnd, type User } from "@wagday/core";
import type { Queries } from "../db/connection";
import { sessions, users } from "../db/schema";
import { signInMail } from "../pages/mails";
import { mailProof, redeemProof, type Proof } from "./email-proofs";
import type { Ports } from "./ports";
import { fingerprint, newToken } from "./secrets";
import { instantNow } from "./time";

export interface SignedIn {
  sessionToken: string;
  user: User;
}

/** It never looks the address up, so it answers alike for known and unknown ones. */
export const mailSignInLink = (ports: Ports, email: string): Promise<void> =>
  mailProof(ports, email, "sign-in", ({ token, code }) =>
    signInMail(`${ports.publicUrl}/sign-in?token=${token}`, code),
  );

/** The first session makes the account and starts its trial. */
export async function startSession(db: Queries, email: string): Promise<SignedIn> {
  const createdAt = instantNow();
  const [user] = await db
    .insert(users)
    .values({ email, createdAt, trialEndsAt: trialEnd(createdAt) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const sessionToken = newToken();
  await db.insert(sessions).values({ tokenHash: fingerprint(sessionToken), userId: user!.id });
  return { sessionToken, user: user! };
}

export const signIn = async (db: Queries, proof: Proof): Promise<SignedIn> =>
  startSession(db, await redeemProof(db, "sign-in", proof));
