import { propagate } from "satellite.js";

import { parseElements } from "../../src/feeds/orbits/parseElements";
import { getDistanceKm } from "../../src/lib/geo/sphere";
import { createCoreCatalog } from "../../src/lib/orbit/catalog";
import { createSegment, interpolateSegment, renewSegments } from "../../src/lib/orbit/keyframes";
import { getPosition, listPositions } from "../../src/lib/orbit/propagation";
import { convertToCoordinate } from "../../src/lib/orbit/vectors";
import { DAY_MS, SECOND_MS } from "../../src/models/time";
import { readCapture } from "../support/captures";

const STARLINK_CAPTURED_AT = Date.parse("2026-11-14T12:00:00Z");

function parseCapture(group, fileName) {
  return parseElements(group, readCapture(`celestrak/${fileName}`));
}

it.each([
  ["stations", "stations-2027-01-01.json", 10],
  ["stations", "stations-2027-01-02.json", 10],
  ["visual", "visual-2026-10-29.json", 156],
  ["gps-ops", "gps-ops-2027-01-02.json", 32],
  ["starlink", "starlink-2026-11-14.csv", 11_191],
  // Starlink is the only CSV group. Its rules hide just the four attached modules of this file.
  ["starlink", "stations-2026-11-14.csv", 14],
])("reads %s from %s as %d spacecraft", async (group, fileName, expectedCount) => {
  const { records, skippedCount } = await parseCapture(group, fileName);

  expect([records.length, skippedCount]).toEqual([expectedCount, 0]);
});

it.each([
  ["stations", "stations-2027-01-02.tle"],
  ["visual", "visual.tle"],
  ["gps-ops", "gps-ops-2027-01-02.tle"],
  ["starlink", "starlink-2027-01-02.tle"],
])("rejects %s in the TLE format (%s), which omits newer objects", async (group, fileName) => {
  await expect(parseCapture(group, fileName)).rejects.toMatchObject({ kind: "invalid-body" });
});

it.each(["stations-2027-01-01.json", "stations-2027-01-02.json"])(
  "docks the Chinese craft of %s to Tiangong and the crew Dragon to the ISS",
  async (fileName) => {
    const catalog = createCoreCatalog((await parseCapture("stations", fileName)).records);

    expect(
      Object.fromEntries(catalog.map(({ name, dockedToId }) => [name, dockedToId])),
    ).toMatchObject({
      "Tianzhou-10": 48274,
      "Shenzhou-24 (SZ-24)": 48274,
      "Crew Dragon 13": 25544,
    });
  },
);

describe("the Starlink capture", () => {
  let catalog;
  beforeAll(async () => {
    catalog = (await parseCapture("starlink", "starlink-2026-11-14.csv")).records;
  });

  it("has an interpolation error under 0.5 km over 10 minutes", () => {
    const segments = catalog.map((satellite, index) =>
      createSegment(satellite, index, STARLINK_CAPTURED_AT),
    );
    let maxErrorKm = 0;
    for (let elapsedSeconds = 0; elapsedSeconds <= 600; elapsedSeconds += 13) {
      const nowMs = STARLINK_CAPTURED_AT + elapsedSeconds * SECOND_MS;
      renewSegments(segments, nowMs);
      for (const segment of segments.filter(({ isInOrbit }) => isInOrbit)) {
        const interpolated = convertToCoordinate(interpolateSegment(segment, nowMs));
        const errorKm = getDistanceKm(interpolated, getPosition(segment.spacecraft, nowMs));
        maxErrorKm = Math.max(maxErrorKm, errorKm);
      }
    }

    expect(maxErrorKm).toBeLessThan(0.5);
  });

  it("omits no satellite that satellite.js propagates on the capture date", () => {
    const propagated = catalog.filter(({ satrec }) =>
      propagate(satrec, new Date(STARLINK_CAPTURED_AT)),
    );

    expect(listPositions(catalog, STARLINK_CAPTURED_AT)).toHaveLength(propagated.length);
  });

  it("gives no absurd altitude 58 days later", () => {
    const positions = listPositions(catalog, STARLINK_CAPTURED_AT + 58 * DAY_MS);

    expect(positions.length).toBeGreaterThan(10_500);
    expect(positions.filter(({ altitudeKm }) => altitudeKm < 80 || altitudeKm > 1_300)).toEqual([]);
  });
});
