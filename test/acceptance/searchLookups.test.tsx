import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAircraftBody, createAircraftRecord } from "../../dev/fakes/aircraft/aircraftBody";
import { advanceTime, installFakeClock, pressControl } from "../support/renderApp";
import { openSearch, typeQuery } from "../support/searchFlows";

installFakeClock();

const LONDON = { lat: 51.47, lon: -0.45 };
const BAW15 = createAircraftRecord({ hex: "406b21", flight: "BAW15", r: "G-ZBKA", ...LONDON });
// Longer than the paced requests of any lookup, and shorter than the poll interval.
const LOOKUP_DURATION_MS = 5_000;

async function submitQuery(text) {
  await typeQuery(text);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
  await advanceTime(LOOKUP_DURATION_MS);
}

function listLookupUrls({ httpClient }) {
  return httpClient.listRequestedUrls("adsb.fi/api/v2");
}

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
