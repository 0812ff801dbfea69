import { getAircraftIdentity } from "../../../src/feeds/aircraft/parseAircraftIdentity";

const RECORD = { hex: "7c6b2d", squawk: "1200" };

it("reuses the identity of an unchanged record", () => {
  const identity = getAircraftIdentity({ ...RECORD });

  expect(getAircraftIdentity({ ...RECORD })).toBe(identity);
});

it.each([
  [{ squawk: "7700" }, { squawk: "7700", isEmergency: true }],
  [{ flight: "QFA1" }, { callsign: "QFA1" }],
  [{ r: "VH-OQA" }, { registration: "VH-OQA" }],
  [{ t: "A388" }, { typeCode: "A388" }],
  [{ desc: "CESSNA 172" }, { model: "172" }],
  [{ ownOp: "Aero Club" }, { operator: "Aero Club" }],
  [{ category: "A7" }, { silhouette: "helicopter" }],
  [{ dbFlags: 1 }, { isMilitary: true }],
])("reports the change %j of a known aircraft", (changes, expectedIdentity) => {
  getAircraftIdentity(RECORD);

  expect(getAircraftIdentity({ ...RECORD, ...changes })).toMatchObject(expectedIdentity);
});
