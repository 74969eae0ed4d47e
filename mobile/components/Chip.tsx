import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Text } from "./Text";

export interface ChipProps {
  text: string;
  tone?: Tone;
}

export function Chip({ text, tone = "neutral" }: ChipProps): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: useTheme()[ground] }]}>
      <Text variant="chip" color={ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "center", maxWidth: "100%", paddingHorizontal: 10, borderRadius: 14 },
});
