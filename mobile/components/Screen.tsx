import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE, TAB_BAR_HEIGHT, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { IconButton } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  header?: ReactNode;
  /** The main actions. They sit at the foot, and scroll with the rest when room is short. */
  footer?: ReactNode;
  underTabBar?: boolean;
  /** For a screen whose child scrolls by itself. */
  fixed?: boolean;
  children?: ReactNode;
}

/** Keeps a screen clear of the status bar, the home bar, the tab bar and the keyboard. */
export function Screen({ header, footer, underTabBar, fixed, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACE.margin + (underTabBar ? TAB_BAR_HEIGHT + 16 : 0);
  const foot = footer && <View style={[styles.footer, fixed && styles.margins]}>{footer}</View>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useTheme().page, paddingTop: insets.top }]}
    >
      {header && <View style={[styles.margins, styles.header]}>{header}</View>}
      {fixed ? (
        <View style={[styles.fill, !!footer && { paddingBottom }]}>
          {children}
          {foot}
        </View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.margins, styles.content, { paddingBottom }]}
        >
          {children}
          {foot}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

interface TitleBarProps {
  title?: string;
  closes?: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, closes, action }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.titleBar}>
      <IconButton
        label={closes ? "Close" : "Back"}
        icon={closes ? "close" : "chevron-left"}
        onPress={navigation.goBack}
      />
      {!!title && (
        <Text
          role="heading"
          variant={title.length > 20 ? "cardTitle" : "title"}
          maxFontSizeMultiplier={1.5}
          centered
          fill
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { ...COLUMN, paddingHorizontal: SPACE.margin },
  header: { paddingTop: 10, paddingBottom: 6 },
  content: { flexGrow: 1, gap: SPACE.cards, paddingTop: 6 },
  footer: { marginTop: "auto", gap: SPACE.rows, paddingTop: SPACE.rows },
  titleBar: { justifyContent: "space-between" },
  action: { minWidth: TARGET },
});
