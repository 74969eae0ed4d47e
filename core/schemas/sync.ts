import { z } from "zod";
import { LIMITS } from "../limits";
import { uuid } from "./fields";
import { entitlement, user } from "./user";

const anyFields = z.record(z.string(), z.unknown());

/** Only the envelope: what is inside a change is checked, and refused, one change at a time. */
export const changeEnvelope = z.object({
  id: uuid,
  op: z.enum(["create", "edit", "delete"]),
  kind: z.string(),
  dogId: z.string().nullish(),
  recordId: z.string().nullish(),
  fields: z.unknown().optional(),
});

export const syncRequest = z.object({
  cursors: z.record(uuid, z.int().min(0).max(2_147_483_647)).default({}),
  changes: z
    .array(changeEnvelope)
    .max(LIMITS.syncChanges, `Send at most ${LIMITS.syncChanges} changes at a time.`)
    .default([]),
});

export const dogPage = z.object({
  id: uuid,
  version: z.int(),
  more: z.boolean(),
  records: z.array(
    z.object({ kind: z.string(), id: z.string(), deleted: z.boolean(), fields: anyFields }),
  ),
});

export const syncReply = z.object({
  epoch: uuid,
  user,
  entitlement,
  refused: z.array(z.object({ id: uuid, reason: z.string() })),
  dogs: z.array(dogPage),
});
