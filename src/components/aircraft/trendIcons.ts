import type { LucideIcon } from "lucide-react-native";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";

import type { VerticalTrend } from "../../lib/sky/aircraftDetails";

export const TREND_ICONS: Record<VerticalTrend, LucideIcon> = {
  climbing: ArrowUpRight,
  descending: ArrowDownRight,
  level: ArrowRight,
};

export const TREND_LABELS: Record<VerticalTrend, string> = {
  climbing: "Climbing",
  descending: "Descending",
  level: "Level flight",
};
