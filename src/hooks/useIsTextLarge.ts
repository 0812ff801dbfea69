import { useWindowDimensions } from "react-native";

import { COMPACT_MAX_FONT_SCALE } from "../theme/layout";

/** True when the system's text size leaves no room for two columns of text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
