import { extrapolatePosition } from "../../../src/lib/aircraft/motion";
import { createAircraft } from "../../support/factories";

// 360 kt is 1 NM, about one minute of latitude, every 10 s.
const NORTHBOUND = { lat: 0, lon: 0, groundSpeedKt: 360, headingDeg: 0, seenAt: 0 };

it("advances along the track at ground speed", () => {
  expect(extrapolatePosition(createAircraft(NORTHBOUND), 10_000).lat).toBeCloseTo(0.016655, 5);
});

it("stops advancing after 20 s", () => {
  expect(extrapolatePosition(createAircraft(NORTHBOUND), 90_000).lat).toBeCloseTo(0.033311, 5);
});

it.each([
  ["without a heading", { headingDeg: undefined }],
  ["without a speed", { groundSpeedKt: undefined }],
  ["on the ground", { altitudeFt: "ground" }],
  ["with a position from the future", { seenAt: 12_000 }],
])("does not move an aircraft %s", (_description, overrides) => {
  const aircraft = createAircraft({ ...NORTHBOUND, ...overrides });

  expect(extrapolatePosition(aircraft, 10_000)).toEqual({ lat: 0, lon: 0 });
});
