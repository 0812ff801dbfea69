import fc from "fast-check";

import { summarizePasses } from "../../../dev/inspect/summarizePasses";
import { SIMULATED_USER } from "../../../dev/scenarios";
import { findPasses } from "../../../src/lib/orbit/passes";
import { locateInSky } from "../../../src/lib/orbit/propagation";
import { listSampleTimes } from "../../../src/lib/orbit/sampling";
import { DAY_MS, HOUR_MS, SECOND_MS } from "../../../src/models/time";
import { TEST_START_AT } from "../../support/factories";
import {
  buildSpacecraft,
  createOmmRecord,
  DECAYED_RECORD,
  GPS_RECORD,
  ISS_RECORD_OF_2018,
} from "../../support/orbits";

const ISS_OF_2018 = buildSpacecraft(ISS_RECORD_OF_2018);
const SEARCH_START_AT = Date.parse("2018-03-31T17:24:00Z");
const SHORT_PASS_RISE_AT = Date.parse("2018-03-31T19:07:42Z");
const TRONDHEIM = { lat: 63.8, lon: 10.0209 };

describe("a grazing pass", () => {
  it("edge case 17: is found at 19:07:42 from every start offset of a minute", () => {
    const riseErrorsMs = Array.from({ length: 60 }, (_, offsetSeconds) => {
      const startAt = SEARCH_START_AT + offsetSeconds * SECOND_MS;
      const [pass] = findPasses(ISS_OF_2018, TRONDHEIM, startAt, startAt + 3 * HOUR_MS);
      return Math.abs(pass.riseAt - SHORT_PASS_RISE_AT);
    });

    expect(Math.max(...riseErrorsMs)).toBeLessThan(2_000);
  });

  it("edge case 17: lasts 49 s and peaks at 10.17°", () => {
    const [pass] = findPasses(ISS_OF_2018, TRONDHEIM, SEARCH_START_AT);

    expect(Math.abs(pass.setAt - pass.riseAt - 49_000)).toBeLessThan(1_000);
    expect(pass.peakElevationDeg).toBeCloseTo(10.17, 2);
  });

  it("edge case 17: is no pass at latitude 66", () => {
    expect(findPasses(ISS_OF_2018, { ...TRONDHEIM, lat: 66 }, SEARCH_START_AT)).toEqual([]);
  });

  it("edge case 17: rises at the search start when it is already in progress", () => {
    const startAt = SHORT_PASS_RISE_AT + 20 * SECOND_MS;

    expect(findPasses(ISS_OF_2018, TRONDHEIM, startAt)[0].riseAt).toBe(startAt);
  });
});

describe("visibility", () => {
  it("edge case 18: lists a high midday pass as daylight and a low pass after dusk as visible", () => {
    const passes = findPasses(
      buildSpacecraft(),
      SIMULATED_USER,
      TEST_START_AT,
      TEST_START_AT + 12 * HOUR_MS,
    );

    expect(passes.map((pass) => [Math.floor(pass.peakElevationDeg), pass.visibility])).toEqual([
      [50, "daylight"],
      [29, "daylight"],
      [21, "visible"],
    ]);
  });

  it("labels a pass at midnight on the equator as in shadow", () => {
    const equatorial = buildSpacecraft(createOmmRecord({ inclinationDeg: 0 }));
    const lateEveningAt = Date.parse("2027-01-11T23:00:00Z");

    expect(findPasses(equatorial, { lat: 0, lon: 0 }, lateEveningAt)[0].visibility).toBe("shadow");
  });

  it("labels every pass of a GPS satellite as too faint", () => {
    const passes = findPasses(
      buildSpacecraft(GPS_RECORD, "gps-ops"),
      SIMULATED_USER,
      TEST_START_AT,
    );

    expect(new Set(passes.map(({ visibility }) => visibility))).toEqual(new Set(["faint"]));
  });

  it("sets isVisible in a summary for the visible passes only", () => {
    const passes = summarizePasses(createOmmRecord(), SIMULATED_USER, TEST_START_AT);

    expect(passes.slice(0, 3).map(({ isVisible }) => isVisible)).toEqual([false, false, true]);
  });
});

describe("findPasses", () => {
  it("finds no pass of a decayed satellite", () => {
    expect(findPasses(buildSpacecraft(DECAYED_RECORD), SIMULATED_USER, TEST_START_AT)).toEqual([]);
  });

  it("cuts off the pass of a satellite that never sets after one day", () => {
    const satellite = buildSpacecraft(
      createOmmRecord({ altitudeKm: 35_786, inclinationDeg: 0.1, nodeDeg: 0, phaseDeg: 125 }),
    );

    const [pass] = findPasses(satellite, { lat: 0, lon: 0 }, TEST_START_AT);

    expect(pass.setAt - pass.riseAt).toBe(DAY_MS);
  });

  it("agrees with a 15 s scan about when a random orbit is above 10°", () => {
    const angleDeg = fc.integer({ min: 0, max: 359 });
    const orbit = fc.record({
      altitudeKm: fc.integer({ min: 300, max: 21_000 }),
      inclinationDeg: fc.integer({ min: 0, max: 120 }),
      nodeDeg: angleDeg,
      phaseDeg: angleDeg,
    });
    const coordinate = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const endAt = TEST_START_AT + 6 * HOUR_MS;
    fc.assert(
      fc.property(orbit, coordinate, (elements, observer) => {
        const satellite = buildSpacecraft(createOmmRecord(elements));

        const passes = findPasses(satellite, observer, TEST_START_AT, endAt);

        const mismatchTimes = listSampleTimes(TEST_START_AT, endAt, 1_440).filter((sampleAt) => {
          const marginDeg = locateInSky(satellite, observer, sampleAt).elevationDeg - 10;
          const isInPass = passes.some(
            ({ riseAt, setAt }) => riseAt <= sampleAt && sampleAt <= setAt,
          );
          return Math.abs(marginDeg) > 0.05 && isInPass !== marginDeg > 0;
        });
        expect(mismatchTimes).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });
});
