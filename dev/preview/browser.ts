import { execFileSync } from "node:child_process";
import { chromium, type Browser, type Page } from "playwright-core";

import type { ScenarioId } from "../scenarios";

const CHROMIUM_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
];
const ACTION_TIMEOUT_MS = 90_000;

export interface PreviewOptions {
  baseUrl: string;
  scenarioId?: ScenarioId;
  /** Further query parameters of the preview: `{ map: "no-token" }`, `{ feeds: "pending" }`. */
  parameters?: Record<string, string>;
  colorScheme?: "light" | "dark";
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  /** Uses the real HTTP client and answers each provider URL with the returned body. */
  respond?: (url: string) => string | undefined;
  /** Runs before the page loads, for example to set its clock. */
  prepare?: (page: Page) => Promise<void>;
}

/** Launches `CHROMIUM_PATH`, or else the `chromium` on PATH. */
export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
}

/** Opens the preview in a new context. Every request that is not answered locally is aborted. */
export async function openPreview(browser: Browser, options: PreviewOptions): Promise<Page> {
  const { baseUrl, scenarioId = "default", respond, prepare } = options;
  const page = await browser.newPage({
    colorScheme: options.colorScheme ?? "dark",
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // An unanswered socket keeps a dev server from reloading the page in the middle of a flow.
  await page.routeWebSocket(/./, () => undefined);
  await page.route(
    (url) => url.origin !== new URL(baseUrl).origin,
    (route) => {
      const body = respond?.(route.request().url());
      const headers = { "Access-Control-Allow-Origin": "*" };
      return body === undefined ? route.abort() : route.fulfill({ body, headers });
    },
  );
  await prepare?.(page);
  const query = new URLSearchParams({ scenario: scenarioId, ...options.parameters });
  if (respond) query.set("feeds", "live");
  await page.goto(`${baseUrl}/?${query}`);
  await page.getByLabel("Simulated data").waitFor();
  return page;
}
