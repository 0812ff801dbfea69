import type { LucideIcon } from "lucide-react-native";
import Plane from "lucide-react-native/icons/plane";
import Satellite from "lucide-react-native/icons/satellite";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { SearchKind } from "../../lib/search/searchResults";

export const KIND_DETAILS: Record<SearchKind, { label: string; hint: string; icon: LucideIcon }> = {
  aircraft: {
    label: "Aircraft",
    hint: "Callsign, registration, hex, type or operator",
    icon: Plane,
  },
  incident: { label: "Incidents", hint: "Place, hazard or warning level", icon: TriangleAlert },
  spacecraft: { label: "Spacecraft", hint: "Name or NORAD id", icon: Satellite },
};
