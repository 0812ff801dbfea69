import { screen } from "@testing-library/react-native";

import { createTestServices } from "../support/createTestServices";
import { installFakeClock, openTab, renderApp } from "../support/renderApp";

installFakeClock();

it("opens on the Map tab after the first run", async () => {
  await renderApp(createTestServices());

  expect(screen.getByLabelText("Map tab")).toBeSelected();
});

it.each(["Overhead", "Incidents", "Space", "Settings"])("opens the %s tab", async (tabName) => {
  await renderApp(createTestServices());

  await openTab(tabName);

  expect(screen.getByLabelText(`${tabName} tab`)).toBeSelected();
});
