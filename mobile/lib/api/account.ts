import type { Entitlement, StoreName } from "@wagday/core";
import { send, type Connection } from "./http";

export const fetchEntitlement = (to: Connection): Promise<Entitlement> =>
  send(to, { url: "/entitlement" });

export const verifyReceipt = (
  to: Connection,
  store: StoreName,
  receipt: string,
): Promise<Entitlement> =>
  send(to, { method: "POST", url: "/billing/verify", data: { store, receipt } });

export const eraseAccount = (to: Connection): Promise<void> =>
  send(to, { method: "DELETE", url: "/account", timeout: 60_000 });
