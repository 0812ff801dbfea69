import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import type { MapStyle } from "../../../models/settings";

const THUMBNAIL_COLORS: Record<
  MapStyle,
  { water: string; land: string; park: string; road: string }
> = {
  terrain3d: { water: "#9CCBE8", land: "#EDE8DC", park: "#A9CE93", road: "#FFFFFF" },
  dark: { water: "#0B0D14", land: "#23242E", park: "#2B3036", road: "#4A4C5C" },
  satellite: { water: "#0F3350", land: "#6B6B47", park: "#2F5230", road: "#BDB595" },
};

const LAND_PATH =
  "M0 0H84C78 9 88 14 76 21C66 26 58 22 55 28C62 33 78 29 80 39C82 50 68 52 70 64H0Z";
const PARK_PATH = "M0 0H34C38 10 26 14 28 24C30 36 14 36 12 48C11 54 4 55 0 53Z";
const ROAD_PATH = "M0 40C18 42 34 34 54 30M48 0C44 18 46 40 38 64M46 36C56 42 62 44 76 43";
const MOUNTAIN_PATH = "M4 28L15 9L21 19L25 14L33 28Z";
const BUILDING_PATH = "M50 58V46H56V58ZM57 58V38H63V58ZM64 58V49H68V58Z";

interface MapStyleThumbnailProps {
  mapStyle: MapStyle;
}

export default function MapStyleThumbnail({ mapStyle }: MapStyleThumbnailProps): ReactElement {
  const { water, land, park, road } = THUMBNAIL_COLORS[mapStyle];
  return (
    <Svg width="100%" height={64} viewBox="0 0 104 64" preserveAspectRatio="xMidYMid slice">
      <Rect width={104} height={64} fill={water} />
      <Path d={LAND_PATH} fill={land} />
      <Path d={PARK_PATH} fill={park} />
      <Path d={ROAD_PATH} fill="none" stroke={road} strokeWidth={1.5} />
      {mapStyle === "terrain3d" && (
        <Path
          d={MOUNTAIN_PATH + BUILDING_PATH}
          fill={THUMBNAIL_COLORS.satellite.park}
          opacity={0.55}
        />
      )}
    </Svg>
  );
}
