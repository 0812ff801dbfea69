import type { ReactElement } from "react";

import { useStore } from "../../../hooks/useStore";
import type { LayerId } from "../../../models/settings";
import type { RowProps } from "../../ui/Row";
import SwitchRow from "../../ui/SwitchRow";

interface LayerSwitchRowProps extends RowProps {
  layerId: LayerId;
}

export default function LayerSwitchRow({
  layerId,
  ...rowProps
}: LayerSwitchRowProps): ReactElement {
  const isLayerOn = useStore("settings", (state) => state.settings.layers[layerId]);
  const setLayer = useStore("settings", (state) => state.setLayer);
  return <SwitchRow {...rowProps} isOn={isLayerOn} onChange={(isOn) => setLayer(layerId, isOn)} />;
}
