import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  children: ReactNode;
}

const STROKE = 10;

export function Ring({ size, progress, children }: Props): ReactElement {
  const theme = useTheme();
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - STROKE / 2,
    fill: "none",
    strokeWidth: STROKE,
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.tint} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={theme.accent}
              strokeLinecap="round"
              strokeDasharray={[length * progress, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
