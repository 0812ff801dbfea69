import { mkdirSync } from "node:fs";
import path from "node:path";

import { launchBrowser } from "../browser";
import { startPreviewServer } from "../server";
import { captureScene, PHONES, type CaptureOptions } from "./capture";
import { SCENES } from "./scenes";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../output/screenshots");

/** A browser draws all its maps on one thread, so each phone has its own. */
async function captureScenes(options: CaptureOptions): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (const scene of SCENES) await captureScene(browser, scene, options);
  } finally {
    await browser.close();
  }
}

/** Renders the shots whose name contains one of `filters`, or every shot without a filter. */
async function renderScreenshots(filters: readonly string[]): Promise<void> {
  const includesShot = (name: string): boolean =>
    filters.length === 0 || filters.some((filter) => name.includes(filter));
  const names = SCENES.flatMap(({ shots }) => Object.keys(shots));
  if (!names.some(includesShot)) {
    throw new Error(`No screenshot matches "${filters.join(" ")}". Names: ${names.join(", ")}`);
  }

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const { baseUrl, close } = await startPreviewServer();
  try {
    const options = { baseUrl, includesShot, outputDirectory: OUTPUT_DIRECTORY };
    await Promise.all(PHONES.map((phone) => captureScenes({ ...options, phone })));
    console.log(`Wrote the screenshots to ${OUTPUT_DIRECTORY}`);
  } finally {
    close();
  }
}

renderScreenshots(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
