import { createPositionHistory } from "../lib/aircraft/positionHistory";
import { mergeAndExpire } from "../lib/aircraft/trackedAircraft";
import type { Aircraft, TrailPoint } from "../models/aircraft";
import type { Timestamp } from "../models/time";
import { getSelectedHex } from "../stores/selectionStore";
import type { Stores } from "../stores/stores";

/** Every aircraft received and not yet expired, including those that the layers hide. */
export interface AircraftDataSet {
  find(hex: string): Aircraft | undefined;
  /** Adds `aircraft` and expires nothing. */
  add(aircraft: readonly Aircraft[]): void;
  /** Adds the `records` of a successful poll and expires old positions. */
  applyPoll(records: readonly Aircraft[], nowMs: Timestamp): void;
  passesLayers(aircraft: Aircraft): boolean;
  /** Returns the aircraft that pass the layers, and the selected aircraft in any case. */
  listVisible(): Aircraft[];
  getSelectedTrail(): TrailPoint[];
}

export function createAircraftDataSet(
  stores: Pick<Stores, "selection" | "settings">,
): AircraftDataSet {
  const aircraftByHex = new Map<string, Aircraft>();
  const history = createPositionHistory();

  function passesLayers(aircraft: Aircraft): boolean {
    const { layers } = stores.settings.getState().settings;
    return layers.aircraft && (aircraft.isMilitary || !layers.militaryOnly);
  }

  return {
    find: (hex) => aircraftByHex.get(hex),
    add(aircraft) {
      aircraft.forEach((record) => aircraftByHex.set(record.hex, record));
      history.record(aircraft, Date.now(), getSelectedHex(stores));
    },
    applyPoll(records, nowMs) {
      mergeAndExpire(aircraftByHex, records, nowMs);
      history.record(records, nowMs, getSelectedHex(stores));
    },
    passesLayers,
    listVisible() {
      const { layers } = stores.settings.getState().settings;
      if (layers.aircraft && !layers.militaryOnly) return Array.from(aircraftByHex.values());
      const selectedHex = getSelectedHex(stores);
      const visibleAircraft: Aircraft[] = [];
      aircraftByHex.forEach((aircraft, hex) => {
        if (passesLayers(aircraft) || hex === selectedHex) visibleAircraft.push(aircraft);
      });
      return visibleAircraft;
    },
    getSelectedTrail() {
      const hex = getSelectedHex(stores);
      return hex === undefined ? [] : history.getTrail(hex);
    },
  };
}
