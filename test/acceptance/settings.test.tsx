import { screen } from "@testing-library/react-native";

import { INCIDENT_FEEDS } from "../../src/feeds/incidents/registry";
import { createTestServices } from "../support/createTestServices";
import {
  installFakeClock,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

installFakeClock();

it("defaults to imperial units in the United States", async () => {
  await renderApp({ ...createTestServices(), appInfo: { version: "1.0.0", regionCode: "US" } });

  await openTab("Settings");

  expect(screen.getByLabelText("Imperial")).toBeChecked();
});

it("keeps the chosen units after a relaunch", async () => {
  const services = createTestServices();
  await renderApp(services);
  await openTab("Settings");
  await pressControl("Imperial");

  await relaunchApp(services);
  await openTab("Settings");

  expect(screen.getByLabelText("Imperial")).toBeChecked();
});

it("keeps the chosen map style after a relaunch", async () => {
  const services = createTestServices();
  await renderApp(services);
  await pressControl("Layers");
  await pressControl("Satellite");

  await relaunchApp(services);
  await pressControl("Layers");

  expect(screen.getByLabelText("Satellite")).toBeChecked();
});

it("tells the user when a change could not be saved", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const services = createTestServices();
  await renderApp(services);
  await openTab("Settings");
  services.storage.isFull = true;

  await pressControl("Spoken announcements");

  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
});

it("credits every agency in About", async () => {
  await renderApp(createTestServices());
  await openTab("Settings");

  await pressControl(/^About/);

  const missingFeeds = Object.values(INCIDENT_FEEDS).filter(
    ({ attribution }) => screen.queryAllByText(attribution).length === 0,
  );
  expect(missingFeeds).toEqual([]);
});
