import { useContext, useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useRuntime } from "../../hooks/useRuntime";
import { useSheetHeight } from "../../hooks/useSheetHeight";
import { ScreenVisibilityContext } from "../../hooks/useStore";
import { createMapCamera, type MapCamera } from "../../stores/mapCamera";

/** Returns the map's camera, which obeys the stores while the screen is visible. */
export function useMapCamera(): MapCamera {
  const { stores } = useRuntime();
  const isVisible = useContext(ScreenVisibilityContext);
  const { width, height } = useWindowDimensions();
  const sheetHeight = useSheetHeight();
  const isMotionReduced = useReducedMotion();
  const environment = useMemo(
    () => ({ width, height, sheetHeight, isMotionReduced }),
    [width, height, sheetHeight, isMotionReduced],
  );
  const [camera] = useState(() => createMapCamera(stores, environment));
  useEffect(
    () => (isVisible ? camera.start(environment) : undefined),
    [camera, environment, isVisible],
  );
  return camera;
}
