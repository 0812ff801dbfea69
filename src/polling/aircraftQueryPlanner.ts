import { isValidQuery, type AircraftQuery } from "../feeds/aircraft/aircraftQuery";
import { containsCircle, createCoveringCircle, mergeCircles } from "../lib/aircraft/coverage";
import { getViewRadiusKm } from "../lib/geo/bounds";
import { hasIntervalElapsed } from "../lib/time";
import type { Aircraft, CoverageCircle } from "../models/aircraft";
import { GLOBE_ZOOM_THRESHOLD } from "../models/camera";
import { SECOND_MS, type Timestamp } from "../models/time";
import { getSelectedHex } from "../stores/selectionStore";
import type { Stores } from "../stores/stores";

// Half a scheduler tick under 10 s, so that timer jitter does not postpone a poll to 11 s.
const POLL_INTERVAL_MS = 9.5 * SECOND_MS;
const CHANGED_QUERY_INTERVAL_MS = 2 * SECOND_MS;

/** What a query serves. Each target is polled on its own interval. */
type QueryTarget = "view" | "user" | "selection";

export interface PlannedQuery {
  target: QueryTarget;
  query: AircraftQuery;
}

export interface QueryPlanner {
  /** Returns the query that has been due for longest. */
  findDueQuery(nowMs: Timestamp): PlannedQuery | undefined;
  recordAttempt(plannedQuery: PlannedQuery, nowMs: Timestamp): void;
  /** Makes every query due. */
  reset(): void;
}

/** Returns true when the response to `outer` contains the response to `inner`. */
function coversQuery(outer: AircraftQuery, inner: AircraftQuery): boolean {
  if (outer.kind === "point" && inner.kind === "point") {
    return containsCircle(outer.circle, inner.circle);
  }
  if (outer.kind === "hex" && inner.kind === "hex") return outer.value === inner.value;
  return outer.kind === inner.kind;
}

function coversAircraft(query: AircraftQuery, aircraft: Aircraft): boolean {
  return query.kind === "point"
    ? containsCircle(query.circle, { center: aircraft, radiusNm: 0 })
    : aircraft.isMilitary;
}

export function createQueryPlanner(
  stores: Stores,
  findAircraft: (hex: string) => Aircraft | undefined,
): QueryPlanner {
  const attempts = new Map<QueryTarget, { query: AircraftQuery; attemptedAt: Timestamp }>();
  let lastViewCircle: CoverageCircle | undefined;

  function getUserCircle(): CoverageCircle | undefined {
    const { position } = stores.location.getState();
    const { overheadRadiusKm } = stores.settings.getState().settings;
    return position && createCoveringCircle(position, overheadRadiusKm);
  }

  function getViewCircle(userCircle: CoverageCircle | undefined): CoverageCircle | undefined {
    const { viewport } = stores.map.getState();
    if (!viewport) return userCircle;
    const circle = createCoveringCircle(viewport.center, getViewRadiusKm(viewport));
    // A circle is a speck on the globe, so turning the globe does not download a new one.
    return viewport.zoom < GLOBE_ZOOM_THRESHOLD ? (lastViewCircle ?? userCircle ?? circle) : circle;
  }

  function listAreaQueries(): PlannedQuery[] {
    const { layers } = stores.settings.getState().settings;
    if (!layers.aircraft) return [];
    if (layers.militaryOnly) return [{ target: "view", query: { kind: "military" } }];

    const userCircle = getUserCircle();
    const viewCircle = getViewCircle(userCircle);
    if (!viewCircle) return [];
    const mergedCircle = userCircle && mergeCircles(viewCircle, userCircle);
    const queries: PlannedQuery[] = [
      { target: "view", query: { kind: "point", circle: mergedCircle ?? viewCircle } },
    ];
    if (userCircle && !mergedCircle) {
      queries.push({ target: "user", query: { kind: "point", circle: userCircle } });
    }
    return queries;
  }

  function listQueries(): PlannedQuery[] {
    const areaQueries = listAreaQueries();
    const hex = getSelectedHex(stores);
    if (hex === undefined) return areaQueries;
    const aircraft = findAircraft(hex);
    const isCovered = aircraft && areaQueries.some(({ query }) => coversAircraft(query, aircraft));
    return isCovered
      ? areaQueries
      : [{ target: "selection", query: { kind: "hex", value: hex } }, ...areaQueries];
  }

  function getIntervalMs({ target, query }: PlannedQuery): number {
    const attempt = attempts.get(target);
    const isUnchanged = attempt && coversQuery(attempt.query, query);
    return isUnchanged ? POLL_INTERVAL_MS : CHANGED_QUERY_INTERVAL_MS;
  }

  function isQueryDue(plannedQuery: PlannedQuery, nowMs: Timestamp): boolean {
    const attemptedAt = attempts.get(plannedQuery.target)?.attemptedAt;
    return (
      isValidQuery(plannedQuery.query) &&
      hasIntervalElapsed(attemptedAt, getIntervalMs(plannedQuery), nowMs)
    );
  }

  function getDueTime(plannedQuery: PlannedQuery): Timestamp {
    return (attempts.get(plannedQuery.target)?.attemptedAt ?? 0) + getIntervalMs(plannedQuery);
  }

  return {
    findDueQuery: (nowMs) =>
      listQueries()
        .filter((plannedQuery) => isQueryDue(plannedQuery, nowMs))
        .sort((first, second) => getDueTime(first) - getDueTime(second))[0],
    recordAttempt({ target, query }, nowMs) {
      const attempt = { query, attemptedAt: nowMs };
      attempts.set(target, attempt);
      if (target !== "view" || query.kind !== "point") return;
      lastViewCircle = query.circle;
      const userCircle = getUserCircle();
      if (userCircle && containsCircle(query.circle, userCircle)) attempts.set("user", attempt);
    },
    reset: () => attempts.clear(),
  };
}
