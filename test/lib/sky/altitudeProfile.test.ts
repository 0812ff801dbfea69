import { createAltitudeProfile } from "../../../src/lib/sky/altitudeProfile";
import { SYDNEY } from "../../support/factories";

function createTrail(altitudes) {
  return altitudes.map((altitudeFt, index) => ({ ...SYDNEY, altitudeFt, seenAt: index * 10_000 }));
}

it("draws a climb from the bottom left to the top right", () => {
  expect(createAltitudeProfile(createTrail([1_000, 2_000, 5_000]))?.points).toEqual([
    { x: 0, y: 1 },
    { x: 0.5, y: 0.75 },
    { x: 1, y: 0 },
  ]);
});

it("draws level flight through the middle", () => {
  const profile = createAltitudeProfile(createTrail([36_000, 36_000]));

  expect(profile?.points.map(({ y }) => y)).toEqual([0.5, 0.5]);
});

it("does not draw a ground or missing altitude as zero", () => {
  const profile = createAltitudeProfile(createTrail(["ground", 5_600, undefined, 6_400]));

  expect(profile).toMatchObject({ minAltitudeFt: 5_600, durationMs: 20_000 });
});

it("returns no graph for one airborne point", () => {
  expect(createAltitudeProfile(createTrail(["ground", 500]))).toBeUndefined();
});
