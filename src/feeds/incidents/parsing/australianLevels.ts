import type { Severity } from "../../../models/incident";
import { findMatch, type MatchRules } from "./fields";

const SEVERITY_RULES: MatchRules<Severity> = [
  [/emergency warning|evacuat/i, "emergency"],
  [/watch (and|&) act/i, "watch"],
  [/advice/i, "advice"],
];

/** The `levelLabel` of a call-out to which the agency gives no warning level. */
export const NO_LEVEL_LABEL = "Incident";

/** Returns the severity of a level of the Australian Warning System. */
export function findAustralianSeverity(levelText: string): Severity | undefined {
  return findMatch(levelText, SEVERITY_RULES);
}
