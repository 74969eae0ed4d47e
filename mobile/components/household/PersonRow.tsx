import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Disc, Share, Wrap } from "@/components/Layout";
import { Text } from "@/components/Text";
import { TONES, type Tone } from "@/constants/theme";

interface Props {
  name: string;
  initial?: string;
  detail: string;
  tone: Tone;
  children?: ReactNode;
}

export const PersonRow = ({
  name,
  initial = [...name][0],
  detail,
  tone,
  children,
}: Props): ReactElement => (
  <Wrap gap={12} style={styles.row}>
    <Disc size={44} color={TONES[tone].ground}>
      <Text aria-hidden variant="cardTitle" color={TONES[tone].ink}>
        {initial}
      </Text>
    </Disc>
    <Share least={90}>
      <Text variant="rowTitle">{name}</Text>
      <Text variant="secondary" color="textSoft">
        {detail}
      </Text>
    </Share>
    {children}
  </Wrap>
);

const styles = StyleSheet.create({
  row: { alignItems: "center", paddingVertical: 8 },
});
