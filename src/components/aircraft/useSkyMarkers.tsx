import Satellite from "lucide-react-native/icons/satellite";
import { useMemo } from "react";

import { useShowAircraft } from "../../hooks/useShowAircraft";
import { useShowSpacecraft } from "../../hooks/useShowSpacecraft";
import { useSkySpacecraft } from "../../hooks/useSkySpacecraft";
import { useNow } from "../../hooks/useStore";
import { getAircraftName } from "../../lib/aircraft/names";
import { getAircraftLookAngles } from "../../lib/sky/lookAngles";
import { selectPlottedAircraft, type OverheadRow } from "../../lib/sky/overhead";
import { describeLookAngles, isPositionCurrent } from "../../lib/sky/sentences";
import type { LookAngles, UserPosition } from "../../models/geo";
import { SECOND_MS } from "../../models/time";
import { SPACECRAFT_COLORS } from "../../theme/colors";
import type { SkyMarker } from "../sky/SkyPlot";
import SkyAircraftIcon from "./SkyAircraftIcon";

const STATION_ICON = <Satellite color={SPACECRAFT_COLORS.station} size={20} />;
const BRIGHT_ICON = <Satellite color={SPACECRAFT_COLORS.bright} size={13} opacity={0.75} />;

function describeMarker(name: string, lookAngles: LookAngles): string {
  return `Sky plot: ${name}. ${describeLookAngles(lookAngles)}`;
}

function useAircraftMarkers(rows: readonly OverheadRow[], observer: UserPosition): SkyMarker[] {
  const nowMs = useNow(SECOND_MS);
  const showAircraft = useShowAircraft();
  // The same icon elements each second let React skip their drawings.
  const entries = useMemo(
    () =>
      selectPlottedAircraft(rows).map((aircraft) => ({
        aircraft,
        icon: <SkyAircraftIcon aircraft={aircraft} />,
      })),
    [rows],
  );

  return entries.flatMap(({ aircraft, icon }) => {
    const lookAngles = getAircraftLookAngles(aircraft, observer, nowMs);
    if (!lookAngles || lookAngles.elevationDeg < 0 || !isPositionCurrent(aircraft, nowMs))
      return [];
    const name = getAircraftName(aircraft);
    return {
      key: `aircraft-${aircraft.hex}`,
      lookAngles,
      label: name,
      accessibilityLabel: describeMarker(
        aircraft.isEmergency ? `${name}, emergency` : name,
        lookAngles,
      ),
      icon,
      onPress: () => showAircraft(aircraft),
    };
  });
}

/** Returns what is above the horizon this second: stations, then aircraft, then bright objects. */
export function useSkyMarkers(rows: readonly OverheadRow[], observer: UserPosition): SkyMarker[] {
  const aircraftMarkers = useAircraftMarkers(rows, observer);
  const showSpacecraft = useShowSpacecraft();
  const stationMarkers: SkyMarker[] = [];
  const brightMarkers: SkyMarker[] = [];
  for (const { position, lookAngles } of useSkySpacecraft()) {
    const marker = {
      key: `spacecraft-${position.noradId}`,
      lookAngles,
      accessibilityLabel: describeMarker(position.name, lookAngles),
      onPress: () => showSpacecraft(position.noradId),
    };
    if (position.group === "station") {
      stationMarkers.push({ ...marker, label: position.name, icon: STATION_ICON });
    } else {
      brightMarkers.push({ ...marker, icon: BRIGHT_ICON });
    }
  }
  return [...stationMarkers, ...aircraftMarkers, ...brightMarkers];
}
