import type { AircraftResult } from "../feeds/aircraft/parseAircraftBody";
import { describeFeedError } from "../feeds/FeedError";
import { isWiderThanCoverage } from "../lib/aircraft/coverage";
import { alignToDeviceClock } from "../lib/aircraft/trackedAircraft";
import { hasIntervalElapsed, yieldToEventLoop } from "../lib/time";
import type { CoverageCircle } from "../models/aircraft";
import { MINUTE_MS, type Timestamp } from "../models/time";
import type { AircraftState } from "../stores/aircraftStore";
import { getSelectedHex } from "../stores/selectionStore";
import { createEmergencyAnnouncer } from "./aircraftAnnouncer";
import { createAircraftCache, type AircraftSnapshot } from "./aircraftCache";
import { createAircraftDataSet } from "./aircraftDataSet";
import { createAircraftLookup, type AircraftLookupCommands } from "./aircraftLookup";
import { createQueryPlanner, type PlannedQuery } from "./aircraftQueryPlanner";
import type { Poller, PollerContext } from "./Poller";

const CACHE_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

export interface AircraftPoller extends Poller, AircraftLookupCommands {
  /** Polls at the next tick that the providers' limits allow. */
  retry(): void;
}

export function createAircraftPoller(context: PollerContext): AircraftPoller {
  const { services, stores } = context;
  const source = services.feeds.aircraft;
  const dataSet = createAircraftDataSet(stores);
  const planner = createQueryPlanner(stores, dataSet.find);
  const announcer = createEmergencyAnnouncer(context);
  const lookup = createAircraftLookup(context);
  const cache = createAircraftCache(context);

  let cachedSnapshot: AircraftSnapshot | undefined;
  let cacheSavedAt: Timestamp | undefined;
  let receivedViewCircle: CoverageCircle | undefined;
  let unpositionedMilitaryCount = 0;

  function getLimitedCoverage(): CoverageCircle | undefined {
    const { layers } = stores.settings.getState().settings;
    const { viewport } = stores.map.getState();
    const isLimited =
      layers.aircraft && !layers.militaryOnly && viewport && isWiderThanCoverage(viewport);
    return isLimited ? receivedViewCircle : undefined;
  }

  function publishDataSet(changes: Partial<AircraftState> = {}): void {
    const { layers } = stores.settings.getState().settings;
    stores.aircraft.setState({
      aircraft: dataSet.listVisible(),
      selectedTrail: dataSet.getSelectedTrail(),
      limitedCoverage: getLimitedCoverage(),
      unpositionedCount: layers.aircraft && layers.militaryOnly ? unpositionedMilitaryCount : 0,
      ...changes,
    });
    announcer.removeEndedEmergencies();
  }

  /** The last launch's aircraft have moved on, so they show only when no live data can arrive. */
  function publishCacheIfNeeded(): void {
    const { lastSuccessAt, lastError } = stores.aircraft.getState();
    const canExpectLiveData = stores.device.getState().isOnline && lastError === undefined;
    if (!cachedSnapshot || lastSuccessAt !== undefined || canExpectLiveData) return;
    dataSet.add(cachedSnapshot.aircraft);
    publishDataSet({ lastSuccessAt: cachedSnapshot.lastSuccessAt });
  }

  function handleResult({ target, query }: PlannedQuery, result: AircraftResult): void {
    const nowMs = Date.now();
    dataSet.applyPoll(alignToDeviceClock(result.records, result.generatedAt, nowMs), nowMs);
    if (query.kind === "military") unpositionedMilitaryCount = result.unpositionedCount;
    if (query.kind === "point" && target === "view") receivedViewCircle = query.circle;
    publishDataSet({ lastSuccessAt: nowMs, lastError: undefined });
    announcer.announceNewEmergencies();
    if (hasIntervalElapsed(cacheSavedAt, CACHE_SAVE_INTERVAL_MS, nowMs)) {
      cacheSavedAt = nowMs;
      // Choosing the nearest aircraft would lengthen the task that has just parsed the body.
      void yieldToEventLoop().then(cache.save);
    }
  }

  function handleFailure(error: unknown): void {
    stores.aircraft.setState({ lastError: describeFeedError(error) });
    publishCacheIfNeeded();
  }

  function isPollDue(nowMs: Timestamp): boolean {
    return (
      stores.device.getState().isOnline &&
      planner.findDueQuery(nowMs) !== undefined &&
      source.canFetch(nowMs)
    );
  }

  async function poll(nowMs: Timestamp): Promise<void> {
    const plannedQuery = planner.findDueQuery(nowMs);
    if (!plannedQuery) return;
    planner.recordAttempt(plannedQuery, nowMs);
    await source
      .fetch(plannedQuery.query)
      .then((result) => handleResult(plannedQuery, result), handleFailure);
  }

  function handleLayerChange(): void {
    const hex = getSelectedHex(stores);
    const selected = hex === undefined ? undefined : dataSet.find(hex);
    if (selected && !dataSet.passesLayers(selected)) stores.selection.getState().clearSelection();
    publishDataSet();
  }

  function handleSelectionChange(): void {
    const hex = getSelectedHex(stores);
    const result = hex === undefined || dataSet.find(hex) ? undefined : lookup.findResult(hex);
    if (result) dataSet.add([result]);
    publishDataSet();
  }

  // The stores and this poller share one lifetime, so the subscriptions are never removed.
  stores.settings.subscribe(({ settings: { layers } }, { settings: { layers: previous } }) => {
    if (layers.aircraft !== previous.aircraft || layers.militaryOnly !== previous.militaryOnly) {
      handleLayerChange();
    }
  });
  stores.selection.subscribe(({ selection }, { selection: previous }) => {
    const involvesAircraft = selection?.kind === "aircraft" || previous?.kind === "aircraft";
    if (selection !== previous && involvesAircraft) handleSelectionChange();
  });
  stores.map.subscribe(() => {
    const limitedCoverage = getLimitedCoverage();
    if (limitedCoverage !== stores.aircraft.getState().limitedCoverage) {
      stores.aircraft.setState({ limitedCoverage });
    }
  });
  stores.device.subscribe(({ isForeground }) => {
    if (isForeground) publishCacheIfNeeded();
    else cache.save();
  });

  return {
    async restore() {
      cachedSnapshot = await cache.read();
      publishCacheIfNeeded();
    },
    tasks: [{ name: "aircraft", isDue: isPollDue, run: poll }],
    searchNetwork: lookup.searchNetwork,
    listEmergenciesWorldwide: lookup.listEmergenciesWorldwide,
    retry: planner.reset,
  };
}
