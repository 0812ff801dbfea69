// Generates the native projects in a copy and fails unless they declare the expected permissions.
import { XMLParser } from "fast-xml-parser";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["package.json", "app.config.ts", "index.ts", "assets", "plugins"];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "VIBRATE",
];

const EXPECTED_IOS_USAGE_KEYS = [
  // Added by expo-dev-client, whose build phase removes it from a release build.
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationAlwaysUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];

interface AndroidManifest {
  manifest: {
    "uses-permission": Record<string, string>[];
    application: Record<string, string>;
  };
}

function checkAndroidProject(projectDirectory: string): void {
  const mainDirectory = path.join(projectDirectory, "android/app/src/main");
  const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(
    readFileSync(path.join(mainDirectory, "AndroidManifest.xml")),
  ) as AndroidManifest;
  const permissions = manifest["uses-permission"]
    .filter((permission) => permission["tools:node"] !== "remove")
    .map((permission) => permission["android:name"]?.replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application["android:allowBackup"], "false");
  assert(
    existsSync(path.join(mainDirectory, "res/drawable-xxxhdpi/ic_notification.png")),
    "Expected the drawable ic_notification",
  );
}

function checkIosProject(projectDirectory: string): void {
  const plist = readFileSync(path.join(projectDirectory, "ios/Skyvane/Info.plist"), "utf8");
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(plist, /<string>processing<\/string>/);
  assert.match(plist, /com\.expo\.modules\.backgroundtask\.processing/);
  assert.doesNotMatch(plist, /<string>location<\/string>/);
  const appDelegatePath = path.join(projectDirectory, "ios/Skyvane/AppDelegate.swift");
  assert.match(readFileSync(appDelegatePath, "utf8"), /initializeReactHost/);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), "skyvane-prebuild-"));
try {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "inherit",
  });
  checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  console.log("The generated native projects declare the expected permissions.");
} finally {
  rmSync(projectDirectory, { recursive: true });
}
