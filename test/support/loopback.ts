import { once } from "node:events";
import { createServer } from "node:http";
import { Socket } from "node:net";
import { afterAll, afterEach, beforeAll, expect, vi } from "vitest";

/** Fails any test of this file that tries a host but this machine or the database's, before it connects. */
export function stayOnLoopback() {
  const database = process.env.DATABASE_URL;
  const allowed = ["127.0.0.1", "::1", "localhost", database && new URL(database).hostname];
  const { connect } = Socket.prototype;
  const refused = [];
  beforeAll(() => {
    vi.stubEnv("NO_PROXY", "127.0.0.1");
    Socket.prototype.connect = function (...args) {
      const [first, second] = args.flat();
      const host = typeof second === "string" ? second : first.host;
      if (!host || allowed.includes(host)) return connect.apply(this, args);
      refused.push(host);
      throw new Error(`A test tried to reach ${host}.`);
    };
  });
  afterEach(() => expect(refused.splice(0)).toEqual([]));
  afterAll(() => {
    Socket.prototype.connect = connect;
    vi.unstubAllEnvs();
  });
}

/** Sends what `answer(path)` gives: a status and a body. Set `trouble` to answer otherwise. */
export async function jsonServer(answer) {
  const standIn = { paths: [], trouble: undefined };
  const server = createServer(async ({ url, headers }, response) => {
    const path = url.split("?")[0];
    standIn.paths.push(path);
    const [status, body = {}] = headers.authorization?.startsWith("Bearer ")
      ? ((await standIn.trouble?.(response)) ?? answer(path))
      : [401];
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(standIn, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
