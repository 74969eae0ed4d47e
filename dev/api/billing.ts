import { DAY_MS, PLANS, TRIAL_DAYS, type Plan } from "@wagday/core";
import { uuid } from "@wagday/core/schemas";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { subscriptions, users } from "../../api/db/schema";
import type { Api } from "../../api/routes/api";
import { refusal } from "../../api/services/billing/refusals";
import { verifyPurchase } from "../../api/services/billing/verify";
import type { Ports, Purchase, Store } from "../../api/services/ports";
import { Problem } from "../../api/services/problem";
import { instantNow } from "../../api/services/time";

const PLAN_DAYS: Record<Plan, number> = { annual: 365, monthly: 30 };
const TRIAL_DAYS_LEFT = { trial: TRIAL_DAYS, "trial-ending": 1, expired: -1 };

const standInReceipt = z.tuple([z.literal("stand-in"), z.enum(PLANS), uuid]);
const choice = z.object({
  userId: uuid,
  status: z.enum(["trial", "trial-ending", "active", "expired"]),
});

/** Accepts `stand-in:<plan>:<userId>`, and renews it for ever. */
export function standInStore(): Store {
  const ends = new Map<string, string>();

  async function verify(id: string): Promise<Purchase> {
    const { data } = standInReceipt.safeParse(id.split(":"));
    if (!data) throw refusal("forged");
    const [, plan, buyerId] = data;
    if ((ends.get(id) ?? "") <= instantNow()) ends.set(id, instantNow(PLAN_DAYS[plan] * DAY_MS));
    return { id, environment: "sandbox", plan, state: "active", expiresAt: ends.get(id)!, buyerId };
  }
  return { verify, refresh: ({ id }) => verify(id) };
}

/** Writes the real tables, so that every real route agrees. */
async function setEntitlement(
  ports: Ports,
  { userId, status }: z.output<typeof choice>,
): Promise<void> {
  const { db } = ports;
  if (!(await db.$count(users, eq(users.id, userId))))
    throw new Problem(404, "There is no such account.");
  await db.delete(subscriptions).where(eq(subscriptions.userId, userId));
  if (status === "active") {
    return verifyPurchase(ports, userId, { store: "apple", receipt: `stand-in:annual:${userId}` });
  }
  const trialEndsAt = instantNow(TRIAL_DAYS_LEFT[status] * DAY_MS);
  await db.update(users).set({ trialEndsAt }).where(eq(users.id, userId));
}

export function entitlementRoutes(api: Api, ports: Ports): void {
  api.post(
    "/dev/entitlement",
    { schema: { hide: true, body: choice } },
    async ({ body }, reply) => {
      await setEntitlement(ports, body);
      return reply.code(204).send();
    },
  );
}
