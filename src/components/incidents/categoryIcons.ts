import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import Flame from "lucide-react-native/icons/flame";
import Mountain from "lucide-react-native/icons/mountain";
import Tornado from "lucide-react-native/icons/tornado";
import Waves from "lucide-react-native/icons/waves";

import type { IncidentCategory } from "../../models/incident";

export const CATEGORY_ICONS: Record<IncidentCategory, LucideIcon> = {
  fire: Flame,
  flood: Waves,
  earthquake: Activity,
  storm: CloudLightning,
  cyclone: Tornado,
  volcano: Mountain,
  "weather-alert": CloudAlert,
  other: CircleAlert,
};

export const CATEGORY_LABELS: Record<IncidentCategory, string> = {
  fire: "Fire",
  flood: "Flood",
  earthquake: "Earthquake",
  storm: "Storm",
  cyclone: "Cyclone",
  volcano: "Volcano",
  "weather-alert": "Weather alert",
  other: "Other",
};
