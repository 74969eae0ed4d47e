import { recapHeadline, type Recap } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Share, Wrap } from "@/components/Layout";
import { Ring } from "@/components/Ring";
import { StripedRow } from "@/components/StripedRow";
import { Text } from "@/components/Text";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface TileProps {
  count: number;
  noun: string;
  rest: string;
  isNeutral?: boolean;
}

function CountTile({ count, noun, rest, isNeutral }: TileProps): ReactElement {
  const theme = useTheme();
  const nouns = count === 1 ? noun : `${noun}s`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} ${nouns} ${rest}`}
      style={[styles.tile, { backgroundColor: isNeutral ? theme.row : theme.tint }]}
    >
      <Text variant="title" color={isNeutral ? "text" : "accent"}>
        {count}
      </Text>
      <Text variant="caption" centered style={styles.words}>{`${nouns}\n${rest}`}</Text>
    </View>
  );
}

interface Props {
  recap: Recap;
  dogName: string;
  label: string;
  period: string;
}

/** What went well comes first, then a few small ideas. */
export function RecapView({ recap, dogName, label, period }: Props): ReactElement {
  const { title, text } = recapHeadline(recap, dogName);
  const rate = recap.completionRate;
  return (
    <>
      <Card icon="chart-donut" label={label} aside={period}>
        <Wrap gap={16}>
          <Ring size={92} progress={rate ?? 0}>
            {rate === null ? (
              <Icon name="sprout-outline" size={36} color="accent" />
            ) : (
              <Text
                variant="button"
                maxFontSizeMultiplier={1.3}
              >{`${Math.round(rate * 100)}%`}</Text>
            )}
          </Ring>
          <Share least={130} style={styles.headline}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary" color="textSoft">
              {text}
            </Text>
          </Share>
        </Wrap>
        <Wrap gap={6} style={styles.tiles}>
          <CountTile count={recap.bestStreak} noun="day" rest="in a row" />
          <CountTile count={recap.careDone} noun="care item" rest="done" />
          <CountTile count={recap.careOverdue} noun="care item" rest="still due" isNeutral />
          <CountTile count={recap.scans} noun="scan" rest="run" />
        </Wrap>
      </Card>
      <Card holdsRows icon="sprout-outline" label="Worth a little focus">
        {recap.focus.map((idea, index) => {
          const [heading = "", sentence] = idea.split("\n");
          return (
            <StripedRow
              key={idea}
              stripe={index % 2 ? "health" : "action"}
              title={heading}
              detail={sentence}
            />
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { marginHorizontal: -8, marginTop: 4 },
  headline: { justifyContent: "center" },
  tile: {
    flexGrow: 1,
    minWidth: "20%",
    alignItems: "center",
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
  },
  words: { fontSize: 11, lineHeight: 16 },
});
