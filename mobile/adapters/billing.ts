import { APP_ID, planOf, PLANS, productIdOf } from "@wagday/core";
import * as Iap from "expo-iap";
import { Platform } from "react-native";
import { statusOf } from "@/lib/api/http";
import type { Billing, Customer, PurchaseOutcome } from "@/lib/billing";

const STORE = Platform.OS === "ios" ? "apple" : "google";

const fetchPlans = async (): Promise<Iap.ProductSubscription[]> =>
  ((await Iap.fetchProducts({ skus: PLANS.map(productIdOf), type: "subs" })) ??
    []) as Iap.ProductSubscription[];

export function createBilling(): Billing {
  let customer: Customer;
  /** Answers the purchase that the owner is waiting on, if there is one. */
  let answer: ((outcome: Promise<PurchaseOutcome>) => void) | undefined;

  /** A purchase is finished only once the server has it. Until then, the store offers it again. */
  async function settle(purchase: Iap.Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState === "pending") return pending();
    const finish = (): Promise<void> =>
      Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    try {
      await customer.verify(STORE, purchase.purchaseToken ?? "");
    } catch (error) {
      // iOS would replay an expired or refunded one at every launch.
      if (STORE === "apple" && statusOf(error) === 422) await finish();
      throw error;
    }
    await finish();
    return "bought";
  }

  function pending(): PurchaseOutcome {
    customer.onPending();
    return "pending";
  }

  async function settleOwned(): Promise<boolean> {
    const outcomes = await Promise.allSettled((await Iap.getAvailablePurchases()).map(settle));
    if (outcomes.some((outcome) => outcome.status === "fulfilled" && outcome.value === "bought"))
      return true;
    const refusal = outcomes.find((outcome) => outcome.status === "rejected");
    if (refusal) throw refusal.reason;
    return false;
  }

  async function outcomeOf(error: { code?: Iap.ErrorCode }): Promise<PurchaseOutcome> {
    if (error.code === Iap.ErrorCode.UserCancelled) return "cancelled";
    if (error.code === Iap.ErrorCode.DeferredPayment || error.code === Iap.ErrorCode.Pending)
      return pending();
    if (error.code === Iap.ErrorCode.AlreadyOwned && (await settleOwned())) return "bought";
    throw error;
  }

  function report(outcome: Promise<PurchaseOutcome>): void {
    // With nobody waiting, a failure is left for the next launch or Restore.
    outcome.catch(() => {});
    answer?.(outcome);
    answer = undefined;
  }

  /** Android doesn't replay a purchase that was interrupted, and refunds it after 3 days. */
  async function settleInterrupted(): Promise<void> {
    await Iap.initConnection();
    const unfinished =
      STORE === "apple"
        ? await Iap.getPendingTransactionsIOS()
        : (await Iap.getAvailablePurchases()).filter(
            (purchase) => !(purchase as Iap.PurchaseAndroid).isAcknowledgedAndroid,
          );
    await Promise.all(unfinished.map(settle));
  }

  return {
    serve(next) {
      customer = next;
      const listeners = [
        Iap.purchaseUpdatedListener((purchase) => report(settle(purchase))),
        Iap.purchaseErrorListener((error) => report(outcomeOf(error))),
      ];
      return () => listeners.forEach((listener) => listener.remove());
    },
    async getEntitlement() {
      await settleInterrupted().catch(() => {});
      return customer.entitlement();
    },
    async offers() {
      await Iap.initConnection();
      return (await fetchPlans()).map(({ id, displayPrice, price = null, currency }) => ({
        plan: planOf(id)!,
        displayPrice,
        price,
        currency,
      }));
    },
    async purchase(plan) {
      await Iap.initConnection();
      const sku = productIdOf(plan);
      const offers = (await fetchPlans()).find(({ id }) => id === sku)?.subscriptionOffers ?? [];
      const offerToken = offers.at(-1)?.offerTokenAndroid ?? "";
      const request = {
        apple: { sku, appAccountToken: customer.id },
        google: {
          skus: [sku],
          obfuscatedAccountId: customer.id,
          subscriptionOffers: [{ sku, offerToken }],
        },
      };
      // The outcome comes through the listeners.
      return new Promise((resolve) => {
        answer = resolve;
        Iap.requestPurchase({ type: "subs", request }).catch(
          (error) => answer && report(outcomeOf(error)),
        );
      });
    },
    async restore() {
      await Iap.initConnection();
      await Iap.restorePurchases();
      return settleOwned();
    },
    async manage() {
      await Iap.initConnection();
      const [owned] = await Iap.getAvailablePurchases();
      await Iap.deepLinkToSubscriptions({
        packageNameAndroid: APP_ID,
        skuAndroid: owned?.productId ?? productIdOf("annual"),
      });
    },
  };
}
