import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import AlertFeedGroups from "../components/alerts/AlertFeedGroups";
import AlertStatusCard from "../components/alerts/AlertStatusCard";
import AlertSwitchGroup from "../components/alerts/AlertSwitchGroup";
import ChecksGroup from "../components/alerts/ChecksGroup";
import PermissionsGroup from "../components/alerts/PermissionsGroup";
import SavedLocationsGroup from "../components/alerts/SavedLocationsGroup";
import GroupedScrollView from "../components/ui/GroupedScrollView";
import Screen from "../components/ui/Screen";
import { useSetting } from "../hooks/useStore";

export default function AlertsScreen(): ReactElement {
  const navigation = useNavigation();
  const alertsOn = useSetting("alertsOn");
  return (
    <Screen title="Alerts" onBack={() => navigation.goBack()}>
      <GroupedScrollView>
        <AlertStatusCard />
        <AlertSwitchGroup />
        <SavedLocationsGroup />
        {alertsOn && (
          <>
            <ChecksGroup />
            <PermissionsGroup />
            <AlertFeedGroups />
          </>
        )}
      </GroupedScrollView>
    </Screen>
  );
}
