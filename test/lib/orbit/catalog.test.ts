import { classifyRecord, createCoreCatalog } from "../../../src/lib/orbit/catalog";
import { buildSpacecraft, createOmmRecord } from "../../support/orbits";

describe("classifyRecord", () => {
  it.each([
    ["stations", 25544, "ISS (ZARYA)", { name: "ISS", group: "station" }],
    ["visual", 48274, "CSS (TIANHE)", { name: "Tiangong", group: "station" }],
    ["stations", 1, "SOYUZ-MS 29", { name: "Soyuz-MS 29", group: "visiting" }],
    ["visual", 1, "SL-16 R/B", { name: "SL-16 R/B", group: "bright" }],
    ["gps-ops", 1, "GPS BIIR-5  (PRN 22)", { name: "GPS BIIR-5 (PRN 22)", group: "gps" }],
  ])("in %s, classifies %d %s", (elementGroup, noradId, name, expected) => {
    expect(classifyRecord(createOmmRecord({ noradId, name }), elementGroup)).toMatchObject(
      expected,
    );
  });

  it.each(["ISS DEB", "SHENZHOU-21 MODULE", "POISK", "ISS (NAUKA)", "KNACKSAT-2"])(
    "hides %s in the stations group",
    (name) => {
      expect(classifyRecord(createOmmRecord({ noradId: 1, name }), "stations")).toBeUndefined();
    },
  );
});

describe("createCoreCatalog", () => {
  it("lists a station that is in two groups once", () => {
    expect(createCoreCatalog([buildSpacecraft(), buildSpacecraft()])).toHaveLength(1);
  });

  it.each([
    ["12 km", 270.1, 25544],
    ["120 km", 271, undefined],
  ])("for a craft %s from the ISS (phase %d°), sets dockedToId to %s", (_, phaseDeg, expected) => {
    const craft = buildSpacecraft(
      createOmmRecord({ noradId: 1, name: "DRAGON", phaseDeg }),
      "stations",
    );

    expect(createCoreCatalog([buildSpacecraft(), craft])[1].dockedToId).toBe(expected);
  });
});
