import { createOmm } from "../../dev/fakes/orbits/createOmm";
import { classifyRecord } from "../../src/lib/orbit/catalog";
import { createSpacecraft } from "../../src/lib/orbit/omm";
import { HOUR_MS } from "../../src/models/time";
import { createTestServices } from "./createTestServices";
import { SYDNEY, TEST_START_AT } from "./factories";

export const GLOBE_VIEWPORT = { center: SYDNEY, zoom: 1, bounds: [-180, -90, 180, 90] };
export const REGION_VIEWPORT = { center: SYDNEY, zoom: 4.5, bounds: [145, -44, 157, -23] };
export const CITY_VIEWPORT = { center: SYDNEY, zoom: 10, bounds: [151, -34.1, 151.4, -33.6] };

/**
 * By default an ISS whose passes over the simulated user on 11 January (UTC) are 02:18:44 to
 * 02:25:20 (daylight, 50°), 08:50 (daylight) and 10:27:21 (visible, 21°).
 */
export function createOmmRecord({ noradId = 25544, name = "ISS (ZARYA)", ...orbit } = {}) {
  return createOmm(noradId, name, "1998-067A", {
    epochAt: TEST_START_AT - HOUR_MS,
    altitudeKm: 412,
    inclinationDeg: 51.63,
    nodeDeg: 80,
    phaseDeg: 270,
    ...orbit,
  });
}

export const GPS_RECORD = createOmmRecord({
  noradId: 40000,
  name: "GPS BIII-1  (PRN 01)",
  altitudeKm: 20_182,
  inclinationDeg: 55,
});

/** Catalogue number 45110, which re-entered within months of this epoch. */
export const DECAYED_RECORD = {
  ...createOmmRecord({ noradId: 45110, name: "DECAYED" }),
  EPOCH: "2023-08-20T19:25:00.922944",
  MEAN_MOTION: 15.34502222,
  ECCENTRICITY: 0.000974,
  INCLINATION: 69.9913,
  RA_OF_ASC_NODE: 111.5649,
  ARG_OF_PERICENTER: 159.9373,
  MEAN_ANOMALY: 200.0626,
  BSTAR: 0.003275,
  MEAN_MOTION_DOT: 0.0011,
};

export function buildSpacecraft(omm = createOmmRecord(), elementGroup = "visual") {
  return createSpacecraft(omm, classifyRecord(omm, elementGroup));
}

export function setElements(services, elementGroup, records) {
  services.httpClient.setResponse(`GROUP=${elementGroup}`, JSON.stringify(records));
}

export function createServicesWithStations(records = [createOmmRecord()], settings = {}) {
  const services = createTestServices({ settings });
  setElements(services, "stations", records);
  return services;
}

/** The ISS with a pass of 49 s over 63.8° N, 10.0209° E at 2018-03-31T19:07:42Z. */
export const ISS_RECORD_OF_2018 = {
  ...createOmmRecord(),
  EPOCH: "2018-03-31T14:04:12.999648",
  MEAN_MOTION: 15.54173033,
  ECCENTRICITY: 0.0001685,
  INCLINATION: 51.6406,
  RA_OF_ASC_NODE: 45.5717,
  ARG_OF_PERICENTER: 278.781,
  MEAN_ANOMALY: 65.9688,
  BSTAR: 0.0000318,
};
