import { readFileSync } from "node:fs";
import path from "node:path";

const SHARED_DIRECTORY =
  process.env.SKYVANE_SHARED_DIRECTORY ?? path.resolve(__dirname, "../../../shared");

export function getCapturePath(relativePath) {
  return path.join(SHARED_DIRECTORY, "feeds/samples", relativePath);
}

/** Returns a real provider response, such as `readCapture("usgs/2.5_day-2026-07-21.json")`. */
export function readCapture(relativePath) {
  return readFileSync(getCapturePath(relativePath), "utf8");
}

export function readReference(fileName) {
  return JSON.parse(readFileSync(path.join(SHARED_DIRECTORY, "reference", fileName), "utf8"));
}
