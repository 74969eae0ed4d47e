import { once } from "node:events";
import { createServer, request } from "node:http";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { rateLimits } from "../../api/db/schema";
import { ALLOWANCES } from "../../api/services/rate-limits";
import { client, newEmail } from "../support/api";
import { runningDeployment } from "../support/deployment";

const site = runningDeployment();
const apis = {};

beforeAll(async () => {
  const trusted = { first: "127.0.0.1", second: "::1, 127.0.0.0/30", another: "127.0.0.2", no: "" };
  await Promise.all(
    Object.entries(trusted).map(async ([name, TRUSTED_PROXIES]) => {
      apis[name] = await site.startApi({ TRUSTED_PROXIES });
    }),
  );
});

/** A reverse proxy that adds `visitor` to the forwarded-for header, as if the call came from there. */
async function proxyTo(api, visitor) {
  const server = createServer((incoming, outgoing) => {
    const forwardedFor = [incoming.headers["x-forwarded-for"], visitor].filter(Boolean).join(", ");
    const headers = { ...incoming.headers, "x-forwarded-for": forwardedFor };
    const passBack = (reply) => reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
    incoming.pipe(request(api.url + incoming.url, { method: incoming.method, headers }, passBack));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}` };
}

async function guess({ url }, claimedAddress) {
  const headers = claimedAddress && { "x-forwarded-for": claimedAddress };
  return (await client(url).call("POST", "/auth/verify", { token: "wrong" }, headers)).status;
}

/** Makes a network's first guess and its last, and writes down those between. */
async function useUpGuesses(through) {
  await site.db.delete(rateLimits);
  await guess(through);
  await site.db.update(rateLimits).set({ points: ALLOWANCES.guessesFromNetwork.points - 1 });
  expect([await guess(through), await guess(through)]).toEqual([410, 429]);
}

test("two processes, asked at once, send an address 5 links between them", async () => {
  const email = newEmail();
  const askForLink = ({ url }) => client(url).call("POST", "/auth/link", { email });
  const replies = await Promise.all(
    Array(6).fill([apis.first, apis.second]).flat().map(askForLink),
  );
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(5).fill(202), ...Array(7).fill(429)]);
  expect(site.inbox.mails).toHaveLength(5);
});

test("behind a trusted proxy, each visitor has one count, whatever they claim", async () => {
  const [visitor, neighbour] = ["127.0.1.1", "127.0.1.2"];
  await useUpGuesses(await proxyTo(apis.first, visitor));
  const toSecond = await proxyTo(apis.second, visitor);
  for (const claimed of [undefined, neighbour, "127.0.0.1", "nonsense"]) {
    expect(await guess(toSecond, claimed)).toBe(429);
  }
  expect(await guess(await proxyTo(apis.second, neighbour), visitor)).toBe(410);
});

test.each(["another", "no"])(
  "with %s proxy trusted, a caller's header is ignored",
  async (name) => {
    await useUpGuesses(apis[name]);
    for (const claimed of ["127.0.1.1", "127.0.1.1, 127.0.0.2"]) {
      expect(await guess(apis[name], claimed)).toBe(429);
    }
  },
);
