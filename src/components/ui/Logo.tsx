import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";

import { PALETTE } from "../../theme/colors";
import {
  LOGO_DIAMETER,
  LOGO_GRADIENT,
  LOGO_ICON_FRACTION,
  LOGO_PATHS,
  LOGO_ROTATION_DEG,
} from "../../theme/logo";

const CANVAS_SIZE = LOGO_DIAMETER / LOGO_ICON_FRACTION;
const VIEW_BOX = `${-CANVAS_SIZE / 2} ${-CANVAS_SIZE / 2} ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const CORNER_RADIUS_FRACTION = 0.225;

interface LogoProps {
  size: number;
}

/** The app icon. It is decorative: the name always appears beside it. */
export default function Logo({ size }: LogoProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={LOGO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_FRACTION }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G
          transform={`rotate(${LOGO_ROTATION_DEG})`}
          stroke={PALETTE.white}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {LOGO_PATHS.map(({ isFilled, ...pathProps }) => (
            <Path key={pathProps.d} fill={isFilled ? PALETTE.white : "none"} {...pathProps} />
          ))}
        </G>
      </Svg>
    </LinearGradient>
  );
}
