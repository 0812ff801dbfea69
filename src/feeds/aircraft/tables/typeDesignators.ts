import type { Silhouette } from "../../../models/aircraft";

export const TYPE_ROWS_BY_SILHOUETTE: Record<Silhouette, string> = {
  "narrow-body": `Boeing|B738 737-800
Airbus|A320 A320`,
  "wide-body": `Boeing|B789 787-9 Dreamliner`,
  "four-engine": `Airbus|A388 A380-800`,
  turboprop: `Saab|SF34 340`,
  "business-jet": `Bombardier|GLEX Global Express`,
  light: `Cessna|C172 172 Skyhawk`,
  helicopter: `Leonardo|A139 AW139`,
  fighter: `Lockheed Martin|F35 F-35 Lightning II`,
  glider: `Schleicher|AS21 ASK 21`,
};
