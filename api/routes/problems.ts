import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { STATUS_CODES } from "node:http";
import { Problem } from "../services/problem";

// Node's socket errors, and PostgreSQL's classes for connections, rollbacks, resources, shutdown.
const OUTAGE_CODE = /^(E[A-Z_]+|(08|40|53|55|57)\w{3})$/;

/** Drizzle's wrapper quotes the query's values, which are owners' data. Only its cause is logged. */
const rootCause = (error: Error): Error & { code?: string } =>
  error.cause instanceof Error ? rootCause(error.cause) : error;

function asProblem(error: FastifyError | Problem): Problem {
  if (error instanceof Problem) return error;
  const [invalid] = error.validation ?? [];
  if (invalid) {
    const where = invalid.instancePath.slice(1, 80) || error.validationContext;
    return new Problem(400, `${invalid.message} (${where})`);
  }
  if (error.statusCode && error.statusCode < 500)
    return new Problem(error.statusCode, error.message);
  const { code = "", message } = rootCause(error);
  return OUTAGE_CODE.test(code) || /connect/i.test(message)
    ? new Problem(503, "Wagday can’t reach its database just now. Try again in a minute.")
    : new Problem(500, "Something went wrong on our side. Try again in a minute.");
}

export const logFailure = (log: FastifyBaseLogger, error: Error, detail: string): void =>
  log.error({ stack: rootCause(error).stack }, detail);

/** Sets the reply's status and headers, and logs a fault of ours. The body is the caller's to send. */
export function prepareFailure(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): Problem {
  const problem = asProblem(error);
  const { status, message, options } = problem;
  if (status >= 500) logFailure(request.log, error, message);
  if (options.retryAfterSeconds) reply.header("retry-after", options.retryAfterSeconds);
  reply.code(status);
  return problem;
}

/** Every error but a web form's leaves as RFC 9457 problem details. */
export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, message: detail, options } = prepareFailure(error, request, reply);
  const title = STATUS_CODES[status];
  return reply
    .type("application/problem+json")
    .send(JSON.stringify({ type: "about:blank", title, status, detail, code: options.code }));
}
