import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMN, RADIUS, SHADOW, SPACE, TAB_BAR_HEIGHT } from "@/constants/theme";
import { useMotion } from "@/hooks/useMotion";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const DISC = 40;
const PADDING = 8;
const ICONS: Record<string, [resting: IconName, chosen: IconName]> = {
  Today: ["paw-outline", "paw"],
  Scan: ["camera-outline", "camera"],
  Calendar: ["calendar-blank-outline", "calendar-blank"],
  Recap: ["chart-box-outline", "chart-box"],
  Settings: ["cog-outline", "cog"],
};

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const margin = width < 360 ? 8 : SPACE.margin + Math.max(0, width - COLUMN.maxWidth) / 2;
  const tabWidth = (width - 2 * (margin + PADDING)) / state.routes.length;
  const translateX = useMotion(PADDING + tabWidth * (state.index + 0.5) - DISC / 2, "spring");
  const place = { left: margin, right: margin, bottom: Math.max(insets.bottom, 14) };
  // The last shadow is the page's colour, and fades out what scrolls beneath the bar.
  const boxShadow = `${SHADOW}, 0 0 2px rgba(0, 0, 0, 0.16), 0 28px 16px 32px ${theme.page}`;
  return (
    <View role="tablist" style={[styles.bar, place, { backgroundColor: theme.raised, boxShadow }]}>
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: theme.action, borderColor: theme.accent, transform: [{ translateX }] },
        ]}
      />
      {state.routes.map(({ key, name }, index) => {
        const chosen = index === state.index;
        return (
          <Tap
            key={key}
            role="tab"
            label={name}
            aria-selected={chosen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon
                name={ICONS[name]![chosen ? 1 : 0]}
                size={24}
                color={chosen ? "onAction" : "text"}
              />
            </View>
            <Text
              variant={chosen ? "chip" : "caption"}
              color={chosen ? "accent" : "textSoft"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    minHeight: TAB_BAR_HEIGHT,
    flexDirection: "row",
    paddingHorizontal: PADDING,
    borderRadius: RADIUS.tabBar,
  },
  disc: {
    position: "absolute",
    top: 6,
    left: 0,
    width: DISC,
    height: DISC,
    borderWidth: 1,
    borderRadius: DISC / 2,
  },
  tab: { flex: 1, alignItems: "center", paddingTop: 6 },
  icon: { height: DISC, justifyContent: "center" },
  label: { fontSize: 11, lineHeight: 17 },
});
