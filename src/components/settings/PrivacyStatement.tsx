import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";

import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

export default function PrivacyStatement(): ReactElement {
  return (
    <RowGroup title="Privacy">
      <Row
        icon={Lock}
        title="Your exact position stays on this phone"
        subtitle="Distances, alerts and passes are worked out here. Directions send only the destination."
      />
      <Row
        icon={Radar}
        title="Providers see a rough area"
        subtitle="Aircraft requests are rounded to about 55 km and weather to about 11 km. Map tiles and warning-zone requests reveal the area you view or live in. Every provider sees your IP address."
      />
      <Row
        icon={EyeOff}
        title="No account, advertising or tracking"
        subtitle="Skyvane has no server and no analytics, and Mapbox telemetry is off."
      />
    </RowGroup>
  );
}
