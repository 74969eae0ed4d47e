import { DAY_MS, type StoreName } from "@wagday/core";
import { setTimeout } from "node:timers/promises";
import type { Ports, Purchase, Store } from "../ports";
import { Problem } from "../problem";
import { instantNow, MINUTE_MS } from "../time";

export const RETRY_MS = 15 * MINUTE_MS;
// A failed payment can still go through for this long, and then Google forgets the purchase.
const LAPSED_DAYS = 60;

const NAMES: Record<StoreName, string> = { apple: "the App Store", google: "Google Play" };

async function giveUpAfter(ms: number): Promise<never> {
  await setTimeout(ms, undefined, { ref: false });
  throw new Error(`The store gave no answer in ${ms} ms.`);
}

/** Throws only a `Problem`: the store's refusal, or a 503. */
export async function askStore(
  { stores }: Ports,
  name: StoreName,
  deadlineMs: number,
  question: (store: Store) => Promise<Purchase>,
): Promise<Purchase> {
  const store = stores[name];
  if (!store)
    throw new Problem(503, `Purchases through ${NAMES[name]} are unavailable at the moment.`);
  try {
    // Apple's library takes neither a timeout nor a signal.
    return await Promise.race([question(store), giveUpAfter(deadlineMs)]);
  } catch (cause) {
    if (cause instanceof Problem) throw cause;
    throw new Problem(503, `We can’t reach ${NAMES[name]} just now. Try again in a minute.`, {
      cause,
    });
  }
}

/** When to ask again, given what the store has just said. */
export function nextCheck({
  state,
  expiresAt,
}: Pick<Purchase, "state" | "expiresAt">): string | null {
  const left = Date.parse(expiresAt) - Date.now();
  if (state !== "active") return left > -LAPSED_DAYS * DAY_MS ? instantNow(DAY_MS) : null;
  // Active with no time left is a renewal under way.
  if (left <= 0) return instantNow(RETRY_MS);
  return left < DAY_MS ? expiresAt : instantNow(DAY_MS);
}
