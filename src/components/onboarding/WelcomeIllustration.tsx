import Flame from "lucide-react-native/icons/flame";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { ALTITUDE_COLOR_STOPS, CATEGORY_COLORS, DARK_COLORS, PALETTE } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import SilhouetteIcon from "../aircraft/SilhouetteIcon";

const WIDTH = 340;
const HEIGHT = 170;
const EARTH = { cx: 170, cy: 400, r: 300 };
const LAND_PATH =
  "M20 150C48 128 80 118 112 122C134 126 128 140 156 138C186 136 196 116 228 120C262 124 268 142 300 148L330 170H0Z";
const STARS = [
  [22, 24, 1],
  [58, 52, 0.7],
  [96, 14, 0.8],
  [150, 30, 0.6],
  [196, 12, 1],
  [226, 66, 0.6],
  [306, 18, 0.8],
  [322, 72, 1],
  [14, 84, 0.6],
] as const;

/** The Earth's edge with the three things that the map shows. Decorative. */
export default function WelcomeIllustration(): ReactElement {
  const aircraftColor = ALTITUDE_COLOR_STOPS[1].color;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id="atmosphere" {...EARTH} r={400} gradientUnits="userSpaceOnUse">
            <Stop offset={0.74} stopColor={DARK_COLORS.accent} />
            <Stop offset={0.78} stopColor={PALETTE.accent} stopOpacity={0.7} />
            <Stop offset={1} stopColor={PALETTE.accentGradient[1]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#atmosphere)" />
        {STARS.map(([cx, cy, r]) => (
          <Circle key={cx} cx={cx} cy={cy} r={r} fill={PALETTE.white} opacity={0.7} />
        ))}
        <Circle {...EARTH} fill={DARK_COLORS.card} />
        <Path d={LAND_PATH} fill={DARK_COLORS.border} />
        <G fill="none" strokeLinecap="round">
          <Path
            d="M0 62C70 30 160 18 240 31"
            stroke={PALETTE.white}
            opacity={0.3}
            strokeDasharray="1 5"
          />
          <Path d="M284 41C304 47 322 54 340 63" stroke={PALETTE.white} opacity={0.6} />
          <Path
            d="M14 122C44 102 72 88 100 78"
            stroke={aircraftColor}
            strokeWidth={2}
            opacity={0.6}
          />
        </G>
        <Circle cx={232} cy={138} r={25} fill={CATEGORY_COLORS.fire} opacity={0.2} />
        <Circle cx={232} cy={138} r={15} fill={CATEGORY_COLORS.fire} />
        <Circle cx={130} cy={150} r={11} fill={DARK_COLORS.accent} opacity={0.3} />
        <Circle
          cx={130}
          cy={150}
          r={5}
          fill={PALETTE.accent}
          stroke={PALETTE.white}
          strokeWidth={2}
        />
      </Svg>
      <Pin x={122} y={71}>
        <SilhouetteIcon silhouette="wide-body" color={aircraftColor} size={44} headingDeg={72} />
      </Pin>
      <Pin x={262} y={35}>
        <Satellite color={PALETTE.white} size={26} />
      </Pin>
      <Pin x={232} y={138}>
        <Flame color={PALETTE.white} size={17} strokeWidth={2.4} />
      </Pin>
    </View>
  );
}

/** Centres `children` on a point of the drawing. */
function Pin({ x, y, children }: { x: number; y: number; children: ReactElement }): ReactElement {
  return (
    <View style={[styles.pin, { left: `${(x / WIDTH) * 100}%`, top: `${(y / HEIGHT) * 100}%` }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: DARK_COLORS.card,
  },
  pin: {
    position: "absolute",
    width: 48,
    height: 48,
    margin: -24,
    alignItems: "center",
    justifyContent: "center",
  },
});
