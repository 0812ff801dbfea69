jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The test renderer has no native handles, and the sheet warns when its scroll view has none.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// Mapbox's Jest mock omits this event type, which the native modules export.
jest.requireActual("react-native").NativeModules.RNMBXModule.EventTypes.CameraChanged =
  "CameraChanged";
