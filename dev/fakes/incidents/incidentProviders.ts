import type { FakeProvider } from "../FakeProvider";
import { respondAsNswRfs } from "./nswRfs";
import { respondAsUsgs } from "./usgs";
import { respondAsVicEmv } from "./vicEmv";

export const INCIDENT_PROVIDERS: readonly FakeProvider[] = [
  respondAsUsgs,
  respondAsNswRfs,
  respondAsVicEmv,
];
