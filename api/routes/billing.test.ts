import { DAY_MS, GRACE_DAYS, productIdOf } from "@wagday/core";
import { setTimeout } from "node:timers/promises";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { client, later, runningStack, signedIn } from "../../test/support/api";
import {
  entitlementOf,
  loopbackStores,
  scanStatus,
  statusOf,
  verify,
} from "../../test/support/stores";
import { RETRY_MS } from "../services/billing/ask-store";
import { MINUTE_MS } from "../services/time";

const stack = runningStack();
const stores = loopbackStores(stack);
let owner;

beforeEach(async () => void (owner = await signedIn(stack)));

describe.each(["apple", "google"])("%s", (name) => {
  let store;
  beforeEach(() => void (store = stores[name]));

  async function subscribed(details) {
    const purchase = store.sell(owner, details);
    expect((await verify(owner, purchase)).status).toBe("active");
    store.paths.length = 0;
    return purchase;
  }

  test("a purchase unlocks every route, and can be sent again", async () => {
    later(8 * DAY_MS);
    const purchase = store.sell(owner, { productId: productIdOf("annual") });
    const reply = await verify(owner, purchase);
    expect(reply).toMatchObject({
      status: "active",
      plan: "annual",
      expiresAt: new Date(purchase.endsAt).toISOString(),
    });
    expect(await verify(owner, purchase)).toEqual(reply);
    expect(await entitlementOf(owner)).toEqual(reply);
    expect((await owner.sync()).entitlement).toEqual(reply);
    expect(await scanStatus(owner)).toBe(200);
  });

  test.each([
    ["an expired", { endsAt: Date.now() - MINUTE_MS }, "has ended"],
    ["a long expired", { endsAt: Date.now() - 90 * DAY_MS }, "has ended"],
    ["a refunded", { refunded: true }, name === "apple" ? "was refunded" : "has ended"],
    ["another product's", { productId: "app.wagday.coins" }, "not a Wagday subscription"],
  ])("%s receipt unlocks nothing", async (_, details, words) => {
    expect(await verify(owner, store.sell(owner, details))).toMatchObject({
      status: 422,
      detail: expect.stringContaining(words),
    });
    expect(await statusOf(owner)).toBe("trial");
  });

  test("a made-up or stand-in receipt unlocks nothing", async () => {
    const receipts = [
      `stand-in:annual:${owner.user.id}`,
      "a.b.c",
      "..",
      "犬\0\ud800",
      "x".repeat(30_000),
    ];
    for (const receipt of receipts) {
      expect(await verify(owner, { store: name, receipt })).toMatchObject({
        status: 422,
        code: "forged",
      });
    }
    expect(await statusOf(owner)).toBe("trial");
  });

  test("a purchase is its buyer's, until that account is deleted", async () => {
    const [second, third] = [await signedIn(stack), await signedIn(stack)];
    const purchase = store.sell(owner);
    expect(await verify(second, purchase)).toMatchObject({ status: 409, code: "claimed" });
    expect((await verify(owner, purchase)).status).toBe("active");
    expect((await verify(second, purchase)).status).toBe(409);
    await owner.call("DELETE", "/account");
    const raced = await Promise.all([verify(second, purchase), verify(third, purchase)]);
    expect(raced.map(({ status }) => status).sort()).toEqual([409, "active"]);
  });

  test.each([
    ["fails", () => [500]],
    ["refuses our key", () => [401]],
    ["hangs up", (response) => void response.destroy()],
  ])("a store that %s gives 503", async (_, trouble) => {
    store.trouble = trouble;
    expect((await verify(owner, store.sell(owner))).status).toBe(503);
    expect(await statusOf(owner)).toBe("trial");
  });

  test("a store that is not set up gives 503", async () => {
    stack.ports.stores = {};
    expect((await verify(owner, store.sell(owner))).status).toBe(503);
  });

  test("the store is asked once a day, by one request, and a refund then shows", async () => {
    later(8 * DAY_MS);
    const purchase = await subscribed();
    purchase.refunded = true;
    later(DAY_MS - MINUTE_MS);
    expect([await statusOf(owner), store.paths.length]).toEqual(["active", 0]);
    later(2 * MINUTE_MS);
    await Promise.all(Array.from({ length: 8 }, () => owner.sync()));
    expect([await statusOf(owner), await scanStatus(owner)]).toEqual(["expired", 402]);
    expect(store.paths).toHaveLength(1);
    expect((await verify(owner, purchase)).status).toBe(422);
  });

  test("a scan alone learns of a refund", async () => {
    const scan = { dogId: await owner.addDog(), area: "ears", mediaUrl: await owner.uploadPhoto() };
    (await subscribed()).refunded = true;
    later(8 * DAY_MS);
    expect((await owner.call("POST", "/scans/analyze", scan)).status).toBe(402);
  });

  test("a renewal shows at expiry, within the day", async () => {
    const purchase = await subscribed({ endsAt: Date.now() + 5 * MINUTE_MS });
    Object.assign(purchase, {
      endsAt: Date.now() + 365 * DAY_MS,
      productId: productIdOf("annual"),
    });
    later(5 * MINUTE_MS);
    expect((await owner.sync()).entitlement).toMatchObject({
      plan: "annual",
      expiresAt: new Date(purchase.endsAt).toISOString(),
    });
  });

  test("after weeks away, no request says expired while another hears of the renewal", async () => {
    (await subscribed()).endsAt += 30 * DAY_MS;
    later(40 * DAY_MS);
    store.trouble = () => setTimeout(300);
    expect(await Promise.all([1, 2, 3].map(() => statusOf(owner)))).toEqual(
      Array(3).fill("active"),
    );
    expect(store.paths).toHaveLength(1);
  });

  test("a plan that the store says has ended gets no grace, and a late payment shows", async () => {
    const purchase = await subscribed();
    later(30 * DAY_MS + MINUTE_MS);
    expect(await statusOf(owner)).toBe("expired");
    purchase.endsAt += 30 * DAY_MS;
    later(DAY_MS + MINUTE_MS);
    expect(await statusOf(owner)).toBe("active");
  });

  test("the store is no longer asked about a plan that ended long ago", async () => {
    await subscribed();
    for (const days of [95, 2]) {
      later(days * DAY_MS);
      expect([await statusOf(owner), store.paths.length]).toEqual(["expired", 1]);
    }
  });

  test("while the store is down, the grace holds and the store is left alone", async () => {
    const purchase = await subscribed();
    store.trouble = () => [503];
    later((30 + GRACE_DAYS) * DAY_MS - 2 * MINUTE_MS);
    expect([await statusOf(owner), await scanStatus(owner)]).toEqual(["active", 200]);
    later(3 * MINUTE_MS);
    expect([await statusOf(owner), await scanStatus(owner)]).toEqual(["expired", 402]);
    expect(store.paths).toHaveLength(1);

    store.trouble = undefined;
    purchase.endsAt += 30 * DAY_MS;
    later(RETRY_MS);
    expect(await statusOf(owner)).toBe("active");
  });

  test("a store that never answers doesn't stop a sync", async () => {
    await subscribed();
    store.trouble = () => new Promise(() => {});
    later(31 * DAY_MS);
    expect((await owner.sync()).entitlement.status).toBe("active");
  });

  test("a subscriber's sync with nothing new is one prepared query", async () => {
    await subscribed();
    await owner.addDog();
    const [{ id, version }] = (await owner.sync()).dogs;
    const query = vi.spyOn(stack.ports.db.$client, "query");
    onTestFinished(() => query.mockRestore());
    await owner.sync([], { [id]: version });
    expect(query.mock.calls.map(([statement]) => statement.name)).toEqual(["caller"]);
  });
});

test("with a plan in each store, the longer one that is still paid counts", async () => {
  const annual = stores.apple.sell(owner, {
    productId: productIdOf("annual"),
    endsAt: Date.now() + 365 * DAY_MS,
  });
  await verify(owner, annual);
  expect((await verify(owner, stores.google.sell(owner))).plan).toBe("annual");
  annual.refunded = true;
  later(2 * DAY_MS);
  expect(await entitlementOf(owner)).toMatchObject({ status: "active", plan: "monthly" });
});

test("verifying needs a session, a known store and a receipt", async () => {
  expect((await verify(client(stack.url), stores.apple.sell(owner))).status).toBe(401);
  expect((await verify(owner, { store: "amazon", receipt: "x" })).status).toBe(400);
  expect((await verify(owner, { store: "apple", receipt: "" })).status).toBe(400);
});
