import type { ReactElement } from "react";
import { Linking } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { services } from "@/lib/services";
import { PlanSwitches } from "./PlanSwitches";
import { ScheduledReminders } from "./ScheduledReminders";
import { signInAs } from "./test-logins";

export const DevPanel = ({
  isSignedOut,
  onClose,
}: {
  isSignedOut: boolean;
  onClose: () => void;
}): ReactElement => (
  <SafeAreaProvider>
    <Sheet title="Dev panel" closeLabel="Close" onClose={onClose}>
      <ListRow
        icon="email-outline"
        title="Open the inbox"
        onPress={() => Linking.openURL(`${services.apiUrl}/dev/inbox`)}
      />
      {isSignedOut && (
        <ListRow
          icon="account-outline"
          title="Sign in as Sam, who shares the sample dogs"
          onPress={() => signInAs("sample-partner").then(onClose)}
        />
      )}
      <PlanSwitches />
      <ScheduledReminders onOpen={onClose} />
    </Sheet>
  </SafeAreaProvider>
);
