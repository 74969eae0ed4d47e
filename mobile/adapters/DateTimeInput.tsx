import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { formatClock, formatDay } from "@/lib/format";
import type { DateTimeInputProps } from "@/lib/services";

/** The system's own picker. It is told that it is in UTC, so no time zone can move the choice. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  const isDate = mode === "date";
  const picker = {
    mode,
    timeZoneName: "UTC",
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, chosen: Date): void =>
      onChange(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker {...picker} display="compact" accentColor={theme.accent} aria-label={label} />
    );
  }
  const text = isDate ? formatDay(value, "dated") : formatClock(value);
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  return (
    <Tap
      label={`${label}, ${text}`}
      style={styles.value}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    >
      <Text>{text}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: TARGET, justifyContent: "center" },
});
