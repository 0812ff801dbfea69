import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.skyvane";
const ALWAYS_LOCATION_REASON =
  "Skyvane checks for official incidents near you while it is closed. Your exact position stays on this phone.";

const config: ExpoConfig = {
  name: "Skyvane",
  slug: "skyvane",
  scheme: "skyvane",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets a serious warning through a Focus.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APPLICATION_ID,
    // Keeps the stored position and saved locations out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    permissions: ["android.permission.POST_NOTIFICATIONS"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "@rnmapbox/maps",
    "expo-background-task",
    "expo-localization",
    "expo-web-browser",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: "#0A0A0F" },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Skyvane shows the aircraft, incidents and spacecraft near you. Your exact position stays on this phone.",
        locationAlwaysAndWhenInUsePermission: ALWAYS_LOCATION_REASON,
        locationAlwaysPermission: ALWAYS_LOCATION_REASON,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-build-properties",
      {
        // Without scene support, a build made with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
    "./plugins/withBackgroundLaunch.js",
    "./plugins/withNotificationIcon.js",
  ],
  extra: {
    mapboxToken: process.env.MAPBOX_PUBLIC_TOKEN,
    userAgentContact: process.env.USER_AGENT_CONTACT,
  },
};

export default config;
