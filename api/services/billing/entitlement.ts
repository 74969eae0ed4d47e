import { DAY_MS, GRACE_DAYS, type Entitlement } from "@wagday/core";
import type { Subscription } from "../../db/schema";

export type Standing = Pick<
  Subscription,
  "plan" | "state" | "expiresAt" | "checkAt" | "askingUntil"
>;

/** Past its end date, a subscription is still "active" only while its store hasn't said otherwise. */
const isPaid = ({ state, expiresAt }: Standing): boolean =>
  state === "active" && Date.now() < Date.parse(expiresAt) + GRACE_DAYS * DAY_MS;

export function entitlementOf(
  { id: userId, trialEndsAt }: { id: string; trialEndsAt: string },
  subscriptions: Standing[],
): Entitlement {
  const [paid] = subscriptions
    .filter(isPaid)
    .sort((a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
  if (paid) {
    const expiresAt = new Date(paid.expiresAt).toISOString();
    return { userId, status: "active", trialEndsAt, plan: paid.plan, expiresAt };
  }
  const status = Date.now() < Date.parse(trialEndsAt) ? "trial" : "expired";
  return { userId, status, trialEndsAt, plan: null, expiresAt: null };
}
