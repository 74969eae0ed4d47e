import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export const Bullets = ({ lines }: { lines: string[] }): ReactElement => (
  <View style={styles.list}>
    {lines.map((line) => (
      <View key={line} style={styles.line}>
        <Text aria-hidden variant="cardBody" color="textSoft">
          •
        </Text>
        <Text variant="cardBody" fill>
          {line}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: 3 },
  line: { flexDirection: "row", gap: 10, paddingLeft: 5 },
});
