import fc from "fast-check";

import { getDestination, getDistanceKm } from "../../../src/lib/geo/sphere";
import {
  findClosestAircraft,
  listOverheadAircraft,
  selectPlottedAircraft,
} from "../../../src/lib/sky/overhead";
import { createAircraft, SYDNEY } from "../../support/factories";

function createAircraftAt(distanceKm, overrides = {}) {
  return createAircraft({ ...getDestination(SYDNEY, 90, distanceKm), ...overrides });
}

function listHexes(rows) {
  return rows.map((row) => row.aircraft.hex);
}

const trafficArbitrary = fc.array(
  fc
    .record({
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      distanceKm: fc.integer({ min: 0, max: 60 }),
      altitudeFt: fc.constantFrom("ground" as const, undefined, -50, 0, 3_000, 36_000),
    })
    .map(({ bearingDeg, distanceKm, altitudeFt }) =>
      createAircraft({ ...getDestination(SYDNEY, bearingDeg, distanceKm), altitudeFt }),
    ),
);

describe("listOverheadAircraft", () => {
  it("lists the nearest aircraft first", () => {
    const traffic = [
      createAircraftAt(9, { hex: "7c0001" }),
      createAircraftAt(2, { hex: "7c0002" }),
    ];

    expect(listHexes(listOverheadAircraft(traffic, SYDNEY, 25))).toEqual(["7c0002", "7c0001"]);
  });

  it("omits an aircraft beyond the radius", () => {
    const traffic = [
      createAircraftAt(24.9, { hex: "7c0001" }),
      createAircraftAt(25.1, { hex: "7c0002" }),
    ];

    expect(listHexes(listOverheadAircraft(traffic, SYDNEY, 25))).toEqual(["7c0001"]);
  });

  it("edge case 1: lists an aircraft across the antimeridian at 10.6 km", () => {
    const aircraft = createAircraft({ lat: -16.8, lon: -179.95 });

    const [row] = listOverheadAircraft([aircraft], { lat: -16.8, lon: 179.95 }, 25);

    expect(row?.distanceKm).toBeCloseTo(10.6, 1);
  });

  it("edge case 3: orders equal distances by altitude, with ground first and unknown last", () => {
    const traffic = [undefined, 30_000, 0, "ground", undefined, -50, "ground"].map((altitudeFt) =>
      createAircraft({ altitudeFt }),
    );

    const altitudes = listOverheadAircraft(traffic, SYDNEY, 25).map(
      (row) => row.aircraft.altitudeFt,
    );

    expect(altitudes).toEqual(["ground", "ground", -50, 0, 30_000, undefined, undefined]);
  });

  it("returns every distance within the radius in ascending order, for any traffic", () => {
    fc.assert(
      fc.property(trafficArbitrary, (traffic) => {
        const expectedDistancesKm = traffic
          .map((aircraft) => getDistanceKm(SYDNEY, aircraft))
          .filter((distanceKm) => distanceKm <= 25.5)
          .sort((first, second) => first - second);

        const rows = listOverheadAircraft(traffic, SYDNEY, 25.5);

        expect(rows.map((row) => row.distanceKm)).toEqual(expectedDistancesKm);
      }),
    );
  });
});

describe("findClosestAircraft", () => {
  it("edge case 3: skips a nearer aircraft on the ground", () => {
    const traffic = [
      createAircraftAt(1, { altitudeFt: "ground" }),
      createAircraftAt(300, { hex: "7c0002" }),
    ];

    expect(findClosestAircraft(traffic, SYDNEY)?.aircraft.hex).toBe("7c0002");
  });

  it("finds the first airborne row of the list, for any traffic", () => {
    fc.assert(
      fc.property(trafficArbitrary, (traffic) => {
        const expectedRow = listOverheadAircraft(traffic, SYDNEY, 100).find(
          (row) => row.aircraft.altitudeFt !== "ground",
        );

        expect(findClosestAircraft(traffic, SYDNEY)?.distanceKm).toBe(expectedRow?.distanceKm);
      }),
    );
  });
});

describe("selectPlottedAircraft", () => {
  const rows = Array.from({ length: 40 }, (_, index) => ({
    aircraft: createAircraft({ hex: `7c00${index + 10}`, isEmergency: index === 39 }),
    distanceKm: index,
  }));

  it("selects 30 of 40 aircraft", () => {
    expect(selectPlottedAircraft(rows)).toHaveLength(30);
  });

  it("puts the farthest aircraft first when it has an emergency", () => {
    expect(selectPlottedAircraft(rows)[0]?.hex).toBe("7c0049");
  });

  it.each(["ground", undefined])("omits an aircraft whose altitude is %s", (altitudeFt) => {
    expect(
      selectPlottedAircraft([{ aircraft: createAircraft({ altitudeFt }), distanceKm: 1 }]),
    ).toEqual([]);
  });
});
