import { mapInBatches } from "../lib/batches";
import { findSpacecraft, listStations } from "../lib/orbit/catalog";
import { getGroundTrack } from "../lib/orbit/groundTrack";
import { createSegment, renewSegments, type Segment } from "../lib/orbit/keyframes";
import { listPositions } from "../lib/orbit/propagation";
import { listStarlinkMarkers, STARLINK_MAX_ZOOM } from "../lib/orbit/starlinkMarkers";
import { hasIntervalElapsed, yieldToEventLoop } from "../lib/time";
import { GLOBE_ZOOM_THRESHOLD } from "../models/camera";
import type { GroundTrack, Spacecraft, StarlinkMarker } from "../models/spacecraft";
import { MINUTE_MS, SECOND_MS, type Timestamp } from "../models/time";
import { getSelectedNoradId } from "../stores/selectionStore";
import type { Stores } from "../stores/stores";
import type { PollingTask } from "./scheduler";

/** The most features that one update hands to the map: markers, labels and lines together. */
const MAX_FEATURE_COUNT = 700;
// A spacecraft with a ground track has two lines and a label.
const FEATURES_PER_TRACK = 3;
const TRACK_INTERVAL_MS = 15 * SECOND_MS;
// After a longer pause, renewing the expired keyframes in one update would drop frames.
const MAX_KEYFRAME_PAUSE_MS = 10 * SECOND_MS;
// A build that appears to take longer was suspended, or the clock changed during it.
const MAX_BUILD_DURATION_MS = MINUTE_MS;
// One shared value, so that an empty layer does not look changed to the map on each update.
const NONE: readonly never[] = [];

/** What the map shows of the catalogue. Every field is empty while the map is hidden. */
interface Scene {
  core: readonly Spacecraft[];
  starlink: readonly Spacecraft[];
  selectedId: number | undefined;
}

interface Keyframes {
  catalog: readonly Spacecraft[];
  segments: Segment[];
  renewedAt: Timestamp;
  expiresAt: Timestamp;
}

type AnimationStores = Pick<
  Stores,
  "clock" | "device" | "map" | "selection" | "settings" | "spacecraft"
>;

const EMPTY_SCENE: Scene = { core: NONE, starlink: NONE, selectedId: undefined };

function getScene(stores: AnimationStores): Scene {
  const { isVisible, viewport } = stores.map.getState();
  if (!isVisible || !stores.device.getState().isForeground) return EMPTY_SCENE;
  const zoom = viewport?.zoom ?? Infinity;
  const { layers } = stores.settings.getState().settings;
  const { coreCatalog, starlinkCatalog } = stores.spacecraft.getState();

  return {
    core: layers.spacecraft && zoom < GLOBE_ZOOM_THRESHOLD ? coreCatalog : NONE,
    starlink: layers.starlink && zoom < STARLINK_MAX_ZOOM ? starlinkCatalog : NONE,
    selectedId: getSelectedNoradId(stores),
  };
}

function isSameScene(first: Scene, second: Scene): boolean {
  return (
    first.core === second.core &&
    first.starlink === second.starlink &&
    first.selectedId === second.selectedId
  );
}

function includeSpacecraft(list: Spacecraft[], spacecraft: Spacecraft | undefined): Spacecraft[] {
  return spacecraft && !list.includes(spacecraft) ? [...list, spacecraft] : list;
}

function shareIfEmpty<T>(items: readonly T[]): readonly T[] {
  return items.length > 0 ? items : NONE;
}

/** Returns the tasks that move the spacecraft on the map: one per second, and one for keyframes. */
export function createSpacecraftAnimation(stores: AnimationStores): {
  updateTask: PollingTask;
  keyframeTask: PollingTask;
} {
  let drawnScene = EMPTY_SCENE;
  let drawnAt: Timestamp | undefined;
  let tracedAt: Timestamp | undefined;
  let keyframes: Keyframes | undefined;

  function getUsableKeyframes(scene: Scene, nowMs: Timestamp): Keyframes | undefined {
    if (keyframes?.catalog !== scene.starlink) return undefined;
    return nowMs >= keyframes.renewedAt && nowMs <= keyframes.expiresAt ? keyframes : undefined;
  }

  async function rebuildKeyframes(): Promise<void> {
    keyframes = undefined;
    const catalog = getScene(stores).starlink;
    const startedAt = stores.clock.getState().nowMs;
    const segments: Segment[] = [];
    // The store change that made this task due must render first.
    await yieldToEventLoop();
    await mapInBatches(catalog, (spacecraft) => {
      if (getScene(stores).starlink !== catalog) return;
      segments.push(createSegment(spacecraft, segments.length, startedAt));
    });
    if (segments.length < catalog.length) return;
    // The pause counts from the end of the build, or a slow device would rebuild without end.
    const builtAt = Math.min(Date.now(), startedAt + MAX_BUILD_DURATION_MS);
    keyframes = {
      catalog,
      segments,
      renewedAt: startedAt,
      expiresAt: builtAt + MAX_KEYFRAME_PAUSE_MS,
    };
  }

  function getStarlinkMarkers(
    scene: Scene,
    maxCount: number,
    nowMs: Timestamp,
  ): readonly StarlinkMarker[] {
    const { viewport } = stores.map.getState();
    const usableKeyframes = getUsableKeyframes(scene, nowMs);
    if (!usableKeyframes || !viewport) return NONE;
    renewSegments(usableKeyframes.segments, nowMs);
    usableKeyframes.renewedAt = nowMs;
    usableKeyframes.expiresAt = nowMs + MAX_KEYFRAME_PAUSE_MS;
    return listStarlinkMarkers(usableKeyframes.segments, viewport, maxCount, nowMs);
  }

  function getGroundTracks(
    scene: Scene,
    selected: Spacecraft | undefined,
    nowMs: Timestamp,
  ): readonly GroundTrack[] {
    if (isSameScene(scene, drawnScene) && !hasIntervalElapsed(tracedAt, TRACK_INTERVAL_MS, nowMs)) {
      return stores.spacecraft.getState().groundTracks;
    }
    tracedAt = nowMs;
    const tracked = includeSpacecraft(listStations(scene.core), selected);
    return shareIfEmpty(tracked.map((spacecraft) => getGroundTrack(spacecraft, nowMs)));
  }

  function updateMarkers(): void {
    const { nowMs } = stores.clock.getState();
    const scene = getScene(stores);
    const selected = findSpacecraft(stores.spacecraft.getState().catalog, scene.selectedId);
    // A docked craft would cover its station's marker.
    const freeFlying = scene.core.filter(({ dockedToId }) => dockedToId === undefined);
    const positions = shareIfEmpty(listPositions(includeSpacecraft(freeFlying, selected), nowMs));
    const groundTracks = getGroundTracks(scene, selected, nowMs);
    const usedCount = positions.length + FEATURES_PER_TRACK * groundTracks.length;
    const starlinkMarkers = getStarlinkMarkers(scene, MAX_FEATURE_COUNT - usedCount, nowMs);
    drawnScene = scene;
    drawnAt = nowMs;
    stores.spacecraft.setState({ positions, groundTracks, starlinkMarkers });
  }

  return {
    updateTask: {
      name: "spacecraft positions",
      isDue() {
        const scene = getScene(stores);
        const hasClockTicked = stores.clock.getState().nowMs !== drawnAt;
        const isEmpty = isSameScene(scene, EMPTY_SCENE);
        return !isSameScene(scene, drawnScene) || (hasClockTicked && !isEmpty);
      },
      run: updateMarkers,
    },
    keyframeTask: {
      name: "Starlink keyframes",
      isDue() {
        const scene = getScene(stores);
        const { nowMs } = stores.clock.getState();
        return scene.starlink.length > 0 && !getUsableKeyframes(scene, nowMs);
      },
      run: rebuildKeyframes,
    },
  };
}
