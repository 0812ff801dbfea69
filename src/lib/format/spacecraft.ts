import type { SpacecraftGroup } from "../../models/spacecraft";

export const SPACECRAFT_GROUP_LABELS: Record<SpacecraftGroup, string> = {
  station: "Space station",
  visiting: "Visiting spacecraft",
  bright: "Bright satellite",
  gps: "GPS satellite",
  starlink: "Starlink",
};
