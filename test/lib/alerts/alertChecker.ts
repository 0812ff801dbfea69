import { SIMULATED_USER } from "../../../dev/scenarios";
import { INCIDENT_FEEDS } from "../../../src/feeds/incidents/registry";
import {
  decideAlerts,
  EMPTY_ALERT_HISTORY,
  recordDelivery,
} from "../../../src/lib/alerts/decideAlerts";
import { listWatchedLocations } from "../../../src/lib/alerts/watchedLocations";
import { FEED_IDS } from "../../../src/models/incident";
import { MINUTE_MS } from "../../../src/models/time";
import { createNearbyIncident, getPointNorth, HOME } from "../../support/alerts";
import { TEST_START_AT } from "../../support/factories";

export const MELBOURNE = { lat: HOME.lat, lon: HOME.lon };
export const OFFICE = { id: "office", name: "Office", ...getPointNorth(20) };

/** Applies the rule poll by poll. `check` returns the ids of the due incidents. */
export function createChecker(initialState = {}) {
  const checker = {
    position: SIMULATED_USER,
    savedLocations: [],
    feedIds: FEED_IDS,
    nowMs: TEST_START_AT,
    history: EMPTY_ALERT_HISTORY,
    alerts: [],
    ...initialState,
    check(incidents, options = {}) {
      const {
        afterMs = 5 * MINUTE_MS,
        ageMs = 0,
        unresolvedIds = [],
        isDelivered = true,
      } = options;
      checker.nowMs += afterMs;
      const status = { lastSuccessAt: options.isFailed ? undefined : checker.nowMs - ageMs };
      const snapshots = Object.fromEntries(
        FEED_IDS.map((id) => [
          id,
          { incidents: incidents.filter(({ feedId }) => feedId === id), unresolvedIds, status },
        ]),
      );
      const { alerts, history } = decideAlerts(checker.history, {
        feeds: checker.feedIds.map((id) => INCIDENT_FEEDS[id]),
        snapshots,
        locations: listWatchedLocations(checker.position, checker.savedLocations),
        nowMs: checker.nowMs,
      });
      checker.alerts = alerts;
      checker.history = recordDelivery(history, isDelivered ? alerts : [], checker.nowMs);
      return alerts.map(({ incident }) => incident.id);
    },
  };
  return checker;
}

/** Returns a checker that has taken an empty baseline and then reported `incidents`. */
export function createCheckerAfter(incidents = [], initialState = {}) {
  const checker = createChecker(initialState);
  checker.check([]);
  checker.check(incidents);
  return checker;
}

export function createVictorianWarning(id, overrides = {}) {
  const point = getPointNorth(5, MELBOURNE);
  return createNearbyIncident({ id, notificationKey: "vic-emv:fire", ...point, ...overrides });
}

export const ADVICE = createNearbyIncident();
export const EMERGENCY = createNearbyIncident({ severity: "emergency" });
