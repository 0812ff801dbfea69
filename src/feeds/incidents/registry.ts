import { expandBounds } from "../../lib/geo/bounds";
import type { BoundingBox } from "../../models/geo";
import type { FeedId } from "../../models/incident";
import { DAY_MS, HOUR_MS } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { createActEsaSource } from "./actEsaSource";
import { createEonetSource } from "./eonetSource";
import { createGdacsSource } from "./gdacsSource";
import { createGeonetSource } from "./geonetSource";
import type { IncidentFeedInfo, IncidentSource } from "./IncidentSource";
import { createNswRfsSource } from "./nswRfsSource";
import { createNwsSource } from "./nws/nwsSource";
import { createQldFireSource } from "./qldFireSource";
import { createUkEaSource } from "./ukEa/ukEaSource";
import { createUsgsSource } from "./usgsSource";
import { createVicEmvSource } from "./vicEmvSource";
import { createWaDfesSource } from "./waDfesSource";

/** Exceeds the alert radius, so that a warning just across a border is polled. */
const REGION_MARGIN_KM = 35;

/** For keys that are never reused. */
const UNIQUE_KEY_RETENTION_MS = 30 * DAY_MS;
/** For keys that name a place, which a later event can share. */
const RECURRING_KEY_RETENTION_MS = 6 * HOUR_MS;

function addMargin(...extents: BoundingBox[]): BoundingBox[] {
  return extents.map((extent) => expandBounds(extent, REGION_MARGIN_KM));
}

export const INCIDENT_FEEDS: Record<FeedId, IncidentFeedInfo> = {
  gdacs: {
    id: "gdacs",
    agencyName: "Global Disaster Alert and Coordination System",
    shortName: "GDACS",
    group: "Worldwide",
    coverage: "Major disasters worldwide",
    attribution:
      "Global Disaster Alert and Coordination System (GDACS), United Nations and European Commission",
    attributionUrl: "https://www.gdacs.org/About/termofuse.aspx",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
  usgs: {
    id: "usgs",
    agencyName: "US Geological Survey",
    shortName: "USGS",
    group: "Worldwide",
    coverage: "Earthquakes of magnitude 2.5 and above",
    attribution: "U.S. Geological Survey",
    attributionUrl: "https://earthquake.usgs.gov/",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
  eonet: {
    id: "eonet",
    agencyName: "NASA Earth Observatory",
    shortName: "NASA EONET",
    group: "Worldwide",
    coverage: "Wildfires, storms and volcanoes worldwide",
    attribution: "NASA Earth Observatory Natural Event Tracker (EONET)",
    attributionUrl: "https://eonet.gsfc.nasa.gov/",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
  "act-esa": {
    id: "act-esa",
    agencyName: "ACT Emergency Services Agency",
    shortName: "ACT ESA",
    group: "Australia",
    coverage: "Fires, call-outs and warnings in the ACT",
    regions: addMargin([148.76, -35.92, 149.4, -35.12]),
    attribution: "© ACT Emergency Services Agency, CC BY 4.0",
    attributionUrl: "https://esa.act.gov.au/",
    keyRetentionMs: RECURRING_KEY_RETENTION_MS,
  },
  "nsw-rfs": {
    id: "nsw-rfs",
    agencyName: "NSW Rural Fire Service",
    shortName: "NSW RFS",
    group: "Australia",
    coverage: "Bush and grass fires in New South Wales",
    // The second extent is Lord Howe Island.
    regions: addMargin([141, -37.51, 153.64, -28.16], [159.03, -31.6, 159.11, -31.5]),
    attribution:
      "© State of New South Wales (NSW Rural Fire Service). For current information go to www.rfs.nsw.gov.au.",
    attributionUrl: "https://www.rfs.nsw.gov.au/",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
  "vic-emv": {
    id: "vic-emv",
    agencyName: "Emergency Management Victoria",
    shortName: "VicEmergency",
    group: "Australia",
    coverage: "Fires, floods, storms and warnings in Victoria",
    regions: addMargin([140.96, -39.15, 149.98, -33.98]),
    attribution: "© State of Victoria, Australia (Emergency Management Victoria)",
    attributionUrl:
      "https://www.emv.vic.gov.au/responsibilities/victorias-warning-system/emergency-data",
    keyRetentionMs: RECURRING_KEY_RETENTION_MS,
  },
  "qld-fire": {
    id: "qld-fire",
    agencyName: "Queensland Fire Department",
    shortName: "Queensland Fire",
    group: "Australia",
    coverage: "Bushfires and burns in Queensland",
    regions: addMargin([138, -29.18, 153.55, -9.22]),
    attribution: "© State of Queensland (Queensland Fire Department), CC BY 4.0",
    attributionUrl: "https://www.fire.qld.gov.au/",
    keyRetentionMs: RECURRING_KEY_RETENTION_MS,
  },
  "wa-dfes": {
    id: "wa-dfes",
    agencyName: "WA Department of Fire and Emergency Services",
    shortName: "Emergency WA",
    group: "Australia",
    coverage: "Fires and warnings in Western Australia",
    regions: addMargin([112.92, -35.13, 129, -13.74]),
    attribution:
      "© State of Western Australia acting through the Department of Fire and Emergency Services. For current information go to www.emergency.wa.gov.au.",
    attributionUrl: "https://www.emergency.wa.gov.au/",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
    forbidsRetries: true,
  },
  nws: {
    id: "nws",
    agencyName: "US National Weather Service",
    shortName: "NWS",
    group: "United States",
    coverage: "Weather warnings, watches and advisories",
    // These boxes include their margin.
    regions: [
      [-126, 24, -66, 50], // Contiguous states
      [171, 50, -129, 72], // Alaska, across the antimeridian
      [-161.5, 18, -154, 23], // Hawaii
      [-68.5, 17, -64, 19], // Puerto Rico, US Virgin Islands
      [144, 12.5, 146.5, 21], // Guam, Northern Marianas
      [-171.5, -15, -167.5, -10.5], // American Samoa
    ],
    attribution: "NOAA National Weather Service",
    attributionUrl: "https://www.weather.gov/",
    keyRetentionMs: RECURRING_KEY_RETENTION_MS,
  },
  "uk-ea": {
    id: "uk-ea",
    agencyName: "Environment Agency",
    shortName: "Environment Agency",
    group: "England",
    coverage: "Flood warnings and alerts in England",
    regions: addMargin([-6.42, 49.86, 1.77, 55.82]),
    attribution:
      "this uses Environment Agency flood and river level data from the real-time data API (Beta)",
    attributionUrl: "https://environment.data.gov.uk/flood-monitoring/doc/reference",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
  geonet: {
    id: "geonet",
    agencyName: "GeoNet",
    shortName: "GeoNet",
    group: "New Zealand",
    coverage: "Felt earthquakes and volcanic unrest",
    // This box includes its margin, and the Chatham and Kermadec Islands across the antimeridian.
    regions: [[160, -54, -170, -25]],
    attribution: "GeoNet (geonet.org.nz), Creative Commons Attribution",
    attributionUrl: "https://www.geonet.org.nz/",
    keyRetentionMs: UNIQUE_KEY_RETENTION_MS,
  },
};

export function createIncidentSources(
  dependencies: FeedDependencies,
): Record<FeedId, IncidentSource> {
  return {
    gdacs: createGdacsSource(dependencies),
    usgs: createUsgsSource(dependencies),
    eonet: createEonetSource(dependencies),
    "act-esa": createActEsaSource(dependencies),
    "nsw-rfs": createNswRfsSource(dependencies),
    "vic-emv": createVicEmvSource(dependencies),
    "qld-fire": createQldFireSource(dependencies),
    "wa-dfes": createWaDfesSource(dependencies),
    nws: createNwsSource(dependencies),
    "uk-ea": createUkEaSource(dependencies),
    geonet: createGeonetSource(dependencies),
  };
}
