import { fireEvent, screen } from "@testing-library/react-native";

import { createAircraftBody } from "../../dev/fakes/aircraft/aircraftBody";
import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createStationRecords } from "../../dev/fakes/orbits/stations";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { SYDNEY, TEST_START_AT } from "./factories";
import { createNearbyRecord, createServicesWithTraffic } from "./nearbyAircraft";
import { advanceTime, pressControl, renderApp } from "./renderApp";

/** Returns services with QFA12, a fire named Qantas Drive, and the space stations. */
export function createLoadedServices(aircraftRecords = [createNearbyRecord()]) {
  const services = createServicesWithTraffic([]);
  const { httpClient } = services;
  httpClient.setResponse("adsb.fi/api/v3", () => createAircraftBody(aircraftRecords));
  httpClient.setResponse(
    NSW_RFS_URL,
    createNswRfsBody([{ id: 1, title: "Qantas Drive", ...SYDNEY }]),
  );
  httpClient.setResponse("GROUP=stations", JSON.stringify(createStationRecords(TEST_START_AT)));
  return services;
}

export async function openSearch(services = createLoadedServices()) {
  await renderApp(services);
  await pressControl("Search");
  await advanceTime(100);
  return services;
}

export async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await advanceTime(100);
}
