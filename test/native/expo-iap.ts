import { Platform } from "react-native";

/** expo-iap as its source behaves: outcomes come by listener, and unfinished purchases linger. */
const fresh = () => ({
  owned: [],
  updated: new Set(),
  failed: new Set(),
  requests: [],
  managed: [],
  next: "purchased",
  isConnected: false,
});
export const store = { ...fresh(), reset: () => Object.assign(store, fresh()) };

export const ErrorCode = {
  UserCancelled: "user-cancelled",
  DeferredPayment: "deferred-payment",
  Pending: "pending",
  AlreadyOwned: "already-owned",
};

function connected(value) {
  if (!store.isConnected) throw new Error("not prepared");
  return value;
}

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const purchaseUpdatedListener = (listener) => listen(store.updated, listener);
export const purchaseErrorListener = (listener) => listen(store.failed, listener);
export const initConnection = async () => (store.isConnected = true);

export const fetchProducts = async ({ skus }) =>
  connected(skus).map((id) => ({
    id,
    displayPrice: "9,99 €",
    price: 9.99,
    currency: "EUR",
    subscriptionOffers: Platform.OS === "ios" ? null : [{ offerTokenAndroid: `offer-${id}` }],
  }));

export async function requestPurchase({ request }) {
  store.requests.push(connected(request));
  if (!["purchased", "pending"].includes(store.next))
    return store.failed.forEach((listener) => listener({ code: store.next }));
  const purchase = {
    productId: request.apple.sku,
    purchaseToken: "receipt",
    purchaseState: store.next,
  };
  store.owned.push(purchase);
  store.updated.forEach((listener) => listener(purchase));
}

export const finishTransaction = async ({ purchase }) =>
  void Object.assign(purchase, { isFinished: true, isAcknowledgedAndroid: true });
export const getAvailablePurchases = async () => connected(store.owned);
export const getPendingTransactionsIOS = async () =>
  connected(store.owned).filter(({ isFinished }) => !isFinished);
export const restorePurchases = async () => connected(undefined);
export const deepLinkToSubscriptions = async (options) => void store.managed.push(options);
