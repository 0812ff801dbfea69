import type { ReactElement } from "react";

import { useSpacecraftPosition } from "../../hooks/useSpacecraftPosition";
import { useStore } from "../../hooks/useStore";
import { formatCoordinate } from "../../lib/format/quantities";
import { formatAge } from "../../lib/format/times";
import type { Spacecraft } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import KeyValueRow from "../ui/KeyValueRow";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

interface SpacecraftFieldsProps {
  spacecraft: Spacecraft;
  nowMs: Timestamp;
}

export default function SpacecraftFields({
  spacecraft,
  nowMs,
}: SpacecraftFieldsProps): ReactElement {
  const catalog = useStore("spacecraft", (state) => state.coreCatalog);
  const dockedNames = catalog
    .filter(({ dockedToId }) => dockedToId === spacecraft.noradId)
    .map(({ name }) => name);
  return (
    <Section title="Details">
      <RowGroup footnote="Approximate position, calculated on this phone from CelesTrak's orbit data. The solid line on the map is the next orbit.">
        <KeyValueRow label="NORAD id" value={String(spacecraft.noradId)} />
        <CoordinateRow noradId={spacecraft.noradId} />
        <KeyValueRow label="Launch designator" value={spacecraft.designator} />
        <KeyValueRow label="Inclination" value={`${spacecraft.inclinationDeg.toFixed(1)}°`} />
        <KeyValueRow label="Orbit measured" value={formatAge(spacecraft.epochAt, nowMs)} />
        {dockedNames.length > 0 && (
          <KeyValueRow label="Docked craft" value={dockedNames.join("\n")} />
        )}
      </RowGroup>
    </Section>
  );
}

function CoordinateRow({ noradId }: { noradId: number }): ReactElement {
  const position = useSpacecraftPosition(noradId);
  return <KeyValueRow label="Coordinates" value={position && formatCoordinate(position)} />;
}
