import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "../support/createTestServices";
import { createNearbyRecord } from "../support/nearbyAircraft";
import { createOmmRecord, setElements } from "../support/orbits";
import { advanceTime, installFakeClock, pressControl } from "../support/renderApp";
import { createLoadedServices, openSearch, typeQuery } from "../support/searchFlows";

installFakeClock();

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

  it('finds HST from "hubble"', async () => {
    const services = createLoadedServices();
    setElements(services, "visual", [createOmmRecord({ noradId: 20580, name: "HST" })]);
    await openSearch(services);

    await typeQuery("hubble");

    expect(screen.getByLabelText("HST, Hubble Space Telescope, NORAD 20580")).toBeOnTheScreen();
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
