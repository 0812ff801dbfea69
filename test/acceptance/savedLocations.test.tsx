import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { createVicEmvBody } from "../../dev/fakes/incidents/vicEmv";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import {
  openAlertsScreen,
  publishAndPoll,
  renderWithBaseline,
  waitForCheck,
} from "../support/alertFlows";
import { getPointNorth, HOME } from "../support/alerts";
import { longPressMap } from "../support/mapControls";
import { installFakeClock, pressControl, relaunchApp } from "../support/renderApp";

installFakeClock();

const HOME_ROW_LABEL = "Home, 37.81° S, 144.96° E";

async function saveName(name) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressControl("Save");
}

async function openHomeEditor() {
  const services = await renderWithBaseline({ savedLocations: [HOME] });
  await openAlertsScreen();
  await pressControl(HOME_ROW_LABEL);
  return services;
}

it("alerts for a location saved by a long press, with location refused", async () => {
  const services = await renderWithBaseline({}, ({ location }) => {
    location.permissions = { foreground: "denied", background: "denied" };
  });
  await longPressMap(HOME);
  await saveName("Mum's house");
  await waitForCheck();

  const warning = { id: 1, level: "Watch and Act", ...getPointNorth(8, HOME) };
  await publishAndPoll(services, VIC_EMV_URL, createVicEmvBody([warning]));

  expect(services.notifier.notifications).toMatchObject([
    { body: "Watch and Act · 8.0 km north of Mum's house · VicEmergency" },
  ]);
});

it("keeps the saved current position across a relaunch", async () => {
  const services = await renderWithBaseline();
  await openAlertsScreen();
  await pressControl("Save where I am now");
  await saveName("  The   flat ");

  await relaunchApp(services);
  await openAlertsScreen();

  expect(screen.getByLabelText("The flat, 33.89° S, 151.15° E")).toBeOnTheScreen();
});

it.each([
  ["   ", "Enter a name, such as Home."],
  ["HOME", "You already have a location called Home."],
  ["x".repeat(31), "Use 30 characters or fewer."],
])("refuses the name %j", async (name, error) => {
  await renderWithBaseline({ savedLocations: [HOME] });
  await longPressMap(getPointNorth(5));

  await saveName(name);

  expect(screen.getByText(error)).toBeOnTheScreen();
});

it("refuses a sixth location", async () => {
  const savedLocations = ["A", "B", "C", "D", "E"].map((name) => ({ ...HOME, id: name, name }));
  await renderWithBaseline({ savedLocations });

  await longPressMap(getPointNorth(5));

  expect(screen.getByText(/^You can save up to 5 locations/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).toBeNull();
});

it("keeps a typed name when the user declines to discard it", async () => {
  await renderWithBaseline();
  await longPressMap(HOME);
  fireEvent.changeText(screen.getByLabelText("Name"), "Farm");

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await pressControl("Keep");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Farm");
});

it("renames a location", async () => {
  await openHomeEditor();

  await saveName("Farm");

  expect(screen.getByLabelText("Farm, 37.81° S, 144.96° E")).toBeOnTheScreen();
});

it("deletes a location after confirmation", async () => {
  await openHomeEditor();

  await pressControl("Delete location");
  await pressControl("Delete");

  expect(screen.getByText("Saved locations · 0 of 5")).toBeOnTheScreen();
});

it("keeps a location when the deletion is declined", async () => {
  await openHomeEditor();

  await pressControl("Delete location");
  await pressControl("Keep");
  await pressControl("Cancel");

  expect(screen.getByLabelText(HOME_ROW_LABEL)).toBeOnTheScreen();
});
