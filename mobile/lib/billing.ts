import type { Entitlement, Plan, StoreName } from "@wagday/core";

/** A plan as the store prices it for this owner. */
export interface Offer {
  plan: Plan;
  displayPrice: string;
  price: number | null;
  currency: string;
}

export type PurchaseOutcome = "bought" | "cancelled" | "pending";

/** The signed-in account, as billing sees it. Only its server can unlock anything. */
export interface Customer {
  id: string;
  entitlement(): Promise<Entitlement>;
  /** Rejects, with the reason in plain words, when the receipt unlocks nothing. */
  verify(store: StoreName, receipt: string): Promise<void>;
  onPending(): void;
}

export interface Billing {
  /** From now until stopped, purchases go to this customer, interrupted and late ones included. */
  serve(customer: Customer): () => void;
  getEntitlement(): Promise<Entitlement>;
  offers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  /** Resolves to false when there is nothing to restore. */
  restore(): Promise<boolean>;
  manage(): Promise<void>;
}
