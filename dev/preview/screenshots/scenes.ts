import { NSW_RFS_URL } from "../../../src/feeds/incidents/nswRfsSource";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../../src/models/time";
import { createNswRfsBody } from "../../fakes/incidents/nswRfs";
import {
  denyNotifications,
  expandSheet,
  fillField,
  longPressMap,
  moveUser,
  openTab,
  pressControl,
  scrollToText,
  setOnline,
  setResponse,
  skipTime,
  skipToPass,
  waitForText,
  waitForToastEnd,
  zoomMap,
} from "./actions";
import type { Scene } from "./capture";
import { drawMap } from "./mapDrawing";

const PARIS = { lat: 48.85, lon: 2.35 };
const SVALBARD = { lat: 78.22, lon: 15.65 };
const INSIDE_FIRE_AREA = { lat: -33.63, lon: 150.46 };
const EMPTY_AIRCRAFT_BODY = JSON.stringify({ ac: [], now: 0 });

const closeSheet = pressControl("Close");
const goBack = pressControl("Back");
const openLayers = pressControl("Layers");
const openSearch = pressControl("Search");
const openAlerts = [openTab("Settings"), pressControl(/^Alerts, /)];
const openAircraft = [pressControl(/^Closest aircraft: \w/), drawMap];
const openIncident = [openTab("Incidents"), pressControl(/^Watch and Act, /), drawMap];
const openStation = [openTab("Space"), pressControl(/^ISS, /), drawMap];

// prettier-ignore
export const SCENES: readonly Scene[] = [
  {
    scenarioId: "first-run",
    shots: {
      "first-run-welcome": [waitForText("I understand")],
      "first-run-location": [pressControl("I understand")],
      "first-run-alerts": [pressControl("Turn on location")],
      "first-run-background-location": [pressControl("Turn on alerts")],
    },
  },
  {
    shots: {
      "map": [drawMap],
      "layers": [pressControl(/^Dismiss/), openLayers, drawMap],
      "layers-full": [expandSheet],
      "layers-feeds": [scrollToText(/^Incidents · Australia/)],
      "layers-legend": [scrollToText("Legend")],
      "map-terrain": [closeSheet, openLayers, pressControl("3D terrain"), closeSheet, drawMap],
      "map-satellite": [openLayers, pressControl("Satellite"), closeSheet, drawMap],
      "globe": [openLayers, pressControl("Dark"), closeSheet, pressControl("Show the globe"), drawMap],
      "globe-starlink": [openLayers, pressControl("Starlink"), waitForText(/\d satellites/), closeSheet, drawMap],
      "map-military-only": [openLayers, pressControl("Starlink"), pressControl("Military only"), closeSheet, drawMap],
      "map-aircraft-off": [openLayers, pressControl("Aircraft"), closeSheet, pressControl("Centre on my location"), drawMap],
      "overhead-aircraft-off": [openTab("Overhead")],
    },
  },
  {
    shots: {
      "overhead": [drawMap, pressControl(/^Dismiss/), openTab("Overhead")],
      "aircraft-sheet": [skipTime(10 * SECOND_MS), openTab("Map"), skipTime(10 * SECOND_MS), ...openAircraft],
      "aircraft-sheet-full": [skipTime(10 * SECOND_MS), expandSheet],
      "aircraft-sheet-fields": [scrollToText("Flight")],
      "map-delayed": [closeSheet, setResponse("adsb", 503), skipTime(35 * SECOND_MS), waitForText("Data delayed"), drawMap],
      "overhead-delayed": [openTab("Overhead")],
      "aircraft-sheet-signal-lost": [openTab("Map"), ...openAircraft, setResponse("adsb", EMPTY_AIRCRAFT_BODY), skipTime(2 * MINUTE_MS), waitForText("Signal lost"), drawMap],
    },
  },
  {
    shots: {
      "incidents-near-me": [drawMap, openTab("Incidents")],
      "incidents-in-view": [pressControl("In view")],
      "incidents-worldwide": [pressControl("Worldwide")],
      "incident-sheet": [pressControl("Near me"), ...openIncident],
      "incident-directions": [pressControl("Directions")],
      "incident-3d-view": [pressControl("Cancel"), pressControl("3D view"), drawMap],
      "incident-sheet-full": [pressControl("3D view"), drawMap, expandSheet],
      "incident-sheet-source": [scrollToText("Source")],
      "incident-sheet-inside": [closeSheet, moveUser(INSIDE_FIRE_AREA), waitForToastEnd, pressControl(/^Emergency Warning · /), waitForToastEnd, drawMap],
      "incident-sheet-no-longer-listed": [setResponse(NSW_RFS_URL, createNswRfsBody([])), skipTime(6 * MINUTE_MS), waitForText("No longer listed"), drawMap],
      "map-wider-than-coverage": [closeSheet, zoomMap(4.5), drawMap],
    },
  },
  {
    shots: {
      "space": [drawMap, pressControl(/^Dismiss/), openTab("Space"), waitForText("Next visible pass")],
      "space-passes": [scrollToText(/^Passes/)],
      "space-stations": [scrollToText(/^Stations and/)],
      "space-notifications-off": [denyNotifications, pressControl("Remind me")],
      "spacecraft-sheet": [pressControl("Not now"), ...openStation],
      "spacecraft-sheet-full": [expandSheet],
      "spacecraft-sheet-fields": [scrollToText("NORAD id")],
      "space-pass-in-progress": [closeSheet, openTab("Space"), skipToPass, scrollToText("Passing now")],
      "spacecraft-sheet-pass-in-progress": [pressControl("On globe"), drawMap],
      "spacecraft-sheet-no-pass": [moveUser(SVALBARD), drawMap],
      "space-no-pass": [openTab("Space")],
      "space-outdated": [setOnline(false), skipTime(8 * DAY_MS), waitForText(/7 days old/), scrollToText(/^You're offline\. Using/)],
    },
  },
  {
    shots: {
      "search": [drawMap, openSearch],
      "search-results": [fillField(/^Search aircraft/, "s")],
      "search-no-match": [fillField(/^Search aircraft/, "zz999")],
      "save-location": [goBack, longPressMap],
      "save-location-error": [pressControl("Save")],
      "save-location-done": [fillField("Name", "Home"), pressControl("Save")],
      "settings": [waitForToastEnd, openTab("Settings")],
      "alerts": openAlerts.slice(1),
      "alerts-checks": [scrollToText("Send a test alert")],
      "alerts-edit-location": [pressControl(/^Home, /)],
      "alerts-off": [pressControl("Cancel"), pressControl("Nearby alerts")],
      "about": [goBack, pressControl(/^About, /)],
      "about-sources": [scrollToText(/^Aircraft/)],
    },
  },
  {
    scenarioId: "emergency",
    shots: {
      "map-emergency-squawk": [drawMap, skipTime(20 * SECOND_MS), waitForText(/7700/), drawMap],
      "aircraft-sheet-emergency": [pressControl(/7700/), drawMap],
    },
  },
  {
    scenarioId: "offline",
    shots: {
      "map-offline": [drawMap, waitForText("Offline"), drawMap],
      "aircraft-sheet-offline": openAircraft,
      "overhead-offline": [openTab("Overhead")],
      "incidents-offline": [openTab("Incidents")],
      "incident-sheet-offline": openIncident,
      "space-offline": [openTab("Space")],
    },
  },
  {
    scenarioId: "location-denied",
    shots: {
      "map-no-location": [drawMap],
      "overhead-no-location": [openTab("Overhead")],
      "incidents-no-location": [openTab("Incidents")],
      "incident-sheet-no-location": [pressControl("Worldwide"), pressControl(/, USGS/), drawMap],
      "space-no-location": [openTab("Space")],
      "spacecraft-sheet-no-location": openStation,
      "alerts-no-location": openAlerts,
    },
  },
  {
    scenarioId: "feeds-failing",
    shots: {
      "map-error": [drawMap],
      "layers-error": [openLayers, expandSheet, scrollToText(/^Incidents · Worldwide/)],
      "overhead-error": [closeSheet, openTab("Overhead")],
      "incidents-error": [openTab("Incidents")],
      "space-error": [openTab("Space")],
      "search-error": [openTab("Map"), openSearch],
      "alerts-error": [goBack, ...openAlerts],
    },
  },
  {
    scenarioId: "empty",
    parameters: { map: "no-token" },
    shots: {
      "map-no-token": [waitForText("No map in this build")],
      "overhead-empty": [openTab("Overhead")],
      "space-empty": [openTab("Space")],
      "incidents-empty": [openTab("Incidents")],
      "incidents-no-local-agency": [moveUser(PARIS)],
    },
  },
  {
    parameters: { map: "loading", feeds: "pending" },
    shots: {
      "map-loading": [waitForText("Loading the map…")],
      "overhead-loading": [openTab("Overhead")],
      "incidents-loading": [openTab("Incidents")],
      "space-loading": [openTab("Space")],
    },
  },
  { parameters: { map: "unreachable" }, shots: { "map-unreachable": [drawMap] } },
  { scenarioId: "high-load", shots: { "map-high-load": [drawMap, zoomMap(6), drawMap] } },
];
