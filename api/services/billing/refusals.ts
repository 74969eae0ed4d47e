import { Problem } from "../problem";

const REFUSALS = {
  forged: [422, "The store doesn’t recognise that purchase."],
  "wrong-product": [422, "That purchase is not a Wagday subscription."],
  expired: [422, "That subscription has ended. Choose a plan to carry on."],
  refunded: [422, "That purchase was refunded, so it no longer unlocks Wagday."],
  "on-hold": [422, "That subscription is paused or its payment failed. Check it in the store."],
  replaced: [422, "That subscription was replaced by a newer one."],
  claimed: [409, "That purchase belongs to another Wagday account. Sign in to that one to use it."],
  pending: [409, "The store is still waiting for your payment. Wagday unlocks once it arrives."],
} as const;

export function refusal(code: keyof typeof REFUSALS): Problem {
  const [status, detail] = REFUSALS[code];
  return new Problem(status, detail, { code });
}
