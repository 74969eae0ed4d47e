import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import emptyDog from "@/assets/art/empty-dog.svg";
import { useTheme } from "@/hooks/useTheme";
import { Art } from "./Art";
import { Text } from "./Text";

interface Props {
  art?: number;
  title: string;
  text: string;
  /** The one thing to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ art = emptyDog, title, text, children }: Props): ReactElement => (
  <View style={styles.middle}>
    <Art source={art} height={230} />
    <Text role="heading" variant="cardTitle" centered style={styles.apart}>
      {title}
    </Text>
    <Text variant="cardBody" color="textSoft" centered>
      {text}
    </Text>
    <View style={styles.apart}>{children}</View>
  </View>
);

export function Waiting({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={text} size="large" color={useTheme().accent} />
      <Text variant="cardBody" color="textSoft" centered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 12 },
  apart: { marginTop: 12, maxWidth: "100%" },
});
