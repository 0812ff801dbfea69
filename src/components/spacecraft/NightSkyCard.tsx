import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { ThemeContext } from "../../hooks/useTheme";
import { applyOpacity, OVERLAY_COLORS, PALETTE, SKY_COLORS } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";

const SKY_GRADIENT = [SKY_COLORS.zenith, SKY_COLORS.midSky, SKY_COLORS.horizon] as const;
const SKY_GRADIENT_STOPS = [0, 0.6, 1] as const;
const CARD_COLORS = {
  ...OVERLAY_COLORS,
  accent: SKY_COLORS.line,
  muted: applyOpacity(PALETTE.white, 0.12),
  mutedForeground: SKY_COLORS.line,
};

// Percentages of the card. The stars stay clear of its text, where they would read as punctuation.
const STARS = [
  { x: 88, y: 13, radius: 1.4 },
  { x: 95, y: 21, radius: 0.8 },
  { x: 81, y: 25, radius: 1 },
  { x: 5, y: 31, radius: 0.9 },
  { x: 17, y: 33, radius: 1.3 },
  { x: 91, y: 34, radius: 1.5 },
  { x: 8, y: 42, radius: 1.5 },
  { x: 96, y: 45, radius: 0.8 },
  { x: 4, y: 53, radius: 0.8 },
  { x: 90, y: 56, radius: 1 },
  { x: 12, y: 61, radius: 1 },
  { x: 83, y: 64, radius: 0.8 },
];

interface NightSkyCardProps {
  children: ReactNode;
}

/** A card that is dark in both themes. Its content takes light colours. */
export default function NightSkyCard({ children }: NightSkyCardProps): ReactElement {
  return (
    <ThemeContext value={CARD_COLORS}>
      <LinearGradient colors={SKY_GRADIENT} locations={SKY_GRADIENT_STOPS} style={styles.card}>
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {STARS.map(({ x, y, radius }) => (
            <Circle
              key={y}
              cx={`${x}%`}
              cy={`${y}%`}
              r={radius}
              fill={SKY_COLORS.label}
              opacity={radius / 2}
            />
          ))}
        </Svg>
        <View style={styles.content}>{children}</View>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: PALETTE.overlayHairline,
    overflow: "hidden",
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
