import { androidpublisher, auth, type androidpublisher_v3 } from "@googleapis/androidpublisher";
import { APP_ID, planOf } from "@wagday/core";
import { refusal } from "../services/billing/refusals";
import type { Purchase, Store } from "../services/ports";
import type { GoogleKey } from "../settings";

type Answer = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const TIMEOUT_MS = 8000;
const POSSIBLE_TOKEN = /^[!-~]{8,2000}$/;

/** An item that hasn't begun, such as the plan after a deferred change, has no end. */
const endOf = ({ expiryTime }: LineItem): number => (expiryTime ? Date.parse(expiryTime) : 0);

function stateOf({ subscriptionState }: Answer, item: LineItem): Purchase["state"] {
  switch (subscriptionState) {
    case "SUBSCRIPTION_STATE_ACTIVE":
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
      return "active";
    case "SUBSCRIPTION_STATE_CANCELED":
      return endOf(item) > Date.now() ? "active" : "expired";
    case "SUBSCRIPTION_STATE_ON_HOLD":
    case "SUBSCRIPTION_STATE_PAUSED":
      return "on-hold";
    default:
      // Google reports a refunded purchase as expired.
      return "expired";
  }
}

function purchaseIn(token: string, answer: Answer): Purchase {
  const [item] = (answer.lineItems ?? []).toSorted((a, b) => endOf(b) - endOf(a));
  const plan = planOf(item?.productId ?? "");
  if (answer.subscriptionState === "SUBSCRIPTION_STATE_PENDING") throw refusal("pending");
  if (!item || !plan) throw refusal("wrong-product");
  return {
    id: token,
    environment: answer.testPurchase ? "sandbox" : "production",
    plan,
    state: stateOf(answer, item),
    expiresAt: new Date(endOf(item)).toISOString(),
    buyerId: answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    replaces: answer.linkedPurchaseToken ?? undefined,
  };
}

function explainFailure({ status, code }: { status?: number; code?: string }): never {
  if (status === 400 || status === 404) throw refusal("forged");
  if (status === 410) throw refusal("expired");
  // The library's own error can quote the address, and with it the token, into the log.
  throw new Error(`The call to Google Play failed with ${status ?? code}.`);
}

export function googlePlay(credentials: InstanceType<typeof auth.OAuth2>, rootUrl?: string): Store {
  const { purchases } = androidpublisher({
    version: "v3",
    auth: credentials,
    rootUrl,
    timeout: TIMEOUT_MS,
    retry: false,
  });

  async function verify(token: string): Promise<Purchase> {
    if (!POSSIBLE_TOKEN.test(token)) throw refusal("forged");
    // Done apart, since Google answers 400 both to a bad key of ours and to a forged token.
    await credentials.getAccessToken();
    const { data } = await purchases.subscriptionsv2
      .get({ packageName: APP_ID, token })
      .catch(explainFailure);
    return purchaseIn(token, data);
  }
  return { verify, refresh: ({ id }) => verify(id) };
}

export const configuredGooglePlay = (key: GoogleKey): Store =>
  googlePlay(
    new auth.JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: SCOPE,
      transporterOptions: { timeout: TIMEOUT_MS },
    }),
  );
