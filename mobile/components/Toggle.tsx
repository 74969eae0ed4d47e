import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { RADIUS, TARGET } from "@/constants/theme";
import { useMotion } from "@/hooks/useMotion";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row, Share } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, value, onChange }: Props): ReactElement {
  const theme = useTheme();
  const translateX = useMotion(value ? 20 : 0, "spring");
  const track = value
    ? { backgroundColor: theme.action, borderColor: theme.accent }
    : { backgroundColor: theme.card, borderColor: theme.outline };
  const knob = {
    backgroundColor: value ? theme.onAction : theme.outline,
    transform: [{ translateX }],
  };
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <Animated.View style={[styles.knob, knob]} />
      </View>
    </Tap>
  );
}

export function ToggleRow({
  icon,
  detail,
  ...toggle
}: Props & { icon: IconName; detail: string }): ReactElement {
  return (
    <Row gap={12} style={[styles.row, { backgroundColor: useTheme().row }]}>
      <Icon name={icon} size={22} />
      <Share>
        <Text variant="rowTitle">{toggle.label}</Text>
        <Text variant="secondary" color="textSoft">
          {detail}
        </Text>
      </Share>
      <Toggle {...toggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, paddingHorizontal: 8, justifyContent: "center" },
  track: { width: 50, height: 30, padding: 3, borderWidth: 2, borderRadius: 15 },
  knob: { width: 20, height: 20, borderRadius: 10 },
  row: { paddingVertical: 10, paddingLeft: 16, paddingRight: 8, borderRadius: RADIUS.row },
});
