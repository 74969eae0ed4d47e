import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";
import { APP_ID, planOf } from "@wagday/core";
import { refusal } from "../services/billing/refusals";
import type { Purchase, Store } from "../services/ports";
import type { AppleSettings } from "../settings";

export interface AppStoreAccess {
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  onlineChecks: boolean;
  clientFor(environment: Environment): AppStoreServerAPIClient;
}

type Decoded = [Purchase["environment"], JWSTransactionDecodedPayload];

const STATES: Record<number, Purchase["state"]> = {
  [Status.ACTIVE]: "active",
  [Status.BILLING_GRACE_PERIOD]: "active",
  [Status.BILLING_RETRY]: "on-hold",
  [Status.REVOKED]: "refunded",
};

const failedWith = (error: unknown, status: VerificationStatus): boolean =>
  error instanceof VerificationException && error.status === status;

function refuseReceipt(error: unknown): never {
  if (failedWith(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) throw error;
  throw refusal(
    failedWith(error, VerificationStatus.INVALID_APP_IDENTIFIER) ? "wrong-product" : "forged",
  );
}

export function appStore(access: AppStoreAccess): Store {
  const { appAppleId, rootCertificates, onlineChecks } = access;
  const open = (environment: Environment) => ({
    verifier: new SignedDataVerifier(
      rootCertificates,
      onlineChecks,
      environment,
      APP_ID,
      appAppleId,
    ),
    client: access.clientFor(environment),
  });
  // Never Xcode or LocalTesting, whose verifiers accept any signature.
  const apple = { production: open(Environment.PRODUCTION), sandbox: open(Environment.SANDBOX) };

  async function decode(receipt: string): Promise<Decoded> {
    try {
      return ["production", await apple.production.verifier.verifyAndDecodeTransaction(receipt)];
    } catch (error) {
      if (!failedWith(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      // App Review buys in the sandbox, with the production app.
      return ["sandbox", await apple.sandbox.verifier.verifyAndDecodeTransaction(receipt)];
    }
  }

  const refresh: Store["refresh"] = async ({ id, environment }) => {
    const { client, verifier } = apple[environment];
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
    const latest = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === id);
    const { status, signedTransactionInfo, signedRenewalInfo } = latest ?? {};
    if (!status || !signedTransactionInfo)
      throw new Error("Apple's answer lacks the subscription.");

    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const plan = planOf(transaction.productId ?? "");
    if (!plan || !transaction.expiresDate) throw refusal("wrong-product");
    const renewal =
      status === Status.BILLING_GRACE_PERIOD && signedRenewalInfo
        ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
        : {};
    return {
      id,
      environment,
      plan,
      state: transaction.revocationDate ? "refunded" : (STATES[status] ?? "expired"),
      expiresAt: new Date(renewal.gracePeriodExpiresDate ?? transaction.expiresDate).toISOString(),
      buyerId: transaction.appAccountToken,
    };
  };

  return {
    refresh,
    async verify(receipt) {
      const [environment, transaction] = await decode(receipt).catch(refuseReceipt);
      const { originalTransactionId: id, productId = "" } = transaction;
      if (!id || !planOf(productId)) throw refusal("wrong-product");
      // A receipt says nothing of a refund or a renewal that came after it was signed.
      return refresh({ id, environment });
    },
  };
}

export const configuredAppStore = (settings: AppleSettings): Store =>
  appStore({
    appAppleId: settings.APPLE_APP_ID,
    rootCertificates: settings.APPLE_ROOT_CERT_FILES,
    onlineChecks: true,
    clientFor: (environment) =>
      new AppStoreServerAPIClient(
        settings.APPLE_KEY_FILE,
        settings.APPLE_KEY_ID,
        settings.APPLE_ISSUER_ID,
        APP_ID,
        environment,
      ),
  });
