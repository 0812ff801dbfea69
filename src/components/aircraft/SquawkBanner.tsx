import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";

import { useShowAircraft } from "../../hooks/useShowAircraft";
import { useStore } from "../../hooks/useStore";
import { describeEmergency } from "../../lib/aircraft/squawks";
import { SEVERITY_COLORS } from "../../theme/colors";
import MapBanner from "../map/MapBanner";

/** Shows the latest emergency squawk until it is opened or dismissed, or the code changes. */
export default function SquawkBanner(): ReactElement | null {
  const aircraft = useStore("aircraft", ({ aircraft: dataSet, announcedEmergencies: [latest] }) =>
    latest ? dataSet.find(({ hex }) => hex === latest.hex) : undefined,
  );
  const dismissEmergency = useStore("aircraft", (state) => state.dismissEmergency);
  const showAircraft = useShowAircraft();
  if (!aircraft?.isEmergency) return null;

  const handleDismiss = (): void => dismissEmergency(aircraft.hex);
  const handlePress = (): void => {
    handleDismiss();
    showAircraft(aircraft);
  };
  return (
    <MapBanner
      key={aircraft.hex}
      icon={Siren}
      {...describeEmergency(aircraft)}
      colors={SEVERITY_COLORS.emergency}
      onPress={handlePress}
      onDismiss={handleDismiss}
    />
  );
}
