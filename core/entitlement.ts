import { APP_ID } from "./app-identity";
import { DAY_MS } from "./days";
import type { Entitlement } from "./records";

export const TRIAL_DAYS = 7;
/** How long a paid plan outlasts its end date while nobody can confirm its renewal. */
export const GRACE_DAYS = 3;
const TRIAL_NOTE_DAYS = 2;

export const PLANS = ["annual", "monthly"] as const;
export const STORES = ["apple", "google"] as const;
export type Plan = (typeof PLANS)[number];
export type StoreName = (typeof STORES)[number];

/** The subscription's id in both stores. */
export const productIdOf = (plan: Plan): string => `${APP_ID}.${plan}`;
export const planOf = (productId: string): Plan | undefined =>
  PLANS.find((plan) => productIdOf(plan) === productId);

export const trialEnd = (firstSignIn: string): string =>
  new Date(Date.parse(firstSignIn) + TRIAL_DAYS * DAY_MS).toISOString();

/**
 * While locked, no task can be ticked, and nothing scanned or added. Reading, export, deleting,
 * billing, the Worried? card and reminders go on, and care or a dose can be marked on its own screen.
 */
export function isLocked({ status, trialEndsAt, expiresAt }: Entitlement, nowMs: number): boolean {
  const paidUntil =
    status === "active" && expiresAt ? Date.parse(expiresAt) + GRACE_DAYS * DAY_MS : 0;
  return status === "expired" || nowMs >= Math.max(Date.parse(trialEndsAt), paidUntil);
}

export function isTrialEnding({ status, trialEndsAt }: Entitlement, nowMs: number): boolean {
  const left = Date.parse(trialEndsAt) - nowMs;
  return status === "trial" && left > 0 && left <= TRIAL_NOTE_DAYS * DAY_MS;
}
