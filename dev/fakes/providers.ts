import { respondAsAircraftProvider } from "./aircraft/aircraftProvider";
import type { FakeProvider } from "./FakeProvider";
import { INCIDENT_PROVIDERS } from "./incidents/incidentProviders";
import { respondAsCelestrak } from "./orbits/celestrakProvider";
import { respondAsOpenMeteo } from "./weather/openMeteoProvider";

export const FAKE_PROVIDERS: readonly FakeProvider[] = [
  respondAsAircraftProvider,
  respondAsCelestrak,
  respondAsOpenMeteo,
  ...INCIDENT_PROVIDERS,
];
