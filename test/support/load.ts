import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";
import { createTick } from "./api";
import { eventually } from "./deployment";

const PHONES_PER_API = 2;
const MOST_REQUESTS = 3000;
const PAUSE_MS = 20;

const ticksIn = ({ records }) =>
  records.filter(({ kind }) => kind === "completion").map(({ id }) => id);

async function storedTicks(owner, dogId, cursor = 0) {
  const [page] = (await owner.sync([], { [dogId]: cursor })).dogs;
  return [...ticksIn(page), ...(page.more ? await storedTicks(owner, dogId, page.version) : [])];
}

/**
 * Phones that keep ticking tasks, of one dog for each of `apis`. After a failure, a phone sends the
 * same changes to the next process, as it would through a load balancer.
 */
export async function startLoad(site, apis) {
  const failures = [];
  let running = true;
  onTestFinished(() => void (running = false));

  async function keepTicking({ clients, dogId, acknowledged }, at) {
    let [changes, cursor] = [[], 0];
    for (let sent = 0; running && sent < MOST_REQUESTS; sent += 1) {
      if (changes.length === 0) changes = [1, 2, 3].map(() => createTick(dogId));
      const reply = await clients[at % clients.length]
        .call("POST", "/sync", { changes, cursors: { [dogId]: cursor } })
        .catch(() => ({ status: "no reply" }));
      if (reply.status === 200) {
        acknowledged.push(...changes.splice(0));
        cursor = reply.body.dogs[0].version;
      } else {
        failures.push(reply);
        at += 1;
      }
      await setTimeout(PAUSE_MS);
    }
    return changes;
  }

  const homes = await Promise.all(
    apis.map(async (_, at) => {
      const clients = await site.ownerOn(...apis);
      const home = { clients, dogId: await clients[at].addDog(), acknowledged: [] };
      const phones = Array.from({ length: PHONES_PER_API }, () => keepTicking(home, at));
      return { ...home, unsent: Promise.all(phones) };
    }),
  );

  async function untilFlowing() {
    const counts = homes.map(({ acknowledged }) => acknowledged.length);
    await eventually(() =>
      homes.forEach((home, at) =>
        expect(home.acknowledged.length).toBeGreaterThan(counts[at] + 12),
      ),
    );
  }
  await untilFlowing();

  return {
    failures,
    untilFlowing,
    /** Waits for writes to flow, stops them, and finds each acknowledged one through `api`, once. */
    async expectNothingLost(api = apis[0]) {
      await untilFlowing();
      running = false;
      for (const { clients, dogId, acknowledged, unsent } of homes) {
        const owner = clients[apis.indexOf(api)];
        const last = (await unsent).flat();
        expect(await owner.refusals(...last)).toEqual([]);
        const sent = [...acknowledged, ...last].map(({ recordId }) => recordId);
        expect((await storedTicks(owner, dogId)).sort()).toEqual(sent.sort());
      }
    },
  };
}
