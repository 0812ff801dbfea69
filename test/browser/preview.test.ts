import assert from "node:assert/strict";
import { after, afterEach, before, describe, it } from "node:test";

import { launchBrowser, openPreview } from "../../dev/preview/browser";
import {
  listRenderedMarkers,
  moveMapCamera,
  tapMarker,
  waitForMapIdle,
} from "../../dev/preview/mapControls";
import { startPreviewServer } from "../../dev/preview/server";
import { readCapture } from "../support/captures";

let server;
let browser;
let pageErrors = [];

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  const errors = pageErrors;
  pageErrors = [];
  assert.deepEqual(errors, []);
});

after(async () => {
  await browser?.close();
  server?.close();
});

async function openPage(options = {}) {
  const page = await openPreview(browser, { baseUrl: server.baseUrl, ...options });
  page.on("pageerror", (error) => pageErrors.push(error.message));
  return page;
}

/** Resolves with the first rendered marker of `sourceId` that `matches`. */
async function waitForMarker(page, sourceId, matches) {
  for (let attemptCount = 0; attemptCount < 30; attemptCount += 1) {
    await waitForMapIdle(page);
    const markers = await listRenderedMarkers(page, sourceId);
    const marker = markers.find(({ properties }) => matches(properties));
    if (marker) return marker;
  }
  assert.fail(`No marker of source "${sourceId}" matches ${matches}`);
}

async function readHeading(page, name) {
  return page.getByRole("heading", { name }).first().textContent();
}

describe("with the real HTTP client answered by captures", () => {
  const ANA110 = { hex: "869582", lat: 41.336655, lon: -74.106873 };
  const CAPTURE_BY_URL_SUBSTRING = {
    "opendata.adsb.fi": "adsb-lol/point-jfk-2026-08-20.json",
    "earthquake.usgs.gov": "usgs/2.5_day-2026-07-21.json",
    "GROUP=stations": "celestrak/stations-2027-01-02.json",
  };

  function openCapturePage() {
    return openPage({
      prepare: (page) => page.clock.install({ time: "2027-01-02T00:00:00Z" }),
      respond(url) {
        const entry = Object.entries(CAPTURE_BY_URL_SUBSTRING).find(([text]) => url.includes(text));
        return entry && readCapture(entry[1]);
      },
    });
  }

  it("opens the sheet of a tapped aircraft from the JFK capture", async () => {
    const page = await openCapturePage();
    await moveMapCamera(page, { center: ANA110, zoom: 10 });
    await waitForMarker(page, "aircraft", ({ hex }) => hex === ANA110.hex);

    await tapMarker(page, "aircraft", ({ hex }) => hex === ANA110.hex);

    assert.equal(await readHeading(page, "ANA110"), "ANA110");
    assert.match(await page.getByLabel(/^Operator: /).textContent(), /All Nippon Airways/);
  });

  it("draws the earthquakes of the USGS capture", async () => {
    const page = await openCapturePage();
    await moveMapCamera(page, { center: { lat: 55, lon: -155 }, zoom: 2 });

    const marker = await waitForMarker(page, "incidents", () => true);

    assert.match(marker.properties.incidentId, /^usgs:/);
  });

  it("opens the sheet of the ISS from the CelesTrak capture", async () => {
    const page = await openCapturePage();
    await moveMapCamera(page, { center: { lat: 46.69, lon: -8.75 }, zoom: 1 });
    await waitForMarker(page, "spacecraft", ({ noradId }) => noradId === 25544);

    await tapMarker(page, "spacecraft", ({ noradId }) => noradId === 25544);

    assert.match(await page.getByLabel(/^Altitude: /).textContent(), /42\d km/);
  });
});

describe("with simulated feeds", () => {
  it("goes from a fresh install to a live map", async () => {
    const page = await openPage({ scenarioId: "first-run" });

    for (const name of ["I understand", "Turn on location", "Turn on alerts", "Not now"]) {
      await page.getByRole("button", { name }).click();
    }

    assert.match(await page.getByLabel(/^Closest aircraft: .* km/).textContent(), /\d km/);
  });

  it("shows the directions estimate of the incident in the danger banner", async () => {
    const page = await openPage();
    await page.getByRole("button", { name: /^Watch and Act/ }).click();

    await page.getByRole("button", { name: "Directions" }).click();

    assert.match(await page.getByRole("dialog").textContent(), /straight-line/i);
  });

  it("draws Starlink clusters on the globe once the layer is on", async () => {
    const page = await openPage();
    await page.getByRole("button", { name: "Layers" }).click();
    await page.getByRole("switch", { name: "Starlink" }).click();
    await page.getByRole("button", { name: "Close" }).click();

    await page.getByRole("button", { name: "Show the globe" }).click();

    const cluster = await waitForMarker(page, "starlink", ({ count }) => count !== undefined);
    assert.ok(cluster.properties.count > 1);
  });

  it("requests nothing outside the preview's own server", async () => {
    const hostnames = new Set();
    const page = await openPage({
      prepare: async (newPage) =>
        newPage.on("request", (request) => hostnames.add(new URL(request.url()).hostname)),
    });

    await waitForMapIdle(page);

    // A blob URL has no hostname.
    hostnames.delete("");
    assert.deepEqual([...hostnames], [new URL(server.baseUrl).hostname]);
  });
});
