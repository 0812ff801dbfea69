import fc from "fast-check";
import { eciToGeodetic } from "satellite.js";

import { getGroundTrack } from "../../../src/lib/orbit/groundTrack";
import { hasOutdatedElements, parseEpoch } from "../../../src/lib/orbit/omm";
import { getPosition, listPositions } from "../../../src/lib/orbit/propagation";
import { listSkySpacecraft } from "../../../src/lib/orbit/skySpacecraft";
import { getSubsolarPoint } from "../../../src/lib/orbit/sun";
import { convertToCoordinate, convertToUnitVector } from "../../../src/lib/orbit/vectors";
import { getSubPoint } from "../../../src/lib/orbit/wgs84";
import { DAY_MS, MINUTE_MS } from "../../../src/models/time";
import { SYDNEY, TEST_START_AT } from "../../support/factories";
import { buildSpacecraft, createOmmRecord, DECAYED_RECORD, GPS_RECORD } from "../../support/orbits";

describe("listPositions", () => {
  it("edge case 13: omits a decayed satellite and keeps the others", () => {
    const catalog = [buildSpacecraft(DECAYED_RECORD), buildSpacecraft()];

    const positions = listPositions(catalog, Date.parse("2027-01-11T00:00:00Z"));

    expect(positions.map(({ noradId }) => noradId)).toEqual([25544]);
  });

  it("edge case 13: never returns a decayed satellite to orbit on a later day", () => {
    const decayed = buildSpacecraft(DECAYED_RECORD);
    const isInOrbitByDay = Array.from({ length: 1500 }, (_, dayIndex) =>
      Boolean(getPosition(decayed, decayed.epochAt + dayIndex * DAY_MS)),
    );

    expect(isInOrbitByDay.lastIndexOf(true)).toBe(isInOrbitByDay.indexOf(false) - 1);
  });
});

describe("getSubPoint", () => {
  it("agrees with the iteration of satellite.js from low orbit to geostationary height", () => {
    const coordinate = fc.record({
      lat: fc.double({ min: -89.9, max: 89.9, noNaN: true }),
      lon: fc.integer({ min: -179, max: 179 }),
    });
    fc.assert(
      fc.property(coordinate, fc.integer({ min: 6_500, max: 42_200 }), (direction, radiusKm) => {
        const { x, y, z } = convertToUnitVector(direction);
        const positionKm = { x: x * radiusKm, y: y * radiusKm, z: z * radiusKm };
        const expected = eciToGeodetic(positionKm, 0);

        const subPoint = getSubPoint(positionKm);

        expect(convertToCoordinate(subPoint).lat).toBeCloseTo(
          (expected.latitude * 180) / Math.PI,
          5,
        );
        expect(subPoint.altitudeKm).toBeCloseTo(expected.height, 3);
      }),
    );
  });
});

describe("epochs", () => {
  it.each(["2025-03-26T05:19:34.116960", "2025-03-26T05:19:34.116Z"])(
    "reads %s as UTC",
    (epoch) => {
      expect(parseEpoch(epoch)).toBe(1_742_966_374_116);
    },
  );

  it.each([
    [7 * DAY_MS, false],
    [7 * DAY_MS + 1, true],
  ])("reports elements of age %d ms as outdated: %s", (ageMs, expected) => {
    const station = buildSpacecraft();

    expect(hasOutdatedElements(station, station.epochAt + ageMs)).toBe(expected);
  });
});

describe("getGroundTrack", () => {
  it("edge case 19: ends a line at the antimeridian and starts the next at the same latitude", () => {
    const [firstLine, secondLine] = getGroundTrack(buildSpacecraft(), TEST_START_AT).ahead;

    expect(firstLine.at(-1)[0]).toBe(180);
    expect(secondLine[0]).toEqual([-180, firstLine.at(-1)[1]]);
  });

  it("edge case 19: follows a GPS satellite for its period of 718 minutes", () => {
    const satellite = buildSpacecraft(GPS_RECORD, "gps-ops");
    const expectedEnd = getPosition(satellite, TEST_START_AT + 718 * MINUTE_MS);

    const [lon, lat] = getGroundTrack(satellite, TEST_START_AT).ahead.flat().at(-1);

    expect(lon).toBeCloseTo(expectedEnd.lon, 0);
    expect(lat).toBeCloseTo(expectedEnd.lat, 0);
  });
});

describe("getSubsolarPoint", () => {
  it("is on the Tropic of Cancer at the June solstice", () => {
    expect(getSubsolarPoint(Date.parse("2027-06-21T14:11:00Z")).lat).toBeCloseTo(23.44, 1);
  });

  it("is 4.1° west of Greenwich at noon on 3 November, when the Sun runs 16.4 minutes early", () => {
    expect(getSubsolarPoint(Date.parse("2027-11-03T12:00:00Z")).lon).toBeCloseTo(-4.1, 1);
  });
});

describe("listSkySpacecraft", () => {
  const PASS_PEAK_AT = Date.parse("2027-01-11T02:22:00Z");

  it("lists a station above the horizon without its visiting craft", () => {
    const dragon = buildSpacecraft(createOmmRecord({ noradId: 2, name: "DRAGON" }), "stations");

    const rows = listSkySpacecraft([buildSpacecraft(), dragon], SYDNEY, PASS_PEAK_AT);

    expect(rows.map(({ position }) => position.name)).toEqual(["ISS"]);
  });

  it("omits a station below the horizon", () => {
    expect(listSkySpacecraft([buildSpacecraft()], SYDNEY, TEST_START_AT)).toEqual([]);
  });
});
