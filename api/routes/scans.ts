import { LIMITS, SCAN_AREAS } from "@wagday/core";
import { scanResult, text, uuid } from "@wagday/core/schemas";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { Ports } from "../services/ports";
import { analyzeScan } from "../services/scans/analyze";
import { storeReport } from "../services/scans/reports";
import { NO_BODY, type Api } from "./api";
import { freshEntitlement } from "./fresh-entitlement";

const dogArea = z.object({ dogId: uuid, area: z.enum(SCAN_AREAS) });

/** An owner who presses Cancel frees the model for the next one. */
function onHangUp(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once("close", () => controller.abort());
  return controller.signal;
}

export function scanRoutes(api: Api, ports: Ports): void {
  api.post(
    "/scans/analyze",
    {
      preHandler: freshEntitlement(ports),
      schema: {
        summary: "Get guidance on a photo that was stored with POST /media",
        body: dogArea.extend({ mediaUrl: z.string() }),
        response: { 200: scanResult },
      },
    },
    (request, reply) => analyzeScan(ports, request.caller, request.body, onHangUp(reply)),
  );

  api.post(
    "/scans/report",
    {
      schema: {
        summary: "Tell the operator that a result seems wrong",
        body: dogArea.extend({
          result: scanResult,
          reason: text(LIMITS.noteLength).min(1, "Tell us what seems wrong."),
        }),
        response: { 204: NO_BODY },
      },
    },
    async (request, reply) => {
      await storeReport(ports.db, request.caller, request.body);
      return reply.code(204).send();
    },
  );
}
