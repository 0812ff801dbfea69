export interface LogoPath {
  /** SVG path data. The stroke has round caps and joins. */
  d: string;
  isFilled: boolean;
  strokeWidth: number;
  opacity: number;
}

/** The mark is centred on the origin and fits in a circle of this diameter. */
export const LOGO_DIAMETER = 104;

/** The paths point east; the mark is drawn at this rotation. */
export const LOGO_ROTATION_DEG = -35;

/** The mark's diameter as a fraction of the width of the app icon. */
export const LOGO_ICON_FRACTION = 0.74;

/** The app icon's background, from its top-left corner to its bottom-right corner. */
export const LOGO_GRADIENT = ["#8B5CF6", "#4338CA"] as const;

const VANE = "M48 0L26 -11V-2H-19L-31 -11H-47L-39 0L-47 11H-31L-19 2H26V11Z";
const PIVOT = "M-8 0A8 8 0 1 0 8 0A8 8 0 1 0 -8 0Z";
const ORBIT = "M36.3 16.9A40 40 0 0 1 -34.3 20.6M-34.3 -20.6A40 40 0 0 1 8.3 -39.1";
const SATELLITE = "M17.2 -31.1A8 8 0 1 0 33.2 -31.1A8 8 0 1 0 17.2 -31.1Z";

/** A weather vane inside the orbit of a satellite, in drawing order. */
export const LOGO_PATHS: readonly LogoPath[] = [
  { d: ORBIT, isFilled: false, strokeWidth: 7, opacity: 0.7 },
  { d: SATELLITE, isFilled: true, strokeWidth: 0, opacity: 1 },
  { d: VANE, isFilled: true, strokeWidth: 3, opacity: 1 },
  { d: PIVOT, isFilled: true, strokeWidth: 0, opacity: 1 },
];
