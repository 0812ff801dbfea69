import memoizeOne from "memoize-one";
import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_EXTRAPOLATION_MS } from "../lib/aircraft/motion";
import {
  buildAircraftShapes,
  buildTrailShape,
  getDrawnPosition,
  planAircraft,
  type AircraftPlan,
} from "../lib/mapLayers/aircraftShapes";
import { buildAreaShape } from "../lib/mapLayers/areaShapes";
import {
  buildAlertRingShape,
  buildCoverageShape,
  buildNightShape,
} from "../lib/mapLayers/circleShapes";
import { getDrawRegion, type DrawRegion } from "../lib/mapLayers/drawRegion";
import { EMPTY_SHAPE } from "../lib/mapLayers/features";
import { buildIncidentShapes } from "../lib/mapLayers/incidentShapes";
import { MAX_NIGHT_ZOOM } from "../lib/mapLayers/layers/spacecraftLayers";
import { buildSavedLocationShape, buildUserShape } from "../lib/mapLayers/locationShapes";
import { reuseShape } from "../lib/mapLayers/reuseShape";
import { SOURCE_IDS, type MapShapes } from "../lib/mapLayers/sources";
import {
  buildGroundTrackShape,
  buildSpacecraftShapes,
  buildStarlinkShape,
} from "../lib/mapLayers/spacecraftShapes";
import { getSubsolarPoint } from "../lib/orbit/sun";
import { roundDownTime } from "../lib/time";
import type { TrailPoint } from "../models/aircraft";
import type { Incident } from "../models/incident";
import { MINUTE_MS, type Timestamp } from "../models/time";
import type { Unsubscribe } from "../services/Unsubscribe";
import { getSelectedHex, getSelectedNoradId } from "./selectionStore";
import type { Stores } from "./stores";

export interface MapShapeSource {
  shapes: StoreApi<MapShapes>;
  /** Keeps `shapes` up to date until the result is called. */
  start(): Unsubscribe;
}

function buildSelectedTrail(
  plan: AircraftPlan,
  trail: readonly TrailPoint[],
  displayAt: Timestamp | undefined,
): MapShapes["trail"] {
  const selectedAircraft = plan.aircraft.find(({ hex }) => hex === plan.selectedHex);
  if (!selectedAircraft) return EMPTY_SHAPE;
  return buildTrailShape(trail, getDrawnPosition(selectedAircraft, displayAt));
}

/** Derives the map's sources from `stores`. Each is rebuilt only when its own inputs change. */
export function createMapShapeSource(stores: Stores): MapShapeSource {
  const emptyShapes = Object.fromEntries(SOURCE_IDS.map((id) => [id, EMPTY_SHAPE])) as MapShapes;
  const shapes = createStore<MapShapes>(() => emptyShapes);
  const memoized = {
    planAircraft: memoizeOne(planAircraft),
    buildAircraftShapes: memoizeOne(buildAircraftShapes),
    buildSelectedTrail: memoizeOne(buildSelectedTrail),
    buildCoverageShape: memoizeOne(buildCoverageShape),
    reviseIncidentShapes: memoizeOne(reviseIncidentShapes),
    buildSpacecraftShapes: memoizeOne(buildSpacecraftShapes),
    buildStarlinkShape: memoizeOne(buildStarlinkShape),
    buildGroundTrackShape: memoizeOne(buildGroundTrackShape),
    buildNightShapeAt: memoizeOne((at: Timestamp) => buildNightShape(getSubsolarPoint(at))),
    buildUserShape: memoizeOne(buildUserShape),
    buildAlertRingShape: memoizeOne(buildAlertRingShape),
    buildSavedLocationShape: memoizeOne(buildSavedLocationShape),
  };
  let lastRegion: DrawRegion | undefined;

  function getAircraftShapes(region: DrawRegion): Partial<MapShapes> {
    const state = stores.aircraft.getState();
    const plan = memoized.planAircraft(state.aircraft, region, getSelectedHex(stores));
    // No marker moves after this time, so a stalled feed causes no further update.
    const motionEndsAt = (state.lastSuccessAt ?? Infinity) + MAX_EXTRAPOLATION_MS;
    const { nowMs } = stores.clock.getState();
    const displayAt = plan.isMoving ? Math.min(nowMs, motionEndsAt) : undefined;
    const isFaded = state.lastError !== undefined || !stores.device.getState().isOnline;
    return {
      ...memoized.buildAircraftShapes(plan, displayAt, isFaded),
      trail: memoized.buildSelectedTrail(plan, state.selectedTrail, displayAt),
      coverage: memoized.buildCoverageShape(state.limitedCoverage),
    };
  }

  /** All feeds share one list, so most changes to it leave most of these sources as they are. */
  function reviseIncidentShapes(
    incidents: readonly Incident[],
    region: DrawRegion,
    selectedIncident: Incident | undefined,
  ): Partial<MapShapes> {
    const previous = shapes.getState();
    const markers = buildIncidentShapes(incidents, region, selectedIncident);
    return {
      incidentAreas: reuseShape(previous.incidentAreas, buildAreaShape(incidents, region)),
      incidentDots: reuseShape(previous.incidentDots, markers.incidentDots),
      incidents: reuseShape(previous.incidents, markers.incidents),
      clusterLabels: reuseShape(previous.clusterLabels, markers.clusterLabels),
      pinnedIncidents: reuseShape(previous.pinnedIncidents, markers.pinnedIncidents),
    };
  }

  function getIncidentShapes(region: DrawRegion): Partial<MapShapes> {
    const { visibleIncidents, selectedIncident: selected } = stores.incidents.getState();
    const selectedIncident = selected?.isNoLongerListed ? undefined : selected?.incident;
    return memoized.reviseIncidentShapes(visibleIncidents, region, selectedIncident);
  }

  function getSpaceShapes(region: DrawRegion): Partial<MapShapes> {
    const { positions, starlinkMarkers, groundTracks } = stores.spacecraft.getState();
    const { nowMs } = stores.clock.getState();
    const selectedId = getSelectedNoradId(stores);
    const isNightShown = region.zoom < MAX_NIGHT_ZOOM;
    return {
      ...memoized.buildSpacecraftShapes(positions, selectedId),
      starlink: memoized.buildStarlinkShape(starlinkMarkers),
      groundTracks: memoized.buildGroundTrackShape(groundTracks),
      night: isNightShown
        ? memoized.buildNightShapeAt(roundDownTime(nowMs, MINUTE_MS))
        : EMPTY_SHAPE,
    };
  }

  function getLocationShapes(): Partial<MapShapes> {
    const { position } = stores.location.getState();
    const { savedLocations } = stores.settings.getState().settings;
    const savedLocationShape = memoized.buildSavedLocationShape(savedLocations);
    return {
      user: memoized.buildUserShape(position),
      alertRing: memoized.buildAlertRingShape(position),
      savedLocations: savedLocationShape,
      savedLocationLabels: savedLocationShape,
    };
  }

  function updateShapes(): void {
    const { viewport } = stores.map.getState();
    if (!viewport) return;
    lastRegion = getDrawRegion(viewport, lastRegion);
    shapes.setState({
      ...getAircraftShapes(lastRegion),
      ...getIncidentShapes(lastRegion),
      ...getSpaceShapes(lastRegion),
      ...getLocationShapes(),
    });
  }

  function start(): Unsubscribe {
    updateShapes();
    const subscriptions = Object.values(stores).map((store) => store.subscribe(updateShapes));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { shapes, start };
}
