import { z } from "zod";

import { FEED_IDS } from "../models/incident";
import {
  LAYER_IDS,
  MAP_STYLES,
  MAX_SAVED_LOCATION_COUNT,
  UNIT_SYSTEMS,
  type LayerId,
  type Settings,
  type UnitSystem,
} from "../models/settings";
import { coordinateSchema, createLenientArraySchema } from "./schemas";

const IMPERIAL_REGION_CODES = ["US", "LR", "MM"];
const LAYERS_OFF_BY_DEFAULT: LayerId[] = ["militaryOnly", "starlink"];

const savedLocationSchema = coordinateSchema.extend({ id: z.string(), name: z.string() });

function parseLayers(storedLayers: Record<string, unknown>): Settings["layers"] {
  const entries = LAYER_IDS.map((layerId) => {
    const isOn = storedLayers[layerId];
    return [layerId, typeof isOn === "boolean" ? isOn : !LAYERS_OFF_BY_DEFAULT.includes(layerId)];
  });
  return Object.fromEntries(entries) as Settings["layers"];
}

/**
 * Returns the schema of stored settings. Each missing or invalid field falls back alone, so
 * parsing `{}` gives the defaults. `regionCode` (ISO 3166) selects the default units.
 */
export function createSettingsSchema(regionCode: string | undefined): z.ZodType<Settings> {
  const defaultUnits: UnitSystem = IMPERIAL_REGION_CODES.includes(regionCode ?? "")
    ? "imperial"
    : "metric";
  return z.object({
    layers: z.record(z.string(), z.unknown()).catch({}).transform(parseLayers),
    mapStyle: z.enum(MAP_STYLES).catch("dark"),
    overheadRadiusKm: z.int().min(5).max(100).catch(25),
    alertsOn: z.boolean().catch(false),
    alertFeeds: createLenientArraySchema(z.enum(FEED_IDS)).catch([...FEED_IDS]),
    savedLocations: createLenientArraySchema(savedLocationSchema)
      .transform((locations) => locations.slice(0, MAX_SAVED_LOCATION_COUNT))
      .catch([]),
    units: z.enum(UNIT_SYSTEMS).catch(defaultUnits),
    spokenAnnouncementsOn: z.boolean().catch(true),
    disclaimerAccepted: z.boolean().catch(false),
  });
}
