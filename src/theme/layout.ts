export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = {
  tag: 6,
  chip: 10,
  tile: 12,
  button: 14,
  card: 16,
  sheet: 22,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

export const SHADOWS = {
  floating: "0 6px 14px rgba(0, 0, 0, 0.2)",
  accent: "0 4px 12px rgba(124, 58, 237, 0.45)",
} as const;

/** The text scale limit of what cannot scroll or wrap: map overlays, headers, buttons and chips. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
