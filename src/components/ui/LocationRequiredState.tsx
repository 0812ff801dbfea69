import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";

import { useLocationAction } from "../../hooks/useLocationAction";
import { useStore } from "../../hooks/useStore";
import EmptyState from "./EmptyState";

interface LocationRequiredStateProps {
  /** Completes "Skyvane needs your location to …". */
  purpose: string;
}

/** Explains why the position is unknown and offers the action that provides it. */
export default function LocationRequiredState({
  purpose,
}: LocationRequiredStateProps): ReactElement {
  const action = useLocationAction();
  const isGranted = useStore("location", (state) => state.permission === "granted");
  return isGranted ? (
    <EmptyState
      icon={LocateFixed}
      title="Finding your location"
      message="If this takes long, check that location services are on for your phone."
      action={action}
    />
  ) : (
    <EmptyState
      icon={LocateOff}
      title="Location is off"
      message={`Skyvane needs your location to ${purpose}. Your exact position stays on this phone.`}
      action={action}
    />
  );
}
