import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { AccessibilityInfo, NativeModules } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SIMULATED_USER } from "../../dev/scenarios";
import { createTestServices } from "../support/createTestServices";
import { longPressMap } from "../support/mapControls";
import { advanceTime, installFakeClock, pressControl, renderApp } from "../support/renderApp";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

installFakeClock();

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "searchbox", "switch", "tab"];

const INCIDENT_SHEET = [/^Nearest incident: /];
const ALERTS_SCREEN = ["Settings tab", /^Alerts, /];

/** The labels of the controls that lead from the map to each screen. */
const PATHS = {
  Map: [],
  "Layers sheet": ["Layers"],
  "aircraft sheet": [/^Closest aircraft: /],
  "incident sheet": INCIDENT_SHEET,
  "Directions dialog": [...INCIDENT_SHEET, "Directions"],
  "spacecraft sheet": ["Space tab", "On globe"],
  Overhead: ["Overhead tab"],
  Incidents: ["Incidents tab"],
  Space: ["Space tab"],
  Search: ["Search"],
  Settings: ["Settings tab"],
  Alerts: ALERTS_SCREEN,
  About: ["Settings tab", /^About, /],
};

function isControl({ type, props }) {
  return typeof type === "string" && (type === "TextInput" || props.onClick !== undefined);
}

function hasRoleAndLabel({ type, props }) {
  const hasRole =
    type === "TextInput" || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props.accessibilityLabel?.trim());
}

function expectLabelledControls() {
  const controls = screen.root
    .findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control));
  const faults = controls
    .filter((control) => !hasRoleAndLabel(control))
    .map(({ props }) => ({ role: props.role, label: props.accessibilityLabel }));

  expect(controls).not.toHaveLength(0);
  expect(faults).toEqual([]);
}

async function renderScenario(scenarioId = "default") {
  await renderApp(createTestServices({ scenarioId, settings: { alertsOn: true } }));
  await advanceTime(2_000);
}

async function followPath(labels) {
  for (const label of labels) await pressControl(label);
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

describe("every control has a role and a label", () => {
  it.each(Object.entries(PATHS))("on the %s", async (_, labels) => {
    await renderScenario();

    await followPath(labels);

    expectLabelledControls();
  });

  it.each(["Map", "Overhead", "Incidents", "Space", "Alerts"])(
    "on the %s without a location",
    async (screenName) => {
      await renderScenario("location-denied");

      await followPath(PATHS[screenName]);

      expectLabelledControls();
    },
  );

  it("in search results", async () => {
    await renderScenario();
    await pressControl("Search");

    fireEvent.changeText(screen.getByRole("searchbox"), "qfa");
    await advanceTime(1_000);

    expectLabelledControls();
  });

  it("in the dialog that saves a location", async () => {
    await renderScenario();

    await longPressMap(SIMULATED_USER);

    expectLabelledControls();
  });

  it.each([
    ["welcome", []],
    ["location", ["I understand"]],
    ["alerts", ["I understand", "Not now"]],
  ])("in the first run's %s step", async (_, labels) => {
    await renderApp(createTestServices({ scenarioId: "first-run", settings: null }));

    await followPath(labels);

    expectLabelledControls();
  });
});

describe("a screen reader", () => {
  it("announces the danger banner once", async () => {
    await renderScenario();

    await advanceTime(3_000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Watch and Act · 18 km SW. Bush fire: Kestrel Ridge · Not yet controlled"],
    ]);
  });

  it("announces the title of a sheet that opens", async () => {
    await renderScenario();

    await followPath(PATHS["spacecraft sheet"]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("ISS");
  });
});

describe("the flight to the globe", () => {
  async function getFlightDuration() {
    await renderScenario("empty");
    await pressControl("Show the globe");
    const [, stop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
    return stop.duration;
  }

  it("is animated by default", async () => {
    expect(await getFlightDuration()).toBeGreaterThan(500);
  });

  it("is a jump with reduced motion", async () => {
    useReducedMotion.mockReturnValue(true);

    expect(await getFlightDuration()).toBeLessThanOrEqual(1);
  });
});
