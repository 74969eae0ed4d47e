import { LIMITS } from "@wagday/core";
import { syncReply, syncRequest } from "@wagday/core/schemas";
import type { Ports } from "../services/ports";
import { sync } from "../services/sync/sync";
import type { Api } from "./api";
import { freshEntitlement } from "./fresh-entitlement";

export function syncRoutes(api: Api, ports: Ports): void {
  api.post(
    "/sync",
    {
      // Open apps poll this every few seconds, so only its failures are logged.
      logLevel: "warn",
      // The reply is built from typed columns, and checking it again would cost more than reading it.
      serializerCompiler: () => JSON.stringify,
      bodyLimit: LIMITS.syncBytes,
      preHandler: freshEntitlement(ports),
      schema: {
        summary: "Apply a phone's changes, and send what it lacks",
        body: syncRequest,
        response: { 200: syncReply },
      },
    },
    (request) => sync(ports, request.caller, request.body),
  );
}
