import { registerRootComponent } from "expo";
import { useMemo, useState, type ReactElement } from "react";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { createDeviceServices } from "../../src/services/device/deviceServices";
import { createSimulatedDevice } from "../fakes/createSimulatedDevice";
import type { ScenarioId } from "../scenarios";
import SimulatedApp from "../SimulatedApp";

// The map, notifications, speech and links are real; feeds, storage and location are simulated.
const deviceServices = createDeviceServices();

function PhonePreview(): ReactElement {
  const [scenarioId, setScenarioId] = useState<ScenarioId>("default");
  const services = useMemo(
    () => ({ ...deviceServices, ...createSimulatedDevice({ scenarioId }) }),
    [scenarioId],
  );
  return (
    <SimulatedApp
      key={scenarioId}
      services={services}
      scenarioId={scenarioId}
      onScenarioChange={setScenarioId}
      labelOffset={initialWindowMetrics?.insets.top}
    />
  );
}

registerRootComponent(PhonePreview);
