import type {
  ConnectionError,
  FastifyBaseLogger,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from "fastify";
import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { Problem } from "../services/problem";

// Node's socket errors, and PostgreSQL's classes for connections, rollbacks, resources, shutdown.
const OUTAGE_CODE = /^(E[A-Z_]+|(08|40|53|55|57)\w{3})$/;

const UNREADABLE: Record<string, [status: number, detail: string]> = {
  HPE_HEADER_OVERFLOW: [431, "That request’s address or headers are too long."],
  ERR_HTTP_REQUEST_TIMEOUT: [408, "That request took too long to arrive. Try again."],
};

/** Drizzle's wrapper quotes the query's values, which are owners' data. Only its cause is logged. */
export const rootCause = (error: Error): Error & { code?: string } =>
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

const detailsOf = ({ status, message: detail, options: { code } }: Problem): string =>
  JSON.stringify({ type: "about:blank", title: STATUS_CODES[status], status, detail, code });

/** Every error but a web form's leaves as RFC 9457 problem details. */
export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const problem = prepareFailure(error, request, reply);
  return reply.type("application/problem+json").send(detailsOf(problem));
}

/** Node gives up on these before there is a reply to send, so the answer goes onto the socket. */
export function refuseUnreadable({ code }: ConnectionError, socket: Socket): void {
  const [status, detail] = UNREADABLE[code] ?? [400, "That is not a request that we can read."];
  const body = detailsOf(new Problem(status, detail));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "content-type: application/problem+json",
    `content-length: ${Buffer.byteLength(body)}`,
    "connection: close",
  ];
  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy();
}
