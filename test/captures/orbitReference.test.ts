import { getDistanceKm, wrapLongitude } from "../../src/lib/geo/sphere";
import { findPasses } from "../../src/lib/orbit/passes";
import { getPosition } from "../../src/lib/orbit/propagation";
import { getSunElevationDeg } from "../../src/lib/orbit/sun";
import { isSpacecraftSunlit } from "../../src/lib/orbit/visibility";
import { readReference } from "../support/captures";
import { buildSpacecraft } from "../support/orbits";

// Computed with Skyfield, independently of satellite.js.
const REFERENCE = readReference("orbit-expected.json");

function getSpacecraft(spacecraftId) {
  return buildSpacecraft(REFERENCE.spacecraft.find(({ id }) => id === spacecraftId).omm);
}

function expectWithin(difference, tolerance) {
  expect(Math.abs(difference)).toBeLessThanOrEqual(tolerance);
}

it.each(REFERENCE.positions)("places $spacecraftId at $time", (expected) => {
  const position = getPosition(getSpacecraft(expected.spacecraftId), Date.parse(expected.time));

  expectWithin(getDistanceKm(position, { lat: expected.latDeg, lon: expected.lonDeg }), 0.5);
  expectWithin(position.altitudeKm - expected.altitudeKm, 0.1);
  expectWithin(position.speedKmh - expected.speedKmh, 1);
});

describe.each(REFERENCE.passCases)("$id", (passCase) => {
  const spacecraft = getSpacecraft(passCase.spacecraftId);
  const { latDeg, lonDeg, heightM } = passCase.observer;
  const observer = { lat: latDeg, lon: lonDeg, altitudeM: heightM };

  it("finds every pass and no other", () => {
    const passes = findPasses(spacecraft, observer, Date.parse(passCase.startTime));

    expect(passes).toHaveLength(passCase.passes.length);
    passCase.passes.forEach(({ rise, culmination, set }, index) => {
      const pass = passes[index];
      expectWithin(pass.riseAt - Date.parse(rise?.time ?? passCase.startTime), 2_000);
      expectWithin(pass.peakAt - Date.parse(culmination.time), 2_000);
      expectWithin(pass.setAt - Date.parse(set.time), 2_000);
      expectWithin(pass.peakElevationDeg - culmination.elevationDeg, 0.05);
      expectWithin(wrapLongitude(pass.setAzimuthDeg - set.azimuthDeg), 0.5);
      if (rise) expectWithin(wrapLongitude(pass.riseAzimuthDeg - rise.azimuthDeg), 0.5);
    });
  });

  if (passCase.passes.length === 0) return;

  it("agrees on the sunlit flags and the Sun's elevation", () => {
    for (const { culmination } of passCase.passes) {
      const peakAt = Date.parse(culmination.time);
      expectWithin(getSunElevationDeg(observer, peakAt) - culmination.sunAltitudeDeg, 0.05);
      if (culmination.isNearShadowBoundary) continue;
      expect(isSpacecraftSunlit(spacecraft, peakAt)).toBe(culmination.isSunlit);
    }
  });
});
