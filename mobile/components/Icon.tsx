import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import glyphs from "@/assets/icons.json";
import font from "@/assets/icons.ttf";
import type { ColorRole } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** A Material Community icon. To use a new one, name it and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, "icons", font);

export const loadIcons = Glyph.loadFont;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactElement {
  const theme = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={theme[color]} />;
}
