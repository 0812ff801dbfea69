import type { MapStyle } from "../../../models/settings";
import { MAP_COLORS } from "../../../theme/colors";

export const STYLE_URLS: Record<MapStyle, string> = {
  terrain3d: "mapbox://styles/mapbox/standard",
  dark: "mapbox://styles/mapbox/dark-v11",
  satellite: "mapbox://styles/mapbox/standard-satellite",
};

/** Needs no network. Sources wait for a style, so this one lets the markers draw regardless. */
export const FALLBACK_STYLE_JSON = JSON.stringify({
  version: 8,
  // iOS applies the `projection` prop only to the style that is loaded when the props change.
  projection: { name: "globe" },
  sources: {},
  layers: [
    { id: "ground", type: "background", paint: { "background-color": MAP_COLORS.plainGround } },
  ],
});
