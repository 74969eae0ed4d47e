import { createContext, useContext } from "react";
import { LIGHT, type Palette } from "@/constants/theme";

/** The root sets this from the system's dark mode. Sheets and the camera set their own. */
export const ThemeContext = createContext<Palette>(LIGHT);

export const useTheme = (): Palette => useContext(ThemeContext);
