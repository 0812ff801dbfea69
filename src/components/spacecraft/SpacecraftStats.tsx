import Gauge from "lucide-react-native/icons/gauge";
import MapPin from "lucide-react-native/icons/map-pin";
import MoveVertical from "lucide-react-native/icons/move-vertical";
import Orbit from "lucide-react-native/icons/orbit";
import type { ReactElement } from "react";

import { useSpacecraftPosition } from "../../hooks/useSpacecraftPosition";
import { formatMinutes } from "../../lib/format/passes";
import { formatCoordinate, formatInteger, MISSING_VALUE } from "../../lib/format/quantities";
import type { Spacecraft } from "../../models/spacecraft";
import { MINUTE_MS } from "../../models/time";
import StatTiles from "../ui/StatTiles";

interface SpacecraftStatsProps {
  spacecraft: Spacecraft;
}

export default function SpacecraftStats({ spacecraft }: SpacecraftStatsProps): ReactElement {
  const position = useSpacecraftPosition(spacecraft.noradId);
  const altitude = position ? `${formatInteger(position.altitudeKm)} km` : MISSING_VALUE;
  const speed = position ? `${formatInteger(position.speedKmh)} km/h` : MISSING_VALUE;
  // "34°S 151°E" fits one line of a tile on a small phone.
  const coordinate = position
    ? formatCoordinate(position, 0).replace(/° /g, "°").replace(",", "")
    : MISSING_VALUE;
  return (
    <StatTiles
      stats={[
        { icon: MoveVertical, label: "Altitude", value: altitude },
        { icon: Gauge, label: "Speed", value: speed },
        {
          icon: Orbit,
          label: "Orbital period",
          value: formatMinutes(spacecraft.periodMin * MINUTE_MS),
        },
        {
          icon: MapPin,
          label: "Position",
          value: coordinate,
        },
      ]}
    />
  );
}
