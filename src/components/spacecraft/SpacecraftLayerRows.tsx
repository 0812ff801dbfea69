import Orbit from "lucide-react-native/icons/orbit";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";

import { useSetting, useStore } from "../../hooks/useStore";
import { formatCount } from "../../lib/format/quantities";
import type { ElementGroupStatus } from "../../stores/spacecraftStore";
import LayerSwitchRow from "../map/layers/LayerSwitchRow";
import type { RowProps } from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import { describeFailure, describeProgress } from "./elementStatusText";

type Subtitle = Pick<RowProps, "subtitle" | "subtitleTone">;

/** Returns the progress or the problem of a layer, or undefined when it is loaded and current. */
function describeStatuses(statuses: ElementGroupStatus[], isOnline: boolean): Subtitle | undefined {
  const progress = statuses.map(describeProgress).find(Boolean);
  if (progress) return { subtitle: progress, subtitleTone: "accent" };
  if (statuses.some(({ phase }) => phase === "pending")) return { subtitle: "Loading…" };
  const isMissing = statuses.some(({ fetchedAt }) => fetchedAt === undefined);
  if (isMissing && !isOnline) {
    return { subtitle: "Offline. Downloads when you reconnect.", subtitleTone: "caution" };
  }
  const failure = statuses.find((status) => status.failure)?.failure;
  if (!failure) return undefined;
  const prefix = isMissing ? "Not loaded." : "Showing saved orbits.";
  return { subtitle: `${prefix} ${describeFailure(failure)}`, subtitleTone: "caution" };
}

export default function SpacecraftLayerRows(): ReactElement {
  const layers = useSetting("layers");
  const isOnline = useStore("device", (state) => state.isOnline);
  const statuses = useStore("spacecraft", (state) => state.groupStatuses);
  const starlinkCount = useStore("spacecraft", (state) => state.starlinkCatalog.length);
  const coreStatuses = [statuses.stations, statuses.visual, statuses["gps-ops"]];
  return (
    <RowGroup title="Space" footnote="Zoom out to the globe to see spacecraft.">
      <LayerSwitchRow
        layerId="spacecraft"
        icon={Satellite}
        title="Spacecraft"
        subtitle="Stations, bright satellites and GPS"
        {...(layers.spacecraft && describeStatuses(coreStatuses, isOnline))}
      />
      <LayerSwitchRow
        layerId="starlink"
        icon={Orbit}
        title="Starlink"
        subtitle={
          starlinkCount > 0 ? formatCount(starlinkCount, "satellite") : "A download of about 2 MB"
        }
        {...(layers.starlink && describeStatuses([statuses.starlink], isOnline))}
      />
    </RowGroup>
  );
}
