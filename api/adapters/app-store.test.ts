import { Status } from "@apple/app-store-server-library";
import { DAY_MS } from "@wagday/core";
import { beforeEach, expect, test } from "vitest";
import { later, runningStack, signedIn } from "../../test/support/api";
import { certificateChain, jwsPart } from "../../test/support/certificates";
import { loopbackStores, statusOf, verify } from "../../test/support/stores";

const stack = runningStack();
const stores = loopbackStores(stack);
let owner;

const buy = (details) => verify(owner, stores.apple.sell(owner, details));

beforeEach(async () => void (owner = await signedIn(stack)));

test("a receipt that is altered, unsigned or from another chain never reaches Apple", async () => {
  const purchase = stores.apple.sell(owner);
  const longer = { ...stores.apple.transactionOf(purchase), expiresDate: purchase.endsAt + DAY_MS };
  const [header, , signature] = purchase.receipt.split(".");
  for (const receipt of [
    `${header}.${jwsPart(longer)}.${signature}`,
    `${header}.${jwsPart(longer)}.`,
    `${jwsPart({ alg: "none" })}.${jwsPart(longer)}.`,
    certificateChain().sign(longer),
  ]) {
    expect(await verify(owner, { store: "apple", receipt })).toMatchObject({
      status: 422,
      code: "forged",
    });
  }
  expect(stores.apple.paths).toEqual([]);
});

test.each([
  [{ environment: "Xcode" }, "forged"],
  [{ environment: "LocalTesting" }, "forged"],
  [{ extra: { bundleId: "com.example.other" } }, "wrong-product"],
  [{ status: Status.BILLING_RETRY }, "on-hold"],
  [{ status: Status.ACTIVE, refunded: true }, "refunded"],
  [{ status: Status.ACTIVE, endsAt: 1 }, "expired"],
])("a well-signed receipt with %j is refused as %s", async (details, code) => {
  expect(await buy(details)).toMatchObject({ status: 422, code });
});

test("App Review's sandbox purchase passes, and is refreshed in the sandbox", async () => {
  expect((await buy({ environment: "Sandbox" })).status).toBe("active");
  later(8 * DAY_MS);
  expect(await statusOf(owner)).toBe("active");
  expect(stores.apple.paths.map((path) => path.split("/")[1])).toEqual(["Sandbox", "Sandbox"]);
});

test("Apple's own billing grace period counts as paid", async () => {
  const gracePeriodExpiresDate = Date.now() + 10 * DAY_MS;
  const endsAt = Date.now() - 6 * DAY_MS;
  expect(
    await buy({ status: Status.BILLING_GRACE_PERIOD, endsAt, gracePeriodExpiresDate }),
  ).toMatchObject({
    status: "active",
    expiresAt: new Date(gracePeriodExpiresDate).toISOString(),
  });
});

test("an Apple ID that subscribes again from another account unlocks only that one", async () => {
  const first = stores.apple.sell(owner);
  await verify(owner, first);
  later(40 * DAY_MS);
  const other = await signedIn(stack);
  const again = stores.apple.sell(other, { id: first.id, buyerId: other.user.id.toUpperCase() });
  expect((await verify(other, again)).status).toBe("active");
  expect((await verify(owner, first)).status).toBe(409);
  expect(await statusOf(owner)).toBe("expired");
});
