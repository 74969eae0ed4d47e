import { STORES } from "@wagday/core";
import { entitlement } from "@wagday/core/schemas";
import { z } from "zod";
import { verifyPurchase } from "../services/billing/verify";
import type { Ports } from "../services/ports";
import { spendOn } from "../services/rate-limits";
import { loadCaller } from "../services/sessions";
import type { Api } from "./api";
import { freshEntitlement } from "./fresh-entitlement";

export function billingRoutes(api: Api, ports: Ports): void {
  api.get(
    "/entitlement",
    {
      preHandler: freshEntitlement(ports),
      schema: { summary: "Read your trial or plan", response: { 200: entitlement } },
    },
    (request) => request.caller.entitlement,
  );

  api.post(
    "/billing/verify",
    {
      schema: {
        summary: "Check a purchase with its store, and tie it to your account",
        body: z.object({ store: z.enum(STORES), receipt: z.string().min(1) }),
        response: { 200: entitlement },
      },
    },
    async ({ caller: { user, tokenHash }, body }) => {
      await spendOn(ports.db, "receipts", user.id, () => verifyPurchase(ports, user.id, body));
      return (await loadCaller(ports.db, tokenHash)).entitlement;
    },
  );
}
