import { and, eq, lte } from "drizzle-orm";
import { setTimeout } from "node:timers/promises";
import { subscriptions, type Subscription } from "../../db/schema";
import type { Ports } from "../ports";
import type { Problem } from "../problem";
import { loadCaller, type Caller } from "../sessions";
import { instantNow } from "../time";
import { askStore, nextCheck, RETRY_MS } from "./ask-store";
import type { Standing } from "./entitlement";

// A sync is waiting.
const DEADLINE_MS = 3000;
const POLL_MS = 100;

type OnOutage = (problem: Problem) => void;

const isDue = ({ checkAt }: Standing): boolean =>
  checkAt !== null && Date.parse(checkAt) <= Date.now();
const isBeingAsked = ({ askingUntil }: Standing): boolean =>
  askingUntil !== null && Date.parse(askingUntil) > Date.now();

/** Nothing, when the store can't be reached. */
async function newsOf(
  ports: Ports,
  known: Subscription,
  onOutage: OnOutage,
): Promise<Partial<Subscription>> {
  const answer = await askStore(ports, known.store, DEADLINE_MS, (store) =>
    store.refresh(known),
  ).catch((problem: Problem) =>
    problem.status < 500 ? { ...known, state: "expired" as const } : onOutage(problem),
  );
  if (!answer) return {};
  const { plan, state, expiresAt } = answer;
  return { plan, state, expiresAt, checkAt: nextCheck(answer) };
}

async function recheck(ports: Ports, known: Subscription, onOutage: OnOutage): Promise<void> {
  const news = await newsOf(ports, known, onOutage);
  await ports.db
    .update(subscriptions)
    .set({ ...news, askingUntil: null })
    .where(
      and(
        eq(subscriptions.store, known.store),
        eq(subscriptions.id, known.id),
        // A receipt that was verified meanwhile is newer than this answer.
        eq(subscriptions.askingUntil, known.askingUntil!),
      ),
    );
}

/** The caller once the stores have been asked what is due. With nothing due, it makes no query. */
export async function refreshCaller(
  ports: Ports,
  before: Caller,
  onOutage: OnOutage,
): Promise<Caller> {
  const { db } = ports;
  let caller = before;
  if (caller.subscriptions.some(isDue)) {
    // Booking the retry first means that only one request asks, and that an outage isn't hammered.
    const due = await db
      .update(subscriptions)
      .set({ checkAt: instantNow(RETRY_MS), askingUntil: instantNow(DEADLINE_MS) })
      .where(
        and(eq(subscriptions.userId, caller.user.id), lte(subscriptions.checkAt, instantNow())),
      )
      .returning();
    await Promise.all(due.map((known) => recheck(ports, known, onOutage)));
    caller = await loadCaller(db, caller.tokenHash);
  }
  // Nobody is told that they are locked while another request may be hearing of their renewal.
  while (caller.entitlement.status === "expired" && caller.subscriptions.some(isBeingAsked)) {
    await setTimeout(POLL_MS);
    caller = await loadCaller(db, caller.tokenHash);
  }
  return caller;
}
