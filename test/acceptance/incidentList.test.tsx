import { act, screen } from "@testing-library/react-native";

import { FeedError } from "../../src/feeds/FeedError";
import { MINUTE_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { createIncident } from "../support/factories";
import { createFeedResult, getPointFromUser, stubIncidentFeed } from "../support/incidents";
import { moveCamera } from "../support/mapControls";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  skipTime,
} from "../support/renderApp";

installFakeClock();

const ALL_CLEAR = "No incidents reported";
const SERVER_ERROR = new FeedError("http-status", "Status 503", 503);

let services;
let fetchFires;

function setFires(...overridesList) {
  const fires = overridesList.map(({ distanceKm = 5, ...overrides }, index) =>
    createIncident({ id: `nsw-rfs:${index}`, ...getPointFromUser(distanceKm), ...overrides }),
  );
  fetchFires.mockResolvedValue(createFeedResult(fires));
}

function setUpServices(settings) {
  services = createTestServices({ settings });
  fetchFires = stubIncidentFeed(services, "nsw-rfs");
}

async function openIncidents(options) {
  await renderApp(services, options);
  await openTab("Incidents");
}

function listCardTitles() {
  return screen
    .queryAllByLabelText(/ of you, /)
    .map((card) => card.props.accessibilityLabel.split(", ")[1]);
}

beforeEach(() => setUpServices());

describe("cards", () => {
  it("shows the level, title, status, distance, agency and age", async () => {
    setFires({});

    await openIncidents();

    expect(
      screen.getByLabelText(
        "Advice, Grass fire, Being controlled, 5.0 km north of you, NSW RFS · just now",
      ),
    ).toBeOnTheScreen();
  });

  it("lists serious incidents first, then the nearest, then those beyond 25 km", async () => {
    setFires(
      { title: "Far emergency", severity: "emergency", distanceKm: 60 },
      { title: "Near advice", distanceKm: 2 },
      { title: "Watch", severity: "watch", distanceKm: 20 },
      { title: "Out of range", distanceKm: 101 },
    );

    await openIncidents();

    expect(listCardTitles()).toEqual(["Watch", "Near advice", "Far emergency"]);
  });

  it("filters by category", async () => {
    setFires({ title: "Grass fire" }, { title: "Creek rising", category: "flood" });
    await openIncidents();

    await pressControl("Flood");

    expect(listCardTitles()).toEqual(["Creek rising"]);
  });

  it("limits In view to the area of the map", async () => {
    setFires({ title: "In view", distanceKm: 1 }, { title: "Elsewhere", distanceKm: 400 });
    await renderApp(services);
    await moveCamera({ center: getPointFromUser(0), zoom: 10 });
    await openTab("Incidents");

    await pressControl("In view");

    expect(listCardTitles()).toEqual(["In view"]);
  });

  it("renders only the first cards of 3,000", async () => {
    setFires(...Array.from({ length: 3_000 }, () => ({ distanceKm: 500 })));
    await openIncidents();

    await pressControl("Worldwide");

    expect(screen.getByText("3,000 incidents worldwide")).toBeOnTheScreen();
    expect(listCardTitles().length).toBeLessThan(30);
  });

  it("shows cached incidents after an offline relaunch, with a notice", async () => {
    setFires({});
    await renderApp(services);
    act(() => services.network.setOnline(false));

    await relaunchApp(services);
    await openTab("Incidents");

    expect(listCardTitles()).toEqual(["Grass fire"]);
    expect(screen.getByText(/^You're offline\./)).toBeOnTheScreen();
  });
});

describe("an empty list", () => {
  it("reports no incidents when every covering feed is current", async () => {
    await openIncidents();

    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });

  it("shows a skeleton until the local feed has answered", async () => {
    fetchFires.mockReturnValue(new Promise(() => undefined));

    await openIncidents();

    expect(screen.getByLabelText("Loading incidents")).toBeOnTheScreen();
    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  });

  it("names a feed whose last poll failed", async () => {
    await openIncidents();
    fetchFires.mockRejectedValue(SERVER_ERROR);

    await skipTime(5 * MINUTE_MS);

    expect(screen.getByText("Couldn't check NSW RFS")).toBeOnTheScreen();
    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  });

  it.each([
    ["a partial failure", { partialErrors: [SERVER_ERROR] }],
    ["a warning without a position", { unresolvedIds: ["nsw-rfs:9"] }],
  ])("names a feed with %s", async (_name, overrides) => {
    fetchFires.mockResolvedValue(createFeedResult([], overrides));

    await openIncidents();

    expect(screen.getByText("Only part of NSW RFS loaded")).toBeOnTheScreen();
  });

  it("loads the incidents on Try again", async () => {
    fetchFires.mockRejectedValue(SERVER_ERROR);
    await openIncidents();
    await skipTime(MINUTE_MS);
    setFires({});

    await pressControl("Try again");

    expect(listCardTitles()).toEqual(["Grass fire"]);
  });

  it("offers to switch a hidden feed on", async () => {
    setUpServices({ layers: { "nsw-rfs": false } });
    setFires({});
    await openIncidents();
    expect(screen.getByText("NSW RFS is switched off")).toBeOnTheScreen();

    await pressControl("Switch on");

    expect(listCardTitles()).toEqual(["Grass fire"]);
  });

  it("says that it cannot check while offline", async () => {
    await openIncidents();

    act(() => services.network.setOnline(false));
    await advanceTime(0);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it("says that no local agency is covered in Paris", async () => {
    services.location.moveTo({ lat: 48.86, lon: 2.35 });

    await openIncidents();

    expect(screen.getByText("No local agency is covered here")).toBeOnTheScreen();
  });

  it("explains that Near me needs a location", async () => {
    services.location.permissions = { foreground: "denied", background: "denied" };

    await openIncidents();

    expect(screen.getByText("Location is off")).toBeOnTheScreen();
  });

  it("asks to zoom in when the globe shows regions that are not loaded", async () => {
    await renderApp(services);
    await moveCamera({ zoom: 1 });
    await openTab("Incidents");

    await pressControl("In view");

    expect(screen.getByText("Zoom in for local agencies")).toBeOnTheScreen();
  });

  it("explains that In view needs a map", async () => {
    await openIncidents({ mapboxToken: "" });

    await pressControl("In view");

    expect(screen.getByText("No map view")).toBeOnTheScreen();
  });
});

describe("the feed switches in Layers", () => {
  async function getSwitchHint(name) {
    await pressControl("Layers");
    return screen.getByRole("switch", { name }).props.accessibilityHint;
  }

  it("shows a feed's count", async () => {
    setFires({}, {});
    await renderApp(services);

    expect(await getSwitchHint("NSW RFS")).toBe("2 incidents, checked just now");
  });

  it("shows a feed as failing, with the reason, after three failures", async () => {
    fetchFires.mockRejectedValue(SERVER_ERROR);
    await renderApp(services);

    await skipTime(5 * MINUTE_MS);
    await skipTime(5 * MINUTE_MS);

    expect(await getSwitchHint("NSW RFS")).toBe(
      "Failing: The service reported an error (503)\nNo data yet",
    );
  });

  it("shows a feed as stale after an hour without data", async () => {
    await renderApp(services);
    act(() => services.network.setOnline(false));

    await skipTime(61 * MINUTE_MS);

    expect(await getSwitchHint("NSW RFS")).toBe("Stale · 0 incidents, checked 1 h ago");
  });

  it("shows a distant region as outside the view", async () => {
    await renderApp(services);

    expect(await getSwitchHint("GeoNet")).toBe("Outside your view");
  });
});
