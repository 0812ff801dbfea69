import type { ComponentType } from "react";

import type { FeedSources } from "../feeds/feedSources";
import type { BackgroundScheduler } from "./BackgroundScheduler";
import type { HapticsService } from "./HapticsService";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { LinkOpener } from "./LinkOpener";
import type { LocationService } from "./LocationService";
import type { MapSurfaceProps } from "./MapSurface";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { Notifier } from "./Notifier";
import type { RoutingService } from "./RoutingService";
import type { SpeechService } from "./SpeechService";

export interface AppInfo {
  version: string;
  /** The device's ISO 3166 region. */
  regionCode?: string;
}

/** The services that work without a user interface; the background task builds only these. */
export interface HeadlessServices {
  appInfo: AppInfo;
  feeds: FeedSources;
  /** For small values. */
  storage: KeyValueStorage;
  /** For values that can exceed 1 MB. */
  fileStorage: KeyValueStorage;
  location: LocationService;
  notifier: Notifier;
}

/** Every outside system. An entry builds this object and passes it to `<App>`. */
export interface AppServices extends HeadlessServices {
  network: NetworkMonitor;
  speech: SpeechService;
  haptics: HapticsService;
  links: LinkOpener;
  routing: RoutingService;
  backgroundScheduler: BackgroundScheduler;
  MapSurface: ComponentType<MapSurfaceProps>;
}
