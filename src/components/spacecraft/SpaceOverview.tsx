import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useObserver } from "../../hooks/useObserver";
import { useNow, useStore } from "../../hooks/useStore";
import { formatAge } from "../../lib/format/times";
import { listStations } from "../../lib/orbit/catalog";
import { MINUTE_MS } from "../../models/time";
import Card from "../ui/Card";
import LocationRequiredState from "../ui/LocationRequiredState";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import ElementsMissingState from "./ElementsMissingState";
import { describeFailure } from "./elementStatusText";
import OutdatedElementsNotice from "./OutdatedElementsNotice";
import StationList from "./StationList";
import StationPasses from "./StationPasses";

/** The content of the Space tab while the spacecraft layer is on. */
export default function SpaceOverview(): ReactElement {
  const catalog = useStore("spacecraft", (state) => state.coreCatalog);
  const stations = useMemo(() => listStations(catalog), [catalog]);
  const observer = useObserver();
  if (stations.length === 0) return <ElementsMissingState />;
  return (
    <>
      <SavedElementsNotice />
      <OutdatedElementsNotice spacecraftList={stations} />
      {observer ? (
        <StationPasses stations={stations} observer={observer} />
      ) : (
        <Card>
          <LocationRequiredState purpose="tell you when a space station passes over" />
        </Card>
      )}
      <StationList />
      <Text variant="caption" tone="mutedForeground" style={styles.credit}>
        Positions and times are approximate. A pass counts from 10° above the horizon. Orbit data:
        CelesTrak.
      </Text>
    </>
  );
}

function SavedElementsNotice(): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  const isOnline = useStore("device", (state) => state.isOnline);
  const { fetchedAt, failure } = useStore("spacecraft", (state) => state.groupStatuses.stations);
  const savedText = `Using orbits saved ${fetchedAt === undefined ? "earlier" : formatAge(fetchedAt, nowMs)}.`;
  if (!isOnline) return <Notice icon={WifiOff} text={`You're offline. ${savedText}`} />;
  return failure ? (
    <Notice icon={CloudOff} text={`${savedText} ${describeFailure(failure)}`} />
  ) : null;
}

const styles = StyleSheet.create({
  credit: { textAlign: "center" },
});
