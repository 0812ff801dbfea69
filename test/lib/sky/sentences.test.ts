import { getDestination } from "../../../src/lib/geo/sphere";
import {
  describeAircraftCount,
  describeClosestApproach,
  describeLookAngles,
  describeSighting,
} from "../../../src/lib/sky/sentences";
import { createAircraft, SYDNEY, TEST_START_AT } from "../../support/factories";

describe("describeLookAngles", () => {
  it.each([
    [45, 35.4, "Look north-east, 35° up"],
    [350, 1, "Look north, 1° up"],
    [180, 0.4, "Look south, on the horizon"],
    [270, -0.1, "Below the horizon, to the west"],
    [90, 80, "Look straight up"],
  ])("describes azimuth %d° and elevation %d° as %s", (azimuthDeg, elevationDeg, expected) => {
    expect(describeLookAngles({ azimuthDeg, elevationDeg })).toBe(expected);
  });
});

describe("describeSighting", () => {
  const northEast = getDestination(SYDNEY, 45, 4.2);

  it.each([
    [9_650, "Look north-east, 35° up · 4.2 km away"],
    ["ground", "On the ground, to the north-east · 4.2 km away"],
    [undefined, "Look north-east, altitude unknown · 4.2 km away"],
  ])("describes an aircraft whose altitude is %s as %s", (altitudeFt, expected) => {
    const aircraft = createAircraft({ ...northEast, altitudeFt });

    expect(describeSighting(aircraft, SYDNEY, TEST_START_AT, "metric")).toBe(expected);
  });

  it("gives no elevation for a position that is 46 s old", () => {
    const sentence = describeSighting(
      createAircraft(northEast),
      SYDNEY,
      TEST_START_AT + 46_000,
      "metric",
    );

    expect(sentence).toBe("Last seen to the north-east · 4.2 km away");
  });
});

describe("describeClosestApproach", () => {
  /** Returns an aircraft that flies east at 100 m/s. */
  function createEastboundAircraft({ westKm = 4, northKm = 0.8, ...overrides }) {
    const position = getDestination(getDestination(SYDNEY, 0, northKm), 270, westKm);
    return createAircraft({ ...position, headingDeg: 90, groundSpeedKt: 194.4, ...overrides });
  }

  it.each([
    [{}, "Passes 0.8 km from you in about 40 s"],
    [{ northKm: -0.8 }, "Passes 0.8 km from you in about 40 s"],
    [{ northKm: 0 }, "Passes right over you in about 40 s"],
    [{ westKm: 0.2 }, "Passes 0.8 km from you about now"],
    [{ westKm: 5.9 }, "Passes 0.8 km from you in about 1 min"],
    [{ seenAt: TEST_START_AT - 15_000 }, "Passes 0.8 km from you in about 25 s"],
  ])("describes %j as %s", (overrides, expected) => {
    const aircraft = createEastboundAircraft(overrides);

    expect(describeClosestApproach(aircraft, SYDNEY, TEST_START_AT, "metric")).toBe(expected);
  });

  it.each([
    ["flies away", { westKm: -1 }],
    ["has passed since its last position", { westKm: 1, seenAt: TEST_START_AT - 11_000 }],
    ["is over 5 minutes away", { westKm: 31 }],
    ["stays over 10 km away", { northKm: 11 }],
    ["taxis", { altitudeFt: "ground" }],
    ["hovers", { groundSpeedKt: 0 }],
    ["reports no heading", { headingDeg: undefined }],
    ["was last seen 46 s ago", { westKm: 20, seenAt: TEST_START_AT - 46_000 }],
  ])("predicts nothing for an aircraft that %s", (_, overrides) => {
    const aircraft = createEastboundAircraft(overrides);

    expect(describeClosestApproach(aircraft, SYDNEY, TEST_START_AT, "metric")).toBeUndefined();
  });

  it("predicts an approach across the antimeridian", () => {
    const aircraft = createAircraft({
      lat: -16.81,
      lon: -179.95,
      headingDeg: 270,
      groundSpeedKt: 172,
    });

    const sentence = describeClosestApproach(
      aircraft,
      { lat: -16.8, lon: 179.95 },
      TEST_START_AT,
      "metric",
    );

    expect(sentence).toBe("Passes 1.1 km from you in about 2 min");
  });
});

describe("describeAircraftCount", () => {
  it.each([
    [[3_000, undefined], "2 in the air within 25 km"],
    [[3_000, "ground", "ground"], "1 in the air · 2 on the ground"],
  ])("describes the altitudes %j as %s", (altitudes, expected) => {
    const rows = altitudes.map((altitudeFt) => ({
      aircraft: createAircraft({ altitudeFt }),
      distanceKm: 1,
    }));

    expect(describeAircraftCount(rows, "25 km")).toBe(expected);
  });
});
