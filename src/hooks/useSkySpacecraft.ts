import { useContext, useMemo } from "react";

import { listSkySpacecraft, type SkySpacecraft } from "../lib/orbit/skySpacecraft";
import { SECOND_MS } from "../models/time";
import { useObserver } from "./useObserver";
import { ScreenVisibilityContext, useNow, useStore } from "./useStore";

/** Returns the stations and bright satellites above the user's horizon. Re-renders each second. */
export function useSkySpacecraft(): SkySpacecraft[] {
  const isScreenVisible = useContext(ScreenVisibilityContext);
  const isLayerOn = useStore("settings", (state) => state.settings.layers.spacecraft);
  const catalog = useStore("spacecraft", (state) => state.coreCatalog);
  const observer = useObserver();
  const nowMs = useNow(SECOND_MS);
  return useMemo(
    () =>
      isScreenVisible && isLayerOn && observer ? listSkySpacecraft(catalog, observer, nowMs) : [],
    [isScreenVisible, isLayerOn, catalog, observer, nowMs],
  );
}
