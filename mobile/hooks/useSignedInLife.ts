import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useIsLocked } from "@/stores/entitlement";
import { useRecords } from "@/stores/records";
import { useSession } from "@/stores/session";
import { startUpkeep } from "@/stores/upkeep";
import { useReminderTaps } from "./useReminderTaps";

/** Leads an owner who has just signed in, and turns out to have no dog, to Add Dog. */
function useFirstScreen(): void {
  const navigation = useNavigation();
  const isFresh = useSession((session) => session.isFresh);
  const hasHeard = useRecords(({ hasEverSynced }) => hasEverSynced);
  useEffect(() => {
    if (!isFresh || !hasHeard) return;
    useSession.setState({ isFresh: false });
    const { files, arrivingDogIds } = useRecords.getState();
    if (files.length + arrivingDogIds.length === 0) navigation.navigate("DogForm", {});
  }, [hasHeard, isFresh, navigation]);
}

/** Shows the paywall once each time the app is found locked, but never over another screen. */
function usePaywallWhenLocked(): void {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const hasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isLocked && !hasShown.current) navigation.navigate("Paywall");
      hasShown.current = isLocked;
    }, [isLocked, navigation]),
  );
}

/** What runs behind the tabs. It starts once they are drawn, so Today never waits for it. */
export function useSignedInLife(): void {
  const account = useRecords((records) => records.account);
  useEffect(() => (account ? startUpkeep(account) : undefined), [account]);
  useFirstScreen();
  usePaywallWhenLocked();
  useReminderTaps();
}
