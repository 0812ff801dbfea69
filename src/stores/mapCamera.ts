import { createStore, type StoreApi } from "zustand/vanilla";

import { extrapolatePosition } from "../lib/aircraft/motion";
import { getDistanceKm } from "../lib/geo/sphere";
import { getVisibleBounds } from "../lib/mapLayers/projection";
import { hasIntervalElapsed } from "../lib/time";
import {
  GLOBE_ZOOM,
  GLOBE_ZOOM_THRESHOLD,
  LOCAL_ZOOM,
  type CameraMove,
  type CameraPose,
  type CameraTarget,
  type MapPadding,
} from "../models/camera";
import type { Coordinate } from "../models/geo";
import { SECOND_MS, type Timestamp } from "../models/time";
import type { Unsubscribe } from "../services/Unsubscribe";
import type { Stores } from "./stores";

const WORLD_CENTER: Coordinate = { lat: 20, lon: 10 };
const EASE_DURATION_MS = 450;
const FLY_DURATION_MS = 1_400;
const ARRIVAL_DISTANCE_KM = 0.01;
export const VIEWPORT_DEBOUNCE_MS = 250;
/** A camera that follows never rests, so its viewport is also published at this interval. */
const MAX_VIEWPORT_DELAY_MS = 2 * SECOND_MS;

export interface CameraEnvironment {
  width: number;
  height: number;
  sheetHeight: number;
  isMotionReduced: boolean;
}

export interface MapCamera {
  moves: StoreApi<CameraMove>;
  /** Obeys the stores until the result is called. A target set in the meantime waits. */
  start(environment: CameraEnvironment): Unsubscribe;
  handleCameraChange(pose: CameraPose, isGesture: boolean): void;
}

function findFollowedPosition(stores: Stores): Coordinate | undefined {
  const { selection, isFollowing } = stores.selection.getState();
  if (!isFollowing) return undefined;
  if (selection?.kind === "aircraft") {
    const aircraft = stores.aircraft.getState().aircraft.find(({ hex }) => hex === selection.hex);
    return aircraft && extrapolatePosition(aircraft, stores.clock.getState().nowMs);
  }
  if (selection?.kind !== "spacecraft") return undefined;
  const { positions } = stores.spacecraft.getState();
  const position = positions.find(({ noradId }) => noradId === selection.noradId);
  return position && { lat: position.lat, lon: position.lon };
}

function isSameCoordinate(first: Coordinate, second: Coordinate | undefined): boolean {
  return first.lat === second?.lat && first.lon === second.lon;
}

function isSamePose(first: CameraPose, second: CameraPose): boolean {
  return (
    isSameCoordinate(first.center, second.center) &&
    first.zoom === second.zoom &&
    first.pitchDeg === second.pitchDeg &&
    first.bearingDeg === second.bearingDeg
  );
}

/** Turns targets, selection and location into camera moves, and the camera into the viewport. */
export function createMapCamera(stores: Stores, initialEnvironment: CameraEnvironment): MapCamera {
  const initialPosition = stores.location.getState().position;
  let environment = initialEnvironment;
  let pose: CameraPose = {
    center: initialPosition ? { lat: initialPosition.lat, lon: initialPosition.lon } : WORLD_CENTER,
    zoom: initialPosition ? LOCAL_ZOOM : GLOBE_ZOOM,
    pitchDeg: 0,
    bearingDeg: 0,
  };
  let hasMapLoaded = false;
  let isAwaitingFirstFix = initialPosition === undefined;
  let handledTarget: CameraTarget | undefined;
  let moveEndsAt: Timestamp = 0;
  /** The centre of the last target, until the camera reaches it or the user moves the map. */
  let pendingCenter: Coordinate | undefined;
  let unpublishedSince: Timestamp | undefined;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  const moves = createStore<CameraMove>(() => ({
    ...pose,
    padding: getPadding(),
    durationMs: 0,
    curve: "ease",
  }));

  function getPadding(): MapPadding {
    const bottom = stores.selection.getState().selection ? environment.sheetHeight : 0;
    return { top: stores.map.getState().topInset, bottom };
  }

  function isMoveInProgress(): boolean {
    const remainingMs = moveEndsAt - Date.now();
    return remainingMs > 0 && remainingMs <= FLY_DURATION_MS;
  }

  function moveCamera(changes: Partial<CameraPose>, curve: CameraMove["curve"]): void {
    const padding = getPadding();
    if (!hasMapLoaded) {
      // The surface applies only the latest move once it loads, so that move must be complete.
      const { center = pose.center, zoom = pose.zoom } = changes;
      const { pitchDeg = pose.pitchDeg, bearingDeg = pose.bearingDeg } = changes;
      pose = { center, zoom, pitchDeg, bearingDeg };
      moves.setState({ ...pose, padding, durationMs: 0, curve }, true);
      return;
    }
    const durationByCurve = { ease: EASE_DURATION_MS, fly: FLY_DURATION_MS, linear: SECOND_MS };
    const durationMs = environment.isMotionReduced ? 0 : durationByCurve[curve];
    if (curve !== "linear") moveEndsAt = Date.now() + durationMs;
    moves.setState({ ...changes, padding, durationMs, curve }, true);
  }

  function moveToTarget(target: CameraTarget): void {
    isAwaitingFirstFix = false;
    const { zoom, pitchDeg, bearingDeg } = target;
    const center = { lat: target.center.lat, lon: target.center.lon };
    pendingCenter = hasMapLoaded ? center : undefined;
    const isGlobe = (zoom ?? pose.zoom) < GLOBE_ZOOM_THRESHOLD;
    moveCamera(
      { center, zoom, pitchDeg: isGlobe ? 0 : pitchDeg, bearingDeg },
      zoom === undefined ? "ease" : "fly",
    );
  }

  /** True when the sheet has closed, or the strip above an open sheet has changed its height. */
  function isSheetPaddingOutdated(): boolean {
    const { top, bottom } = moves.getState().padding;
    const padding = getPadding();
    return bottom > 0 && (bottom !== padding.bottom || top !== padding.top);
  }

  /** The overlays are measured after the first move, which would centre the user under them. */
  function isOpeningPaddingOutdated(): boolean {
    return !hasMapLoaded && moves.getState().padding.top !== getPadding().top;
  }

  /** Repeats a move that is still in progress, which the new one would otherwise cut short. */
  function updatePadding(): void {
    const { center, zoom, pitchDeg, bearingDeg, curve } = moves.getState();
    // A busy map can start a move late, so its duration alone does not show that it has ended.
    const isUnfinished = isMoveInProgress() || pendingCenter !== undefined;
    if (isUnfinished) moveCamera({ center, zoom, pitchDeg, bearingDeg }, curve);
    else moveCamera({}, "ease");
  }

  function publishViewport(): void {
    clearTimeout(publishTimer);
    unpublishedSince = undefined;
    const bounds = getVisibleBounds(pose, { ...environment, padding: moves.getState().padding });
    const { center, zoom, bearingDeg } = pose;
    stores.map.setState({ viewport: { center, zoom, bearingDeg, bounds } });
  }

  function handleCameraRest(): void {
    publishViewport();
    if (pose.zoom < GLOBE_ZOOM_THRESHOLD && pose.pitchDeg >= 1 && !isMoveInProgress()) {
      moveCamera({ pitchDeg: 0 }, "ease");
    }
  }

  function handleCameraChange(newPose: CameraPose, isGesture: boolean): void {
    // Until its first style loads, a map reports the SDK's default camera.
    if (!hasMapLoaded || isSamePose(newPose, pose)) return;
    pose = newPose;
    const hasArrived =
      pendingCenter && getDistanceKm(pose.center, pendingCenter) < ARRIVAL_DISTANCE_KM;
    if (hasArrived || isGesture) pendingCenter = undefined;
    if (isGesture) {
      isAwaitingFirstFix = false;
      moveEndsAt = 0;
      const { isFollowing, setFollowing } = stores.selection.getState();
      if (isFollowing) setFollowing(false);
    }
    unpublishedSince ??= Date.now();
    if (hasIntervalElapsed(unpublishedSince, MAX_VIEWPORT_DELAY_MS, Date.now())) publishViewport();
    clearTimeout(publishTimer);
    publishTimer = setTimeout(handleCameraRest, VIEWPORT_DEBOUNCE_MS);
  }

  function updateCamera(): void {
    const { cameraTarget, status } = stores.map.getState();
    const { position } = stores.location.getState();
    const followedPosition = findFollowedPosition(stores);
    if (cameraTarget && cameraTarget !== handledTarget) {
      handledTarget = cameraTarget;
      moveToTarget(cameraTarget);
    } else if (position && isAwaitingFirstFix) {
      moveToTarget({ center: position, zoom: LOCAL_ZOOM });
    } else if (followedPosition) {
      if (!isMoveInProgress() && !isSameCoordinate(followedPosition, moves.getState().center)) {
        moveCamera({ center: followedPosition }, "linear");
      }
    } else if (isSheetPaddingOutdated() || isOpeningPaddingOutdated()) {
      updatePadding();
    }
    if (!hasMapLoaded && (status === "ready" || status === "unreachable")) {
      hasMapLoaded = true;
      publishViewport();
    }
  }

  function start(currentEnvironment: CameraEnvironment): Unsubscribe {
    environment = currentEnvironment;
    updateCamera();
    const { map, location, selection, clock, spacecraft } = stores;
    const subscriptions = [map, location, selection, clock, spacecraft].map((store) =>
      store.subscribe(updateCamera),
    );
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (unpublishedSince !== undefined) publishViewport();
    };
  }

  return { moves, start, handleCameraChange };
}
