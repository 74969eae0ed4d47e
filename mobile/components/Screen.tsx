import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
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
  /** Keeps a one-button footer in view below a long form. */
  pinsFooter?: boolean;
  /** The screen scrolls to its top whenever this changes. */
  topKey?: unknown;
  underTabBar?: boolean;
  /** For a screen whose child scrolls by itself. */
  fixed?: boolean;
  children?: ReactNode;
}

/** Keeps a screen clear of the status bar, the home bar, the tab bar and the keyboard. */
export function Screen({
  header,
  footer,
  pinsFooter,
  topKey,
  underTabBar,
  fixed,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const shownKey = useRef(topKey);
  useEffect(() => {
    if (shownKey.current !== topKey) scroller.current?.scrollTo({ y: 0, animated: false });
    shownKey.current = topKey;
  }, [topKey]);
  const paddingBottom = insets.bottom + SPACE.margin + (underTabBar ? TAB_BAR_HEIGHT + 16 : 0);
  const foot = footer && (
    <View style={[styles.footer, (fixed || pinsFooter) && styles.margins]}>{footer}</View>
  );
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
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.margins, styles.content, { paddingBottom }]}
        >
          {children}
          {!pinsFooter && foot}
        </ScrollView>
      )}
      {pinsFooter && <View style={{ paddingBottom }}>{foot}</View>}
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
          variant={title.length > 17 ? "cardTitle" : "title"}
          maxFontSizeMultiplier={1.3}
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
