import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import {
  SILHOUETTE_PATHS,
  SILHOUETTE_SIZE,
  SILHOUETTE_VIEW_BOX,
} from "../../lib/mapLayers/silhouettePaths";
import type { Silhouette } from "../../models/aircraft";

const CENTER = SILHOUETTE_SIZE / 2;

interface SilhouetteIconProps {
  silhouette: Silhouette;
  color: string;
  size: number;
  /** Clockwise from the top of the screen. */
  headingDeg?: number;
}

export default function SilhouetteIcon({
  silhouette,
  color,
  size,
  headingDeg = 0,
}: SilhouetteIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={SILHOUETTE_VIEW_BOX} aria-hidden>
      <Path
        d={SILHOUETTE_PATHS[silhouette]}
        fill={color}
        stroke={color}
        strokeLinejoin="round"
        transform={`rotate(${headingDeg} ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
