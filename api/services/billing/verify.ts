import type { StoreName } from "@wagday/core";
import { uuid } from "@wagday/core/schemas";
import { and, eq } from "drizzle-orm";
import { transaction, type Queries } from "../../db/connection";
import { subscriptions, users, type Subscription } from "../../db/schema";
import { holdUser } from "../owners";
import type { Ports } from "../ports";
import { instantNow } from "../time";
import { askStore, nextCheck } from "./ask-store";
import { refusal } from "./refusals";

const DEADLINE_MS = 8000;
const KEY = [subscriptions.store, subscriptions.id];

export interface Receipt {
  store: StoreName;
  receipt: string;
}

/**
 * A purchase is its buyer's, as the store names them: an Apple ID that subscribes again from another
 * account keeps its id, and the purchase moves. With no living buyer, it is the first claimant's.
 */
async function claim(tx: Queries, wanted: Subscription, buyerId?: string): Promise<void> {
  const { store, id, userId } = wanted;
  const isBuyer = buyerId === userId;
  if (buyerId && !isBuyer && (await tx.$count(users, eq(users.id, buyerId))))
    throw refusal("claimed");
  // Updating nothing holds the row as it is, so that two claims take turns.
  const [held] = await tx
    .insert(subscriptions)
    .values(wanted)
    .onConflictDoUpdate({ target: KEY, set: { id } })
    .returning();
  if (held!.userId !== userId && !isBuyer) throw refusal("claimed");
  if (held!.state === "replaced") throw refusal("replaced");
  await tx
    .update(subscriptions)
    .set(wanted)
    .where(and(eq(subscriptions.store, store), eq(subscriptions.id, id)));
}

/** Leaves a row even for a purchase that was never sent here, so that nobody can claim it later. */
async function retire(tx: Queries, old: Subscription): Promise<void> {
  const retired = { state: "replaced", checkAt: null, askingUntil: null } as const;
  await tx
    .insert(subscriptions)
    .values({ ...old, ...retired })
    .onConflictDoUpdate({ target: KEY, set: retired });
}

/** Safe to repeat, as a phone does with a purchase that it couldn't finish. */
export async function verifyPurchase(
  ports: Ports,
  userId: string,
  { store, receipt }: Receipt,
): Promise<void> {
  const { buyerId, replaces, ...purchase } = await askStore(ports, store, DEADLINE_MS, (port) =>
    port.verify(receipt),
  );
  if (purchase.state !== "active") throw refusal(purchase.state);
  if (purchase.expiresAt <= instantNow()) throw refusal("expired");

  const subscription = {
    ...purchase,
    store,
    userId,
    checkAt: nextCheck(purchase),
    askingUntil: null,
  };
  await transaction(ports.db, async (tx) => {
    await holdUser(tx, userId);
    await claim(tx, subscription, uuid.safeParse(buyerId).data);
    if (replaces) await retire(tx, { ...subscription, id: replaces });
  });
}
