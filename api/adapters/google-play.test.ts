import { DAY_MS, productIdOf } from "@wagday/core";
import { beforeEach, expect, test, vi } from "vitest";
import { later, runningStack, signedIn } from "../../test/support/api";
import { loopbackStores, statusOf, verify } from "../../test/support/stores";

const stack = runningStack();
const stores = loopbackStores(stack);
let owner;

const buy = (details) => verify(owner, stores.google.sell(owner, details));

beforeEach(async () => void (owner = await signedIn(stack)));

test.each([
  ["IN_GRACE_PERIOD", { status: "active" }],
  ["CANCELED", { status: "active" }],
  ["ON_HOLD", { status: 422, code: "on-hold" }],
  ["PAUSED", { status: 422, code: "on-hold" }],
  ["EXPIRED", { status: 422, code: "expired" }],
  ["PENDING_PURCHASE_CANCELED", { status: 422, code: "expired" }],
])("a subscription that is %s gives %j", async (status, reply) => {
  expect(await buy({ status })).toMatchObject(reply);
});

test("a pending purchase grants nothing until it is paid", async () => {
  const purchase = stores.google.sell(owner, { status: "PENDING", endsAt: undefined });
  expect(await verify(owner, purchase)).toMatchObject({ status: 409, code: "pending" });
  expect(await statusOf(owner)).toBe("trial");
  Object.assign(purchase, { status: "ACTIVE", endsAt: Date.now() + DAY_MS });
  expect((await verify(owner, purchase)).status).toBe("active");
});

test("a cancelled plan ends on its date", async () => {
  await buy({ status: "CANCELED" });
  later(30 * DAY_MS + 1000);
  expect(await statusOf(owner)).toBe("expired");
});

test.each([true, false])("a linked token is retired (verified before: %s)", async (seen) => {
  const earlier = await signedIn(stack);
  const old = stores.google.sell(earlier);
  if (seen) await verify(earlier, old);
  expect((await buy({ extra: { linkedPurchaseToken: old.receipt } })).status).toBe("active");
  expect((await verify(earlier, old)).code).toBe("replaced");
  later(8 * DAY_MS);
  expect([await statusOf(earlier), await statusOf(owner)]).toEqual(["expired", "active"]);
});

test("a change of plan that hasn't begun is not the plan", async () => {
  const lineItems = [
    { productId: productIdOf("monthly") },
    { productId: productIdOf("annual"), expiryTime: new Date(Date.now() + DAY_MS) },
  ];
  expect((await buy({ extra: { lineItems } })).plan).toBe("annual");
});

test.each([undefined, "not-a-uuid"])(
  "with %s as its buyer, a purchase is claimed once",
  async (buyerId) => {
    const purchase = stores.google.sell(owner, { buyerId });
    expect((await verify(owner, purchase)).status).toBe("active");
    expect((await verify(await signedIn(stack), purchase)).status).toBe(409);
  },
);

test("a key that Google refuses is our outage, not the owner's forgery", async () => {
  const refusal = Object.assign(new Error("invalid_grant"), { status: 400 });
  vi.spyOn(stores.google.credentials, "getAccessToken").mockRejectedValue(refusal);
  expect((await buy()).status).toBe(503);
});
