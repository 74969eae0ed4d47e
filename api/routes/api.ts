import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Caller } from "../services/sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that is registered behind sign-in. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const NO_BODY = z.undefined();

export const sendPage = (reply: FastifyReply, markup: string): FastifyReply =>
  reply.type("text/html; charset=utf-8").header("cache-control", "no-store").send(markup);
