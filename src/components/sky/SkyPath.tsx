import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { RADIANS_PER_DEGREE } from "../../lib/geo/sphere";
import { formatLinePath, projectLookAngles } from "../../lib/sky/plotGeometry";
import type { LookAngles } from "../../models/geo";
import { SKY_COLORS } from "../../theme/colors";

const ARROWHEAD_PATH = "M7 0L-5 -5.5L-2.5 0L-5 5.5Z";

interface SkyPathProps {
  size: number;
  horizonRadius: number;
  path: readonly LookAngles[];
}

/** A pass across the sky: a ring where it rises and an arrowhead where it sets. */
export default memo(function SkyPath({
  size,
  horizonRadius,
  path,
}: SkyPathProps): ReactElement | null {
  const points = path.map((lookAngles) => projectLookAngles(lookAngles, horizonRadius));
  const [risePoint] = points;
  const [beforeSetPoint, setPoint] = points.slice(-2);
  if (!risePoint || !beforeSetPoint || !setPoint) return null;

  const line = formatLinePath(points);
  const arrowAngle = Math.atan2(setPoint.y - beforeSetPoint.y, setPoint.x - beforeSetPoint.x);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" stroke={SKY_COLORS.line} strokeLinecap="round" strokeLinejoin="round">
        <Path d={line} strokeWidth={9} strokeOpacity={0.16} />
        <Path d={line} strokeWidth={2.5} />
      </G>
      <Circle
        cx={risePoint.x}
        cy={risePoint.y}
        r={4}
        fill={SKY_COLORS.zenith}
        stroke={SKY_COLORS.label}
        strokeWidth={2}
      />
      <Path
        d={ARROWHEAD_PATH}
        fill={SKY_COLORS.label}
        transform={`translate(${setPoint.x} ${setPoint.y}) rotate(${arrowAngle / RADIANS_PER_DEGREE})`}
      />
    </Svg>
  );
});
