import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useOnce } from "@/hooks/useOnce";

export interface TapProps extends AccessibilityProps {
  /** Required, so that a control which a screen reader can't name doesn't compile. */
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be pressed is one of these. */
export function Tap({ label, onPress, style, role = "button", ...rest }: TapProps): ReactElement {
  const [press] = useOnce(onPress);
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
});
