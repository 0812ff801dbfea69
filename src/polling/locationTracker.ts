import { logFailure } from "../lib/logging";
import type { UserPosition } from "../models/geo";
import type { Unsubscribe } from "../services/Unsubscribe";
import { createStoredPosition } from "./lastPosition";
import type { PollerContext } from "./Poller";

export interface LocationTracker {
  /** Reads the permissions and the last position, and watches the position in the foreground. */
  refresh(): Promise<void>;
  stop(): void;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
}

export function createLocationTracker({ services, stores }: PollerContext): LocationTracker {
  const storedPosition = createStoredPosition(services.storage);
  let stopWatching: Unsubscribe | undefined;

  function updatePosition(position: UserPosition): void {
    stores.location.setState({ position });
    void storedPosition.write(position);
  }

  function stop(): void {
    stopWatching?.();
    stopWatching = undefined;
  }

  async function readPermissionsAndPosition(): Promise<void> {
    const { foreground, background } = await services.location.getPermissions();
    stores.location.setState({ permission: foreground, backgroundPermission: background });
    const savedPosition = await storedPosition.read();
    if (foreground !== "granted") {
      stop();
      stores.location.setState({ position: undefined });
      if (savedPosition) await storedPosition.write(null);
      return;
    }
    if (stores.device.getState().isForeground) {
      stopWatching ??= services.location.watchPosition(updatePosition);
    }
    const position = (await services.location.getLastKnownPosition()) ?? savedPosition;
    const currentPosition = stores.location.getState().position;
    if (position && (!currentPosition || position.measuredAt > currentPosition.measuredAt)) {
      updatePosition(position);
    }
  }

  function refresh(): Promise<void> {
    return readPermissionsAndPosition().catch((error: unknown) =>
      logFailure("Refreshing the location", error),
    );
  }

  return {
    refresh,
    stop,
    requestForegroundPermission: () =>
      services.location.requestForegroundPermission().then(refresh),
    requestBackgroundPermission: () =>
      services.location.requestBackgroundPermission().then(refresh),
  };
}
