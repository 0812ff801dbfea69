import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { FakeHttpClient } from "../../dev/fakes/FakeHttpClient";
import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { createWaIncidentsBody, createWaWarningsBody } from "../../dev/fakes/incidents/waDfes";
import { runInspect } from "../../dev/inspect/runInspect";
import { createAxiosHttpClient } from "../../src/services/axiosHttpClient";
import { SYDNEY, TEST_START_AT } from "../support/factories";
import { ISS_RECORD_OF_2018 } from "../support/orbits";

const directory = mkdtempSync(path.join(tmpdir(), "skyvane-inspect-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeBody(fileName, body) {
  writeFileSync(path.join(directory, fileName), body);
  return path.join(directory, fileName);
}

function runCommandLine(...args) {
  return runInspect(args, new FakeHttpClient());
}

describe("incidents", () => {
  const waRecord = { id: "a1", lat: -32, lon: 116 };

  it("prints incidents with ISO times at the fixed clock", async () => {
    const file = writeBody(
      "usgs.json",
      createUsgsBody([{ id: "us1", time: TEST_START_AT, ...SYDNEY }]),
    );

    const { stdout } = await runCommandLine(
      "incidents",
      "usgs",
      file,
      "--now",
      "2027-01-11T14:00:00+11:00",
    );

    expect(JSON.parse(stdout)).toMatchObject([
      {
        id: "usgs:us1",
        startedAt: "2027-01-11T02:00:00.000Z",
        firstSeenAt: "2027-01-11T03:00:00.000Z",
      },
    ]);
  });

  it("answers a matching request with the --response file", async () => {
    const incidentsFile = writeBody("incidents.xml", createWaIncidentsBody([waRecord]));
    const warningsFile = writeBody(
      "warnings.xml",
      createWaWarningsBody([{ ...waRecord, id: "b2" }]),
    );

    const { stdout } = await runCommandLine(
      "incidents",
      "wa-dfes",
      incidentsFile,
      "--response",
      `warnings=${warningsFile}`,
    );

    expect(JSON.parse(stdout)).toMatchObject([{ severity: "info" }, { severity: "advice" }]);
  });

  it("warns and exits 0 when only some requests fail", async () => {
    const warningsFile = writeBody("warnings.xml", createWaWarningsBody([waRecord]));

    const result = await runCommandLine(
      "incidents",
      "wa-dfes",
      writeBody("page.html", "<html>"),
      "--response",
      `warnings=${warningsFile}`,
    );

    expect(result).toMatchObject({
      exitCode: 0,
      stderr: expect.stringMatching(/^Warning: .*rss\/incidents/),
    });
  });

  it.each([
    ["an HTML page", "<html></html>", /Unexpected JSON body/],
    ["a body over 16 MB", " ".repeat(17 * 2 ** 20), /exceeds 16777216 bytes/],
  ])("prints the reason and exits 1 for %s", async (_name, body, expectedReason) => {
    expect(await runCommandLine("incidents", "usgs", writeBody("body", body))).toEqual({
      stdout: "",
      stderr: expect.stringMatching(expectedReason),
      exitCode: 1,
    });
  });
});

it("prints aircraft", async () => {
  const body = JSON.stringify({
    now: TEST_START_AT,
    ac: [{ hex: "7c6b2d", flight: "QFA12 ", seen_pos: 2, ...SYDNEY }],
  });

  const { stdout } = await runCommandLine("aircraft", writeBody("aircraft.json", body));

  expect(JSON.parse(stdout)).toMatchObject([
    { callsign: "QFA12", seenAt: "2027-01-11T01:59:58.000Z" },
  ]);
});

it("prints passes", async () => {
  const file = writeBody("omm.json", JSON.stringify([ISS_RECORD_OF_2018]));

  const { stdout } = await runCommandLine(
    "passes",
    file,
    "--norad-id",
    "25544",
    "--lat=63.8",
    "--lon=10.0209",
    "--now",
    "2018-03-31T17:24:00Z",
  );

  expect(JSON.parse(stdout)[0]).toMatchObject({
    riseAt: expect.stringMatching(/^2018-03-31T19:07:4/),
    peakElevationDeg: expect.closeTo(10.17, 1),
  });
});

it.each([
  [[], /Usage/],
  [["incidents", "bom", "file"], /Unknown feed id "bom"/],
  [["aircraft", "file", "--now", "1/2/2027"], /--now must be a time/],
  [["passes", "file", "--norad-id=1", "--lat=95", "--lon=0"], /--lat must be within/],
])("exits 1 with the cause for the arguments %j", async (args, expectedReason) => {
  expect(await runCommandLine(...args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(expectedReason),
  });
});

describe("providers", () => {
  /** Runs `providers --live` with the real HTTP client, each URL rewritten to a loopback server. */
  async function checkLocalProviders(providers) {
    const server = createServer((request, response) => {
      providers.getText({ url: decodeURIComponent(request.url.slice(1)) }).then(
        (body) => response.end(body),
        (error) => response.writeHead(error.status).end(),
      );
    });
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    const baseUrl = `http://127.0.0.1:${server.address().port}/`;
    const client = createAxiosHttpClient("Skyvane/test");
    const result = await runInspect(["providers", "--live"], {
      getText: (request) =>
        client.getText({ ...request, url: baseUrl + encodeURIComponent(request.url) }),
    });
    server.closeAllConnections();
    server.close();
    return { ...result, rows: JSON.parse(result.stdout) };
  }

  it("requests nothing without --live", async () => {
    const httpClient = new FakeHttpClient();

    const { exitCode } = await runInspect(["providers"], httpClient);

    expect([exitCode, httpClient.requests]).toEqual([1, []]);
  });

  it("prints a row for each of the 15 providers", async () => {
    const { rows, exitCode } = await checkLocalProviders(new FakeHttpClient("default"));

    expect(rows.filter(({ status, byteCount }) => status === "ok" && byteCount > 0)).toHaveLength(
      15,
    );
    expect(rows.find(({ provider }) => provider === "usgs")).toMatchObject({
      recordCount: 7,
      skippedCount: 0,
    });
    expect(exitCode).toBe(0);
  });

  it("names a failed provider and exits 1", async () => {
    const providers = new FakeHttpClient("default");
    providers.setResponse("adsb.fi", 403);

    const { rows, stderr, exitCode } = await checkLocalProviders(providers);

    expect(rows.filter(({ status }) => status !== "ok")).toMatchObject([
      { provider: "adsb.fi", status: "failed" },
    ]);
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/adsb\.fi: .*status 403/)]);
  });
});
