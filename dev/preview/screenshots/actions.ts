import type { Page } from "playwright-core";

import type { Coordinate } from "../../../src/models/geo";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import type { ToastNotifier } from "../../browser/ToastNotifier";
import type { SimulatedDevice } from "../../fakes/createSimulatedDevice";
import { SIMULATED_USER } from "../../scenarios";
import { advanceClock } from "./clock";

const SHEET_ANIMATION_MS = 700;
const TOAST_DURATION_MS = 4_500;
const SHEET_HANDLE_OFFSET = 6;

type PreviewWindow = Window & { skyvaneServices: SimulatedDevice & { notifier: ToastNotifier } };
declare const window: PreviewWindow;

export type Action = (page: Page) => Promise<unknown>;

/** Presses the first visible control with `label`. */
export function pressControl(label: string | RegExp): Action {
  return (page) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).first().click();
}

export function openTab(tabName: string): Action {
  return pressControl(`${tabName} tab`);
}

export function fillField(label: string | RegExp, text: string): Action {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): Action {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls the last visible text that matches `text` towards the top of its list. */
export function scrollToText(text: string | RegExp): Action {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element) => {
        let list = element.parentElement;
        while (list && getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
        if (!list) return;
        list.scrollTop +=
          element.getBoundingClientRect().top - list.getBoundingClientRect().top - 16;
      });
}

export const waitForToastEnd: Action = (page) => page.waitForTimeout(TOAST_DURATION_MS);

export const longPressMap: Action = (page) => page.mouse.click(60, 480, { button: "right" });

export const expandSheet: Action = async (page) => {
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  const closeButton = await page.getByLabel("Close", { exact: true }).boundingBox();
  if (!closeButton) throw new Error("Cannot expand the sheet: its Close button is not visible");
  await page.mouse.move(closeButton.x / 2, closeButton.y - SHEET_HANDLE_OFFSET);
  await page.mouse.down();
  await page.mouse.move(closeButton.x / 2, 0, { steps: 6 });
  await page.mouse.up();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
};

export function skipTime(durationMs: number): Action {
  return (page) => advanceClock(page, durationMs);
}

export function setOnline(isOnline: boolean): Action {
  return (page) =>
    page.evaluate((value) => window.skyvaneServices.network.setOnline(value), isOnline);
}

export function moveUser(coordinate: Coordinate): Action {
  return (page) =>
    page.evaluate((value) => window.skyvaneServices.location.moveTo(value), coordinate);
}

/** Answers each URL that contains `urlSubstring` with a body or an HTTP error status. */
export function setResponse(urlSubstring: string, response: string | number): Action {
  return (page) =>
    page.evaluate(
      (options) =>
        window.skyvaneServices.httpClient.setResponse(options.urlSubstring, options.response),
      { urlSubstring, response },
    );
}

export const denyNotifications: Action = (page) =>
  page.evaluate(() => {
    window.skyvaneServices.notifier.permission = "denied";
  });

export function zoomMap(zoom: number): Action {
  return (page) =>
    page.evaluate((camera) => void window.skyvaneMap?.jumpTo(camera), {
      center: SIMULATED_USER,
      zoom,
    });
}

/** Moves the clock to two minutes after the end of the Space tab's countdown. */
export const skipToPass: Action = async (page) => {
  const label = (await page.getByRole("timer").getAttribute("aria-label")) ?? "";
  const readUnit = (unit: string): number => Number(label.match(`(\\d+)${unit}`)?.[1] ?? 0);
  await advanceClock(page, readUnit("h") * HOUR_MS + (readUnit("m") + 2) * MINUTE_MS);
};
