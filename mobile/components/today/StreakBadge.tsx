import { BADGE_NOTES } from "@wagday/core";
import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Disc } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useMotion } from "@/hooks/useMotion";

export function StreakBadge({
  days,
  onDismiss,
}: {
  days: number;
  onDismiss: () => void;
}): ReactElement {
  const opacity = useMotion(1, "fade", 0);
  const rosette = (
    <View aria-hidden>
      <Icon name="decagram" size={46} color="gold" />
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <Disc size={28} color="gold">
          <Text variant="cardTitle" color="onGold" allowFontScaling={false}>
            {days}
          </Text>
        </Disc>
      </View>
    </View>
  );
  return (
    <Animated.View aria-live="polite" style={{ opacity }}>
      <Notice tone="tint" icon={rosette} title={`${days} days in a row`} onDismiss={onDismiss}>
        {BADGE_NOTES[days]}
      </Notice>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center" },
});
