// Runs the client on React Native's own XMLHttpRequest, above a mock of the native module.
import { DeviceEventEmitter } from "react-native";
import RCTNetworking from "react-native/Libraries/Network/RCTNetworking";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  __esModule: true,
  default: {
    addListener: (name, listener) =>
      jest.requireActual("react-native").DeviceEventEmitter.addListener(name, listener),
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  },
}));

// axios chooses its adapter when it is imported.
global.XMLHttpRequest = XMLHttpRequest;
const { createAxiosHttpClient } = jest.requireActual("../../src/services/axiosHttpClient");

const REQUEST_ID = 1;
const TIMEOUT_MS = 20_000;

async function startRequest(options = {}) {
  const request = { url: "https://feed.test/", timeoutMs: TIMEOUT_MS, ...options };
  const result = createAxiosHttpClient("Skyvane/1.0.0").getText(request);
  await jest.advanceTimersByTimeAsync(0);
  const [, , , headers, , , isIncremental, , reportRequestId, hasCredentials] =
    RCTNetworking.sendRequest.mock.lastCall;
  reportRequestId(REQUEST_ID);
  DeviceEventEmitter.emit("didReceiveNetworkResponse", [REQUEST_ID, 200, {}, request.url]);
  return { result, headers, isIncremental, hasCredentials };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [REQUEST_ID, null]);
  jest.useRealTimers();
});

it("resolves with the body", async () => {
  const { result } = await startRequest();

  DeviceEventEmitter.emit("didReceiveNetworkData", [REQUEST_ID, '{"ac":[]}']);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [REQUEST_ID, null]);

  expect(await result).toBe('{"ac":[]}');
});

it("passes the User-Agent to the native module", async () => {
  expect((await startRequest()).headers["user-agent"]).toBe("Skyvane/1.0.0");
});

it("bypasses the native cache", async () => {
  expect((await startRequest()).headers["cache-control"]).toBe("no-cache");
});

it("sends no cookies", async () => {
  expect((await startRequest()).hasCredentials).toBe(false);
});

it("has the body decoded whole when the caller needs no progress", async () => {
  expect((await startRequest()).isIncremental).toBe(false);
});

it("reports progress although Android counts 0 bytes", async () => {
  const onProgress = jest.fn();
  await startRequest({ onProgress });

  DeviceEventEmitter.emit("didReceiveNetworkIncrementalData", [REQUEST_ID, "OBJECT_NAME", 0, -1]);

  expect(onProgress).toHaveBeenLastCalledWith(11);
});

it("cancels the native request at the timeout", async () => {
  const { result } = await startRequest();

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: "timeout" });
  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
