import type { Page } from "playwright-core";

declare const window: Window & { clockOffsetMs: number };

/**
 * Shifts the page's `Date` to `startAt`. Playwright's own clock also replaces animation frames,
 * and the map then queues frames faster than software rendering can draw them.
 */
export async function installClock(page: Page, startAt: Date): Promise<void> {
  await page.addInitScript(`{
    const SystemDate = Date;
    window.clockOffsetMs = ${startAt.getTime()} - SystemDate.now();
    const getNowMs = () => SystemDate.now() + window.clockOffsetMs;
    window.Date = new Proxy(SystemDate, {
      get: (target, key) => (key === "now" ? getNowMs : target[key]),
      construct: (target, values, subclass) =>
        Reflect.construct(target, values.length > 0 ? values : [getNowMs()], subclass),
    });
  }`);
}

/** Moves the page's `Date` forward and waits for the app's next tick. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((offsetMs) => (window.clockOffsetMs += offsetMs), durationMs);
  await page.waitForTimeout(1_200);
}
