import { useNavigation } from "@react-navigation/native";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocationAction } from "../../../hooks/useLocationAction";
import { useStore } from "../../../hooks/useStore";
import { OVERLAY_COLORS, PALETTE } from "../../../theme/colors";
import { SPACING } from "../../../theme/layout";
import IconButton from "../../ui/IconButton";
import OverlayCard from "../../ui/OverlayCard";
import ClosestAircraftItem from "./ClosestAircraftItem";
import NearestIncidentItem from "./NearestIncidentItem";
import StripItem from "./StripItem";
import StripStatus from "./StripStatus";

interface LiveStripProps {
  /** Shows only the status row. */
  isCompact: boolean;
}

export default function LiveStrip({ isCompact }: LiveStripProps): ReactElement {
  const navigation = useNavigation();
  return (
    <OverlayCard>
      <View style={styles.statusRow}>
        <StripStatus />
        <IconButton
          icon={Search}
          isPlain
          accessibilityLabel="Search"
          onPress={() => navigation.navigate("Search")}
        />
      </View>
      {!isCompact && <NearbyRow />}
    </OverlayCard>
  );
}

function NearbyRow(): ReactElement {
  const position = useStore("location", (state) => state.position);
  return (
    <View style={styles.itemRow}>
      {position ? (
        <>
          <View style={styles.incidentSlot}>
            <NearestIncidentItem origin={position} />
          </View>
          <View style={styles.aircraftSlot}>
            <ClosestAircraftItem origin={position} />
          </View>
        </>
      ) : (
        <LocationItem />
      )}
    </View>
  );
}

function LocationItem(): ReactElement {
  const { onPress } = useLocationAction();
  const isGranted = useStore("location", (state) => state.permission === "granted");
  return (
    <StripItem
      subject="Location"
      icon={LocateFixed}
      iconColor={OVERLAY_COLORS.accent}
      title={isGranted ? "Finding your location…" : "Turn on location"}
      detail="To see the nearest incident and the closest aircraft"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
  },
  itemRow: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: PALETTE.overlayHairline,
  },
  incidentSlot: { flex: 3, flexDirection: "row" },
  aircraftSlot: {
    flex: 2,
    flexDirection: "row",
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: PALETTE.overlayHairline,
  },
});
