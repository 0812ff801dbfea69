import { useWindowDimensions } from "react-native";

const OPEN_HEIGHT_FRACTION = 0.45;

/** Returns the height at which a sheet opens. */
export function useSheetHeight(): number {
  return Math.round(useWindowDimensions().height * OPEN_HEIGHT_FRACTION);
}
