import { countOf, describeValue, type Measure } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Path, Svg, Text as SvgText } from "react-native-svg";
import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { layOutChart, type Reading } from "@/lib/chart";
import { formatDay } from "@/lib/format";
import { useUser } from "@/stores/records";

const HEIGHT = 140;
const MOST_SPOKEN = 8;

/** `readings` are oldest first, and there is at least one. */
export function TrendChart({
  type,
  readings,
}: {
  type: Measure;
  readings: Reading[];
}): ReactElement {
  const theme = useTheme();
  const { units } = useUser();
  const [width, setWidth] = useState(0);
  const chart = layOutChart(type, readings, units, { width, height: HEIGHT });
  const across = (y: number): object => ({ x1: chart.left, x2: chart.right, y1: y, y2: y });
  const spoken = readings
    .slice(-MOST_SPOKEN)
    .reverse()
    .map(
      ({ date, value }) => `${describeValue(type, value, units)} on ${formatDay(date, "dated")}`,
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${countOf(readings.length, "entry", "entries")}. Latest first: ${spoken.join("; ")}.`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={chart.areaPath} fill={theme.tint} opacity={0.7} />
          {chart.gridLines.map((y) => (
            <Line key={y} {...across(y)} stroke={theme.divider} />
          ))}
          {chart.limitY !== null && (
            <Line
              {...across(chart.limitY)}
              stroke={theme.outline}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          )}
          <Path
            d={chart.linePath}
            fill="none"
            stroke={theme.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {chart.dots.map(([cx, cy], index) => {
            const isLatest = index === chart.dots.length - 1;
            const fill = isLatest ? theme.accent : theme.card;
            return (
              <Circle
                key={index}
                cx={cx}
                cy={cy}
                r={isLatest ? 5 : 3.5}
                fill={fill}
                stroke={theme.accent}
                strokeWidth={2}
              />
            );
          })}
          {chart.labels.map(({ text, x, y, anchor }) => (
            <SvgText
              key={text}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={theme.textSoft}
              fontFamily={FONTS.regular}
              fontSize={11}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
