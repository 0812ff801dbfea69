import type { StoreApi } from "zustand/vanilla";

import type { HeadlessServices } from "../services/AppServices";
import { createAircraftStore, type AircraftState } from "./aircraftStore";
import { createAlertStore, type AlertState } from "./alertStore";
import { createClockStore, type ClockState } from "./clockStore";
import { createDeviceStore, type DeviceState } from "./deviceStore";
import { createIncidentStore, type IncidentState } from "./incidentStore";
import { createLocationStore, type LocationState } from "./locationStore";
import { createMapStore, type MapState } from "./mapStore";
import { createSelectionStore, type SelectionState } from "./selectionStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";
import { createSpacecraftStore, type SpacecraftState } from "./spacecraftStore";
import { createWeatherStore, type WeatherState } from "./weatherStore";

export interface StoreStates {
  aircraft: AircraftState;
  alerts: AlertState;
  clock: ClockState;
  device: DeviceState;
  incidents: IncidentState;
  location: LocationState;
  map: MapState;
  selection: SelectionState;
  settings: SettingsState;
  spacecraft: SpacecraftState;
  weather: WeatherState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: HeadlessServices): Stores {
  return {
    aircraft: createAircraftStore(),
    alerts: createAlertStore(),
    clock: createClockStore(),
    device: createDeviceStore(),
    incidents: createIncidentStore(),
    location: createLocationStore(),
    map: createMapStore(),
    selection: createSelectionStore(),
    settings: createSettingsStore(services),
    spacecraft: createSpacecraftStore(),
    weather: createWeatherStore(),
  };
}
