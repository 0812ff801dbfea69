import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "../theme/colors";

export const ThemeContext = createContext<ThemeColors>(DARK_COLORS);

/** The colours of the system's appearance, whatever surface the caller is on. */
export function useSystemTheme(): ThemeColors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

export function useTheme(): ThemeColors {
  return useContext(ThemeContext);
}
