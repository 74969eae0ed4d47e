import { LIMITS, tidyCode } from "@wagday/core";
import { and, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Queries } from "../db/connection";
import { emailProofs } from "../db/schema";
import type { Mail, Ports } from "./ports";
import { Problem, unavailable } from "./problem";
import { spendOn } from "./rate-limits";
import { fingerprint, newCode, newToken } from "./secrets";
import { instantNow, MINUTE_MS } from "./time";

type Purpose = (typeof emailProofs.$inferSelect)["purpose"];

export interface Secrets {
  token: string;
  code: string;
}

export type Proof = { token: string } | { email: string; code: string };

const expired = (): Problem => new Problem(410, "Link expired", { code: "expired" });

const isLive = (purpose: Purpose): SQL | undefined =>
  and(eq(emailProofs.purpose, purpose), gt(emailProofs.expiresAt, instantNow()));

/** Mails a link and a code, either of which proves, once, that someone reads this address. */
export async function mailProof(
  { db, mailer }: Ports,
  email: string,
  purpose: Purpose,
  write: (secrets: Secrets) => Omit<Mail, "to">,
): Promise<void> {
  await spendOn(db, "mailsToAddress", email, async () => {
    const secrets = { token: newToken(), code: newCode(LIMITS.codeLength) };
    await db.insert(emailProofs).values({
      tokenHash: fingerprint(secrets.token),
      codeHash: fingerprint(secrets.code),
      email,
      purpose,
      expiresAt: instantNow(LIMITS.linkMinutes * MINUTE_MS),
    });
    await mailer
      .send({ to: email, ...write(secrets) })
      .catch(unavailable("We couldn’t send the email just now. Try again in a minute."));
  });
}

async function tokenHashForCode(
  db: Queries,
  purpose: Purpose,
  { email, code }: { email: string; code: string },
): Promise<string> {
  // The try is counted before it is compared, so that parallel guesses can't outrun the limit.
  const live = await db
    .update(emailProofs)
    .set({ codeTries: sql`${emailProofs.codeTries} + 1` })
    .where(
      and(
        eq(emailProofs.email, email),
        isLive(purpose),
        lt(emailProofs.codeTries, LIMITS.codeTries),
      ),
    )
    .returning();
  const match = live.find(({ codeHash }) => codeHash === fingerprint(tidyCode(code)));
  if (match) return match.tokenHash;
  if (live.every(({ codeTries }) => codeTries >= LIMITS.codeTries)) throw expired();
  throw new Problem(410, "That code doesn’t match. Check the email and try again.", {
    code: "wrong-code",
  });
}

/** Uses the proof up, and gives the address that it was mailed to. */
export async function redeemProof(db: Queries, purpose: Purpose, proof: Proof): Promise<string> {
  const tokenHash =
    "token" in proof ? fingerprint(proof.token) : await tokenHashForCode(db, purpose, proof);
  const [used] = await db
    .delete(emailProofs)
    .where(and(eq(emailProofs.tokenHash, tokenHash), isLive(purpose)))
    .returning();
  if (!used) throw expired();
  return used.email;
}
