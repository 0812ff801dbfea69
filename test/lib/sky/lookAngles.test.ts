import fc from "fast-check";

import { getDestination } from "../../../src/lib/geo/sphere";
import { getAircraftLookAngles, getLookAngles } from "../../../src/lib/sky/lookAngles";
import { createAircraft, SYDNEY, TEST_START_AT } from "../../support/factories";

const TOLERANCE_DEG = 0.5;

/** Solves the triangle of the Earth's centre, the observer and the target on a sphere. */
function computeSphericalElevationDeg(distanceKm, observerAltitudeM, targetAltitudeM) {
  const centralAngle = distanceKm / 6371;
  const radiusRatio = (6371 + observerAltitudeM / 1_000) / (6371 + targetAltitudeM / 1_000);
  return (Math.atan2(Math.cos(centralAngle) - radiusRatio, Math.sin(centralAngle)) * 180) / Math.PI;
}

function getAngularErrorDeg(actualDeg, expectedDeg) {
  return Math.abs(((actualDeg - expectedDeg + 540) % 360) - 180);
}

describe("getLookAngles", () => {
  it.each([
    ["anywhere", fc.double({ min: -180, max: 180, noNaN: true })],
    ["beside the antimeridian", fc.constantFrom(179.99, -179.99, 180, -180)],
  ])("is within 0.5° of spherical trigonometry %s", (_, lonArbitrary) => {
    const caseArbitrary = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lon: lonArbitrary,
      observerAltitudeM: fc.integer({ min: -400, max: 4_000 }),
      targetAltitudeM: fc.integer({ min: 0, max: 15_000 }),
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      distanceKm: fc.double({ min: 0.2, max: 450, noNaN: true }),
    });

    fc.assert(
      fc.property(caseArbitrary, (input) => {
        const { lat, lon, observerAltitudeM, targetAltitudeM, bearingDeg, distanceKm } = input;
        const observer = { lat, lon, altitudeM: observerAltitudeM };
        const target = {
          ...getDestination(observer, bearingDeg, distanceKm),
          altitudeM: targetAltitudeM,
        };
        const expectedElevationDeg = computeSphericalElevationDeg(
          distanceKm,
          observerAltitudeM,
          targetAltitudeM,
        );

        const { azimuthDeg, elevationDeg } = getLookAngles(observer, target);

        expect(getAngularErrorDeg(azimuthDeg, bearingDeg)).toBeLessThan(TOLERANCE_DEG);
        expect(getAngularErrorDeg(elevationDeg, expectedElevationDeg)).toBeLessThan(TOLERANCE_DEG);
      }),
      { numRuns: 1_000 },
    );
  });

  it("looks east and 15.7° up at a target 3,000 m high and 10.6 km across the antimeridian", () => {
    const lookAngles = getLookAngles(
      { lat: -16.8, lon: 179.95 },
      { lat: -16.8, lon: -179.95, altitudeM: 3_000 },
    );

    expect(lookAngles).toEqual({
      azimuthDeg: expect.closeTo(90, 1),
      elevationDeg: expect.closeTo(15.7, 1),
    });
  });

  it("puts a target 300 m high and 100 km away below the horizon", () => {
    const target = { ...getDestination(SYDNEY, 0, 100), altitudeM: 300 };

    expect(getLookAngles(SYDNEY, target).elevationDeg).toBeCloseTo(-0.28, 2);
  });

  it("looks down at a target 1,000 m below an observer on a mountain", () => {
    const target = { ...getDestination(SYDNEY, 0, 1), altitudeM: 1_000 };

    expect(getLookAngles({ ...SYDNEY, altitudeM: 2_000 }, target).elevationDeg).toBeCloseTo(-45, 0);
  });

  it("returns 90° for a target directly above, at any latitude", () => {
    fc.assert(
      fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (lat) => {
        const { elevationDeg } = getLookAngles({ lat, lon: 10 }, { lat, lon: 10, altitudeM: 900 });

        expect(elevationDeg).toBeCloseTo(90, 3);
      }),
    );
  });

  it("returns 0° for a target at the observer", () => {
    expect(getLookAngles(SYDNEY, SYDNEY).elevationDeg).toBe(0);
  });
});

describe("getAircraftLookAngles", () => {
  it("looks at where the aircraft has flown since its last position", () => {
    const aircraft = createAircraft({
      ...getDestination(SYDNEY, 0, 1.029),
      headingDeg: 90,
      groundSpeedKt: 200,
    });

    const lookAngles = getAircraftLookAngles(aircraft, SYDNEY, TEST_START_AT + 10_000);

    expect(lookAngles?.azimuthDeg).toBeCloseTo(45, 0);
  });
});
