import path from "node:path";
import type { Browser, Page } from "playwright-core";

import { openPreview, type PreviewOptions } from "../browser";
import type { Action } from "./actions";
import { installClock } from "./clock";
import { suspendMapDrawing } from "./mapDrawing";

/** A summer evening in Sydney, so that every run shows the same traffic and passes. */
const START_AT = new Date("2027-01-11T19:10:00+11:00");
const COLOR_SCHEMES = ["dark", "light"] as const;
const ANIMATION_MS = 600;
const THEME_CHANGE_MS = 250;

export interface Phone {
  viewport: { width: number; height: number };
  statusBarHeight: number;
  homeBarHeight: number;
}

export const PHONES: readonly Phone[] = [
  { viewport: { width: 390, height: 844 }, statusBarHeight: 47, homeBarHeight: 34 },
  { viewport: { width: 360, height: 640 }, statusBarHeight: 24, homeBarHeight: 0 },
];

/** One launch of the preview. */
export interface Scene extends Pick<PreviewOptions, "scenarioId" | "parameters" | "respond"> {
  /** In order: each screenshot's name, and the actions that lead to it from the previous one. */
  shots: Record<string, Action[]>;
}

export interface CaptureOptions extends Pick<PreviewOptions, "baseUrl" | "deviceScaleFactor"> {
  phone: Phone;
  outputDirectory: string;
  includesShot: (name: string) => boolean;
}

/** react-native-safe-area-context measures the insets from this element's padding. */
function applyInsets(page: Page, { statusBarHeight, homeBarHeight }: Phone): Promise<unknown> {
  const padding = `${statusBarHeight}px 0 ${homeBarHeight}px`;
  return page.addStyleTag({
    content: `html body > div[style*="safe-area-inset-top"] { padding: ${padding} !important; }`,
  });
}

async function captureThemes(page: Page, name: string, options: CaptureOptions): Promise<void> {
  const { width, height } = options.phone.viewport;
  await suspendMapDrawing(page);
  await page.waitForTimeout(ANIMATION_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MS);
    const fileName = `${name}.${colorScheme}.${width}x${height}.png`;
    await page.screenshot({ path: path.join(options.outputDirectory, fileName) });
  }
}

/** Writes the included shots of `scene` in both themes. */
export async function captureScene(
  browser: Browser,
  { shots, ...previewOptions }: Scene,
  options: CaptureOptions,
): Promise<void> {
  const { baseUrl, deviceScaleFactor, phone, includesShot } = options;
  const includedNames = Object.keys(shots).filter(includesShot);
  if (includedNames.length === 0) return;

  const page = await openPreview(browser, {
    ...previewOptions,
    baseUrl,
    deviceScaleFactor,
    viewport: phone.viewport,
    prepare: (newPage) => installClock(newPage, START_AT),
  });
  await applyInsets(page, phone);
  for (const [name, actions] of Object.entries(shots)) {
    try {
      for (const action of actions) await action(page);
    } catch (cause) {
      throw new Error(`Cannot reach "${name}" at width ${phone.viewport.width}`, { cause });
    }
    if (includesShot(name)) await captureThemes(page, name, options);
    if (name === includedNames.at(-1)) break;
  }
  await page.close();
}
