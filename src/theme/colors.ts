import type { IncidentCategory, Severity } from "../models/incident";
import type { SpacecraftGroup } from "../models/spacecraft";

export interface ThemeColors {
  background: string;
  /** The page behind grouped cards. */
  groupedBackground: string;
  card: string;
  muted: string;
  border: string;
  foreground: string;
  mutedForeground: string;
  /** `accent`, `success`, `caution` and `danger` keep a contrast of 4.5 as text on each surface. */
  accent: string;
  success: string;
  caution: string;
  danger: string;
}

export type TextTone =
  "foreground" | "mutedForeground" | "accent" | "success" | "caution" | "danger";

export const LIGHT_COLORS: ThemeColors = {
  background: "#FFFFFF",
  groupedBackground: "#F5F5F5",
  card: "#FFFFFF",
  muted: "#F5F5F5",
  border: "#E5E5E5",
  foreground: "#1A1A1A",
  mutedForeground: "#666666",
  accent: "#7C3AED",
  success: "#166534",
  caution: "#A84B08",
  danger: "#B91C1C",
};

export const DARK_COLORS: ThemeColors = {
  background: "#0A0A0F",
  groupedBackground: "#0A0A0F",
  card: "#141419",
  muted: "#1F1F26",
  border: "#27272E",
  foreground: "#F2F2F2",
  mutedForeground: "#A1A1AA",
  accent: "#A78BFA",
  success: "#00D665",
  caution: "#F59E0B",
  danger: "#F87171",
};

/** Map overlays are translucent, so their muted text is lighter than the dark theme's. */
export const OVERLAY_COLORS: ThemeColors = { ...DARK_COLORS, mutedForeground: "#B8B8C2" };

/** Colours that are the same in both themes. */
export const PALETTE = {
  accent: "#7C3AED",
  accentGradient: ["#7C3AED", "#4F46E5"],
  white: "#FFFFFF",
  black: "#000000",
  ink: "#1A1A1A",
  amber: "#F59E0B",
  switchTrackOff: "#8E8E96",
  overlay: "rgba(20, 20, 26, 0.88)",
  overlayHairline: "rgba(255, 255, 255, 0.12)",
  backdrop: "rgba(0, 0, 0, 0.55)",
} as const;

export interface BadgeColors {
  fill: string;
  text: string;
}

/** `info` has no entry: it uses the theme's muted colours. */
export const SEVERITY_COLORS: Record<Exclude<Severity, "info">, BadgeColors> = {
  advice: { fill: "#FACC15", text: PALETTE.ink },
  watch: { fill: "#FB923C", text: PALETTE.ink },
  warning: { fill: "#C2410C", text: PALETTE.white },
  emergency: { fill: "#DC2626", text: PALETTE.white },
};

export const CATEGORY_COLORS: Record<IncidentCategory, string> = {
  fire: "#F97316",
  flood: "#3B82F6",
  earthquake: "#C08457",
  storm: "#A855F7",
  cyclone: "#EC4899",
  volcano: "#E11D48",
  "weather-alert": "#FACC15",
  other: "#94A3B8",
};

export const AIRCRAFT_COLORS = {
  ground: "#94A3B8",
  military: "#A3E635",
  emergency: "#EF4444",
} as const;

export const ALTITUDE_COLOR_STOPS = [
  { altitudeFt: 0, color: "#5EEAD4" },
  { altitudeFt: 10_000, color: "#38BDF8" },
  { altitudeFt: 25_000, color: "#818CF8" },
  { altitudeFt: 40_000, color: "#E9D5FF" },
] as const;

export const SPACECRAFT_COLORS: Record<SpacecraftGroup, string> = {
  station: "#FFFFFF",
  visiting: "#C4B5FD",
  bright: "#E0F2FE",
  gps: "#34D399",
  starlink: "#7DD3FC",
};

/** The sky plot is a night sky in both themes, so that the map's marker colours stay legible. */
export const SKY_COLORS = {
  zenith: "#0C0A24",
  midSky: "#1B1750",
  horizon: "#3F2C94",
  bezel: "#13112B",
  line: "#C4B5FD",
  label: "#EDE9FE",
} as const;

/** Marks drawn on the map. The dark outline keeps them legible on every base style. */
export const MAP_COLORS = {
  outline: "#0A0A0F",
  selection: "#C4B5FD",
  secondaryLabel: "#E2E8F0",
  emergencyLabel: "#FCA5A5",
  night: "#01030F",
  /** The ground while the base map is unreachable. */
  plainGround: "#1B2230",
  horizon: "#7FA8E8",
  upperAtmosphere: "#1E3A8A",
  space: "#05060C",
} as const;

/** Returns `hexColor` (`#RRGGBB`) at `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, "0")}`;
}
