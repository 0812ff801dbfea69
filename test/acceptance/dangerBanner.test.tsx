import { screen } from "@testing-library/react-native";

import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { MINUTE_MS } from "../../src/models/time";
import { createBandRing } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";
import { getPointFromUser } from "../support/incidents";
import { installFakeClock, pressControl, renderApp, skipTime } from "../support/renderApp";

installFakeClock();

const WATCH = { id: 1, title: "Kestrel Ridge", level: "Watch and Act", ...getPointFromUser(5) };
const EMERGENCY = { id: 2, level: "Emergency Warning", ...getPointFromUser(20) };

let services;

function setFires(...fires) {
  services.httpClient.setResponse(NSW_RFS_URL, createNswRfsBody(fires));
}

async function pollFires(...fires) {
  setFires(...fires);
  await skipTime(5 * MINUTE_MS);
}

function getBannerTitle() {
  return screen.queryByLabelText(/^Dismiss /)?.props.accessibilityLabel.replace("Dismiss ", "");
}

beforeEach(() => {
  services = createTestServices();
  setFires(WATCH);
});

it("shows the most severe incident within 25 km", async () => {
  setFires(WATCH, EMERGENCY);

  await renderApp(services);

  expect(getBannerTitle()).toBe("Emergency Warning · 20 km N");
});

it("shows nothing for a nearby advice or an emergency 26 km away", async () => {
  setFires({ ...WATCH, level: "Advice" }, { ...EMERGENCY, ...getPointFromUser(26) });

  await renderApp(services);

  expect(getBannerTitle()).toBeUndefined();
});

it("opens the incident of a hidden feed", async () => {
  services = createTestServices({ settings: { layers: { "nsw-rfs": false } } });
  setFires(WATCH);
  await renderApp(services);

  await pressControl(/^Watch and Act · 5\.0 km N\. /);

  expect(screen.getByRole("heading", { name: /Kestrel Ridge/ })).toBeOnTheScreen();
});

it("shows the next incident after a dismissal", async () => {
  setFires(WATCH, EMERGENCY);
  await renderApp(services);

  await pressControl(/^Dismiss /);

  expect(getBannerTitle()).toBe("Watch and Act · 5.0 km N");
});

describe("a dismissed banner", () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressControl(/^Dismiss /);
  });

  it("stays dismissed through an update at the same level", async () => {
    await pollFires({ ...WATCH, sizeHa: 900 });

    expect(getBannerTitle()).toBeUndefined();
  });

  it("returns when the level rises", async () => {
    await pollFires({ ...WATCH, level: "Emergency Warning" });

    expect(getBannerTitle()).toBe("Emergency Warning · 5.0 km N");
  });

  it("returns when the area grows to contain the user", async () => {
    await pollFires({ ...WATCH, ring: createBandRing(-1, 6) });

    expect(getBannerTitle()).toBe("Watch and Act · You are inside");
  });
});
