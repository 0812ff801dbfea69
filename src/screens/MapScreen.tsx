// SKELETON
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { View } from "react-native";

import SquawkBanner from "../components/aircraft/SquawkBanner";
import SaveLocationDialog from "../components/alerts/SaveLocationDialog";
import DangerBanner from "../components/incidents/DangerBanner";
import LiveMap from "../components/map/LiveMap";
import SelectionSheet from "../components/map/SelectionSheet";
import WeatherChip from "../components/weather/WeatherChip";
import { useRuntime } from "../hooks/useRuntime";
import type { Coordinate } from "../models/geo";

export default function MapScreen(): ReactElement {
  const { stores } = useRuntime();
  const [pressed, setPressed] = useState<Coordinate>();
  useFocusEffect(
    useCallback(() => {
      stores.map.setState({ isVisible: true });
      return () => stores.map.setState({ isVisible: false });
    }, [stores]),
  );
  return (
    <View style={{ flex: 1 }}>
      <LiveMap onLongPress={setPressed} />
      <View style={{ position: "absolute", top: 100, left: 12, right: 12, gap: 8 }}>
        <SquawkBanner />
        <DangerBanner />
        <WeatherChip />
      </View>
      <SelectionSheet />
      {pressed && <SaveLocationDialog coordinate={pressed} onClose={() => setPressed(undefined)} />}
    </View>
  );
}
