import type { TextStyle } from "react-native";

export const TYPOGRAPHY = {
  hero: { fontSize: 48, lineHeight: 52, fontWeight: "900", letterSpacing: -1 },
  display: { fontSize: 34, lineHeight: 40, fontWeight: "800", letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "800", letterSpacing: -0.4 },
  stat: { fontSize: 17, lineHeight: 22, fontWeight: "800", letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  lead: { fontSize: 16, lineHeight: 23, fontWeight: "400" },
  button: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  rowTitle: { fontSize: 14, lineHeight: 19, fontWeight: "700" },
  body: { fontSize: 14, lineHeight: 21, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: "800" },
  footnote: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "700",
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
