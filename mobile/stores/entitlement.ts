import AsyncStorage from "@react-native-async-storage/async-storage";
import { isLocked, type Entitlement } from "@wagday/core";
import isEqual from "fast-deep-equal";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { fetchEntitlement, verifyReceipt } from "@/lib/api/account";
import { services } from "@/lib/services";
import { useClock } from "./clock";
import { useRecords, type Account } from "./records";

interface EntitlementState {
  /** The server's last word. Offline, it holds until its own end date. */
  entitlement: Entitlement | null;
  /** By this phone's clock it had ended when the server said otherwise, so the clock is no guide. */
  isClockAhead: boolean;
  /** When a payment began to wait for approval. */
  pendingSince: number | null;
}

export const useEntitlement = create<EntitlementState>()(
  persist(
    (): EntitlementState => ({ entitlement: null, isClockAhead: false, pendingSince: null }),
    {
      name: "entitlement",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

function hearEntitlement(entitlement: Entitlement): void {
  if (entitlement.userId !== useRecords.getState().user.id) return;
  const held = useEntitlement.getState();
  const heard = {
    entitlement,
    isClockAhead: entitlement.status !== "expired" && isLocked(entitlement, Date.now()),
    pendingSince: entitlement.status === "active" ? null : held.pendingSince,
  };
  if (!isEqual(heard, held)) useEntitlement.setState(heard);
}

/** Call before asking. An answer that a purchase has overtaken must not lock the app again. */
export function expectEntitlement(): (answer: Entitlement) => void {
  const before = useEntitlement.getState().entitlement;
  return (answer) => {
    if (useEntitlement.getState().entitlement === before) hearEntitlement(answer);
  };
}

export function forgetEntitlement(): void {
  useEntitlement.setState(useEntitlement.getInitialState());
}

/** At launch and on resume. Without a connection, the cached state stands. */
export const checkEntitlement = (): Promise<void> =>
  services.billing.getEntitlement().then(expectEntitlement(), () => {});

export const startBilling = ({ connection }: Account): (() => void) =>
  services.billing.serve({
    id: useRecords.getState().user.id,
    entitlement: () => fetchEntitlement(connection),
    verify: (store, receipt) => verifyReceipt(connection, store, receipt).then(hearEntitlement),
    onPending: () => useEntitlement.setState({ pendingSince: Date.now() }),
  });

export function useIsLocked(): boolean {
  const { entitlement, isClockAhead } = useEntitlement();
  return useClock(
    ({ instant }) => !!entitlement && !isClockAhead && isLocked(entitlement, Date.parse(instant)),
  );
}
