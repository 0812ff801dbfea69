import Flame from "lucide-react-native/icons/flame";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Lock from "lucide-react-native/icons/lock";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { reportFailure } from "../ui/toast";
import type { Benefit } from "./BenefitList";
import PermissionStep from "./PermissionStep";

const BENEFITS: Benefit[] = [
  {
    icon: Flame,
    title: "How close is it?",
    text: "See how far away each fire or flood is.",
  },
  {
    icon: Plane,
    title: "Where to look",
    text: "Find the aircraft above you and the next space station pass.",
  },
  {
    icon: Lock,
    title: "Your position stays here",
    text: "Data providers only see a rough area.",
  },
];

interface LocationStepProps {
  onDone: () => void;
}

export default function LocationStep({ onDone }: LocationStepProps): ReactElement {
  const { location } = useRuntime();

  function handleAllow(): void {
    reportFailure(
      location.requestForegroundPermission().finally(onDone),
      "Couldn't turn on location. You can try again from the map.",
    );
  }

  return (
    <PermissionStep
      icon={LocateFixed}
      title="See what's around you"
      message="Skyvane uses your location to centre the map and measure distances."
      benefits={BENEFITS}
      primaryAction={{ label: "Turn on location", onPress: handleAllow }}
      secondaryAction={{ label: "Not now", onPress: onDone }}
      note="The map works without it. You can change this later."
    />
  );
}
