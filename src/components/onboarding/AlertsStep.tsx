import BatteryFull from "lucide-react-native/icons/battery-full";
import BellRing from "lucide-react-native/icons/bell-ring";
import Car from "lucide-react-native/icons/car";
import Clock from "lucide-react-native/icons/clock";
import House from "lucide-react-native/icons/house";
import Navigation from "lucide-react-native/icons/navigation";
import Settings from "lucide-react-native/icons/settings";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState, type ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useSetting } from "../../hooks/useStore";
import { formatDistance } from "../../lib/format/quantities";
import { ALERT_RADIUS_KM } from "../../models/incident";
import { reportFailure, showToast } from "../ui/toast";
import type { Benefit } from "./BenefitList";
import PermissionStep from "./PermissionStep";

const NOTIFICATION_BENEFITS: Benefit[] = [
  {
    icon: TrendingUp,
    title: "Only what's new",
    text: "One alert at the start, one if it worsens.",
  },
  {
    icon: House,
    title: "The places you care about",
    text: "Watch home or a relative's house too.",
  },
  {
    icon: Clock,
    title: "Not your only warning",
    text: "Your phone decides when Skyvane checks, so an alert can be late.",
  },
];

const BACKGROUND_BENEFITS: Benefit[] = [
  {
    icon: Car,
    title: "Alerts where you are",
    text: "Otherwise Skyvane watches the place where you last had it open.",
  },
  {
    icon: BatteryFull,
    title: "No tracking",
    text: "It reads the position your phone already has, and sends it to no one.",
  },
  {
    icon: Settings,
    title: "What to choose",
    text: "Pick “Always” or “Allow all the time”.",
  },
];

interface AlertsStepProps {
  onDone: () => void;
}

/** Asks for notifications and then, if alerts can use it, for background location. */
export default function AlertsStep({ onDone }: AlertsStepProps): ReactElement {
  const { alerts, location, stores } = useRuntime();
  const radiusText = formatDistance(ALERT_RADIUS_KM, useSetting("units"));
  const [isAskingForBackground, setIsAskingForBackground] = useState(false);

  async function enableAlerts(): Promise<void> {
    if ((await alerts.requestNotificationPermission()) !== "granted") {
      showToast("Alerts are off. You can turn them on in Settings.");
      return onDone();
    }
    stores.settings.getState().updateSettings({ alertsOn: true });
    const { permission, backgroundPermission } = stores.location.getState();
    if (permission !== "granted" || backgroundPermission !== "undetermined") return onDone();
    setIsAskingForBackground(true);
  }

  function handleEnableAlerts(): void {
    reportFailure(enableAlerts(), "Couldn't turn on alerts. You can try again in Settings.");
  }

  function handleAllowBackground(): void {
    reportFailure(
      location.requestBackgroundPermission().finally(onDone),
      "Couldn't change that. You can try again in Settings.",
    );
  }

  return isAskingForBackground ? (
    <PermissionStep
      key="background"
      icon={Navigation}
      title="Let alerts follow you"
      message="Allow location all the time, so that background checks use where you are now."
      benefits={BACKGROUND_BENEFITS}
      primaryAction={{ label: "Allow all the time", onPress: handleAllowBackground }}
      secondaryAction={{ label: "Not now", onPress: onDone }}
      note="Alerts are on either way. You can change this in Settings."
    />
  ) : (
    <PermissionStep
      key="notifications"
      icon={BellRing}
      title="Know when danger is near"
      message={`Get a notification when a fire, flood, earthquake or storm is reported within ${radiusText}.`}
      benefits={NOTIFICATION_BENEFITS}
      primaryAction={{ label: "Turn on alerts", onPress: handleEnableAlerts }}
      secondaryAction={{ label: "Not now", onPress: onDone }}
      note="You can change this at any time in Settings."
    />
  );
}
