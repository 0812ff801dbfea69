import { useNavigation } from "@react-navigation/native";
import Plane from "lucide-react-native/icons/plane";
import { useMemo, type ReactElement } from "react";

import { useShowAircraft } from "../../../hooks/useShowAircraft";
import { useSetting, useStore } from "../../../hooks/useStore";
import { getAircraftName } from "../../../lib/aircraft/names";
import { formatDistance } from "../../../lib/format/quantities";
import { getAircraftColor } from "../../../lib/mapLayers/aircraftColor";
import { findClosestAircraft } from "../../../lib/sky/overhead";
import type { Coordinate } from "../../../models/geo";
import StripItem from "./StripItem";

const SUBJECT = "Closest aircraft";

interface ClosestAircraftItemProps {
  origin: Coordinate;
}

export default function ClosestAircraftItem({ origin }: ClosestAircraftItemProps): ReactElement {
  const navigation = useNavigation();
  const showAircraft = useShowAircraft();
  const units = useSetting("units");
  const allAircraft = useStore("aircraft", (state) => state.aircraft);
  const closest = useMemo(() => findClosestAircraft(allAircraft, origin), [allAircraft, origin]);

  if (!closest) {
    return (
      <StripItem
        subject={SUBJECT}
        icon={Plane}
        title="Aircraft"
        detail="None to show"
        onPress={() => navigation.navigate("Tabs", { screen: "Overhead" })}
      />
    );
  }
  const { aircraft, distanceKm } = closest;
  const details = [formatDistance(distanceKm, units), aircraft.typeCode];
  return (
    <StripItem
      subject={SUBJECT}
      icon={Plane}
      iconColor={getAircraftColor(aircraft)}
      title={getAircraftName(aircraft)}
      detail={details.filter(Boolean).join(" · ")}
      onPress={() => showAircraft(aircraft)}
    />
  );
}
