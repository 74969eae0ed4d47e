import type { ReactElement } from "react";
import { FONTS, LIGHT, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { DateTimeInputProps } from "@/lib/services";

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === "date" ? "9999-12-31" : undefined}
      // A phone's picker can't be emptied, so neither can this.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: TARGET,
        border: 0,
        background: "none",
        color: theme.text,
        colorScheme: theme === LIGHT ? "light" : "dark",
        font: `15px ${FONTS.regular}`,
      }}
    />
  );
}
