import { getLiveStatus } from "../../../src/lib/aircraft/liveStatus";

const LIVE = { isLayerOn: true, isOnline: true, lastSuccessAt: 0, lastError: undefined, nowMs: 0 };

it.each([
  ["live", "30 s after a success", { nowMs: 30_999 }],
  ["delayed", "31 s after a success", { nowMs: 31_000 }],
  ["live", "after one failure while the data is recent", { nowMs: 10_000, lastError: "No answer" }],
  ["connecting", "before the first answer", { lastSuccessAt: undefined }],
  ["delayed", "when the first poll fails", { lastSuccessAt: undefined, lastError: "No answer" }],
  ["delayed", "after the clock is set back", { nowMs: -3_600_000 }],
  ["off", "with the layer off", { isLayerOn: false }],
  ["offline", "without a network, whatever the layer", { isOnline: false, isLayerOn: false }],
])("is %s %s", (expected, _description, overrides) => {
  expect(getLiveStatus({ ...LIVE, ...overrides })).toBe(expected);
});
