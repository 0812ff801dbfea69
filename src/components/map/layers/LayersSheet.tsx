import CloudSun from "lucide-react-native/icons/cloud-sun";
import Plane from "lucide-react-native/icons/plane";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";

import { useSetting } from "../../../hooks/useStore";
import FeedLayerGroups from "../../incidents/FeedLayerGroups";
import SpacecraftLayerRows from "../../spacecraft/SpacecraftLayerRows";
import RowGroup from "../../ui/RowGroup";
import Sheet from "../../ui/Sheet";
import Text from "../../ui/Text";
import LayerSwitchRow from "./LayerSwitchRow";
import MapLegend from "./MapLegend";
import MapStylePicker from "./MapStylePicker";

interface LayersSheetProps {
  onClose: () => void;
}

export default function LayersSheet({ onClose }: LayersSheetProps): ReactElement {
  const layers = useSetting("layers");
  return (
    <Sheet
      header={
        <Text role="heading" variant="heading">
          Layers
        </Text>
      }
      onClose={onClose}
    >
      <MapStylePicker />
      <RowGroup title="Sky">
        <LayerSwitchRow
          layerId="aircraft"
          icon={Plane}
          title="Aircraft"
          subtitle="Live positions every 10 seconds"
        />
        {layers.aircraft && (
          <LayerSwitchRow
            layerId="militaryOnly"
            icon={Shield}
            title="Military only"
            subtitle="Military aircraft worldwide"
          />
        )}
        <LayerSwitchRow
          layerId="weather"
          icon={CloudSun}
          title="Weather"
          subtitle="At the centre of the map"
        />
      </RowGroup>
      <SpacecraftLayerRows />
      <FeedLayerGroups />
      <MapLegend />
    </Sheet>
  );
}
