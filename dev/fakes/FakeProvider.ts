import type { Timestamp } from "../../src/models/time";
import type { ScenarioId } from "../scenarios";

export interface FakeRequest {
  url: string;
  scenarioId: ScenarioId;
  nowMs: Timestamp;
  /** The start of the simulation; fixed times derive from it, so that polls repeat them. */
  startedAt: Timestamp;
}

/** Returns a body in the provider's wire format, or undefined for another provider's URL. */
export type FakeProvider = (request: FakeRequest) => string | undefined;
