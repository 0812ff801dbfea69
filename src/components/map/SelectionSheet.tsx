import type { ReactElement } from "react";

import { useStore } from "../../hooks/useStore";
import AircraftSheet from "../aircraft/AircraftSheet";
import IncidentSheet from "../incidents/IncidentSheet";
import SpacecraftSheet from "../spacecraft/SpacecraftSheet";

export default function SelectionSheet(): ReactElement | null {
  const selection = useStore("selection", (state) => state.selection);
  switch (selection?.kind) {
    case "aircraft":
      return <AircraftSheet key={selection.hex} hex={selection.hex} />;
    case "incident":
      return <IncidentSheet key={selection.incidentId} incidentId={selection.incidentId} />;
    case "spacecraft":
      return <SpacecraftSheet key={selection.noradId} noradId={selection.noradId} />;
    case undefined:
      return null;
  }
}
