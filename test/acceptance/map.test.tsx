import { screen } from "@testing-library/react-native";

import { SIMULATED_USER } from "../../dev/scenarios";
import { createMapboxSurface } from "../../src/services/device/MapboxSurface";
import { HOME } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";
import { createIncident } from "../support/factories";
import { stubIncidentFeed } from "../support/incidents";
import {
  getMapCamera,
  listMapAircraft,
  listMapIncidents,
  listMapMarkers,
  moveCamera,
  pressMap,
  pressMarker,
} from "../support/mapControls";
import { createNearbyRecord, createServicesWithTraffic } from "../support/nearbyAircraft";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
} from "../support/renderApp";

const NORTHBOUND_RECORD = createNearbyRecord({ hex: "7c6b2d", gs: 360, track: 0 });

installFakeClock();

function renderWithAircraft(options) {
  return renderApp(createServicesWithTraffic([NORTHBOUND_RECORD]), options);
}

it("opens on the user's dot", async () => {
  await renderApp(createTestServices());

  expect(getMapCamera().center).toEqual(SIMULATED_USER);
  expect(listMapMarkers("user")).toEqual([SIMULATED_USER]);
});

it("opens on the globe when location is refused", async () => {
  await renderApp(createTestServices({ scenarioId: "location-denied" }));

  expect(getMapCamera().zoom).toBe(1);
});

it("opens on the globe when its button is pressed before the map has loaded", async () => {
  const MapSurface = jest.fn(() => null);
  await renderApp({ ...createTestServices(), MapSurface });

  await pressControl("Show the globe");

  const [{ cameraMoves }] = MapSurface.mock.lastCall;
  expect(cameraMoves.getState().zoom).toBe(1);
});

it("names each saved location", async () => {
  await renderApp(createTestServices({ settings: { savedLocations: [HOME] } }));

  expect(listMapMarkers("savedLocationLabels")).toEqual([
    { label: "Home", lat: -37.81, lon: 144.96 },
  ]);
});

it("advances an aircraft between polls", async () => {
  await renderWithAircraft();
  await advanceTime(4_000);
  const [{ lat: startLat }] = listMapAircraft();

  await advanceTime(3_000);

  expect(listMapAircraft()[0].lat - startLat).toBeCloseTo(0.005, 4);
});

it("does not render the map surface again while aircraft move", async () => {
  const MapboxSurface = createMapboxSurface("pk.test");
  const MapSurface = jest.fn((props) => <MapboxSurface {...props} />);
  await renderApp({ ...createServicesWithTraffic([NORTHBOUND_RECORD]), MapSurface });
  MapSurface.mockClear();

  await advanceTime(15_000);

  expect(MapSurface).not.toHaveBeenCalled();
});

it("sends the map nothing while another tab is open", async () => {
  await renderWithAircraft();
  await openTab("Overhead");
  const hiddenMarkers = listMapAircraft();

  await advanceTime(5_000);

  expect(hiddenMarkers).toHaveLength(1);
  expect(listMapAircraft()).toEqual(hiddenMarkers);
});

it("still draws aircraft when the base map is unreachable", async () => {
  await renderWithAircraft({ isStyleReachable: false });

  await advanceTime(9_000);

  expect(listMapAircraft()).toMatchObject([{ hex: "7c6b2d" }]);
});

it("opens the sheet of a tapped aircraft and centres it", async () => {
  await renderWithAircraft();
  const [{ lat, lon }] = listMapAircraft();

  await pressMarker({ hex: "7c6b2d" });

  expect(screen.getByText("Photos of this aircraft")).toBeOnTheScreen();
  expect(getMapCamera().center).toEqual({ lat, lon });
});

it("closes the sheet when the empty map is tapped", async () => {
  await renderWithAircraft();
  await pressMarker({ hex: "7c6b2d" });

  await pressMap(SIMULATED_USER);

  expect(screen.queryByText("Photos of this aircraft")).toBeNull();
});

it("zooms in on a tapped cluster until its incidents separate", async () => {
  const services = createTestServices();
  const incidents = [createIncident(), createIncident({ id: "nsw-rfs:2", lat: -33.85 })];
  stubIncidentFeed(services, "nsw-rfs", incidents);
  await renderApp(services);

  await pressMarker({ count: 2 });

  expect(getMapCamera().zoom).toBe(10.6);
  expect(listMapIncidents()).toHaveLength(2);
});

describe("Follow", () => {
  async function followAircraft() {
    await renderWithAircraft();
    await pressMarker({ hex: "7c6b2d" });
    await pressControl(/^Follow/);
  }

  it("keeps the camera on the aircraft", async () => {
    await followAircraft();

    await advanceTime(5_000);

    expect(getMapCamera().center.lat).toBeCloseTo(listMapAircraft()[0].lat, 4);
  });

  it("leaves the camera where the user pans it", async () => {
    await followAircraft();

    await moveCamera({ center: SIMULATED_USER });
    await advanceTime(5_000);

    expect(getMapCamera().center).toEqual(SIMULATED_USER);
  });
});
