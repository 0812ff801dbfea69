import { createAircraftBody, createAircraftRecord } from "../../../dev/fakes/aircraft/aircraftBody";
import { createNswRfsBody } from "../../../dev/fakes/incidents/nswRfs";
import { createVicEmvBody } from "../../../dev/fakes/incidents/vicEmv";
import { NSW_RFS_URL } from "../../../src/feeds/incidents/nswRfsSource";
import { VIC_EMV_URL } from "../../../src/feeds/incidents/vicEmvSource";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import { getPointNorth, HOME } from "../alerts";
import { TEST_START_AT } from "../factories";
import { getElapsedMs } from "./clock";

/** The hex of an aircraft that is listed all day. */
export const CIRCLING_HEX = "7c6b2d";

// In each series, record `index` is listed from `index * intervalMs` for `durationMs`.
const FLIGHTS = { intervalMs: MINUTE_MS, durationMs: 8 * MINUTE_MS };
const CALL_OUTS = { intervalMs: 3 * MINUTE_MS, durationMs: HOUR_MS };
const EMERGENCIES = { intervalMs: HOUR_MS, durationMs: 5 * HOUR_MS };
const REISSUES = { intervalMs: 20 * MINUTE_MS, durationMs: 20 * MINUTE_MS };

/** Returns the indexes that are listed now. They start at 1, so the first poll finds none. */
function listIndexes({ intervalMs, durationMs }) {
  const lastIndex = Math.floor(getElapsedMs() / intervalMs);
  return Array.from({ length: durationMs / intervalMs }, (_value, age) => lastIndex - age).filter(
    (index) => index > 0,
  );
}

export function getFlightHex(index) {
  return (0xa00000 + index).toString(16);
}

function createFlightsBody() {
  const hexes = [CIRCLING_HEX, ...listIndexes(FLIGHTS).map(getFlightHex)];
  return createAircraftBody(hexes.map((hex) => createAircraftRecord({ hex })));
}

function createNswBody() {
  const callOuts = listIndexes(CALL_OUTS).map((index) => ({
    id: 1_000 + index,
    level: "Not Applicable",
    type: "Flood/Storm/Tree Down",
    time: TEST_START_AT + index * CALL_OUTS.intervalMs,
    ...getPointNorth(index % 50),
  }));
  const emergencies = listIndexes(EMERGENCIES).map((index) => ({
    id: index,
    title: `Ridge ${index}`,
    level: "Emergency Warning",
    time: TEST_START_AT + index * EMERGENCIES.intervalMs,
    ...getPointNorth(5),
  }));
  return createNswRfsBody([...callOuts, ...emergencies]);
}

function createVictorianBody() {
  return createVicEmvBody(
    listIndexes(REISSUES).map((index) => ({
      id: index,
      level: "Watch and Act",
      location: "Kestrel Vale",
      time: TEST_START_AT + index * REISSUES.intervalMs,
      ...getPointNorth(5, HOME),
    })),
  );
}

/**
 * Makes the records of three providers turn over all day, so that anything which retains them
 * grows: flights, call-outs, an hourly Emergency Warning and a warning with ever new ids.
 */
export function serveChangingRecords(httpClient) {
  httpClient.setResponse("adsb.", createFlightsBody);
  httpClient.setResponse(NSW_RFS_URL, createNswBody);
  httpClient.setResponse(VIC_EMV_URL, createVictorianBody);
}
