import fc from "fast-check";

import { readShape } from "../../../src/feeds/incidents/parsing/geometry";
import { convertHtmlToText } from "../../../src/feeds/incidents/parsing/html";
import { findInteriorPoint, simplifyPolygon } from "../../../src/feeds/incidents/parsing/polygons";
import { parseRssItems } from "../../../src/feeds/incidents/parsing/rss";
import { toTitleCase } from "../../../src/feeds/incidents/parsing/text";
import {
  CANBERRA_ZONE,
  formatAgencyTime,
  LONDON_ZONE,
  parseTime,
} from "../../../src/feeds/incidents/parsing/times";
import { createPerimeter } from "../../../dev/fakes/incidents/simulation";
import { containsPoint } from "../../../src/lib/geo/area";
import { createBoxRing, createMultiPolygon } from "../../support/incidents";

describe("parseTime", () => {
  it.each([
    ["2026-10-15T15:01:38", "2026-10-15T15:01:38.000Z"],
    ["2026-01-09T18:28:00.1234567+11:00", "2026-01-09T07:28:00.123Z"],
    ["2026-01-09T18:28:00-00:00", "2026-01-09T18:28:00.000Z"],
    ["2024-12-08T15:00:00-03:30", "2024-12-08T18:30:00.000Z"],
    ["5/11/2026 9:09:00 PM", "2026-11-05T21:09:00.000Z"],
    ["5/11/2026 12:09:00 AM", "2026-11-05T00:09:00.000Z"],
    ["5/11/2026 12:09:00 pm", "2026-11-05T12:09:00.000Z"],
    ["Fri, 06 Nov 2026 10:26:22 +0800", "2026-11-06T02:26:22.000Z"],
    ["06 Nov 2026 16:09:08.03", "2026-11-06T16:09:08.030Z"],
  ])("reads %s as %s", (text, expected) => {
    expect(new Date(parseTime(text)).toISOString()).toBe(expected);
  });

  it.each(["", "soon", "31/02/2027 1:00:00 PM", "2027-13-01T00:00:00Z", "2027-01-01T25:00:00Z"])(
    "returns undefined for %j",
    (text) => {
      expect(parseTime(text)).toBeUndefined();
    },
  );

  it("resolves Canberra's repeated hour to the earlier instant", () => {
    expect(parseTime("05 Apr 2026 02:30:00", CANBERRA_ZONE)).toBe(Date.parse("2026-04-04T15:30Z"));
  });

  it.each([
    ["Australia/Sydney", CANBERRA_ZONE],
    ["Europe/London", LONDON_ZONE],
  ])("agrees with the time zone database for %s", (timeZone, zone) => {
    const formatter = new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "medium",
    });
    const wallClocks = Array.from({ length: 4 * 8_760 }, (_, hourIndex) =>
      formatter.format(Date.UTC(2026, 0, 1, hourIndex)),
    );

    expect(wallClocks.filter((text) => formatter.format(parseTime(text, zone)) !== text)).toEqual(
      [],
    );
  });
});

it("formats a time in the agency's own offset", () => {
  expect(formatAgencyTime("2024-12-09T18:05:00-06:00")).toBe("9 Dec 2024, 6:05 pm (UTC-06:00)");
});

it.each([
  ["MCMAHONS PARK RD, O'CONNOR", "McMahons Park Rd, O'Connor"],
  ["MUELLER RANGES AND ORD RIVER", "Mueller Ranges and Ord River"],
  ["Creewah Rd, NSW 2631", "Creewah Rd, NSW 2631"],
])("converts %s to title case", (text, expected) => {
  expect(toTitleCase(text)).toBe(expected);
});

describe("convertHtmlToText", () => {
  it("keeps paragraphs and list items apart", () => {
    const html = "<p>Leave\nnow.</p><ul><li><p>Take pets</p></li><li>Go&nbsp;east</li></ul>End";

    expect(convertHtmlToText(html)).toBe("Leave now.\n\n• Take pets\n• Go east\n\nEnd");
  });

  it("omits scripts, styles and images", () => {
    const html = '<style>p{}</style><script>x()</script><img src="x" alt="Logo">A &amp; B';

    expect(convertHtmlToText(html)).toBe("A & B");
  });
});

it("reads RSS elements by local name, with repeats, entities and CDATA", async () => {
  const item = '<g:a x="1">1&#xD;&amp;</g:a><g:a/><b><![CDATA[<p>&amp;</p>]]></b>';

  const items = await parseRssItems(`<rss><channel><item>${item}</item></channel></rss>`, "url");

  expect(items).toEqual([{ a: ["1\r&", ""], b: ["<p>&amp;</p>"] }]);
});

it("closes an open ring and drops the third ordinate", () => {
  const coordinates = [
    [
      [1, 1, 9],
      [2, 1, 9],
      [2, 2, 9],
    ],
  ];

  expect(readShape({ type: "Polygon", coordinates }).geometry.coordinates).toEqual([
    [
      [
        [1, 1],
        [2, 1],
        [2, 2],
        [1, 1],
      ],
    ],
  ]);
});

describe("findInteriorPoint", () => {
  it("chooses the largest polygon", () => {
    const geometry = createMultiPolygon(
      [createBoxRing(179, 51, 180, 52)],
      [createBoxRing(-178, 50, -174, 54)],
    );

    expect(findInteriorPoint(geometry)).toEqual({ lat: 52, lon: -176 });
  });

  it("avoids a hole", () => {
    const geometry = createMultiPolygon([createBoxRing(0, 0, 10, 10), createBoxRing(1, 2, 6, 8)]);

    expect(findInteriorPoint(geometry)).toEqual({ lat: 5, lon: 8 });
  });

  it("stays inside a polygon across the antimeridian", () => {
    expect(findInteriorPoint(createMultiPolygon([createBoxRing(179, 0, -177, 2)]))).toEqual({
      lat: 1,
      lon: -179,
    });
  });

  it("lies inside any simplified perimeter", () => {
    const centers = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(centers, fc.integer({ min: 1, max: 50 }), (center, radiusKm) => {
        const geometry = createMultiPolygon(
          simplifyPolygon([createPerimeter(center, radiusKm)], 0.005),
        );
        return containsPoint(geometry, findInteriorPoint(geometry));
      }),
    );
  });
});

describe("simplifyPolygon", () => {
  it("removes a vertex within the tolerance", () => {
    const ring = [
      [0, 0],
      [0.5, 0.001],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0],
    ];

    expect(simplifyPolygon([ring], 0.01)).toEqual([createBoxRing(0, 0, 1, 1)]);
  });

  it("keeps a polygon that is smaller than the tolerance", () => {
    expect(simplifyPolygon([createPerimeter({ lat: 50, lon: 1 }, 0.05)], 0.01)[0]).toHaveLength(5);
  });
});
