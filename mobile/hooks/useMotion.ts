import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated, Platform } from "react-native";

const useNativeDriver = Platform.OS !== "web";
// It rests within half a point, where the default would go on for a second more.
const SPRING = {
  damping: 18,
  stiffness: 180,
  restDisplacementThreshold: 0.5,
  restSpeedThreshold: 10,
};
const FADE_MS = 120;

/** A value that follows `toValue`. With reduced motion a spring jumps there, and fades stay. */
export function useMotion(
  toValue: number,
  kind: "spring" | "fade",
  from = toValue,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const target = useRef(from);
  useEffect(() => {
    if (target.current === toValue) return;
    target.current = toValue;
    if (kind === "fade")
      return Animated.timing(value, { toValue, duration: FADE_MS, useNativeDriver }).start();
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) value.setValue(toValue);
      else Animated.spring(value, { toValue, ...SPRING, useNativeDriver }).start();
    });
  }, [kind, toValue, value]);
  return value;
}
