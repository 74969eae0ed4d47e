import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Tap } from "@/components/Tap";
import { LIGHT } from "@/constants/theme";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { DevPanel } from "./DevPanel";
import { signInAs } from "./test-logins";

/** Floats over the app: a tab in the margin for the panel, and the sample owner's way in. */
export function DevHandle(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const tourSeen = usePreferences((preferences) => preferences.tourSeen);
  const isSignedOut = useSession(({ phase }) => phase === "signed-out");
  return (
    <View
      role="complementary"
      aria-label="Development"
      style={[StyleSheet.absoluteFill, styles.layer, tourSeen && styles.besideLogo]}
    >
      {isSignedOut && (
        <Button
          label="Sample owner"
          variant="warm"
          size="pill"
          onPress={() => signInAs("sample-owner")}
        />
      )}
      <Tap label="Dev panel" onPress={() => setOpen(true)} style={styles.handle}>
        <Icon name="wrench" size={12} color="onWarm" />
      </Tap>
      {isOpen && <DevPanel isSignedOut={isSignedOut} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    pointerEvents: "box-none",
    alignItems: "flex-end",
    paddingTop: 10 + (initialWindowMetrics?.insets.top ?? 0),
    paddingRight: 84,
  },
  besideLogo: { paddingRight: 8 },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingVertical: 16,
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: LIGHT.warm,
  },
});
