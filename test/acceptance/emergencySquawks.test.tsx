import { screen } from "@testing-library/react-native";

import { setAircraftFeed } from "../support/aircraftFeed";
import { createTestServices } from "../support/createTestServices";
import { listMapAircraft, pressMarker } from "../support/mapControls";
import { advanceTime, installFakeClock, pressControl, renderApp } from "../support/renderApp";

installFakeClock();

const BANNER_TITLE = "QFA12 is squawking 7700";

async function renderWithSquawk(squawk, settings = {}) {
  const services = createTestServices({ settings });
  setAircraftFeed(services, [{ squawk }]);
  await renderApp(services);
  return services;
}

async function pollSquawks(services, squawks) {
  for (const squawk of squawks) {
    setAircraftFeed(services, [{ squawk }]);
    await advanceTime(10_000);
  }
}

it("check 3: shows one banner for squawk 7700 through two polls", async () => {
  const services = await renderWithSquawk("3021");

  await pollSquawks(services, ["7700", "7700"]);

  expect(screen.getAllByText(BANNER_TITLE)).toHaveLength(1);
});

it("check 3: does not repeat a dismissed banner on the next poll", async () => {
  const services = await renderWithSquawk("7700");
  await pressControl(`Dismiss ${BANNER_TITLE}`);

  await pollSquawks(services, ["7700"]);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it("check 3: speaks and vibrates once through two polls", async () => {
  const services = await renderWithSquawk("7700");

  await pollSquawks(services, ["7700"]);

  expect(services.speech.speak.mock.calls).toEqual([
    ["QFA12 is squawking 7700. General emergency code, unconfirmed"],
  ]);
  expect(services.haptics.play.mock.calls).toEqual([["warning"]]);
});

it("check 3: shows the emergency badge in the aircraft's sheet", async () => {
  await renderWithSquawk("7700");

  await pressMarker({ hex: "7c6b2d", isEmergency: true });

  expect(screen.getByText("Emergency")).toBeOnTheScreen();
});

it("opens the aircraft's sheet from the banner", async () => {
  await renderWithSquawk("7700");

  await pressControl(/^QFA12 is squawking 7700/);

  expect(screen.getByLabelText("Photos of this aircraft")).toBeOnTheScreen();
});

it("shows the banner without speech when spoken announcements are off", async () => {
  const services = await renderWithSquawk("7700", { spokenAnnouncementsOn: false });

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(services.speech.speak).not.toHaveBeenCalled();
});

it("announces the same aircraft again for another emergency code", async () => {
  const services = await renderWithSquawk("7600");

  await pollSquawks(services, ["7700"]);

  expect(services.speech.speak).toHaveBeenCalledTimes(2);
});

it("shows a second aircraft's banner after the first is dismissed", async () => {
  const services = createTestServices();
  setAircraftFeed(services, [
    { squawk: "7700" },
    { hex: "7c0002", flight: "JST7", squawk: "7600" },
  ]);
  await renderApp(services);

  await pressControl(`Dismiss ${BANNER_TITLE}`);

  expect(screen.getByText("JST7 is squawking 7600")).toBeOnTheScreen();
});

it("edge case 5: announces a squawk that alternates with 7500 once, as unconfirmed", async () => {
  const services = await renderWithSquawk("7100");

  await pollSquawks(services, ["7500", "7100", "7500"]);

  expect(services.speech.speak.mock.calls).toEqual([
    ["QFA12 is squawking 7500. Unlawful interference code, unconfirmed"],
  ]);
});

it("edge case 5: clears the flag and the banner with the code", async () => {
  const services = await renderWithSquawk("7500");

  await pollSquawks(services, ["7100"]);

  expect(listMapAircraft()[0].isEmergency).toBeUndefined();
  expect(screen.queryByText(/is squawking/)).toBeNull();
});
