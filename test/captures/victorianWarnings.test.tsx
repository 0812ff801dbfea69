import { fireEvent, screen } from "@testing-library/react-native";

import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { getSeverityRank } from "../../src/models/incident";
import { readCapture } from "../support/captures";
import { createTestServices } from "../support/createTestServices";
import { listMapIncidents, moveCamera } from "../support/mapControls";
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressControl,
  renderApp,
} from "../support/renderApp";

installFakeClock(Date.parse("2026-01-09T10:35:00Z"));

const RUFFY = { lat: -36.98, lon: 145.51 };
const CARD_HEIGHT = 140;

/** Reports a viewport that fits `cardCount` cards, so that the virtualised list renders them. */
async function layOutList(cardCount) {
  const list = screen.UNSAFE_getAllByType("RCTScrollView").find(({ props }) => props.onRefresh);
  const height = cardCount * CARD_HEIGHT;
  fireEvent(list, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  fireEvent(list, "contentSizeChange", 390, height);
  await advanceTime(3_000);
}

beforeEach(async () => {
  const services = createTestServices();
  services.httpClient.setResponse(VIC_EMV_URL, readCapture("vic-emv/events-2026-01-09T1034Z.json"));
  services.location.moveTo(RUFFY);
  await renderApp(services);
});

it("lists all 23 Emergency Warnings of 2026-01-09T1034Z", async () => {
  await openTab("Incidents");
  await pressControl("Worldwide");

  await layOutList(30);

  expect(screen.getAllByLabelText(/^Emergency Warning, /)).toHaveLength(23);
});

it("draws each of the 23 Emergency Warnings as its own marker in a view of the state", async () => {
  await moveCamera({ center: { lat: -37, lon: 145 }, zoom: 4.5 });

  const markers = listMapIncidents().filter(({ rank }) => rank === getSeverityRank("emergency"));

  expect(markers.filter(({ count }) => count === undefined)).toHaveLength(23);
});

it("tells a resident of Ruffy that they are inside an Emergency Warning", () => {
  expect(screen.getByText("Emergency Warning · You are inside")).toBeOnTheScreen();
});
