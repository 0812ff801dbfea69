import CloudSun from "lucide-react-native/icons/cloud-sun";
import Plane from "lucide-react-native/icons/plane";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";

import { useSetting, useStore } from "../../../hooks/useStore";
import FeedLayerGroups from "../../incidents/FeedLayerGroups";
import SpacecraftLayerRows from "../../spacecraft/SpacecraftLayerRows";
import RowGroup from "../../ui/RowGroup";
import Sheet from "../../ui/Sheet";
import SwitchRow from "../../ui/SwitchRow";
import Text from "../../ui/Text";
import MapLegend from "./MapLegend";
import MapStylePicker from "./MapStylePicker";

interface LayersSheetProps {
  onClose: () => void;
}

export default function LayersSheet({ onClose }: LayersSheetProps): ReactElement {
  const layers = useSetting("layers");
  const setLayer = useStore("settings", (state) => state.setLayer);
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
        <SwitchRow
          icon={Plane}
          title="Aircraft"
          subtitle="Live positions every 10 seconds"
          isOn={layers.aircraft}
          onChange={(isOn) => setLayer("aircraft", isOn)}
        />
        {layers.aircraft && (
          <SwitchRow
            icon={Shield}
            title="Military only"
            subtitle="Military aircraft worldwide"
            isOn={layers.militaryOnly}
            onChange={(isOn) => setLayer("militaryOnly", isOn)}
          />
        )}
        <SwitchRow
          icon={CloudSun}
          title="Weather"
          subtitle="At the centre of the map"
          isOn={layers.weather}
          onChange={(isOn) => setLayer("weather", isOn)}
        />
      </RowGroup>
      <SpacecraftLayerRows />
      <FeedLayerGroups />
      <MapLegend />
    </Sheet>
  );
}
