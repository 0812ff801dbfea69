import Bell from "lucide-react-native/icons/bell";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";

import { useAlertRemedies } from "../../hooks/useAlertRemedies";
import { useRuntime } from "../../hooks/useRuntime";
import { useSetting } from "../../hooks/useStore";
import { formatDistance } from "../../lib/format/quantities";
import { ALERT_RADIUS_KM } from "../../models/incident";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

export default function AlertSwitchGroup(): ReactElement {
  const { stores } = useRuntime();
  const alertsOn = useSetting("alertsOn");
  const units = useSetting("units");
  const remedies = useAlertRemedies();
  const radiusText = formatDistance(ALERT_RADIUS_KM, "metric");

  function handleChange(isOn: boolean): void {
    stores.settings.getState().updateSettings({ alertsOn: isOn });
    const canPrompt = stores.alerts.getState().notificationPermission === "undetermined";
    if (isOn && canPrompt) remedies.notifications.onPress();
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Bell}
        title="Nearby alerts"
        subtitle="New and worsening incidents"
        isOn={alertsOn}
        onChange={handleChange}
      />
      <Row icon={Radar} title="Fixed radius" subtitle="Around every location">
        <Text variant="label">
          {units === "metric"
            ? radiusText
            : `${radiusText} (${formatDistance(ALERT_RADIUS_KM, units)})`}
        </Text>
      </Row>
    </RowGroup>
  );
}
