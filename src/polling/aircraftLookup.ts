import type { LookupQuery } from "../feeds/aircraft/aircraftQuery";
import { listSearchQueries } from "../feeds/aircraft/searchQueries";
import { FeedError } from "../feeds/FeedError";
import { EMERGENCY_SQUAWKS } from "../lib/aircraft/squawks";
import { alignToDeviceClock } from "../lib/aircraft/trackedAircraft";
import type { Aircraft } from "../models/aircraft";
import type { PollerContext } from "./Poller";

const MAX_RETAINED_RESULT_COUNT = 200;

export interface AircraftLookupCommands {
  /**
   * Asks the network for the callsign, registration or address in `searchText`. Resolves with an
   * empty list, without a request, when it can be none of them. Rejects with a `FeedError`.
   */
  searchNetwork(searchText: string): Promise<Aircraft[]>;
  /** Lists the aircraft that squawk 7700, 7600 or 7500. Rejects with a `FeedError`. */
  listEmergenciesWorldwide(): Promise<Aircraft[]>;
}

interface AircraftLookup extends AircraftLookupCommands {
  /** Returns a recent result. Results join the map's data set only when they are selected. */
  findResult(hex: string): Aircraft | undefined;
}

export function createAircraftLookup({ services, stores }: PollerContext): AircraftLookup {
  let recentResults: Aircraft[] = [];

  async function lookUp(query: LookupQuery): Promise<Aircraft[]> {
    if (!stores.device.getState().isOnline) {
      throw new FeedError("network", `Lookup of ${query.kind} ${query.value} refused: offline`);
    }
    const { records, generatedAt } = await services.feeds.aircraft.lookUp(query);
    const aircraft = alignToDeviceClock(records, generatedAt, Date.now());
    recentResults = [...aircraft, ...recentResults].slice(0, MAX_RETAINED_RESULT_COUNT);
    return aircraft;
  }

  return {
    async searchNetwork(searchText) {
      for (const query of listSearchQueries(searchText)) {
        const aircraft = await lookUp(query);
        if (aircraft.length > 0) return aircraft;
      }
      return [];
    },

    async listEmergenciesWorldwide() {
      const emergencyByHex = new Map<string, Aircraft>();
      // adsb.fi documents one code per request.
      for (const squawk of EMERGENCY_SQUAWKS) {
        for (const aircraft of await lookUp({ kind: "squawk", value: squawk })) {
          if (aircraft.isEmergency) emergencyByHex.set(aircraft.hex, aircraft);
        }
      }
      return [...emergencyByHex.values()];
    },

    findResult: (hex) => recentResults.find((aircraft) => aircraft.hex === hex),
  };
}
