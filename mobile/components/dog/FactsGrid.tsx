import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Wrap } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";

export function FactsGrid({ facts }: { facts: Record<string, string> }): ReactElement {
  const borderColor = useTheme().divider;
  return (
    <Wrap gap={0}>
      {Object.entries(facts).map(([label, value], index) => (
        <View
          key={label}
          accessible
          style={[
            styles.cell,
            { borderColor, borderTopWidth: Number(index > 1), borderLeftWidth: index % 2 },
          ]}
        >
          <Text variant="button" centered>
            {value}
          </Text>
          <Text variant="caption" color="accent">
            {label}
          </Text>
        </View>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: "50%",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 12,
    paddingHorizontal: 4,
  },
});
