import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";

import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { OPEN_METEO_URL } from "../../feeds/weather/weatherSource";
import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import LinkRow from "../ui/LinkRow";
import RowGroup from "../ui/RowGroup";

interface SourceCredit {
  name: string;
  attribution: string;
  url: string;
}

const CREDITS_BY_GROUP: Record<string, SourceCredit[]> = {
  "Incident sources": Object.values(INCIDENT_FEEDS).map((feed) => ({
    name: feed.agencyName,
    attribution: feed.attribution,
    url: feed.attributionUrl,
  })),
  "Aircraft sources": [
    {
      name: "adsb.fi",
      attribution: "Live positions from a community network of ADS-B receivers.",
      url: "https://adsb.fi",
    },
    {
      name: "ADSB.lol",
      attribution: "Used while adsb.fi is unavailable. Open Database License 1.0.",
      url: "https://adsb.lol",
    },
  ],
  "Space, weather and maps": [
    {
      name: "CelesTrak",
      attribution: "Orbital elements from Dr T. S. Kelso and the United States Space Force.",
      url: "https://celestrak.org",
    },
    {
      name: "Open-Meteo",
      attribution: "Weather data by Open-Meteo.com, CC BY 4.0.",
      url: OPEN_METEO_URL,
    },
    {
      name: "Mapbox",
      attribution: "© Mapbox, © OpenStreetMap contributors, © Maxar.",
      url: "https://www.mapbox.com/about/maps/",
    },
    {
      name: "US Census Bureau",
      attribution: "County outlines for US weather alerts, from the us-atlas project.",
      url: "https://github.com/topojson/us-atlas",
    },
  ],
};

export default function DataSources(): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <>
      {Object.entries(CREDITS_BY_GROUP).map(([title, credits]) => (
        <RowGroup key={title} title={title}>
          {credits.map(({ name, attribution, url }) => (
            <LinkRow
              key={name}
              title={name}
              subtitle={attribution}
              trailingIcon={ExternalLink}
              onPress={() => openWebPage(url)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
