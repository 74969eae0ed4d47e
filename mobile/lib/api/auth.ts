import type { User } from "@wagday/core";
import { send, type Connection } from "./http";

export type Proof = { token: string } | { email: string; code: string };

export const requestLink = (to: Connection, email: string): Promise<void> =>
  send(to, { method: "POST", url: "/auth/link", data: { email } });

export const verifyProof = (
  to: Connection,
  proof: Proof,
): Promise<{ sessionToken: string; user: User }> =>
  send(to, { method: "POST", url: "/auth/verify", data: proof });

export const revokeSession = (to: Connection): Promise<void> =>
  send(to, { method: "DELETE", url: "/auth/session", timeout: 5000 });
