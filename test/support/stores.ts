import { AppStoreServerAPIClient, Status } from "@apple/app-store-server-library";
import { auth } from "@googleapis/androidpublisher";
import { APP_ID, DAY_MS, productIdOf } from "@wagday/core";
import { randomInt, randomUUID } from "node:crypto";
import { afterEach, beforeEach } from "vitest";
import { appStore } from "../../api/adapters/app-store";
import { googlePlay } from "../../api/adapters/google-play";
import { certificateChain, newKey } from "./certificates";
import { jsonServer, stayOnLoopback } from "./loopback";

/** A test changes this to change what the store says. `extra` is laid over the store's own fields. */
const aPurchase = (buyer, details) => ({
  buyerId: buyer?.user.id,
  productId: productIdOf("monthly"),
  endsAt: Date.now() + 30 * DAY_MS,
  refunded: false,
  ...details,
});

async function appleStandIn(chain) {
  const sold = new Map();
  const transactionOf = (purchase) => ({
    originalTransactionId: purchase.id,
    bundleId: APP_ID,
    environment: purchase.environment,
    productId: purchase.productId,
    expiresDate: purchase.endsAt,
    revocationDate: purchase.refunded ? Date.now() : undefined,
    appAccountToken: purchase.buyerId,
    signedDate: Date.now(),
    ...purchase.extra,
  });
  const server = await jsonServer((path) => {
    const purchase = sold.get(path);
    if (!purchase) return [404, { errorCode: 4040010 }];
    const { environment, endsAt, gracePeriodExpiresDate, refunded } = purchase;
    const byDate = endsAt > Date.now() ? Status.ACTIVE : Status.EXPIRED;
    const latest = {
      originalTransactionId: purchase.id,
      status: purchase.status ?? (refunded ? Status.REVOKED : byDate),
      signedTransactionInfo: chain.sign(transactionOf(purchase)),
      signedRenewalInfo: chain.sign({ environment, gracePeriodExpiresDate }),
    };
    return [200, { environment, bundleId: APP_ID, data: [{ lastTransactions: [latest] }] }];
  });

  function clientFor(environment) {
    // The library has no option for its address. This is its one way to the network.
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, query, method, body, headers) {
        return fetch(`${server.url}/${environment}${path}?${query}`, { method, body, headers });
      }
    }
    return new LoopbackClient(newKey(), "key", "issuer", APP_ID, environment);
  }

  return Object.assign(server, {
    adapter: appStore({
      appAppleId: 1,
      rootCertificates: [chain.root],
      onlineChecks: false,
      clientFor,
    }),
    transactionOf,
    sell(buyer, details) {
      const purchase = aPurchase(buyer, {
        id: String(randomInt(2 ** 47)),
        environment: "Production",
        ...details,
      });
      sold.set(`/${purchase.environment}/inApps/v1/subscriptions/${purchase.id}`, purchase);
      return Object.assign(purchase, {
        store: "apple",
        receipt: chain.sign(transactionOf(purchase)),
      });
    },
  });
}

async function googleStandIn() {
  const sold = new Map();
  const server = await jsonServer((path) => {
    const purchase = sold.get(path);
    if (!purchase) return [400, { error: { code: 400, message: "Invalid Value" } }];
    const endsAt = purchase.refunded ? Date.now() : purchase.endsAt;
    if (endsAt && Date.now() > endsAt + 60 * DAY_MS) return [410, { error: { code: 410 } }];
    const state = purchase.status ?? (endsAt > Date.now() ? "ACTIVE" : "EXPIRED");
    const answer = {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ productId: purchase.productId, expiryTime: endsAt && new Date(endsAt) }],
      externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.buyerId },
      ...purchase.extra,
    };
    return [200, answer];
  });

  // With a token that never expires and none to refresh it with, OAuth is never called.
  const credentials = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${server.url}/token` } });
  credentials.setCredentials({ access_token: "loopback" });
  return Object.assign(server, {
    adapter: googlePlay(credentials, server.url),
    credentials,
    sell(buyer, details) {
      const purchase = aPurchase(buyer, { store: "google", receipt: randomUUID(), ...details });
      const tokens = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens`;
      sold.set(`${tokens}/${purchase.receipt}`, purchase);
      return purchase;
    },
  });
}

/** Gives `stack` the real adapters, each talking to a stand-in for its store that is new for each test. */
export function loopbackStores(stack) {
  stayOnLoopback();
  const chain = certificateChain();
  const stores = {};
  beforeEach(async () => {
    Object.assign(stores, { apple: await appleStandIn(chain), google: await googleStandIn() });
    stack.ports.stores = { apple: stores.apple.adapter, google: stores.google.adapter };
  });
  afterEach(() => Object.values(stores).forEach((store) => store.close()));
  return stores;
}

export const verify = async (owner, { store, receipt }) =>
  (await owner.call("POST", "/billing/verify", { store, receipt })).body;

export const entitlementOf = async (owner) => (await owner.call("GET", "/entitlement")).body;
export const statusOf = async (owner) => (await entitlementOf(owner)).status;

/** The HTTP status of a scan, after a sync and an upload that the lock must let through. */
export async function scanStatus(owner) {
  const scan = { dogId: await owner.addDog(), area: "ears", mediaUrl: await owner.uploadPhoto() };
  return (await owner.call("POST", "/scans/analyze", scan)).status;
}
