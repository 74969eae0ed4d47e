import { tidyCode } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { FieldMessage } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  length: number;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers all work. */
export function CodeField({ length, value, error, onChange, onSubmit }: Props): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const cursorAt = focused ? Math.min(value.length, length - 1) : -1;
  const resting = { borderColor: error ? theme.onWarm : theme.outline };
  return (
    <>
      <View>
        <Row aria-hidden gap={6}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === cursorAt ? { borderWidth: 2, borderColor: theme.accent } : resting,
              ]}
            >
              <Text variant={length > 6 ? "button" : "title"} maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Code"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          value={value}
          onChangeText={(text) => onChange(tidyCode(text).slice(0, length))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: "transparent" },
});
