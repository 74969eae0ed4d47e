import type { Plan } from "@wagday/core";
import { useState } from "react";
import { ServerError } from "@/lib/api/http";
import { showNote } from "@/lib/notes";
import { services } from "@/lib/services";

interface Purchases {
  /** Why the last try unlocked nothing, in plain words. */
  trouble: string | null;
  buy(plan: Plan): Promise<void>;
  restore(): Promise<void>;
  manage(): Promise<void>;
}

export const STORE_IS_DOWN = "The store didn’t answer. Check your connection and try again.";

export function usePurchases(): Purchases {
  const [trouble, setTrouble] = useState<string | null>(null);

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    setTrouble(null);
    await work().catch((error: unknown) =>
      setTrouble(error instanceof ServerError ? error.message : STORE_IS_DOWN),
    );
  }

  return {
    trouble,
    buy: (plan) =>
      attempt(async () => {
        if ((await services.billing.purchase(plan)) === "bought")
          showNote({ title: "Thank you.", text: "Everything is unlocked." });
      }),
    restore: () =>
      attempt(async () => {
        if (await services.billing.restore()) showNote({ title: "Your plan is restored." });
        else setTrouble("No plan was found for this store account.");
      }),
    manage: () => attempt(() => services.billing.manage()),
  };
}
