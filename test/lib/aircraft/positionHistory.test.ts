import fc from "fast-check";

import { createPositionHistory } from "../../../src/lib/aircraft/positionHistory";
import { createAircraft } from "../../support/factories";

const HEX = "7c6b2d";

function recordTimes(times, selectedHex) {
  const history = createPositionHistory();
  for (const seenAt of times) history.record([createAircraft({ seenAt })], seenAt, selectedHex);
  return history;
}

function listPollTimes(pollCount) {
  return Array.from({ length: pollCount }, (_, index) => index * 10_000);
}

it("returns each position with its altitude, oldest first", () => {
  const history = createPositionHistory();

  history.record([createAircraft({ lat: 1, lon: 2, altitudeFt: "ground", seenAt: 0 })], 0);
  history.record([createAircraft({ lat: 3, lon: 4, altitudeFt: 0, seenAt: 10 })], 10);
  history.record([createAircraft({ lat: 5, lon: 6, altitudeFt: undefined, seenAt: 20 })], 20);

  expect(history.getTrail(HEX)).toEqual([
    { lat: 1, lon: 2, altitudeFt: "ground", seenAt: 0 },
    { lat: 3, lon: 4, altitudeFt: 0, seenAt: 10 },
    { lat: 5, lon: 6, altitudeFt: undefined, seenAt: 20 },
  ]);
});

it("ignores a repeated position", () => {
  expect(recordTimes([0, 0]).getTrail(HEX)).toHaveLength(1);
});

it("keeps the start and the end of a day-long flight within 100 points", () => {
  const trail = recordTimes(listPollTimes(8_640)).getTrail(HEX);

  expect(trail.length).toBeLessThanOrEqual(100);
  expect([trail[0].seenAt, trail.at(-1).seenAt]).toEqual([0, 86_390_000]);
});

it("keeps two hours of the selected aircraft in full", () => {
  expect(recordTimes(listPollTimes(720), HEX).getTrail(HEX)).toHaveLength(720);
});

it("forgets an aircraft that has been absent for 3 minutes", () => {
  const history = recordTimes([0]);

  history.record([], 180_001);

  expect(history.getTrail(HEX)).toEqual([]);
});

it("orders a trail by time for any sequence of reports", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400_000), { maxLength: 40 }), (times) => {
      const trailTimes = recordTimes(times)
        .getTrail(HEX)
        .map(({ seenAt }) => seenAt);

      expect(trailTimes).toEqual([...new Set(trailTimes)].sort((first, second) => first - second));
    }),
  );
});
