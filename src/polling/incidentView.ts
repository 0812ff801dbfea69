import memoizeOne from "memoize-one";
import { shallow } from "zustand/vanilla/shallow";

import { listCoveringFeedIds } from "../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { mergeEarthquakes } from "../lib/incidents/earthquakes";
import { isFeedStale } from "../lib/incidents/feedState";
import { findCurrentIncident, parseFeedId } from "../lib/incidents/identity";
import { isSelectedByViewport } from "../lib/incidents/regions";
import { FEED_IDS, type FeedId, type Incident } from "../models/incident";
import type { IncidentState, SelectedIncident } from "../stores/incidentStore";
import { getSelectedIncidentId } from "../stores/selectionStore";
import type { Stores } from "../stores/stores";

/** Derives `activeFeedIds`, `visibleIncidents` and `selectedIncident` from the other stores. */
export interface IncidentView {
  /** Applies `changes` together with their effect. Without any effect, the store is not updated. */
  update(changes?: Partial<IncidentState>): void;
  /** Shows `outlinedIncident` in place of `listedIncident` until the feed changes that incident. */
  setOutline(listedIncident: Incident, outlinedIncident: Incident): void;
  /** Returns the selected incident as its feed lists it, without a resolved outline. */
  getListedSelection(): Incident | undefined;
}

/** Returns the feeds to poll, those nearest to the user first. */
function listActiveFeedIds(stores: Stores): FeedId[] {
  const { layers, alertsOn, alertFeeds, savedLocations } = stores.settings.getState().settings;
  const { position } = stores.location.getState();
  const { viewport } = stores.map.getState();
  const selectedFeedId = parseFeedId(getSelectedIncidentId(stores) ?? "");
  const feedIds = [
    // The danger banner needs these even when their layer and their alerts are off.
    ...listCoveringFeedIds(position ? [position] : []),
    ...listCoveringFeedIds(savedLocations).filter(
      (feedId) => layers[feedId] || (alertsOn && alertFeeds.includes(feedId)),
    ),
    ...FEED_IDS.filter(
      (feedId) =>
        feedId === selectedFeedId ||
        (layers[feedId] && isSelectedByViewport(INCIDENT_FEEDS[feedId].regions, viewport)),
    ),
  ];
  return [...new Set(feedIds)];
}

function keepIfEqual<T>(previous: T, next: T): T {
  return shallow(previous, next) ? previous : next;
}

export function createIncidentView(stores: Stores): IncidentView {
  const outlinedIncidents = new WeakMap<Incident, Incident>();
  let listedSelection: Incident | undefined;

  const mergeLists = memoizeOne((...lists: (readonly Incident[])[]) =>
    mergeEarthquakes(lists.flat()),
  );

  const findListedIncident = memoizeOne(
    (
      incidentId: string,
      lastKnownCopy: Incident | undefined,
      shownIncidents: readonly Incident[],
      ownFeedIncidents: readonly Incident[] | undefined,
    ) =>
      findCurrentIncident(shownIncidents, incidentId, lastKnownCopy) ??
      findCurrentIncident(ownFeedIncidents ?? [], incidentId, lastKnownCopy),
  );

  // The selection is drawn with its resolved outline, and even when its layer is off.
  const includeSelection = memoizeOne(
    (shownIncidents: readonly Incident[], selection: Incident | undefined) =>
      !selection || shownIncidents.includes(selection)
        ? shownIncidents
        : [...shownIncidents.filter(({ id }) => id !== selection.id), selection],
  );

  function listShownIncidents(
    { incidentsByFeed, statusByFeed }: IncidentState,
    activeFeedIds: readonly FeedId[],
  ): readonly Incident[] {
    const { layers } = stores.settings.getState().settings;
    // Nothing updates the warnings of a region that was viewed earlier, so they leave once stale.
    const shownFeedIds = FEED_IDS.filter(
      (feedId) =>
        layers[feedId] &&
        (activeFeedIds.includes(feedId) || !isFeedStale(statusByFeed[feedId], Date.now())),
    );
    const lists = shownFeedIds.map((feedId) => incidentsByFeed[feedId] ?? []);
    return mergeLists(...lists.filter((incidents) => incidents.length > 0));
  }

  function resolveSelection(
    { incidentsByFeed, statusByFeed, selectedIncident }: IncidentState,
    requestedId: string,
    shownIncidents: readonly Incident[],
  ): { listed?: Incident; selected?: SelectedIncident } {
    const lastKnownCopy =
      selectedIncident?.requestedId === requestedId
        ? selectedIncident.incident
        : stores.alerts.getState().notifiedIncidents[requestedId];
    const feedId = parseFeedId(requestedId);
    const ownFeedIncidents = feedId && incidentsByFeed[feedId];
    const listed = findListedIncident(requestedId, lastKnownCopy, shownIncidents, ownFeedIncidents);
    if (listed) {
      const incident = outlinedIncidents.get(listed) ?? listed;
      return { listed, selected: { requestedId, incident, isNoLongerListed: false } };
    }
    if (!lastKnownCopy) return {};
    // A list that is older than the incident says nothing about whether it has ended.
    const listedAt = statusByFeed[lastKnownCopy.feedId]?.lastSuccessAt ?? -Infinity;
    const isNoLongerListed = listedAt >= lastKnownCopy.firstSeenAt;
    return { selected: { requestedId, incident: lastKnownCopy, isNoLongerListed } };
  }

  function update(changes?: Partial<IncidentState>): void {
    const state = { ...stores.incidents.getState(), ...changes };
    const activeFeedIds = keepIfEqual(state.activeFeedIds, listActiveFeedIds(stores));
    const shownIncidents = listShownIncidents(state, activeFeedIds);
    const selectedId = getSelectedIncidentId(stores);
    const { listed, selected } = selectedId
      ? resolveSelection(state, selectedId, shownIncidents)
      : {};
    listedSelection = listed;
    const next = {
      ...state,
      activeFeedIds,
      visibleIncidents: includeSelection(shownIncidents, listed && selected?.incident),
      selectedIncident: keepIfEqual(state.selectedIncident, selected),
    };
    if (!shallow(stores.incidents.getState(), next)) stores.incidents.setState(next);
  }

  return {
    update,
    setOutline(listedIncident, outlinedIncident) {
      outlinedIncidents.set(listedIncident, outlinedIncident);
      update();
    },
    getListedSelection: () => listedSelection,
  };
}
