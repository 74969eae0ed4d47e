import type { Billing, Customer, Offer, PurchaseOutcome } from "@/lib/billing";
import { showNote } from "@/lib/notes";

const OFFERS: Offer[] = [
  { plan: "annual", displayPrice: "$39.99", price: 39.99, currency: "USD" },
  { plan: "monthly", displayPrice: "$5.99", price: 5.99, currency: "USD" },
];

let customer: Customer;
let receipt: string | null = null;

/** A store in memory, whose receipts only the dev API accepts. */
export const devBilling: Billing & { nextOutcome: PurchaseOutcome } = {
  nextOutcome: "bought",
  serve(next) {
    customer = next;
    return () => {};
  },
  getEntitlement: () => customer.entitlement(),
  offers: async () => OFFERS,
  async purchase(plan) {
    const outcome = devBilling.nextOutcome;
    if (outcome === "pending") customer.onPending();
    if (outcome === "bought")
      await customer.verify("apple", (receipt = `stand-in:${plan}:${customer.id}`));
    return outcome;
  },
  async restore() {
    if (receipt) await customer.verify("apple", receipt);
    return !!receipt;
  },
  manage: async () => showNote({ title: "On a phone, this opens the store." }),
};
