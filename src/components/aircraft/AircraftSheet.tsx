import Compass from "lucide-react-native/icons/compass";
import Gauge from "lucide-react-native/icons/gauge";
import MoveVertical from "lucide-react-native/icons/move-vertical";
import RadioTower from "lucide-react-native/icons/radio-tower";
import type { ReactElement } from "react";

import { useSetting, useStore } from "../../hooks/useStore";
import { useTrackedAircraft } from "../../hooks/useTrackedAircraft";
import { getAircraftName } from "../../lib/aircraft/names";
import { formatAltitude, formatSpeed } from "../../lib/format/quantities";
import {
  formatHeading,
  formatVerticalRate,
  getTypeName,
  getVerticalTrend,
} from "../../lib/sky/aircraftDetails";
import type { Aircraft } from "../../models/aircraft";
import type { UnitSystem } from "../../models/settings";
import { PALETTE } from "../../theme/colors";
import Badge from "../ui/Badge";
import DetailSheet from "../ui/DetailSheet";
import LocationRequiredNotice from "../ui/LocationRequiredNotice";
import Notice from "../ui/Notice";
import Section from "../ui/Section";
import StatTiles, { type Stat } from "../ui/StatTiles";
import AircraftActions from "./AircraftActions";
import AircraftBadges from "./AircraftBadges";
import AircraftCredit from "./AircraftCredit";
import AircraftFields from "./AircraftFields";
import AircraftNotice from "./AircraftNotice";
import AircraftSentence from "./AircraftSentence";
import AircraftTile from "./AircraftTile";
import AltitudeGraph from "./AltitudeGraph";
import { TREND_ICONS, TREND_LABELS } from "./trendIcons";

const SIGNAL_LOST_BADGE_COLORS = { fill: PALETTE.amber, text: PALETTE.ink };

interface AircraftSheetProps {
  hex: string;
}

function listStats(aircraft: Aircraft, units: UnitSystem): Stat[] {
  return [
    { icon: MoveVertical, label: "Altitude", value: formatAltitude(aircraft.altitudeFt, units) },
    { icon: Gauge, label: "Ground speed", value: formatSpeed(aircraft.groundSpeedKt, units) },
    {
      icon: TREND_ICONS[getVerticalTrend(aircraft) ?? "level"],
      label: "Climb rate",
      value: formatVerticalRate(aircraft.verticalRateFpm, units),
    },
    { icon: Compass, label: "Heading", value: formatHeading(aircraft.headingDeg) },
  ];
}

export default function AircraftSheet({ hex }: AircraftSheetProps): ReactElement {
  const { aircraft, isSignalLost } = useTrackedAircraft(hex);
  const position = useStore("location", (state) => state.position);
  const units = useSetting("units");

  if (!aircraft) {
    return (
      <DetailSheet badges={<SignalLostBadge />} title={hex.toUpperCase()}>
        <Notice
          icon={RadioTower}
          tone="caution"
          text="No receiver is tracking this aircraft now."
        />
      </DetailSheet>
    );
  }

  const subtitle = [aircraft.operator, getTypeName(aircraft)].filter(Boolean).join(" · ");
  return (
    <DetailSheet
      badges={
        <>
          <AircraftBadges aircraft={aircraft} />
          {isSignalLost ? <SignalLostBadge /> : <StatusBadge aircraft={aircraft} />}
        </>
      }
      icon={<AircraftTile aircraft={aircraft} size={48} />}
      title={getAircraftName(aircraft)}
      subtitle={subtitle || undefined}
      sentence={
        position && (
          <AircraftSentence aircraft={aircraft} observer={position} isSignalLost={isSignalLost} />
        )
      }
      actions={<AircraftActions aircraft={aircraft} isSignalLost={isSignalLost} />}
    >
      <AircraftNotice aircraft={aircraft} isSignalLost={isSignalLost} />
      <StatTiles stats={listStats(aircraft, units)} />
      {!position && <LocationRequiredNotice purpose="tell you where to look" />}
      <Section title="Altitude since first seen">
        <AltitudeGraph />
      </Section>
      <AircraftFields aircraft={aircraft} />
      <AircraftCredit />
    </DetailSheet>
  );
}

function SignalLostBadge(): ReactElement {
  return <Badge label="Signal lost" icon={RadioTower} colors={SIGNAL_LOST_BADGE_COLORS} />;
}

/** An emergency code, or else the phase of flight. */
function StatusBadge({ aircraft }: { aircraft: Aircraft }): ReactElement {
  if (aircraft.isEmergency) return <Badge label={`Squawk ${aircraft.squawk}`} />;
  const trend = getVerticalTrend(aircraft);
  if (trend) return <Badge label={TREND_LABELS[trend]} icon={TREND_ICONS[trend]} />;
  return <Badge label={aircraft.altitudeFt === "ground" ? "On the ground" : "Aircraft"} />;
}
