import { LIMITS } from "@wagday/core";
import { RECORD_SCHEMAS } from "@wagday/core/schemas";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { runningStack } from "../support/api";
import { stayOnLoopback } from "../support/loopback";
import { expectNothingLost } from "./checks-at-rest";
import { steps } from "./history";
import { World } from "./world";

const QUICK_RUN = 25;
/** How many histories to play. SEED chooses which. */
const SEEDS = Number(process.env.SEEDS ?? QUICK_RUN);
// Most of it is for shrinking a history that fails.
const TIMEOUT_MS = 600_000 + SEEDS * 5000;

// Real pages hold 1,000 records. Cutting them short puts page ends all through a small history.
const paging = vi.hoisted(() => ({ size: null }));
vi.mock("../../api/db/read-records", async (original) => {
  const real = await original();
  return {
    ...real,
    get PAGE_SIZE() {
      return paging.size ?? real.PAGE_SIZE;
    },
    readRecords: async (...args) =>
      (await real.readRecords(...args)).slice(0, paging.size ?? Infinity),
  };
});

// PostgreSQL is never killed here, so it needn't wait for the disk.
vi.stubEnv("PGOPTIONS", "-c synchronous_commit=off");
stayOnLoopback();
const stack = runningStack();

async function playOut(world, history) {
  await world.play(history);
  await world.settle();
  await expectNothingLost(world);
}

test("whatever befalls three phones, nothing is lost", { timeout: TIMEOUT_MS }, async () => {
  const kinds = new Set();
  const pageSizes = fc.constantFrom(null, 30, 4);
  await fc.assert(
    fc.asyncProperty(steps, pageSizes, fc.nat(8), async (history, pageSize, diesAfter) => {
      paging.size = pageSize;
      const world = await new World(stack).open(diesAfter);
      await playOut(world, history);
      for (const { kind } of world.model.applied.values()) kinds.add(kind);
    }),
    { numRuns: SEEDS },
  );
  // A new kind of record needs a deed that makes it. Only the server writes `owner`.
  const missed = [...Object.keys(RECORD_SCHEMAS), "user"].filter((kind) => !kinds.has(kind));
  if (SEEDS >= QUICK_RUN) expect(missed).toEqual(["owner"]);
});

test("nor when a backlog fills whole requests and pages", { timeout: TIMEOUT_MS }, async () => {
  paging.size = null;
  const backlog = { does: "tickOften", n: 2 * LIMITS.syncChanges + 100 };
  const keepsTheDog = ({ does }) => does !== "deleteDog" && does !== "unshare";
  const [history] = fc.sample(steps, 1);
  await playOut(await new World(stack).open(), [
    backlog,
    ...history.filter(keepsTheDog).slice(0, 50),
  ]);
});

test("nor when all phones write to one dog at the same instant", async () => {
  paging.size = 4;
  const world = await new World(stack).open();
  await world.settle();
  for (let round = 0; round < 10; round += 1) await world.rush();
  await playOut(world, []);
});
