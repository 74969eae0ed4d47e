import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface ChoiceProps<T> {
  label: string;
  options: readonly T[];
  nameOf: (option: T) => string;
  value: T | undefined;
  onChange: (value: T) => unknown;
}

/** One choice of a few, side by side. */
export function Segments<T>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const theme = useTheme();
  const chosen = { backgroundColor: theme.action, borderColor: theme.accent };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.row }]}
    >
      {options.map((option) => (
        <Tap
          key={String(option)}
          role="radio"
          label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && chosen]}
        >
          <Text
            variant={option === value ? "strong" : "secondary"}
            color={option === value ? "onAction" : "text"}
            centered
          >
            {nameOf(option)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    minWidth: TARGET,
    maxWidth: "100%",
    minHeight: TARGET,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.input,
  },
});
