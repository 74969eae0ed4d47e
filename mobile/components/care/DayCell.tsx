import type { CareEntry, Day } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { memoByValue } from "@/components/memo-by-value";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { formatDay } from "@/lib/format";

const SPOKEN = { done: "done", due: "due", next: "planned", repeat: "repeats" };

interface Props {
  day: Day;
  entries: CareEntry[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

/** A due item's dot is hollow, and a later repeat's is faint. */
export const DayCell = memoByValue(function DayCell({
  day,
  entries,
  isToday,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const theme = useTheme();
  const dotColor = isSelected ? theme.onAction : theme.accent;
  const hollow = { borderWidth: 1.5, borderColor: isSelected ? theme.onAction : theme.outline };
  const label = [
    formatDay(day, "long"),
    ...entries.map(({ item, state }) => `${item.title} ${SPOKEN[state]}`),
  ];
  return (
    <Tap
      role="radio"
      label={label.join(", ")}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={[
        styles.cell,
        (isSelected || isToday) && { backgroundColor: isSelected ? theme.action : theme.tint },
      ]}
    >
      <Text
        variant={isSelected || isToday ? "rowTitle" : "cardBody"}
        color={isSelected ? "onAction" : "text"}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
      {entries.length > 0 && (
        <View style={styles.dots}>
          {entries.slice(0, 3).map(({ state }, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                state === "due" ? hollow : { backgroundColor: dotColor },
                state === "repeat" && styles.faint,
              ]}
            />
          ))}
        </View>
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: "14.28%",
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 8,
    borderRadius: TARGET,
  },
  dots: { position: "absolute", bottom: 7, flexDirection: "row", gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  faint: { opacity: 0.4 },
});
