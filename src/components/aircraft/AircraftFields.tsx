import type { ReactElement } from "react";

import { formatCoordinate } from "../../lib/format/quantities";
import { formatSquawk } from "../../lib/sky/aircraftDetails";
import type { Aircraft } from "../../models/aircraft";
import KeyValueRow from "../ui/KeyValueRow";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

const POSITION_DECIMAL_COUNT = 3;

interface AircraftFieldsProps {
  aircraft: Aircraft;
}

export default function AircraftFields({ aircraft }: AircraftFieldsProps): ReactElement {
  return (
    <>
      <Section title="Flight">
        <RowGroup>
          <KeyValueRow label="Callsign" value={aircraft.callsign} />
          <KeyValueRow label="Operator" value={aircraft.operator} />
          <KeyValueRow label="Squawk" value={formatSquawk(aircraft.squawk)} />
          <KeyValueRow
            label="Position"
            value={formatCoordinate(aircraft, POSITION_DECIMAL_COUNT)}
          />
        </RowGroup>
      </Section>
      <Section title="Aircraft">
        <RowGroup>
          <KeyValueRow label="Registration" value={aircraft.registration} />
          <KeyValueRow label="Manufacturer" value={aircraft.manufacturer} />
          <KeyValueRow label="Model" value={aircraft.model} />
          <KeyValueRow label="Type code" value={aircraft.typeCode} />
          <KeyValueRow label="ICAO hex" value={aircraft.hex.toUpperCase()} />
        </RowGroup>
      </Section>
    </>
  );
}
