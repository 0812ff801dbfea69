import Shield from "lucide-react-native/icons/shield";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";

import type { Aircraft } from "../../models/aircraft";
import { AIRCRAFT_COLORS, PALETTE, SEVERITY_COLORS } from "../../theme/colors";
import Badge from "../ui/Badge";

const MILITARY_BADGE_COLORS = { fill: AIRCRAFT_COLORS.military, text: PALETTE.ink };

interface AircraftBadgesProps {
  aircraft: Aircraft;
}

/** The emergency and military badges that apply, for a parent that lays them out in a row. */
export default function AircraftBadges({ aircraft }: AircraftBadgesProps): ReactElement {
  return (
    <>
      {aircraft.isEmergency && (
        <Badge label="Emergency" icon={Siren} colors={SEVERITY_COLORS.emergency} />
      )}
      {aircraft.isMilitary && (
        <Badge label="Military" icon={Shield} colors={MILITARY_BADGE_COLORS} />
      )}
    </>
  );
}
