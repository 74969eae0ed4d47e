import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOW, SPACE, TARGET, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

interface Props {
  label?: string;
  icon?: IconName;
  /** At the end of the label's line: a few words, or a `CardAction`. */
  aside?: ReactNode;
  tone?: Tone;
  /** Striped rows sit closer to the edge than text does. */
  holdsRows?: boolean;
  children?: ReactNode;
}

export function CardLabel({
  label,
  icon,
  tone = "tint",
}: Pick<Props, "label" | "icon" | "tone">): ReactElement {
  const { ink } = TONES[tone];
  return (
    <Row gap={6} style={styles.label}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text role="heading" variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

export function Card({ label, icon, aside, tone, holdsRows, children }: Props): ReactElement {
  const theme = useTheme();
  const surface = tone
    ? { backgroundColor: theme[TONES[tone].ground] }
    : [styles.raised, { backgroundColor: theme.card, borderColor: theme.hairline }];
  return (
    <View style={[styles.card, surface]}>
      {label && (
        <Row style={[styles.header, !children && styles.alone]}>
          <CardLabel label={label} icon={icon} tone={tone} />
          {typeof aside === "string" ? (
            <Text variant="caption" color="textSoft">
              {aside}
            </Text>
          ) : (
            aside
          )}
        </Row>
      )}
      {children && (
        <View style={[holdsRows ? styles.rows : styles.body, !label && styles.bare]}>
          {children}
        </View>
      )}
    </View>
  );
}

export const CardAction = ({
  text,
  icon,
  ...tap
}: TapProps & { text: string; icon: IconName }): ReactElement => (
  <Tap {...tap} style={styles.action}>
    <Text variant="caption" color="textSoft">
      {text}
    </Text>
    <Icon name={icon} size={18} color="textSoft" />
  </Tap>
);

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  raised: { borderWidth: 1, boxShadow: SHADOW },
  header: {
    minHeight: TARGET,
    paddingHorizontal: 20,
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
  },
  alone: { paddingVertical: 2 },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  body: { gap: SPACE.rows, paddingHorizontal: 20, paddingBottom: 16 },
  rows: { gap: SPACE.rows, paddingHorizontal: 12, paddingBottom: 12 },
  bare: { paddingTop: 16 },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
});
