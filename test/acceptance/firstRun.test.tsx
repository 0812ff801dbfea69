import { screen } from "@testing-library/react-native";

import { createTestServices } from "../support/createTestServices";
import { installFakeClock, pressControl, relaunchApp, renderApp } from "../support/renderApp";

installFakeClock();

async function renderFreshInstall() {
  const services = createTestServices({ scenarioId: "first-run", settings: null });
  await renderApp(services);
  return services;
}

async function refuseEverything() {
  await pressControl("I understand");
  await pressControl("Not now");
  await pressControl("Not now");
}

it("starts with the disclaimer and the region's emergency number", async () => {
  await renderFreshInstall();

  expect(screen.getByText(/In an emergency, call 000/)).toBeOnTheScreen();
});

it("contacts no provider before the first run is complete", async () => {
  const services = await renderFreshInstall();

  expect(services.httpClient.requests).toEqual([]);
});

it("asks the system for location from the main button", async () => {
  const services = await renderFreshInstall();
  await pressControl("I understand");

  await pressControl("Turn on location");

  expect(services.location.permissions.foreground).toBe("granted");
});

it("leaves location undetermined when it is postponed", async () => {
  const services = await renderFreshInstall();

  await refuseEverything();

  expect(services.location.permissions.foreground).toBe("undetermined");
});

it("reaches a map that offers location when everything is refused", async () => {
  await renderFreshInstall();

  await refuseEverything();

  expect(screen.getByLabelText(/^Location: Turn on location/)).toBeOnTheScreen();
});

it("returns to the previous step with Back", async () => {
  await renderFreshInstall();
  await pressControl("I understand");

  await pressControl("Back");

  expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen();
});

it("opens on the map at the next launch", async () => {
  const services = await renderFreshInstall();
  await refuseEverything();

  await relaunchApp(services);

  expect(screen.getByLabelText("Map tab")).toBeSelected();
});
