import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Info from "lucide-react-native/icons/info";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Ruler from "lucide-react-native/icons/ruler";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GroupedScrollView from "../components/ui/GroupedScrollView";
import LinkRow from "../components/ui/LinkRow";
import Row from "../components/ui/Row";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import SwitchRow from "../components/ui/SwitchRow";
import { useAlertStatus } from "../hooks/useAlertStatus";
import { useLocationAction } from "../hooks/useLocationAction";
import { useSetting, useStore } from "../hooks/useStore";
import type { UnitSystem } from "../models/settings";
import { SPACING } from "../theme/layout";

const UNIT_OPTIONS: { value: UnitSystem; label: string }[] = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

const UNIT_DESCRIPTIONS: Record<UnitSystem, string> = {
  metric: "Metres, kilometres, km/h and °C",
  imperial: "Feet, miles, knots and °F",
};

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const alertStatus = useAlertStatus();
  const locationAction = useLocationAction();
  const isLocationOn = useStore("location", (state) => state.permission === "granted");
  const units = useSetting("units");
  const spokenAnnouncementsOn = useSetting("spokenAnnouncementsOn");
  const updateSettings = useStore("settings", (state) => state.updateSettings);
  return (
    <Screen title="Settings" subtitle="Saved on this phone">
      <GroupedScrollView>
        <RowGroup title="Safety">
          <LinkRow
            icon={Bell}
            title="Alerts"
            subtitle={alertStatus.summary}
            subtitleTone={alertStatus.tone}
            onPress={() => navigation.navigate("Alerts")}
          />
          <LinkRow
            icon={LocateFixed}
            title="Location"
            subtitle={isLocationOn ? "On" : "Off. Turn it on to see what is near you."}
            subtitleTone={isLocationOn ? "success" : "caution"}
            onPress={locationAction.onPress}
          />
        </RowGroup>
        <RowGroup title="Preferences">
          <View>
            <Row icon={Ruler} title="Units" subtitle={UNIT_DESCRIPTIONS[units]} />
            <View style={styles.unitControl}>
              <SegmentedControl
                options={UNIT_OPTIONS}
                value={units}
                onChange={(selectedUnits) => updateSettings({ units: selectedUnits })}
              />
            </View>
          </View>
          <SwitchRow
            icon={Volume2}
            title="Spoken announcements"
            subtitle="Read aircraft emergency codes aloud"
            isOn={spokenAnnouncementsOn}
            onChange={(isOn) => updateSettings({ spokenAnnouncementsOn: isOn })}
          />
        </RowGroup>
        <RowGroup title="Skyvane">
          <LinkRow
            icon={Info}
            title="About"
            subtitle="Data sources, privacy and limits"
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </GroupedScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
