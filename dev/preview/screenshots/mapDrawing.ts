import type { Page } from "playwright-core";

import { waitForMapIdle } from "../mapControls";

/** Stops the map's frames, each of which takes seconds in software and delays a screenshot. */
export function suspendMapDrawing(page: Page): Promise<unknown> {
  return page.evaluate("Object.assign(window.skyvaneMap ?? {}, { triggerRepaint() {} }), null");
}

/** Draws the map until its camera rests, and suspends it again. */
export async function drawMap(page: Page): Promise<void> {
  await page.evaluate("delete window.skyvaneMap?.triggerRepaint");
  // The first pass draws the shapes from before the suspension, which unblocks the current ones.
  await waitForMapIdle(page);
  await waitForMapIdle(page);
  await suspendMapDrawing(page);
}
