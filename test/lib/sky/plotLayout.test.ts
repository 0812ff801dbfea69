import fc from "fast-check";

import { getNextRotation } from "../../../src/lib/sky/heading";
import { layOutMarkers } from "../../../src/lib/sky/markerLayout";
import { projectLookAngles } from "../../../src/lib/sky/plotGeometry";

describe("projectLookAngles", () => {
  it.each([
    ["the zenith in the centre", 123, 90, 0, 0, 0],
    ["the northern horizon at the top", 0, 0, 0, 0, -90],
    ["the eastern horizon on the right", 90, 0, 0, 90, 0],
    ["10° a third of the way in", 180, 10, 0, 0, 60],
    ["a direction below the horizon on the ring", 270, -5, 0, -90, 0],
    ["east at the top when facing east", 90, 0, 90, 0, -90],
  ])("draws %s", (_, azimuthDeg, elevationDeg, rotationDeg, x, y) => {
    const point = projectLookAngles({ azimuthDeg, elevationDeg }, 90, rotationDeg);

    expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe("layOutMarkers", () => {
  it("collapses the later of two markers 10 points apart", () => {
    const { markerLayouts: layouts } = layOutMarkers(
      [
        { x: 0, y: 0 },
        { x: 10, y: 0 },
      ],
      100,
    );

    expect(layouts.map((layout) => layout.isCollapsed)).toEqual([false, true]);
  });

  it("puts the label above a marker at the bottom of the plot", () => {
    const [layout] = layOutMarkers([{ x: 0, y: 95, label: "QFA12" }], 100).markerLayouts;

    expect(layout?.labelBox).toMatchObject({ x: 0, y: -19 });
  });

  it("moves a label away from the icon of another marker", () => {
    const markers = [
      { x: 0, y: 0, label: "QFA12" },
      { x: 0, y: 30 },
    ];

    const [layout] = layOutMarkers(markers, 100).markerLayouts;

    expect(layout?.labelBox).toMatchObject({ x: 0, y: -19 });
  });

  it("puts the label beside a marker on a vertical line", () => {
    const line = [
      { x: 0, y: -80 },
      { x: 0, y: 80 },
    ];

    const [layout] = layOutMarkers([{ x: 0, y: 0, label: "QFA12" }], 100, line).markerLayouts;

    expect(layout?.labelBox).toMatchObject({ x: 31, y: 0 });
  });

  it("never overlaps two labels", () => {
    const axisArbitrary = fc.integer({ min: -70, max: 70 });
    const markersArbitrary = fc.array(
      fc.record({ x: axisArbitrary, y: axisArbitrary, label: fc.constantFrom("ISS", "QFA1234") }),
      { maxLength: 40, size: "max" },
    );

    fc.assert(
      fc.property(markersArbitrary, (markers) => {
        const { markerLayouts: layouts } = layOutMarkers(markers, 100);

        const boxes = markers.flatMap(({ x, y }, index) => {
          const box = layouts[index]?.labelBox;
          return box
            ? { ...box, left: x + box.x - box.width / 2, top: y + box.y - box.height / 2 }
            : [];
        });
        const coveredBoxes = boxes.filter((box) =>
          boxes.some(
            (other) =>
              other !== box &&
              box.left < other.left + other.width &&
              other.left < box.left + box.width &&
              box.top < other.top + other.height &&
              other.top < box.top + box.height,
          ),
        );
        expect(coveredBoxes).toEqual([]);
      }),
    );
  });
});

describe("getNextRotation", () => {
  it.each([
    ["clockwise through north", 358, 3, 363],
    ["anticlockwise through north", 2, 350, -10],
    ["on from a second revolution", 725, 20, 740],
    ["not at all for 1° of jitter", 90, 91, 90],
  ])("turns %s", (_, rotationDeg, headingDeg, expectedDeg) => {
    expect(getNextRotation(rotationDeg, headingDeg)).toBe(expectedDeg);
  });
});
