import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Wrap } from "./Layout";
import type { ChoiceProps } from "./Segments";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  label: string;
  role?: "button" | "radio" | "checkbox";
  selected?: boolean;
  icon?: IconName;
  onPress: () => unknown;
}

export function Pill({
  label,
  role,
  selected,
  icon = selected ? "check" : undefined,
  onPress,
}: Props): ReactElement {
  const theme = useTheme();
  const ink = selected ? "accent" : "text";
  const look = selected
    ? { backgroundColor: theme.tint, borderColor: theme.accent }
    : { borderColor: theme.outline };
  return (
    <Tap
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.pill, look]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant={selected ? "strong" : "secondary"} color={ink}>
        {label}
      </Text>
    </Tap>
  );
}

/** One choice of several, on as many lines as it takes. */
export const Pills = <T,>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement => (
  <Wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Pill
        key={String(option)}
        role="radio"
        label={nameOf(option)}
        selected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </Wrap>
);

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: TARGET / 2,
  },
});
