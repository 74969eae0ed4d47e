import { describeAge, LIMITS, type Day, type Dog } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/Button";
import { Row, Share } from "@/components/Layout";
import { Heading, Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { formatDay } from "@/lib/format";
import { Greeting } from "./Greeting";

interface Props {
  dog: Dog;
  day: Day;
  daysBack: number;
  onStep: (daysBack: number) => void;
  done: number;
  total: number;
}

/** The greeting and the day's progress, with steps back through the days that can be filled in. */
export function DayHeading({ dog, day, daysBack, onStep, done, total }: Props): ReactElement {
  const theme = useTheme();
  const about =
    daysBack === 0 ? `${dog.name} is ${describeAge(dog, day)}` : formatDay(day, "short");
  return (
    <View>
      {daysBack === 0 ? (
        <Greeting dogName={dog.name} />
      ) : (
        <Heading
          parts={["Filling in ", daysBack === 1 ? "yesterday" : formatDay(day, "weekday")]}
        />
      )}
      <Row gap={0} style={styles.stepper}>
        <IconButton
          label="Previous day"
          icon="chevron-left"
          variant="quiet"
          disabled={daysBack === LIMITS.fillInDays}
          onPress={() => onStep(daysBack + 1)}
        />
        <Share gap={8}>
          <Text variant="secondary" color="textSoft" centered>
            {about} · {done} of {total} done
          </Text>
          <Row aria-hidden gap={total > 30 ? 0 : 4} style={styles.pips}>
            {Array.from({ length: total }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.pip,
                  { backgroundColor: index < done ? theme.accent : theme.divider },
                ]}
              />
            ))}
          </Row>
        </Share>
        <IconButton
          label="Next day"
          icon="chevron-right"
          variant="quiet"
          disabled={daysBack === 0}
          onPress={() => onStep(daysBack - 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -10 },
  pips: { justifyContent: "center" },
  pip: { flexShrink: 1, width: 18, height: 6, borderRadius: 3 },
});
