import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { RADIUS, TARGET } from "@/constants/theme";
import { useMotion } from "@/hooks/useMotion";
import { useTheme } from "@/hooks/useTheme";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useIsLocked } from "@/stores/entitlement";
import { Icon } from "./Icon";
import { Tap } from "./Tap";

interface Props {
  label: string;
  checked: boolean;
  onPress: () => unknown;
}

/** While the app is locked, it shows a lock and opens the paywall. */
export function CheckBox({ label, checked, onPress }: Props): ReactElement {
  const theme = useTheme();
  const isLocked = useIsLocked();
  const unlocked = useUnlocked();
  const opacity = useMotion(Number(checked), "fade");
  function press(): unknown {
    void impactAsync(ImpactFeedbackStyle.Light);
    return onPress();
  }
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={unlocked(press)}
      style={styles.target}
    >
      <View
        style={[
          styles.box,
          { backgroundColor: theme.card, borderColor: checked ? theme.accent : theme.outline },
        ]}
      >
        {isLocked && !checked && (
          <View style={styles.fill}>
            <Icon name="lock-outline" size={15} color="textSoft" />
          </View>
        )}
        {checked && (
          <Animated.View style={[styles.fill, { opacity, backgroundColor: theme.action }]}>
            <Icon name="check-bold" size={18} color="onAction" />
          </Animated.View>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    minHeight: TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  box: { width: 28, height: 28, borderWidth: 2, borderRadius: RADIUS.check, overflow: "hidden" },
  fill: { flex: 1, alignItems: "center", justifyContent: "center" },
});
