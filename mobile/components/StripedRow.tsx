import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Chip, type ChipProps } from "./Chip";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

export type Stripe = "meal" | "health" | "action" | "outline";

interface Props {
  stripe: Stripe;
  title: string;
  chip?: ChipProps;
  detail?: string;
  /** In green: who did it and when, say. */
  note?: string;
  onPress?: () => unknown;
  /** A check box or a switch. A row that opens something and has neither gets a chevron. */
  children?: ReactNode;
}

export function StripedRow({
  stripe,
  title,
  chip,
  detail,
  note,
  onPress,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const heading = (
    <Text variant="rowTitle" numberOfLines={6}>
      {title}
    </Text>
  );
  const words = (
    <View style={styles.words}>
      {chip ? (
        <View style={styles.heading}>
          {heading}
          <Chip {...chip} />
        </View>
      ) : (
        heading
      )}
      {!!detail && (
        <Text variant="secondary" color="textSoft" numberOfLines={12}>
          {detail}
        </Text>
      )}
      {!!note && (
        <Text variant="label" color="accent">
          {note}
        </Text>
      )}
    </View>
  );
  return (
    <View style={[styles.row, { backgroundColor: theme.row }]}>
      <View style={[styles.stripe, { backgroundColor: theme[stripe] }]} />
      {onPress ? (
        <Tap
          label={[title, chip?.text, detail, note].filter(Boolean).join(". ")}
          onPress={onPress}
          style={styles.tap}
        >
          {words}
          {!children && <Icon name="chevron-right" color="textSoft" />}
        </Tap>
      ) : (
        words
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 6,
    borderRadius: RADIUS.row,
    overflow: "hidden",
  },
  stripe: { width: 8, alignSelf: "stretch" },
  tap: { flex: 1, minHeight: TARGET, flexDirection: "row", alignItems: "center" },
  words: { flex: 1, paddingVertical: 10, paddingLeft: 12, paddingRight: 2 },
  heading: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
