import { SHAPE_STEPS } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Disc } from "@/components/Layout";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { RADIUS, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function ShapeScale({
  value,
  onChange,
}: {
  value: number;
  onChange: (score: number) => void;
}): ReactElement {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label="Body shape">
      {SHAPE_STEPS.map((description, index) => {
        const score = index + 1;
        const chosen = score === value;
        return (
          <Tap
            key={score}
            role="radio"
            label={`${score}. ${description}`}
            aria-checked={chosen}
            onPress={() => onChange(score)}
            style={[styles.step, chosen && { backgroundColor: theme.tint }]}
          >
            <Disc size={28} color={chosen ? "action" : "row"}>
              <Text variant="strong" color={chosen ? "onAction" : "text"}>
                {score}
              </Text>
            </Disc>
            <Text variant="secondary" fill>
              {description}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.input,
  },
});
