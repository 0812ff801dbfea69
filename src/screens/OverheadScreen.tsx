import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import OverheadList from "../components/aircraft/OverheadList";
import Chip from "../components/ui/Chip";
import LocationRequiredState from "../components/ui/LocationRequiredState";
import Screen from "../components/ui/Screen";
import { useLiveStatus } from "../hooks/useLiveStatus";
import { useOverheadAircraft } from "../hooks/useOverheadAircraft";
import { useSetting, useStore } from "../hooks/useStore";
import { formatRadius } from "../lib/sky/radius";
import { describeAircraftCount } from "../lib/sky/sentences";

const DEFAULT_SUBTITLE = "What is flying near you";

export default function OverheadScreen(): ReactElement {
  const [isAirborneOnly, setIsAirborneOnly] = useState(false);
  const rows = useOverheadAircraft({ includesGround: !isAirborneOnly });
  const position = useStore("location", (state) => state.position);
  const radius = formatRadius(useSetting("overheadRadiusKm"), useSetting("units"));
  const status = useLiveStatus();

  if (!position) {
    return (
      <Screen title="Overhead" subtitle={DEFAULT_SUBTITLE}>
        <ScrollView contentContainerStyle={styles.content}>
          <LocationRequiredState purpose="list the aircraft near you and tell you where to look" />
        </ScrollView>
      </Screen>
    );
  }

  // Without live data, a count of 0 would claim an empty sky.
  const isCountKnown = rows.length > 0 || status === "live";
  return (
    <Screen
      title="Overhead"
      subtitle={isCountKnown ? describeAircraftCount(rows, radius) : DEFAULT_SUBTITLE}
      accessory={
        <Chip
          role="checkbox"
          icon={isAirborneOnly ? SquareCheck : Square}
          label="Airborne only"
          isSelected={isAirborneOnly}
          onPress={() => setIsAirborneOnly(!isAirborneOnly)}
          style={styles.groundChip}
        />
      }
    >
      <OverheadList rows={rows} observer={position} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groundChip: { maxWidth: "48%" },
  content: { flexGrow: 1 },
});
