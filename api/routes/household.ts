import { LIMITS } from "@wagday/core";
import { invitation, newInvite, openInvite, uuid } from "@wagday/core/schemas";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import {
  acceptInvite,
  makeInvite,
  openInvites,
  readInvite,
  withdrawInvite,
} from "../services/invites";
import { removeOwner } from "../services/owners";
import type { Ports } from "../services/ports";
import { spend } from "../services/rate-limits";
import { NO_BODY, type Api } from "./api";

const takesCode = { body: z.object({ code: z.string().max(200) }), response: { 200: invitation } };

export function householdRoutes(api: Api, ports: Ports): void {
  const { db } = ports;
  async function countTry({ ip, caller }: FastifyRequest): Promise<void> {
    await spend(db, "inviteTries", caller.user.id);
    await spend(db, "guessesFromNetwork", ip);
  }

  api.post(
    "/invites",
    {
      schema: {
        summary: "Make a one-time invite to some of your dogs",
        body: z.object({ dogIds: z.array(uuid).min(1).max(LIMITS.dogsPerOwner) }),
        response: { 200: newInvite },
      },
    },
    ({ caller, body }) => makeInvite(ports, caller, body.dogIds),
  );

  api.get(
    "/invites",
    {
      schema: {
        summary: "Your invites that are still open",
        response: { 200: z.array(openInvite) },
      },
    },
    ({ caller }) => openInvites(db, caller),
  );

  api.delete(
    "/invites/:id",
    {
      schema: {
        summary: "Withdraw an invite",
        params: z.object({ id: uuid }),
        response: { 204: NO_BODY },
      },
    },
    async ({ caller, params }, reply) => {
      await withdrawInvite(db, caller, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    "/invites/preview",
    { preHandler: countTry, schema: { summary: "See who invites you to what", ...takesCode } },
    ({ body }) => readInvite(db, body.code),
  );

  api.post(
    "/invites/accept",
    { preHandler: countTry, schema: { summary: "Use an invite", ...takesCode } },
    ({ caller, body }) => acceptInvite(db, caller.user.id, body.code),
  );

  api.delete(
    "/dogs/:dogId/owners/:ownerId",
    {
      schema: {
        summary: "Leave a dog, or remove one of its people",
        params: z.object({ dogId: uuid, ownerId: uuid }),
        response: { 204: NO_BODY },
      },
    },
    async ({ caller, params }, reply) => {
      await removeOwner(db, caller.user.id, params.dogId, params.ownerId);
      return reply.code(204).send();
    },
  );
}
