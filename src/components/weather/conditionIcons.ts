import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudHail from "lucide-react-native/icons/cloud-hail";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

import type { ConditionKind } from "../../lib/weather/conditions";

export const DAY_CONDITION_ICONS: Record<ConditionKind, LucideIcon> = {
  clear: Sun,
  "partly-cloudy": CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
  hail: CloudHail,
};

export const NIGHT_CONDITION_ICONS: Record<ConditionKind, LucideIcon> = {
  ...DAY_CONDITION_ICONS,
  clear: Moon,
  "partly-cloudy": CloudMoon,
};
