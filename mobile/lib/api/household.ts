import type { Invitation, NewInvite, OpenInvite, Owner } from "@wagday/core";
import { send, type Connection } from "./http";

export const postInvite = (to: Connection, dogIds: string[]): Promise<NewInvite> =>
  send(to, { method: "POST", url: "/invites", data: { dogIds } });

export const listInvites = (to: Connection): Promise<OpenInvite[]> => send(to, { url: "/invites" });

export const deleteInvite = (to: Connection, id: string): Promise<void> =>
  send(to, { method: "DELETE", url: `/invites/${id}` });

export const presentInvite = (
  to: Connection,
  step: "preview" | "accept",
  code: string,
): Promise<Invitation> => send(to, { method: "POST", url: `/invites/${step}`, data: { code } });

export const deleteOwner = (to: Connection, { dogId, id }: Owner): Promise<void> =>
  send(to, { method: "DELETE", url: `/dogs/${dogId}/owners/${id}` });
