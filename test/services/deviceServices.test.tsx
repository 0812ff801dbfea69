import Constants from "expo-constants";
import * as Location from "expo-location";
import * as Network from "expo-network";

import { yieldToEventLoop } from "../../src/lib/time";
import { getBuildConfig } from "../../src/services/device/buildConfig";
import { deviceFileStorage } from "../../src/services/device/deviceFileStorage";
import { deviceLocationService } from "../../src/services/device/deviceLocationService";
import { deviceNetworkMonitor } from "../../src/services/device/deviceNetworkMonitor";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

describe("build configuration", () => {
  it("treats a token that Expo serialised as an empty object as missing", () => {
    Constants.expoConfig = { version: "1.0.0", extra: { mapboxToken: {} } };

    expect(getBuildConfig().mapboxToken).toBeUndefined();
  });

  it("puts the contact in the User-Agent", () => {
    Constants.expoConfig = { version: "1.0.0", extra: { userAgentContact: "app@example.org" } };

    expect(getBuildConfig().userAgent).toBe("Skyvane/1.0.0 (app@example.org)");
  });
});

describe("location", () => {
  it("reports a refusal as denied only when the system will not ask again", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Location.getBackgroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });

    expect(await deviceLocationService.getPermissions()).toEqual({
      foreground: "undetermined",
      background: "denied",
    });
  });

  it("removes a position subscription that was cancelled before it started", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    deviceLocationService.watchPosition(jest.fn())();
    await yieldToEventLoop();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it("uses the magnetic heading while the true heading is unknown", () => {
    const onHeading = jest.fn();
    Location.watchHeadingAsync.mockImplementation(async (report) =>
      report({ trueHeading: -1, magHeading: 120 }),
    );

    deviceLocationService.watchHeading(onHeading);

    expect(onHeading).toHaveBeenCalledWith(120);
  });

  it("wraps the negative true heading that Android reports just west of north", () => {
    const onHeading = jest.fn();
    Location.watchHeadingAsync.mockImplementation(async (report) =>
      report({ trueHeading: -8, magHeading: 5 }),
    );

    deviceLocationService.watchHeading(onHeading);

    expect(onHeading).toHaveBeenCalledWith(352);
  });
});

describe("network", () => {
  it("counts a connection that the system has not validated as online", async () => {
    const onChange = jest.fn();
    Network.getNetworkStateAsync.mockResolvedValue({
      isConnected: true,
      isInternetReachable: false,
    });

    deviceNetworkMonitor.watchConnectivity(onChange);
    await yieldToEventLoop();

    expect(onChange.mock.calls).toEqual([[true]]);
  });

  it("ignores an initial state that arrives after a change", async () => {
    const onChange = jest.fn();
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });

    deviceNetworkMonitor.watchConnectivity(onChange);
    Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
    await yieldToEventLoop();

    expect(onChange.mock.calls).toEqual([[true]]);
  });
});

describe("file storage", () => {
  it("reads a key that was never written as null", async () => {
    expect(await deviceFileStorage.getItem("absent")).toBeNull();
  });

  it("reads the later of two overlapping writes", async () => {
    await Promise.all([
      deviceFileStorage.setItem("incidents", "first"),
      deviceFileStorage.setItem("incidents", "second"),
    ]);

    expect(await deviceFileStorage.getItem("incidents")).toBe("second");
  });
});
