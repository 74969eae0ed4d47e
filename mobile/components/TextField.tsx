import {
  createContext,
  createElement,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONTS, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Outlined, type FieldProps } from "./Field";
import { Text } from "./Text";

/** A sheet supplies an input of its own, which lifts it above the keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onChange" | "style"> {
  value: string;
  onChange: (text: string) => void;
  /** A unit, or a small control. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  onChange,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Outlined label={label} error={error} hint={hint} focused={focused}>
      {createElement(useContext(InputContext), {
        ...input,
        "aria-label": label,
        accessibilityHint: error ?? hint,
        onChangeText: onChange,
        onFocus: () => setFocused(true),
        onBlur: () => setFocused(false),
        placeholderTextColor: theme.outline,
        style: [styles.input, input.multiline && styles.multiline, { color: theme.text }],
      })}
      {typeof trailing === "string" ? (
        <Text color="textSoft" style={styles.unit}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Outlined>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, maxHeight: 200, paddingVertical: 12, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
});
