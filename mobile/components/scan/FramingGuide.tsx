import type { ScanArea } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { DARK, RADIUS } from "@/constants/theme";

/** Lies over the camera as its sibling, since the camera takes no children. */
export const FramingGuide = ({ area }: { area: ScanArea }): ReactElement => (
  <View style={[StyleSheet.absoluteFill, styles.layer]}>
    <View style={styles.frame} />
    <View style={styles.hint}>
      <Text variant="strong" centered maxFontSizeMultiplier={1.5}>
        {AREA_GUIDES[area].aim}
      </Text>
      <Text variant="secondary" color="textSoft" centered maxFontSizeMultiplier={1.5}>
        {AREA_GUIDES[area].hint}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingVertical: 12,
    overflow: "hidden",
    pointerEvents: "none",
  },
  frame: {
    flexShrink: 1,
    width: 300,
    maxWidth: "80%",
    height: 320,
    borderWidth: 3,
    borderColor: DARK.text,
    borderRadius: RADIUS.card,
    boxShadow: `0 0 0 1000px ${DARK.scrim}`,
  },
  hint: {
    width: 300,
    maxWidth: "90%",
    padding: 12,
    borderRadius: RADIUS.button,
    backgroundColor: DARK.page,
  },
});
