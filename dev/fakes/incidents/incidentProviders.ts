import type { FakeProvider } from "../FakeProvider";
import { respondAsActIncidents, respondAsActWarnings } from "./actEsa";
import { respondAsEonet } from "./eonet";
import { respondAsGdacs } from "./gdacs";
import { respondAsGeonetQuakes, respondAsGeonetVolcanoes } from "./geonet";
import { respondAsNswRfs } from "./nswRfs";
import { respondAsNws, respondAsNwsZones } from "./nws";
import { respondAsQldFire } from "./qldFire";
import { respondAsFloodAreas, respondAsUkEa } from "./ukEa";
import { respondAsUsgs } from "./usgs";
import { respondAsVicEmv } from "./vicEmv";
import { respondAsWaIncidents, respondAsWaWarnings } from "./waDfes";

export const INCIDENT_PROVIDERS: readonly FakeProvider[] = [
  respondAsGdacs,
  respondAsUsgs,
  respondAsEonet,
  respondAsActIncidents,
  respondAsActWarnings,
  respondAsNswRfs,
  respondAsVicEmv,
  respondAsQldFire,
  respondAsWaIncidents,
  respondAsWaWarnings,
  respondAsNws,
  respondAsNwsZones,
  respondAsUkEa,
  respondAsFloodAreas,
  respondAsGeonetQuakes,
  respondAsGeonetVolcanoes,
];
