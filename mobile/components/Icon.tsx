import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { ColorRole } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactElement {
  const theme = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={theme[color]} />;
}
