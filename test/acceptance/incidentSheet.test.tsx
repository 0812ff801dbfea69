import { act, screen } from "@testing-library/react-native";

import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { MINUTE_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { createIncident, TEST_START_AT } from "../support/factories";
import { createFeedResult, getPointFromUser, stubIncidentFeed } from "../support/incidents";
import { getMapCamera, pressMarker } from "../support/mapControls";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
  skipTime,
} from "../support/renderApp";

installFakeClock();

const FIRE = { id: 1, title: "Kestrel Ridge", lat: -33.8, lon: 151.15287, time: TEST_START_AT };

let services;

function setFires(...fires) {
  services.httpClient.setResponse(NSW_RFS_URL, createNswRfsBody(fires));
}

async function openSheet(cardLabel = /^Advice, /) {
  await renderApp(services);
  await openTab("Incidents");
  await pressControl(cardLabel);
}

beforeEach(() => {
  services = createTestServices();
  setFires(FIRE);
});

describe("Directions", () => {
  it("check 8: shows the route distance and time, then hands off to the maps app", async () => {
    await openSheet();

    await pressControl("Directions");

    expect(screen.getByLabelText("Distance: 12 km")).toBeOnTheScreen();
    expect(screen.getByLabelText("Drive time: 15 min")).toBeOnTheScreen();
    expect(screen.getByText(/^Straight-line estimate/)).toBeOnTheScreen();
    expect(services.routing.openedDestinations).toEqual([]);

    await pressControl("Open in Maps");

    expect(services.routing.openedDestinations).toEqual([{ lat: -33.8, lon: 151.15287 }]);
  });

  it("cautions against driving towards a serious incident", async () => {
    setFires({ ...FIRE, level: "Watch and Act" });
    await openSheet(/^Watch and Act, /);

    await pressControl("Directions");

    expect(screen.getByText(/not an evacuation route/)).toBeOnTheScreen();
  });

  it("explains the missing estimate without a location", async () => {
    services.location.permissions = { foreground: "denied", background: "denied" };
    stubIncidentFeed(services, "eonet", [createIncident({ id: "eonet:1" })]);
    await renderApp(services);
    await openTab("Incidents");
    await pressControl("Worldwide");
    await pressControl(/^Advice, /);

    await pressControl("Directions");

    expect(screen.getByText(/needs your location to estimate/)).toBeOnTheScreen();
  });
});

describe("content", () => {
  it("opens from the incident's marker", async () => {
    await renderApp(services);

    await pressMarker({ category: "fire" });

    expect(screen.getByRole("heading", { name: /Kestrel Ridge/ })).toBeOnTheScreen();
  });

  it("shows every field of the incident", async () => {
    const fire = createIncident({
      ...getPointFromUser(3, 315),
      description: "Smoke is visible.\n\nClose your windows.",
      extra: { Size: "64 ha" },
      startedAt: TEST_START_AT - 180 * MINUTE_MS,
      updatedAt: TEST_START_AT - 12 * MINUTE_MS,
    });
    stubIncidentFeed(services, "nsw-rfs", [fire]);

    await openSheet();

    expect(screen.getByRole("heading", { name: "Grass fire" })).toBeOnTheScreen();
    for (const text of ["3.0 km north-west of you", "Smoke is visible.", "Close your windows."]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    for (const label of [
      "Status: Being controlled",
      "Started: 3 h ago",
      "Updated: 12 min ago",
      "Agency: NSW Rural Fire Service",
      "Category: Fire",
      "Level: Advice",
      "Size: 64 ha",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("shows an emergency's status above the title as well as in its tile", async () => {
    setFires({ ...FIRE, level: "Emergency Warning", status: "Out of control" });

    await openSheet(/^Emergency Warning, /);

    expect(screen.getAllByText("Out of control")).toHaveLength(2);
  });

  it("omits the tile of a start time that the agency does not publish", async () => {
    await openSheet();

    expect(screen.queryByLabelText(/^Started: /)).toBeNull();
  });

  it("shows a dash for a start time that the agency does not publish", async () => {
    await openSheet();

    expect(screen.getByLabelText("Start time: —")).toBeOnTheScreen();
  });

  it("shows the agency's attribution and the emergency number", async () => {
    await openSheet();

    expect(screen.getByText(/© State of New South Wales/)).toBeOnTheScreen();
    expect(screen.getByText(/In an emergency, call 000/)).toBeOnTheScreen();
  });

  it("keeps the last details, marked as no longer listed, when the feed removes it", async () => {
    await openSheet();
    setFires();

    await skipTime(5 * MINUTE_MS);

    expect(screen.getByText("No longer listed")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: /Kestrel Ridge/ })).toBeOnTheScreen();
  });

  it("follows a re-issue under a new id", async () => {
    const fetch = stubIncidentFeed(services, "nsw-rfs", [createIncident()]);
    await openSheet();
    const reissue = { id: "nsw-rfs:2", notificationKey: "nsw-rfs:1", status: "Leave now" };
    fetch.mockResolvedValue(createFeedResult([createIncident(reissue)]));

    await skipTime(5 * MINUTE_MS);

    expect(screen.getByLabelText("Status: Leave now")).toBeOnTheScreen();
  });

  it("says how old the details are when the feed fails", async () => {
    await openSheet();
    services.httpClient.setResponse(NSW_RFS_URL, 503);

    await skipTime(125 * MINUTE_MS);

    expect(
      screen.getByText("This may be out of date. NSW RFS was last checked 2 h ago."),
    ).toBeOnTheScreen();
  });
});

describe("actions", () => {
  it("opens the official page", async () => {
    await openSheet();

    await pressControl("Official page");

    expect(services.links.openWebPage).toHaveBeenCalledWith(
      "https://www.rfs.nsw.gov.au/fire-information/fires-near-me",
    );
  });

  it("opens Street View at the incident", async () => {
    await openSheet();

    await pressControl("Street view");

    expect(services.links.openExternalApp).toHaveBeenCalledWith(
      "https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=-33.80000%2C151.15287",
    );
  });

  it("tilts the camera for the 3D view", async () => {
    await openSheet();

    await pressControl("3D view");

    expect(getMapCamera()).toMatchObject({ pitchDeg: 65, zoom: 13 });
  });

  it("levels the camera when the sheet closes during the 3D view", async () => {
    await openSheet();
    await pressControl("3D view");

    await pressControl("Close");

    expect(getMapCamera()).toMatchObject({ pitchDeg: 0 });
  });

  it("disables the actions offline and gives the reason", async () => {
    await openSheet();

    act(() => services.network.setOnline(false));
    await advanceTime(0);

    for (const label of ["Official page", "Directions", "3D view", "Street view"]) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    expect(
      screen.getByText(/You're offline, so the buttons below are unavailable/),
    ).toBeOnTheScreen();
  });
});
