import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  label: string;
  detail?: string;
  onPress: () => unknown;
  /** Its picture. */
  children: ReactNode;
}

/** Three to a line, or two when they have a detail. */
export function Tile({ label, detail, onPress, children }: Props): ReactElement {
  return (
    <Tap
      label={label}
      onPress={onPress}
      style={[styles.tile, { minWidth: detail ? "45%" : "30%", backgroundColor: useTheme().row }]}
    >
      {children}
      <Text variant="rowTitle" centered style={styles.label}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textSoft" centered>
          {detail}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    paddingVertical: 14,
    paddingHorizontal: 6,
    borderRadius: RADIUS.tile,
  },
  label: { marginTop: 6 },
});
