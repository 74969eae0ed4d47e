import type { ReactElement, ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import { TARGET } from "@/constants/theme";
import { services } from "@/lib/services";
import { Wrap } from "./Layout";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

export const SmallLink = (tap: TapProps): ReactElement => (
  <Tap {...tap} style={styles.link}>
    <Text variant="secondary" color="accent" style={styles.underlined}>
      {tap.label}
    </Text>
  </Tap>
);

export const LegalLinks = ({ children }: { children?: ReactNode }): ReactElement => (
  <Wrap style={styles.links}>
    {children}
    <SmallLink
      role="link"
      label="Terms"
      onPress={() => Linking.openURL(`${services.apiUrl}/terms`)}
    />
    <SmallLink
      role="link"
      label="Privacy"
      onPress={() => Linking.openURL(`${services.apiUrl}/privacy`)}
    />
  </Wrap>
);

const styles = StyleSheet.create({
  links: { justifyContent: "center", rowGap: 0 },
  link: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: 8 },
  underlined: { textDecorationLine: "underline" },
});
