import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAircraftBody, createAircraftRecord } from "../../dev/fakes/aircraft/aircraftBody";
import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createStationRecords } from "../../dev/fakes/orbits/stations";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { createTestServices } from "../support/createTestServices";
import { SYDNEY, TEST_START_AT } from "../support/factories";
import { createNearbyRecord, createServicesWithTraffic } from "../support/nearbyAircraft";
import { advanceTime, installFakeClock, pressControl, renderApp } from "../support/renderApp";

installFakeClock();

const LONDON = { lat: 51.47, lon: -0.45 };
const BAW15 = createAircraftRecord({ hex: "406b21", flight: "BAW15", r: "G-ZBKA", ...LONDON });
// Longer than the paced requests of any lookup, and shorter than the poll interval.
const LOOKUP_DURATION_MS = 5_000;

/** Returns services with QFA12, a fire named Qantas Drive, and the space stations. */
function createLoadedServices(aircraftRecords = [createNearbyRecord()]) {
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

async function openSearch(services = createLoadedServices()) {
  await renderApp(services);
  await pressControl("Search");
  await advanceTime(100);
  return services;
}

async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await advanceTime(100);
}

async function submitQuery(text) {
  await typeQuery(text);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
  await advanceTime(LOOKUP_DURATION_MS);
}

function listLookupUrls({ httpClient }) {
  return httpClient.listRequestedUrls("adsb.fi/api/v2");
}

describe("loaded data", () => {
  it('opens the sheet of VH-OQA from "vh oqa"', async () => {
    await openSearch();
    await typeQuery("vh oqa");

    await pressControl(/^QFA12, VH-OQA/);

    expect(screen.getByLabelText("Registration: VH-OQA")).toBeOnTheScreen();
  });

  it("opens the sheet of an incident from its title", async () => {
    await openSearch();
    await typeQuery("drive");

    await pressControl(/Qantas Drive.*, Advice/);

    expect(screen.getByLabelText(/^Directions/)).toBeOnTheScreen();
  });

  it("opens the sheet of a spacecraft from its NORAD id", async () => {
    await openSearch();
    await typeQuery("25544");

    await pressControl(/^ISS, International Space Station/);

    expect(screen.getByLabelText(/^NORAD.*: 25544/)).toBeOnTheScreen();
  });

  it("groups the results by kind, with counts", async () => {
    await openSearch();

    await typeQuery("qantas");

    expect(screen.getByText("Aircraft · 1")).toBeOnTheScreen();
    expect(screen.getByText("Incidents · 1")).toBeOnTheScreen();
  });

  it("hides the other kinds when a chip is selected", async () => {
    await openSearch();
    await typeQuery("qantas");

    await pressControl("Incidents");

    expect(screen.queryByText("Aircraft · 1")).toBeNull();
    expect(screen.getByText("Incidents · 1")).toBeOnTheScreen();
  });

  it("shows the rest of a long group on request", async () => {
    const records = [1, 2, 3, 4, 5].map((number) =>
      createNearbyRecord({ hex: `7c000${number}`, flight: `QFA${number}` }),
    );
    await openSearch(createLoadedServices(records));
    await typeQuery("qantas");
    expect(screen.queryByText("QFA5")).toBeNull();

    await pressControl("Show all 5 aircraft");

    expect(screen.getByText("QFA5")).toBeOnTheScreen();
  });

  it("adds an aircraft from a later poll to the results", async () => {
    const records = [];
    await openSearch(createLoadedServices(records));
    await typeQuery("qfa12");

    records.push(createNearbyRecord());
    await advanceTime(11_000);

    expect(screen.getByText("Aircraft · 1")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await openSearch();

    await typeQuery("kookaburra ridge");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  it("lists results without a location", async () => {
    const services = createTestServices({ scenarioId: "location-denied" });
    await openSearch(services);

    await typeQuery("tiangong");

    expect(screen.getByText("Spacecraft · 1")).toBeOnTheScreen();
  });

  it("lists cached results with a notice while offline", async () => {
    const services = await openSearch();
    act(() => services.network.setOnline(false));

    await typeQuery("qfa12");

    expect(screen.getByText("Aircraft · 1")).toBeOnTheScreen();
    expect(screen.getByText("You're offline. Results may be out of date.")).toBeOnTheScreen();
  });
});

describe("search bar", () => {
  it("returns to the suggestions when cleared", async () => {
    await openSearch();
    await typeQuery("qantas");

    await pressControl("Clear search");

    expect(screen.getByText("Suggestions")).toBeOnTheScreen();
  });

  it("returns to the map with Back", async () => {
    await openSearch();

    await pressControl("Back");

    expect(screen.queryByRole("searchbox")).toBeNull();
  });

  it("states the length limit when a query reaches it", async () => {
    await openSearch();

    await typeQuery("x".repeat(80));

    expect(screen.getByText("A search can be up to 80 characters long.")).toBeOnTheScreen();
  });
});

describe("worldwide search", () => {
  it("opens an aircraft that only the network knows", async () => {
    const services = await openSearch();
    services.httpClient.setResponse("/v2/callsign/BAW15", () => createAircraftBody([BAW15]));
    await submitQuery("baw 15");

    await pressControl(/^BAW15, G-ZBKA/);

    expect(screen.getByLabelText("Registration: G-ZBKA")).toBeOnTheScreen();
  });

  it("asks once for a query that is submitted twice", async () => {
    const services = await openSearch();

    await submitQuery("baw15");
    await submitQuery("BAW 15");

    expect(listLookupUrls(services)).toEqual(["https://opendata.adsb.fi/api/v2/callsign/BAW15"]);
  });

  it("does not ask while the user types", async () => {
    const services = await openSearch();

    await typeQuery("baw15");
    await advanceTime(LOOKUP_DURATION_MS);

    expect(listLookupUrls(services)).toEqual([]);
  });

  it.each([
    ["has a local match", "qfa1"],
    ["cannot be an identifier", "kookaburra ridge"],
  ])("does not ask when the submitted query %s", async (_description, text) => {
    const services = await openSearch();

    await submitQuery(text);

    expect(listLookupUrls(services)).toEqual([]);
  });

  it("can be started by hand when a callsign matches only in part", async () => {
    const services = await openSearch();
    await typeQuery("qfa1");

    await pressControl(/^Search worldwide for QFA1,/);
    await advanceTime(LOOKUP_DURATION_MS);

    expect(listLookupUrls(services)).toEqual(["https://opendata.adsb.fi/api/v2/callsign/QFA1"]);
  });

  it("shows progress while the network has not answered", async () => {
    const services = await openSearch();
    services.httpClient.setResponse("/v2/callsign/", () => new Promise(() => undefined));

    await submitQuery("baw15");

    expect(screen.getByLabelText(/^Search worldwide for BAW15/)).toBeBusy();
  });

  it("says when the network tracks no such aircraft", async () => {
    await openSearch();

    await submitQuery("baw15");

    expect(screen.getByText(/^Not being tracked right now/)).toBeOnTheScreen();
  });

  it("gives the reason for a failure", async () => {
    const services = await openSearch();
    services.httpClient.setResponse("/v2/callsign/", "<html></html>");

    await submitQuery("baw15");

    expect(screen.getByText("The answer couldn't be read. Tap to try again.")).toBeOnTheScreen();
  });

  it("does not list a late answer under another query", async () => {
    const services = await openSearch();
    let answer;
    services.httpClient.setResponse(
      "/v2/callsign/",
      () => new Promise((resolve) => (answer = resolve)),
    );
    await submitQuery("baw15");
    await typeQuery("dlh400");

    answer(createAircraftBody([BAW15]));
    await advanceTime(100);

    expect(screen.queryByText("BAW15")).toBeNull();
  });
});

describe("emergencies worldwide", () => {
  async function listEmergencies(response) {
    const services = await openSearch();
    if (response) services.httpClient.setResponse("/v2/sqk/7600", response);
    await pressControl(/^Emergencies worldwide/);
    await advanceTime(LOOKUP_DURATION_MS);
    return services;
  }

  const createRadioFailureBody = () => createAircraftBody([{ ...BAW15, squawk: "7600" }]);

  it("requests nothing until asked", async () => {
    const services = await openSearch();

    await advanceTime(LOOKUP_DURATION_MS);

    expect(listLookupUrls(services)).toEqual([]);
  });

  it("lists and flags an aircraft with its code", async () => {
    await listEmergencies(createRadioFailureBody);

    expect(
      screen.getByLabelText(/^BAW15, emergency, Squawk 7600 · Radio failure/),
    ).toBeOnTheScreen();
  });

  it("does not announce a listed aircraft", async () => {
    const services = await listEmergencies(createRadioFailureBody);

    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  it("says when there are none", async () => {
    await listEmergencies();

    expect(screen.getByText(/^None reported/)).toBeOnTheScreen();
  });

  it("does not report none when one of the requests fails", async () => {
    await listEmergencies(503);

    expect(screen.getByText(/\(503\)\. Tap to try again\.$/)).toBeOnTheScreen();
  });

  it("is disabled with a reason while offline", async () => {
    const services = await openSearch();

    act(() => services.network.setOnline(false));

    expect(screen.getByLabelText(/^Emergencies worldwide, Needs a connection/)).toBeDisabled();
  });
});
