import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { createFeedSources } from "../../feeds/feedSources";
import type { AppServices, HeadlessServices } from "../AppServices";
import { createAxiosHttpClient } from "../axiosHttpClient";
import { createMapsAppRoutingService } from "../mapsAppRoutingService";
import { createBackgroundScheduler } from "./backgroundTask";
import { getBuildConfig } from "./buildConfig";
import { deviceFileStorage } from "./deviceFileStorage";
import { deviceHaptics } from "./deviceHaptics";
import { deviceLinkOpener } from "./deviceLinkOpener";
import { deviceLocationService } from "./deviceLocationService";
import { deviceNetworkMonitor } from "./deviceNetworkMonitor";
import { createMapboxSurface } from "./MapboxSurface";
import { createNotifeeNotifier } from "./NotifeeNotifier";

// On iOS the app's own audio session would stop other audio; the system's session lowers it.
const SPEECH_OPTIONS: Speech.SpeechOptions = { language: "en", useApplicationAudioSession: false };

export function createHeadlessServices(): HeadlessServices {
  const { version, userAgent } = getBuildConfig();
  const storages = { storage: AsyncStorage, fileStorage: deviceFileStorage };
  return {
    ...storages,
    appInfo: { version, regionCode: getLocales()[0].regionCode ?? undefined },
    feeds: createFeedSources({ ...storages, httpClient: createAxiosHttpClient(userAgent) }),
    location: deviceLocationService,
    notifier: createNotifeeNotifier(),
  };
}

export function createDeviceServices(): AppServices {
  const platform = { os: Platform.OS, version: Platform.Version };
  return {
    ...createHeadlessServices(),
    network: deviceNetworkMonitor,
    speech: { speak: (text) => Speech.speak(text, SPEECH_OPTIONS) },
    haptics: deviceHaptics,
    links: deviceLinkOpener,
    routing: createMapsAppRoutingService(deviceLinkOpener, platform),
    backgroundScheduler: createBackgroundScheduler(),
    MapSurface: createMapboxSurface(getBuildConfig().mapboxToken),
  };
}
