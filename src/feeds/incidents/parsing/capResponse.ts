import { findMatch, type MatchRules } from "./fields";

// The other response types of the Common Alerting Protocol, such as "Evacuate", read as they are.
const RESPONSE_RULES: MatchRules<string> = [
  [/^execute$/i, "Follow the instructions"],
  [/^allclear$/i, "All clear"],
];

/** Returns a CAP `responseType` in words for the user. */
export function describeCapResponse(responseType: string): string {
  return findMatch(responseType, RESPONSE_RULES) ?? responseType;
}
