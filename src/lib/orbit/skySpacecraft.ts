import type { LookAngles } from "../../models/geo";
import type { Spacecraft, SpacecraftPosition } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { convertToPosition, getSkyPosition, propagateOrbit, type Observer } from "./propagation";

export interface SkySpacecraft {
  position: SpacecraftPosition;
  lookAngles: LookAngles;
}

/** Returns the stations and bright satellites above the horizon of `observer`. */
export function listSkySpacecraft(
  catalog: readonly Spacecraft[],
  observer: Observer,
  nowMs: Timestamp,
): SkySpacecraft[] {
  return catalog
    .filter(({ group }) => group === "station" || group === "bright")
    .flatMap((spacecraft) => {
      const state = propagateOrbit(spacecraft, nowMs);
      if (!state) return [];
      const lookAngles = getSkyPosition(state, observer);
      if (lookAngles.elevationDeg <= 0) return [];
      return [{ position: convertToPosition(spacecraft, state), lookAngles }];
    });
}
