import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStaticNavigation, type StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createElement, type ComponentType, type ReactElement, type ReactNode } from "react";
import { FloatingTabs } from "@/components/FloatingTabs";
import { useSignedInLife } from "@/hooks/useSignedInLife";
import { hideNote } from "@/lib/notes";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { BreathsScreen } from "./breaths";
import { CalendarScreen } from "./calendar";
import { CameraScreen } from "./camera";
import { CareItemScreen } from "./care-item";
import { CompareScansScreen } from "./compare-scans";
import { CreditsScreen } from "./credits";
import { DogFormScreen } from "./dog-form";
import { DogProfileScreen } from "./dog-profile";
import { DoseScreen } from "./dose";
import { HouseholdScreen } from "./household";
import { JoinScreen } from "./join";
import { JournalScreen } from "./journal";
import { NotificationTimesScreen } from "./notification-times";
import { PastRecapScreen } from "./past-recap";
import { PaywallScreen } from "./paywall";
import { RecapScreen } from "./recap";
import { SavedScanScreen } from "./saved-scan";
import { ScanScreen } from "./scan";
import { ScanDraftScreen } from "./scan-draft";
import { ScanHistoryScreen } from "./scan-history";
import { SettingsScreen } from "./settings";
import { SignInScreen } from "./sign-in";
import { TaskScreen } from "./task";
import { TodayScreen } from "./today";
import { TourScreen } from "./tour";
import { VetSummaryScreen } from "./vet-summary";
import { WorriedScreen } from "./worried";

/** Metro loads a module where it is first named, so this keeps a screen unloaded until it opens. */
const onDemand = <Props extends object>(load: () => ComponentType<Props>) =>
  function OnDemand(props: Props): ReactElement {
    return createElement(load(), props);
  };

const useIsSignedIn = (): boolean =>
  useSession(({ phase }) => phase === "opening" || phase === "signed-in");
const useIsSignedOut = (): boolean => !useIsSignedIn();
const useHasSeenTour = (): boolean => usePreferences(({ tourSeen }) => tourSeen);
const useNeedsTour = (): boolean => !useHasSeenTour();

function SignedInLife(): null {
  useSignedInLife();
  return null;
}

function BehindTabs({ children }: { children: ReactNode }): ReactElement {
  const isOpen = useSession(({ phase }) => phase === "signed-in");
  return (
    <>
      {children}
      {isOpen && <SignedInLife />}
    </>
  );
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabs {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Today: TodayScreen,
    Scan: onDemand(() => ScanScreen),
    Calendar: onDemand(() => CalendarScreen),
    Recap: onDemand(() => RecapScreen),
    Settings: onDemand(() => SettingsScreen),
  },
});

const Stack = createNativeStackNavigator({
  // A note belongs to where it was shown: on the next screen it would cover the buttons.
  screenListeners: ({ route, navigation }) => ({
    blur: () => navigation.getState().routes.some(({ key }) => key === route.key) && hideNote(),
  }),
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        Tour: { if: useNeedsTour, screen: onDemand(() => TourScreen) },
        SignIn: { if: useHasSeenTour, screen: onDemand(() => SignInScreen) },
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: { screen: Tabs, layout: ({ children }) => <BehindTabs>{children}</BehindTabs> },
        DogForm: onDemand(() => DogFormScreen),
        Task: onDemand(() => TaskScreen),
        Breaths: onDemand(() => BreathsScreen),
        CareItem: onDemand(() => CareItemScreen),
        PastRecap: onDemand(() => PastRecapScreen),
        NotificationTimes: onDemand(() => NotificationTimesScreen),
        Camera: onDemand(() => CameraScreen),
        ScanDraft: onDemand(() => ScanDraftScreen),
        SavedScan: onDemand(() => SavedScanScreen),
        ScanHistory: onDemand(() => ScanHistoryScreen),
        CompareScans: onDemand(() => CompareScansScreen),
        Worried: onDemand(() => WorriedScreen),
        Paywall: onDemand(() => PaywallScreen),
        Profile: onDemand(() => DogProfileScreen),
        Journal: onDemand(() => JournalScreen),
        Dose: onDemand(() => DoseScreen),
        VetSummary: onDemand(() => VetSummaryScreen),
        Household: onDemand(() => HouseholdScreen),
        Join: onDemand(() => JoinScreen),
        Credits: onDemand(() => CreditsScreen),
      },
    },
  },
});

export const Navigation = createStaticNavigation(Stack);

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes our routes
    interface RootParamList extends StaticParamList<typeof Stack> {}
  }
}
