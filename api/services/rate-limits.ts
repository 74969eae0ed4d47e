import { LIMITS } from "@wagday/core";
import { eq, inArray, sql } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database, Queries } from "../db/connection";
import { rateLimits } from "../db/schema";
import { Problem } from "./problem";
import { fingerprint } from "./secrets";

const HOUR = 3600;
const DAY = 24 * HOUR;

// Limits by network are wide, since a mobile carrier puts many owners behind one address.
export const ALLOWANCES = {
  mailsToAddress: {
    points: LIMITS.linksPerHour,
    duration: HOUR,
    detail: `We’ve sent ${LIMITS.linksPerHour} emails to that address this hour. Use the latest, or try again later.`,
  },
  mailsFromNetwork: {
    points: 500,
    duration: HOUR,
    detail: "Too many emails were requested from this network. Try again later.",
  },
  guessesFromNetwork: {
    points: 1000,
    duration: HOUR,
    detail: "Too many codes were tried from this network. Try again later.",
  },
  invites: {
    points: 50,
    duration: DAY,
    detail: "That’s a lot of invites for one day. Try again tomorrow.",
  },
  inviteTries: {
    points: 20,
    duration: HOUR,
    detail: "Too many invite codes were tried. Try again in an hour.",
  },
  uploads: {
    points: LIMITS.uploadsPerDay,
    duration: DAY,
    detail: `Wagday takes up to ${LIMITS.uploadsPerDay} photos a day. Try again tomorrow.`,
  },
  scans: {
    points: LIMITS.scansPerDay,
    duration: DAY,
    detail: `Wagday runs up to ${LIMITS.scansPerDay} scans a day. Try again tomorrow, or phone your vet if you’re worried.`,
  },
  scanReports: {
    points: LIMITS.scansPerDay,
    duration: DAY,
    detail: `Wagday takes up to ${LIMITS.scansPerDay} reports a day. Try again tomorrow.`,
  },
  receipts: {
    points: 60,
    duration: HOUR,
    detail: "Too many purchases were checked this hour. Try again later.",
  },
};

type Allowance = keyof typeof ALLOWANCES;

// The counts live in PostgreSQL, so that they hold across API processes.
const limiter = (db: Database, allowance: Allowance): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...ALLOWANCES[allowance],
    keyPrefix: allowance,
    storeClient: db.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

const keyOf = (allowance: string, who: string): string => `${allowance}:${fingerprint(who)}`;

/** Counts one use by `who`, and throws a 429 past the allowance. */
export async function spend(db: Database, allowance: Allowance, who: string): Promise<void> {
  try {
    await limiter(db, allowance).consume(fingerprint(who));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
    throw new Problem(429, ALLOWANCES[allowance].detail, { retryAfterSeconds });
  }
}

/** The limiter's own `reward` would open the next hour or day below zero. */
async function refund(db: Database, allowance: Allowance, who: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ points: sql`greatest(${rateLimits.points} - 1, 0)` })
    .where(eq(rateLimits.key, keyOf(allowance, who)));
}

/** As `spend`, but `work` that fails costs nothing: an outage must not lock an owner out. */
export async function spendOn<T>(
  db: Database,
  allowance: Allowance,
  who: string,
  work: () => Promise<T>,
): Promise<T> {
  async function refundAndThrow(error: unknown): Promise<never> {
    await Promise.allSettled([refund(db, allowance, who)]);
    throw error;
  }
  // Refused tries are given back too, or they would fill the room that failed ones leave.
  await spend(db, allowance, who).catch((error: unknown) =>
    error instanceof Problem ? refundAndThrow(error) : Promise.reject(error),
  );
  return work().catch((error: unknown) =>
    error instanceof Problem && error.status < 500 ? Promise.reject(error) : refundAndThrow(error),
  );
}

/** Removes every count that is kept for `who`. */
export async function forgetSpending(tx: Queries, who: string): Promise<void> {
  const keys = Object.keys(ALLOWANCES).map((allowance) => keyOf(allowance, who));
  await tx.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
