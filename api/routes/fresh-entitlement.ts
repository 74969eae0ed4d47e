import type { FastifyRequest } from "fastify";
import { refreshCaller } from "../services/billing/refresh";
import type { Ports } from "../services/ports";
import { logFailure } from "./problems";

/** The `preHandler` of every route that reports the entitlement or acts on it. */
export const freshEntitlement =
  (ports: Ports) =>
  async (request: Pick<FastifyRequest, "caller" | "log">): Promise<void> => {
    request.caller = await refreshCaller(ports, request.caller, (outage) =>
      logFailure(request.log, outage, outage.message),
    );
  };
