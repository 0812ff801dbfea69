import { memo, useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { formatLinePath, getElevationRadius, getPolarPoint } from "../../lib/sky/plotGeometry";
import { SKY_COLORS } from "../../theme/colors";

export const RING_ELEVATIONS_DEG = [10, 30, 60];

const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const COMPASS_ANGLES_DEG = TICK_ANGLES_DEG.filter((angleDeg) => angleDeg % 45 === 0);
// The ticks beside a compass point are left out to make room for its letters.
const MINOR_TICK_ANGLES_DEG = TICK_ANGLES_DEG.filter((angleDeg) => (angleDeg + 5) % 45 > 10);
const TICK_LENGTH = 4;

interface SkyDomeProps {
  size: number;
  horizonRadius: number;
}

function formatRadialLines(anglesDeg: number[], innerRadius: number, outerRadius: number): string {
  return anglesDeg
    .map((angleDeg) =>
      formatLinePath([getPolarPoint(angleDeg, innerRadius), getPolarPoint(angleDeg, outerRadius)]),
    )
    .join("");
}

/** The sky, its elevation rings and the compass bezel, with north at the top. */
export default memo(function SkyDome({ size, horizonRadius }: SkyDomeProps): ReactElement {
  const gradientId = useId();
  const radius = size / 2;
  const tickRadius = (radius + horizonRadius - TICK_LENGTH) / 2;
  const innerRingRadius = getElevationRadius(Math.max(...RING_ELEVATIONS_DEG), horizonRadius);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={SKY_COLORS.zenith} />
          <Stop offset={0.68} stopColor={SKY_COLORS.midSky} />
          <Stop offset={1} stopColor={SKY_COLORS.horizon} />
        </RadialGradient>
      </Defs>
      <Circle
        r={radius - 0.5}
        fill={SKY_COLORS.bezel}
        stroke={SKY_COLORS.line}
        strokeOpacity={0.18}
      />
      <Circle
        r={horizonRadius}
        fill={`url(#${gradientId})`}
        stroke={SKY_COLORS.line}
        strokeOpacity={0.55}
      />
      {RING_ELEVATIONS_DEG.map((elevationDeg) => (
        <Circle
          key={elevationDeg}
          r={getElevationRadius(elevationDeg, horizonRadius)}
          fill="none"
          stroke={SKY_COLORS.line}
          strokeOpacity={0.2}
        />
      ))}
      <Path
        d={formatRadialLines(COMPASS_ANGLES_DEG, innerRingRadius, horizonRadius)}
        stroke={SKY_COLORS.line}
        strokeOpacity={0.09}
      />
      <Path
        d={formatRadialLines(MINOR_TICK_ANGLES_DEG, tickRadius, tickRadius + TICK_LENGTH)}
        stroke={SKY_COLORS.line}
        strokeOpacity={0.4}
      />
      <Path d="M-4 0H4M0 -4V4" stroke={SKY_COLORS.line} strokeOpacity={0.7} />
    </Svg>
  );
});
