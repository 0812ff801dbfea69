import { useState } from "react";

import type { Aircraft } from "../models/aircraft";
import { useStore } from "./useStore";

interface TrackedAircraft {
  /** The latest values; undefined if the address has not been in the data set since mounting. */
  aircraft: Aircraft | undefined;
  isSignalLost: boolean;
}

/** Follows the aircraft with the address `hex`, and keeps its last values once it has expired. */
export function useTrackedAircraft(hex: string): TrackedAircraft {
  const liveAircraft = useStore("aircraft", (state) =>
    state.aircraft.find((aircraft) => aircraft.hex === hex),
  );
  const [lastAircraft, setLastAircraft] = useState(liveAircraft);
  if (liveAircraft && liveAircraft !== lastAircraft) setLastAircraft(liveAircraft);
  return { aircraft: liveAircraft ?? lastAircraft, isSignalLost: !liveAircraft };
}
