import { MAP_COLORS, PALETTE } from "../../../theme/colors";

export type Expression = [operator: string, ...operands: unknown[]];

/** A layer in the terms of the Mapbox style specification, without its `source`. */
export interface MapLayer {
  id: string;
  type: "circle" | "fill" | "line" | "symbol";
  filter?: Expression;
  minzoom?: number;
  maxzoom?: number;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

/** Icons are never dropped to make room, and never displace a label. */
export const ALWAYS_VISIBLE_ICON = { "icon-allow-overlap": true, "icon-ignore-placement": true };

export const LABEL_PAINT = {
  "text-color": PALETTE.white,
  "text-halo-color": MAP_COLORS.outline,
  "text-halo-width": 1.4,
};

/** Returns the colour in `colors` that the feature's `property` names. */
export function matchColor(property: string, colors: Record<string, string>): Expression {
  return ["match", ["get", property], ...Object.entries(colors).flat(), PALETTE.white];
}

/** Interpolates linearly between `stops`, which alternate a zoom and its value. */
export function interpolateByZoom(...stops: unknown[]): Expression {
  return ["interpolate", ["linear"], ["zoom"], ...stops];
}

export function createSelectionHalo(id: string, radius: number): MapLayer {
  return {
    id,
    type: "circle",
    filter: ["has", "isSelected"],
    paint: {
      "circle-radius": radius,
      "circle-color": PALETTE.accent,
      "circle-opacity": 0.35,
      "circle-stroke-color": MAP_COLORS.selection,
      "circle-stroke-width": 2,
    },
  };
}
