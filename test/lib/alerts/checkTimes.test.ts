import { recordCheck } from "../../../src/lib/alerts/checkTimes";
import { HOUR_MS } from "../../../src/models/time";

it.each([
  [5, undefined],
  [9, 9 * HOUR_MS],
  [-9, undefined],
])("records a foreground check after %s h with a gap of %s ms", (hourCount, gapDurationMs) => {
  const times = recordCheck({ lastCheckAt: 0 }, hourCount * HOUR_MS, false);

  expect(times.gapDurationMs).toBe(gapDurationMs);
});

it("clears the gap when a background check completes", () => {
  expect(recordCheck({ lastCheckAt: 0, gapDurationMs: 9 * HOUR_MS }, 1_000, true)).toEqual({
    lastCheckAt: 1_000,
    lastBackgroundCheckAt: 1_000,
  });
});
