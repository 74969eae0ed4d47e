import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useIsLocked } from "@/stores/entitlement";
import { usePreferences } from "@/stores/preferences";
import { useRecords } from "@/stores/records";
import { useSession } from "@/stores/session";
import { startUpkeep } from "@/stores/upkeep";
import { useReminderTaps } from "./useReminderTaps";

/** Leads to an invite that a link brought. Without one, a new owner with no dog gets Add Dog. */
function useFirstScreen(): void {
  const navigation = useNavigation();
  const isFresh = useSession((session) => session.isFresh);
  const inviteCode = usePreferences((preferences) => preferences.inviteCode);
  const hasHeard = useRecords(({ hasEverSynced }) => hasEverSynced);
  useEffect(() => {
    if (inviteCode) {
      usePreferences.setState({ inviteCode: null });
      useSession.setState({ isFresh: false });
      return navigation.navigate("Join", { code: inviteCode });
    }
    if (!isFresh || !hasHeard) return;
    useSession.setState({ isFresh: false });
    const { files, arrivingDogIds } = useRecords.getState();
    if (files.length + arrivingDogIds.length === 0) navigation.navigate("DogForm", {});
  }, [hasHeard, inviteCode, isFresh, navigation]);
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
