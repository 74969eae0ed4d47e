import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, type ColorRole } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props extends ViewProps {
  gap?: number;
}

export const Row = ({ gap = SPACE.rows, style, ...rest }: Props): ReactElement => (
  <View {...rest} style={[styles.row, { gap }, style]} />
);

/** Side by side while there is room, and on further lines when there isn't. */
export const Wrap = ({ gap = SPACE.rows, style, ...rest }: Props): ReactElement => (
  <View {...rest} style={[styles.wrap, { gap }, style]} />
);

/** Takes its share of a `Row` or `Wrap`, and a line of its own below `least` wide. */
export const Share = ({
  least = 0,
  gap,
  style,
  ...rest
}: Props & { least?: number }): ReactElement => (
  <View {...rest} style={[styles.share, { flexBasis: least, gap }, style]} />
);

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().divider }]} />;
}

interface DiscProps {
  size: number;
  color: ColorRole;
  children?: ReactNode;
}

export function Disc({ size, color, children }: DiscProps): ReactElement {
  const shape = { minWidth: size, minHeight: size, backgroundColor: useTheme()[color] };
  return <View style={[styles.disc, shape]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexDirection: "row", flexWrap: "wrap" },
  share: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1 },
  disc: { borderRadius: 999, alignItems: "center", justifyContent: "center", alignSelf: "center" },
});
