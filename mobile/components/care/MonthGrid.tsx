import {
  daysFrom,
  firstDayOf,
  lastDayOf,
  monthOf,
  plusDays,
  shiftMonth,
  weekdayOf,
  type CareEntry,
  type Day,
} from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row, Share, Wrap } from "@/components/Layout";
import { Heading, Text } from "@/components/Text";
import { formatDay } from "@/lib/format";
import { services } from "@/lib/services";
import { DayCell } from "./DayCell";

interface Props {
  today: Day;
  selected: Day;
  entriesOn: (day: Day) => CareEntry[];
  onSelect: (day: Day) => void;
}

export function MonthGrid({ today, selected, entriesOn, onSelect }: Props): ReactElement {
  // Seven thumb-sized days need the page's margins too on a narrow phone.
  const isNarrow = useWindowDimensions().width < 362;
  const month = monthOf(selected);
  const first = firstDayOf(month);
  const blanks = (weekdayOf(first) - services.firstWeekday() + 7) % 7;

  function turn(by: number): void {
    const next = shiftMonth(month, by);
    onSelect(next === monthOf(today) ? today : firstDayOf(next));
  }
  return (
    <View style={isNarrow && styles.wider}>
      <Card>
        <View style={styles.wider}>
          <Row style={styles.title}>
            <IconButton
              label="Previous month"
              icon="chevron-left"
              variant="plain"
              onPress={() => turn(-1)}
            />
            <Share>
              <Heading parts={[`${formatDay(first, "month")} `, month.slice(0, 4)]} />
            </Share>
            <IconButton
              label="Next month"
              icon="chevron-right"
              variant="plain"
              onPress={() => turn(1)}
            />
          </Row>
          <Row aria-hidden gap={0} style={styles.weekdays}>
            {daysFrom(plusDays(first, -blanks), plusDays(first, 6 - blanks)).map((day, index) => (
              <Text key={index} variant="caption" color="textSoft" centered fill>
                {formatDay(day, "initial")}
              </Text>
            ))}
          </Row>
          <Wrap role="radiogroup" aria-label="Day" gap={0}>
            <View style={{ width: `${blanks * 14.28}%` }} />
            {daysFrom(first, lastDayOf(month)).map((day, index) => (
              <DayCell
                key={index}
                day={day}
                entries={entriesOn(day)}
                isToday={day === today}
                isSelected={day === selected}
                onSelect={onSelect}
              />
            ))}
          </Wrap>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wider: { marginHorizontal: -18 },
  title: { marginTop: -8, paddingHorizontal: 10 },
  weekdays: { paddingVertical: 6 },
});
