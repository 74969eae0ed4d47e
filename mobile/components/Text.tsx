import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { TYPE, type ColorRole, type TypeVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

// Type that is large already grows less, or a phone would fit less than a word of it.
const MOST_GROWTH: Partial<Record<TypeVariant, number>> = { display: 1, hero: 1.3, title: 1.3 };

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  centered?: boolean;
  /** Takes the rest of a row. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      aria-level={rest.role === "heading" ? (variant === "label" ? 2 : 1) : undefined}
      {...rest}
      style={[
        variants[variant],
        styles.wrap,
        centered && styles.centered,
        fill && styles.fill,
        { color: theme[color] },
        style,
      ]}
    />
  );
}

interface HeadingProps {
  /** The parts in order. Every second one is green. */
  parts: string[];
  variant?: "hero" | "title";
}

export const Heading = ({ parts, variant = "title" }: HeadingProps): ReactElement => (
  <Text role="heading" variant={variant} centered>
    {parts.map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} variant={variant} color="accent">
          {part}
        </Text>
      ),
    )}
  </Text>
);

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  wrap: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centered: { textAlign: "center" },
  fill: { flex: 1 },
});
