import { screen } from "@testing-library/react-native";

import { openAlertsScreen, waitForCheck } from "../support/alertFlows";
import { createTestServices } from "../support/createTestServices";
import { installFakeClock, pressControl, renderApp } from "../support/renderApp";

installFakeClock();

async function renderAlertsStep({
  locationButton = "Turn on location",
  promptAnswer = "granted",
} = {}) {
  const services = createTestServices({ scenarioId: "first-run", settings: null });
  Object.assign(services.notifier, { permission: "undetermined", promptAnswer });
  await renderApp(services);
  await pressControl("I understand");
  await pressControl(locationButton);
  return services;
}

async function expectAlertsScreenText(text) {
  await waitForCheck();
  await openAlertsScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
}

it("turns alerts on when both permissions are granted", async () => {
  await renderAlertsStep();

  await pressControl("Turn on alerts");
  await pressControl("Allow all the time");

  await expectAlertsScreenText("Alerts are on");
});

it("keeps alerts on when background location is postponed", async () => {
  await renderAlertsStep();

  await pressControl("Turn on alerts");
  await pressControl("Not now");

  await expectAlertsScreenText("Alerts won't follow you");
});

it("does not ask for background location without location", async () => {
  await renderAlertsStep({ locationButton: "Not now" });

  await pressControl("Turn on alerts");

  await expectAlertsScreenText("No location to watch");
});

it("leaves alerts off when the system prompt is refused", async () => {
  await renderAlertsStep({ promptAnswer: "denied" });

  await pressControl("Turn on alerts");

  await expectAlertsScreenText("Alerts are off");
});

it("opens no system prompt when the step is postponed", async () => {
  const { notifier } = await renderAlertsStep();

  await pressControl("Not now");

  expect(notifier.permission).toBe("undetermined");
});
