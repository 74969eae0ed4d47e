import { beforeEach, expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { ServerError } from "@/lib/api/http";
import { store } from "../../test/native/expo-iap";
import { createBilling } from "./billing";

jest.mock("axios", () => ({ create: () => ({}) }));

let billing, customer;

function launch() {
  store.updated.clear();
  store.isConnected = false;
  customer = {
    id: "account-uuid",
    verify: jest.fn(async () => {}),
    entitlement: async () => ({ status: "trial" }),
    onPending: jest.fn(),
  };
  billing = createBilling();
  billing.serve(customer);
}

beforeEach(() => {
  store.reset();
  launch();
});

test("offers carry the store's own prices", async () => {
  expect(await billing.offers()).toMatchObject([
    { plan: "annual", displayPrice: "9,99 €" },
    { plan: "monthly" },
  ]);
});

test("a purchase names the account, and is finished only after the server has verified it", async () => {
  customer.verify.mockImplementation(async () => expect(store.owned[0].isFinished).toBeUndefined());
  expect(await billing.purchase("annual")).toBe("bought");
  expect(customer.verify.mock.calls).toEqual([
    [Platform.OS === "ios" ? "apple" : "google", "receipt"],
  ]);
  expect(store.owned).toMatchObject([{ productId: "app.wagday.annual", isFinished: true }]);
  const subscriptionOffers = [{ sku: "app.wagday.annual", offerToken: "offer-app.wagday.annual" }];
  expect(store.requests[0]).toMatchObject(
    Platform.OS === "ios"
      ? { apple: { appAccountToken: "account-uuid" } }
      : { google: { obfuscatedAccountId: "account-uuid", subscriptionOffers } },
  );
});

test.each([
  ["user-cancelled", "cancelled", 0],
  ["deferred-payment", "pending", 1],
  ["pending", "pending", 1],
])("the store's %s is %s, and grants nothing", async (next, outcome, notices) => {
  store.next = next;
  expect(await billing.purchase("monthly")).toBe(outcome);
  expect(customer.verify).not.toHaveBeenCalled();
  expect(customer.onPending).toHaveBeenCalledTimes(notices);
});

test("a pending payment unlocks when the store approves it", async () => {
  store.next = "pending";
  await billing.purchase("monthly");
  store.updated.forEach((listener) => listener({ ...store.owned[0], purchaseState: "purchased" }));
  expect(customer.verify).toHaveBeenCalledTimes(1);
});

test("a purchase cut off between payment and confirmation unlocks at the next launch, once", async () => {
  customer.verify.mockRejectedValue(new ServerError(0, "offline"));
  await expect(billing.purchase("annual")).rejects.toThrow("offline");
  launch();
  await billing.getEntitlement();
  await billing.getEntitlement();
  expect(customer.verify).toHaveBeenCalledTimes(1);
  expect(store.owned[0].isFinished).toBe(true);
});

test("restoring finds nothing, unlocks, or gives the server's reason", async () => {
  expect(await billing.restore()).toBe(false);
  await billing.purchase("annual");
  launch();
  expect(await billing.restore()).toBe(true);
  customer.verify.mockRejectedValue(new ServerError(409, "It belongs to another account."));
  await expect(billing.restore()).rejects.toThrow("another account");
});

test("buying what is already owned restores it, and Manage opens that plan", async () => {
  await billing.purchase("monthly");
  store.next = "already-owned";
  expect(await billing.purchase("monthly")).toBe("bought");
  await billing.manage();
  expect(store.managed).toEqual([
    { packageNameAndroid: "app.wagday", skuAndroid: "app.wagday.monthly" },
  ]);
});
