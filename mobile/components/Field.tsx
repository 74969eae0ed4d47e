import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { services, type DateTimeInputProps } from "@/lib/services";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: Omit<FieldProps, "label">): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? "alert" : undefined}
      variant="secondary"
      color={error ? "onWarm" : "textSoft"}
      style={styles.inset}
    >
      {error || hint}
    </Text>
  );
}

/** A label above a control that has no outline. */
export const Labelled = ({
  label,
  children,
  ...message
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={styles.field}>
    <Text variant="caption" color="textSoft" style={styles.inset}>
      {label}
    </Text>
    {children}
    <FieldMessage {...message} />
  </View>
);

/** An outline with its label set into the top edge. */
export function Outlined({
  label,
  focused,
  children,
  ...message
}: FieldProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const theme = useTheme();
  const ink = message.error ? "onWarm" : focused && "accent";
  return (
    <View style={styles.field}>
      <View>
        <Text
          aria-hidden
          variant="caption"
          color={ink || "textSoft"}
          style={[styles.notch, { backgroundColor: theme.page }]}
        >
          {label}
        </Text>
        <View
          style={[
            styles.outline,
            focused && styles.focused,
            { borderColor: theme[ink || "outline"] },
          ]}
        >
          {children}
        </View>
      </View>
      <FieldMessage {...message} />
    </View>
  );
}

export const DateTimeField = ({
  error,
  hint,
  mode,
  label,
  value,
  onChange,
}: FieldProps & DateTimeInputProps): ReactElement => (
  <Outlined label={label} error={error} hint={hint}>
    <services.DateTimeInput mode={mode} label={label} value={value} onChange={onChange} />
  </Outlined>
);

const styles = StyleSheet.create({
  field: { gap: 4 },
  inset: { paddingHorizontal: 4 },
  notch: {
    zIndex: 1,
    alignSelf: "flex-start",
    maxWidth: "85%",
    marginLeft: 12,
    marginBottom: -9,
    paddingHorizontal: 5,
    borderRadius: 6,
  },
  outline: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
  focused: { borderWidth: 2, paddingHorizontal: 13.5 },
});
