import { createSpacecraft, type OmmRecord } from "../../src/lib/orbit/omm";
import { findPasses } from "../../src/lib/orbit/passes";
import type { Observer } from "../../src/lib/orbit/propagation";
import type { Pass } from "../../src/models/spacecraft";
import type { Timestamp } from "../../src/models/time";

interface PassSummary extends Pick<Pass, "riseAt" | "peakAt" | "setAt" | "peakElevationDeg"> {
  isVisible: boolean;
}

/** Returns the passes of one OMM record within 48 h of `startAt`, as `findPasses` defines them. */
export function summarizePasses(
  omm: OmmRecord,
  observer: Observer,
  startAt: Timestamp,
): PassSummary[] {
  const spacecraft = createSpacecraft(omm, { name: omm.OBJECT_NAME, group: "bright" });
  return findPasses(spacecraft, observer, startAt).map(
    ({ riseAt, peakAt, setAt, peakElevationDeg, visibility }) => ({
      riseAt,
      peakAt,
      setAt,
      peakElevationDeg,
      isVisible: visibility === "visible",
    }),
  );
}
