import { createContext, useContext } from "react";

import { DARK_COLORS, type ThemeColors } from "../theme/colors";

export const ThemeContext = createContext<ThemeColors>(DARK_COLORS);

export function useTheme(): ThemeColors {
  return useContext(ThemeContext);
}
