import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  source: number;
  height: number;
  /** As wide as its parent when left out. */
  width?: number;
}

/** A drawing, which screen readers pass over. */
export const Art = ({ source, height, width }: Props): ReactElement => (
  <View aria-hidden style={[styles.frame, { height, width: width ?? "100%" }]}>
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
});
