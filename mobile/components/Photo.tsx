import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  source: ImageSource | string | null;
  /** Shows until the photo has loaded, and instead of it while offline. */
  placeholder?: number;
  size: DimensionValue;
  /** With a label, the whole photo shows. Without, it is a cropped thumbnail. */
  label?: string;
  round?: boolean;
}

export function Photo({ source, placeholder, size, label = "", round }: Props): ReactElement {
  return (
    <View
      style={[
        styles.frame,
        round && styles.round,
        { width: size, backgroundColor: useTheme().row },
      ]}
    >
      <Image
        source={source ?? placeholder}
        placeholder={placeholder}
        placeholderContentFit="contain"
        contentFit={label ? "contain" : "cover"}
        accessible={!!label}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.input, overflow: "hidden" },
  round: { borderRadius: 999 },
});
