import { SOURCE_IDS } from "../../src/lib/mapLayers/sources";
import { createIncidentView } from "../../src/polling/incidentView";
import { createMapShapeSource } from "../../src/stores/mapShapes";
import { createStores } from "../../src/stores/stores";
import { createTestServices } from "../support/createTestServices";
import { createAircraft, createIncident, SYDNEY, TEST_START_AT } from "../support/factories";
import { listProperty } from "../support/mapShapes";
import { CITY_VIEWPORT, GLOBE_VIEWPORT } from "../support/orbits";

function startShapeSource(viewport = CITY_VIEWPORT) {
  const stores = createStores(createTestServices());
  stores.clock.setState({ nowMs: TEST_START_AT });
  stores.map.setState({ viewport });
  stores.location.setState({ position: SYDNEY });
  stores.incidents.setState({ visibleIncidents: [createIncident()] });
  stores.aircraft.setState({
    aircraft: [createAircraft({ headingDeg: 90, groundSpeedKt: 250 })],
    lastSuccessAt: TEST_START_AT,
  });
  const { shapes, start } = createMapShapeSource(stores);
  const stop = start();

  function listSourcesChangedBy(change) {
    const previousShapes = shapes.getState();
    change();
    return SOURCE_IDS.filter((id) => shapes.getState()[id] !== previousShapes[id]);
  }
  const setElapsedTime = (elapsedMs) => stores.clock.setState({ nowMs: TEST_START_AT + elapsedMs });
  return { stores, shapes, stop, listSourcesChangedBy, setElapsedTime };
}

it("updates only the aircraft and their labels on a tick", () => {
  const { listSourcesChangedBy, setElapsedTime } = startShapeSource();

  expect(listSourcesChangedBy(() => setElapsedTime(1_000))).toEqual(["aircraft", "aircraftLabels"]);
});

it("updates nothing once the last poll is 20 s old", () => {
  const { listSourcesChangedBy, setElapsedTime } = startShapeSource();
  setElapsedTime(20_000);

  expect(listSourcesChangedBy(() => setElapsedTime(21_000))).toEqual([]);
});

it("updates nothing after it is stopped", () => {
  const { listSourcesChangedBy, setElapsedTime, stop } = startShapeSource();
  stop();

  expect(listSourcesChangedBy(() => setElapsedTime(1_000))).toEqual([]);
});

it("updates nothing when a feed's status changes but its incidents do not", () => {
  const { listSourcesChangedBy, stores } = startShapeSource();
  const statusByFeed = { usgs: { lastSuccessAt: TEST_START_AT, consecutiveFailureCount: 0 } };

  expect(listSourcesChangedBy(() => stores.incidents.setState({ statusByFeed }))).toEqual([]);
});

it("updates only the markers when an incident is added beside an unchanged area", () => {
  const { listSourcesChangedBy, stores } = startShapeSource();
  const { lat, lon } = SYDNEY;
  const ring = [
    [lon, lat],
    [lon + 0.1, lat],
    [lon + 0.1, lat + 0.1],
    [lon, lat],
  ];
  const area = createIncident({
    severity: "emergency",
    geometry: { type: "MultiPolygon", coordinates: [[ring]] },
    bounds: [lon, lat, lon + 0.1, lat + 0.1],
  });
  const setIncidents = (visibleIncidents) => stores.incidents.setState({ visibleIncidents });
  expect(listSourcesChangedBy(() => setIncidents([area]))).toContain("incidentAreas");

  expect(
    listSourcesChangedBy(() => setIncidents([area, createIncident({ id: "usgs:1" })])),
  ).toEqual(["incidents"]);
});

it("moves the night side once a minute on the globe", () => {
  const { listSourcesChangedBy, setElapsedTime } = startShapeSource(GLOBE_VIEWPORT);

  expect(listSourcesChangedBy(() => setElapsedTime(59_000))).toEqual([]);
  expect(listSourcesChangedBy(() => setElapsedTime(60_000))).toEqual(["night"]);
});

it("fades the aircraft while polls fail", () => {
  const { stores, shapes } = startShapeSource();

  stores.aircraft.setState({ lastError: "The request timed out" });

  expect(listProperty(shapes.getState().aircraft, "isFaded")).toEqual([true]);
});

it("draws a selected incident whose feed is hidden", () => {
  const { stores, shapes } = startShapeSource();
  stores.incidents.setState({ incidentsByFeed: { usgs: [createIncident({ id: "usgs:1" })] } });

  stores.selection.getState().select({ kind: "incident", incidentId: "usgs:1" });
  createIncidentView(stores).update();

  expect(listProperty(shapes.getState().pinnedIncidents, "incidentId")).toEqual(["usgs:1"]);
});

it("keeps the selection marker on a warning that is re-issued under a new id", () => {
  const { stores, shapes } = startShapeSource();
  const view = createIncidentView(stores);
  const warning = createIncident({ id: "nsw-rfs:1" });
  stores.selection.getState().select({ kind: "incident", incidentId: "nsw-rfs:1" });
  view.update({ incidentsByFeed: { "nsw-rfs": [warning] } });

  view.update({ incidentsByFeed: { "nsw-rfs": [{ ...warning, id: "nsw-rfs:2" }] } });

  expect(listProperty(shapes.getState().pinnedIncidents, "incidentId")).toEqual(["nsw-rfs:2"]);
});
