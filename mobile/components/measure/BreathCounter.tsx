import { countOf, PRONOUNS, type Dog } from "@wagday/core";
import { selectionAsync } from "expo-haptics";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Ring } from "@/components/Ring";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { useSecondsSince } from "@/hooks/useSecondsSince";
import { useTheme } from "@/hooks/useTheme";

const SECONDS = 30;

/** The first tap starts the half minute. When it ends, the count is doubled. */
export function BreathCounter({
  dog,
  onCounted,
}: {
  dog: Dog;
  onCounted: (perMinute: number) => void;
}): ReactElement {
  const theme = useTheme();
  const [taps, setTaps] = useState(0);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const elapsed = Math.min(useSecondsSince(startedAt), SECONDS);

  useEffect(() => {
    if (elapsed === SECONDS) onCounted(taps * 2);
  }, [elapsed, onCounted, taps]);

  function countBreath(): void {
    void selectionAsync();
    setStartedAt(startedAt ?? Date.now());
    setTaps((count) => count + 1);
  }

  return (
    <>
      <View>
        <Text centered>Tap each time {dog.name}’s chest rises.</Text>
        <Text variant="cardBody" color="textSoft" centered>
          It works best while {PRONOUNS[dog.sex].he} is fast asleep.
        </Text>
      </View>
      <Ring size={272} progress={elapsed / SECONDS}>
        <Tap
          label="Tap for a breath"
          onPress={countBreath}
          style={[styles.disc, { backgroundColor: theme.action }]}
        >
          <Text variant="display" color="onAction">
            {taps}
          </Text>
          <Text variant="rowTitle" color="onAction" centered>
            Tap for a breath
          </Text>
        </Tap>
      </Ring>
      <View>
        <Text variant="cardTitle" centered>
          {startedAt === null
            ? "The first tap starts the clock"
            : `${countOf(SECONDS - elapsed, "second")} left`}
        </Text>
        <Text variant="secondary" color="textSoft" centered>
          We count for 30 seconds, then double it.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 228,
    height: 228,
    borderRadius: 114,
    alignItems: "center",
    justifyContent: "center",
  },
});
