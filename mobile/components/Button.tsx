import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, TARGET, type ColorRole } from "@/constants/theme";
import { useOnce } from "@/hooks/useOnce";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const VARIANTS = {
  primary: ["action", "onAction"],
  tint: ["tint", "accent"],
  warm: ["warm", "onWarm"],
  neutral: ["row", "text"],
  plain: ["card", "text"],
  text: ["clear", "accent"],
  quiet: ["clear", "textSoft"],
  destructive: ["destructive", "onAction"],
} satisfies Record<string, [ground: ColorRole, ink: ColorRole]>;

interface Props {
  label: string;
  /** While a promise that it returns is pending, the button is busy. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** `compact` shares a row with others, and `pill` is only as wide as its words. */
  size?: "full" | "compact" | "pill";
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "full",
  icon,
  disabled,
}: Props): ReactElement {
  const theme = useTheme();
  const [press, isBusy] = useOnce(onPress);
  const [ground, ink] = disabled ? (["row", "textSoft"] as const) : VARIANTS[variant];
  const isLarge = size === "full" && ground !== "clear";
  return (
    <Tap
      label={label}
      onPress={press}
      disabled={disabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        size !== "full" && styles[size],
        { backgroundColor: theme[ground] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={isLarge ? 22 : 18} />
      )}
      <Text
        variant={isLarge ? "button" : size === "pill" ? "strong" : "rowTitle"}
        color={ink}
        centered
      >
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = "neutral",
  disabled,
}: Omit<Props, "size"> & { icon: IconName }): ReactElement {
  const [ground, ink] = VARIANTS[variant];
  const backgroundColor = useTheme()[ground];
  return (
    <Tap
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={disabled ? "divider" : ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
  },
  large: { minHeight: 56, gap: 8, paddingHorizontal: 24, borderRadius: RADIUS.button },
  compact: { flexGrow: 1, minWidth: 120 },
  pill: { borderRadius: TARGET / 2 },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
