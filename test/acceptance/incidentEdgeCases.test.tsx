import { screen } from "@testing-library/react-native";

import { createGeonetQuakesBody } from "../../dev/fakes/incidents/geonet";
import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createNwsBody, createNwsZoneBody } from "../../dev/fakes/incidents/nws";
import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { createVicEmvBody } from "../../dev/fakes/incidents/vicEmv";
import { GEONET_QUAKES_URL } from "../../src/feeds/incidents/geonetSource";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { NWS_URL } from "../../src/feeds/incidents/nws/nwsSource";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { getDestination } from "../../src/lib/geo/sphere";
import { MINUTE_MS } from "../../src/models/time";
import { createBandRing } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { createBoxRing, getPointFromUser } from "../support/incidents";
import { installFakeClock, openTab, pressControl, renderApp, skipTime } from "../support/renderApp";

installFakeClock();

const SALT_LAKE_CITY = { lat: 40.66, lon: -111.92 };
const WELLINGTON = { lat: -41.29, lon: 174.78 };
const ALBURY = { lat: -36.08, lon: 146.92 };

let services;

async function openIncidents(url, body) {
  services.httpClient.setResponse(url, body);
  await renderApp(services);
  await openTab("Incidents");
}

async function pollWith(url, body) {
  services.httpClient.setResponse(url, body);
  await skipTime(5 * MINUTE_MS);
}

function listCardLabels() {
  return screen
    .queryAllByLabelText(/ of you, |You are inside this area, /)
    .map((card) => card.props.accessibilityLabel);
}

beforeEach(() => {
  services = createTestServices();
});

describe("edge case 8: an update arrives with a new id", () => {
  const ALERT = { id: "A", event: "Wind Advisory", vtec: "NEW.KSLC.WI.Y.0001" };
  const UPDATE = {
    ...ALERT,
    id: "B",
    vtec: "CON.KSLC.WI.Y.0001",
    messageType: "Update",
    references: ["A"],
  };

  beforeEach(async () => {
    services.location.moveTo(SALT_LAKE_CITY);
    await openIncidents(NWS_URL, createNwsBody([ALERT]));
  });

  it("lists the alert and its update as one incident", async () => {
    await pollWith(NWS_URL, createNwsBody([ALERT, UPDATE]));

    expect(listCardLabels()).toEqual([expect.stringContaining("Wind Advisory")]);
  });

  it("removes the incident on a cancellation", async () => {
    const cancellation = { ...UPDATE, vtec: "CAN.KSLC.WI.Y.0001", messageType: "Cancel" };

    await pollWith(NWS_URL, createNwsBody([cancellation]));

    expect(screen.getByText("No incidents reported")).toBeOnTheScreen();
  });
});

describe("edge case 9: one event, several ids", () => {
  it("keeps the sheet of an earthquake open when its id changes", async () => {
    const quake = { id: "us1", ...getPointFromUser(12), time: TEST_START_AT };
    await openIncidents(USGS_URL, createUsgsBody([quake]));
    await pressControl(/^Magnitude 3\.1, /);

    const revisedQuake = { ...quake, id: "ci2", ids: ["us1", "ci2"], magnitude: 3.4 };
    await pollWith(USGS_URL, createUsgsBody([revisedQuake]));

    expect(screen.getByLabelText("Magnitude: 3.4")).toBeOnTheScreen();
    expect(screen.queryByText("No longer listed")).toBeNull();
  });

  describe("an earthquake from USGS and GeoNet", () => {
    beforeEach(async () => {
      services.location.moveTo(WELLINGTON);
      const quake = { id: "q1", ...getDestination(WELLINGTON, 0, 12), time: TEST_START_AT };
      services.httpClient.setResponse(GEONET_QUAKES_URL, createGeonetQuakesBody([quake]));
      await openIncidents(USGS_URL, createUsgsBody([{ ...quake, time: TEST_START_AT - 4_000 }]));
    });

    it("is one card that names both", () => {
      expect(listCardLabels()).toEqual([expect.stringContaining("GeoNet and USGS")]);
    });

    it("has the attribution of both in its sheet", async () => {
      await pressControl(/GeoNet and USGS/);

      expect(screen.getByText(/GeoNet \(geonet\.org\.nz\)/)).toBeOnTheScreen();
      expect(screen.getByText(/U\.S\. Geological Survey/)).toBeOnTheScreen();
    });
  });
});

describe("edge case 10: a warning without geometry", () => {
  const ZONE_PATH = "/zones/fire/UTZ901";
  const WARNING_BODY = createNwsBody([
    { id: "A", vtec: "NEW.KSLC.FW.W.0001", time: TEST_START_AT },
  ]);

  beforeEach(() => services.location.moveTo(SALT_LAKE_CITY));

  it.each([
    ["its zone contains the user", createNwsZoneBody(createBoxRing(-112, 40.6, -111.8, 40.7))],
    ["the zone request fails and its county contains the user", 500],
  ])("says that the user is inside when %s", async (_name, zoneResponse) => {
    services.httpClient.setResponse(ZONE_PATH, zoneResponse);

    await openIncidents(NWS_URL, WARNING_BODY);

    expect(listCardLabels()).toEqual([expect.stringContaining("You are inside this area")]);
  });

  it("measures to the zone when only its county contains the user", async () => {
    const zoneBody = createNwsZoneBody(createBoxRing(-112, 40.75, -111.8, 40.85));
    services.httpClient.setResponse(ZONE_PATH, zoneBody);

    await openIncidents(NWS_URL, WARNING_BODY);

    expect(listCardLabels()).toEqual([expect.stringContaining("10 km north of you")]);
  });
});

describe("edge case 11: a fire measured from its origin", () => {
  const FIRE = { id: 1, ...getPointFromUser(40) };

  it("shows 3 km for a point 40 km away with an edge 3 km away", async () => {
    await openIncidents(NSW_RFS_URL, createNswRfsBody([{ ...FIRE, ring: createBandRing(3, 45) }]));

    expect(listCardLabels()).toEqual([expect.stringContaining("3.0 km north of you")]);
  });

  it("counts a known fire as nearby when its edge moves from 30 km to 10 km", async () => {
    await openIncidents(NSW_RFS_URL, createNswRfsBody([{ ...FIRE, ring: createBandRing(30, 45) }]));

    await pollWith(NSW_RFS_URL, createNswRfsBody([{ ...FIRE, ring: createBandRing(10, 45) }]));

    expect(screen.getByText("1 incident within 25 km")).toBeOnTheScreen();
  });

  it("lists a Victorian fire 8 km from a user in Albury", async () => {
    services.location.moveTo(ALBURY);

    await openIncidents(
      VIC_EMV_URL,
      createVicEmvBody([{ id: 1, ...getDestination(ALBURY, 180, 8) }]),
    );

    expect(listCardLabels()).toEqual([
      expect.stringContaining("8.0 km south of you, VicEmergency"),
    ]);
  });

  it("shows the new level of a fire that rises from Advice to Emergency Warning", async () => {
    const fire = { id: 1, ...getPointFromUser(5) };
    await openIncidents(NSW_RFS_URL, createNswRfsBody([fire]));

    await pollWith(NSW_RFS_URL, createNswRfsBody([{ ...fire, level: "Emergency Warning" }]));

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Emergency Warning, /)]);
  });
});
