import {
  buildAircraftShapes,
  buildTrailShape,
  planAircraft,
} from "../../../src/lib/mapLayers/aircraftShapes";
import { createAircraft, TEST_START_AT } from "../../support/factories";
import {
  createAircraftCrowd,
  GLOBE_REGION,
  listProperty,
  SYDNEY_REGION,
} from "../../support/mapShapes";

const LONDON = { lat: 51.5, lon: -0.1 };

function buildShapes(aircraft, { region = SYDNEY_REGION, selectedHex, displayAt } = {}) {
  return buildAircraftShapes(planAircraft(aircraft, region, selectedHex), displayAt, false);
}

describe("planAircraft", () => {
  it("moves 400 aircraft in view", () => {
    expect(planAircraft(createAircraftCrowd(400), SYDNEY_REGION).isMoving).toBe(true);
  });

  it("does not move 401 aircraft in view", () => {
    expect(planAircraft(createAircraftCrowd(401), SYDNEY_REGION).isMoving).toBe(false);
  });

  it("does not move aircraft on the globe, where the movement is invisible", () => {
    expect(planAircraft([createAircraft()], GLOBE_REGION).isMoving).toBe(false);
  });

  it("leaves out the distant aircraft of a large data set", () => {
    const aircraft = [...createAircraftCrowd(500, LONDON), createAircraft({ hex: "7c0001" })];

    const plan = planAircraft(aircraft, SYDNEY_REGION);

    expect(plan.aircraft.map(({ hex }) => hex)).toEqual(["7c0001"]);
  });

  it("keeps the selection and an emergency when it thins a crowd", () => {
    const aircraft = createAircraftCrowd(500);
    aircraft[300].isEmergency = true;

    const plan = planAircraft(aircraft, GLOBE_REGION, "200");

    expect(plan.aircraft.map(({ hex }) => hex)).toEqual(["0", "200", "300"]);
  });
});

describe("buildAircraftShapes", () => {
  it("gives a marker its silhouette, heading and altitude colour", () => {
    const shapes = buildShapes([createAircraft({ silhouette: "helicopter", headingDeg: 86.6 })]);

    expect(shapes.aircraft.features[0].properties).toEqual({
      hex: "7c6b2d",
      icon: "helicopter",
      color: "#38BDF8",
      headingDeg: 87,
    });
  });

  it("advances a marker 1 NM in 10 s at 360 kt", () => {
    const aircraft = createAircraft({ lat: 0, lon: 151, headingDeg: 0, groundSpeedKt: 360 });

    const shapes = buildShapes([aircraft], { displayAt: TEST_START_AT + 10_000 });

    expect(shapes.aircraft.features[0].geometry.coordinates).toEqual([151, 0.01666]);
  });

  it("labels airborne aircraft, but not parked ones, when zoomed in", () => {
    const shapes = buildShapes([
      createAircraft({ callsign: "QFA12" }),
      createAircraft({ callsign: "JST506", altitudeFt: "ground" }),
    ]);

    expect(listProperty(shapes.aircraftLabels, "label")).toEqual(["QFA12"]);
  });

  it("labels only the selection when zoomed out", () => {
    const aircraft = [createAircraft({ hex: "7c0001" }), createAircraft({ hex: "7c0002" })];

    const shapes = buildShapes(aircraft, { region: GLOBE_REGION, selectedHex: "7c0002" });

    expect(listProperty(shapes.aircraftLabels, "label")).toEqual(["7C0002"]);
  });

  it("edge case 6: only the 7700 aircraft is red, with a ring and a label", () => {
    const aircraft = [
      createAircraft({ altitudeFt: 500, squawk: "1200" }),
      createAircraft({ callsign: "QFA12", squawk: "7700", isEmergency: true }),
    ];

    const shapes = buildShapes(aircraft, { region: GLOBE_REGION });

    expect(listProperty(shapes.aircraft, "color")).toEqual(["#5CE8D6", "#EF4444"]);
    expect(listProperty(shapes.aircraft, "isEmergency")).toEqual([undefined, true]);
    expect(listProperty(shapes.aircraftLabels, "label")).toEqual(["QFA12\nSquawk 7700"]);
  });
});

describe("buildTrailShape", () => {
  it("starts a new line where the altitude colour changes", () => {
    const trail = [0, 0, 10_000].map((altitudeFt, lon) => ({ lat: 0, lon, altitudeFt }));

    const shape = buildTrailShape(trail, { lat: 0, lon: 3 });

    expect(listProperty(shape, "color")).toEqual(["#5EEAD4", "#38BDF8"]);
  });

  it("edge case 19: splits the line to the marker at the antimeridian", () => {
    const shape = buildTrailShape([{ lat: 0, lon: 179.5 }], { lat: 2, lon: -179.5 });

    // prettier-ignore
    expect(shape.features[0].geometry.coordinates).toEqual([
      [[179.5, 0], [180, 1]],
      [[-180, 1], [-179.5, 2]],
    ]);
  });
});
