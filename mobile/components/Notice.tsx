import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Button, IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row, Share, Wrap } from "./Layout";
import { Text } from "./Text";

interface Props {
  /** Info explains, warm suggests attention and tint celebrates. */
  tone?: Tone;
  icon?: IconName | ReactElement;
  title?: string;
  children?: ReactNode;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => unknown;
}

export function Notice({
  tone = "info",
  icon = "information-outline",
  title,
  children,
  action,
  onDismiss,
}: Props): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <Row
      role={tone === "warm" ? "alert" : undefined}
      gap={12}
      style={[
        styles.notice,
        onDismiss && styles.dismissable,
        { backgroundColor: useTheme()[ground] },
      ]}
    >
      {typeof icon === "string" ? <Icon name={icon} size={22} color={ink} /> : icon}
      <Share>
        {!!title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {!!children && (
          <Text variant="secondary" color={ink}>
            {children}
          </Text>
        )}
        {action && (
          <Wrap style={styles.action}>
            <Button {...action} variant="plain" size="pill" />
          </Wrap>
        )}
      </Share>
      {onDismiss && <IconButton label="Dismiss" icon="close" variant="quiet" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 12, paddingHorizontal: 16, borderRadius: RADIUS.row },
  dismissable: { paddingRight: 4 },
  action: { marginTop: 8 },
});
