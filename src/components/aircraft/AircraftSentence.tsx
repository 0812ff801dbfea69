import type { ReactElement } from "react";

import { useSetting, useStore } from "../../hooks/useStore";
import {
  describeClosestApproach,
  describeLastSighting,
  describeSighting,
} from "../../lib/sky/sentences";
import type { Aircraft } from "../../models/aircraft";
import type { UserPosition } from "../../models/geo";
import Text from "../ui/Text";

interface AircraftSentenceProps {
  aircraft: Aircraft;
  observer: UserPosition;
  isSignalLost: boolean;
}

/** Where to look and the closest approach, each second. It belongs inside a text. */
export default function AircraftSentence({
  aircraft,
  observer,
  isSignalLost,
}: AircraftSentenceProps): ReactElement {
  const units = useSetting("units");
  const sighting = useStore("clock", ({ nowMs }) =>
    isSignalLost
      ? describeLastSighting(aircraft, observer, units)
      : describeSighting(aircraft, observer, nowMs, units),
  );
  const approach = useStore("clock", ({ nowMs }) =>
    isSignalLost ? undefined : describeClosestApproach(aircraft, observer, nowMs, units),
  );
  return (
    <>
      {sighting}
      {approach !== undefined && (
        <Text isTabular variant="label">
          {`\n${approach}`}
        </Text>
      )}
    </>
  );
}
