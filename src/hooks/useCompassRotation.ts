import { useContext, useEffect, useState } from "react";

import { getNextRotation } from "../lib/sky/heading";
import { useRuntime } from "./useRuntime";
import { ScreenVisibilityContext, useStore } from "./useStore";

/**
 * Returns the phone's heading in degrees that do not wrap at 360; undefined without a compass.
 * The sensor runs only while the screen is visible and the app is in the foreground.
 */
export function useCompassRotation(): number | undefined {
  const { location } = useRuntime().services;
  const isVisible = useContext(ScreenVisibilityContext);
  const isForeground = useStore("device", (state) => state.isForeground);
  const [rotationDeg, setRotationDeg] = useState<number>();

  useEffect(() => {
    if (!isVisible || !isForeground) return undefined;
    return location.watchHeading((headingDeg) =>
      setRotationDeg((previousDeg) => getNextRotation(previousDeg ?? 0, headingDeg)),
    );
  }, [location, isVisible, isForeground]);

  return rotationDeg;
}
