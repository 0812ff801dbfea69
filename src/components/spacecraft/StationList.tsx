import Rocket from "lucide-react-native/icons/rocket";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";

import { useShowSpacecraft } from "../../hooks/useShowSpacecraft";
import { useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { listStations } from "../../lib/orbit/catalog";
import LinkRow from "../ui/LinkRow";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

/** Each station above its docked craft, then the visiting spacecraft in free flight. */
export default function StationList(): ReactElement {
  const theme = useTheme();
  const showSpacecraft = useShowSpacecraft();
  const catalog = useStore("spacecraft", (state) => state.coreCatalog);

  function renderCraftRows(stationId: number | undefined, subtitle: string): ReactElement[] {
    return catalog
      .filter(({ group, dockedToId }) => group === "visiting" && dockedToId === stationId)
      .map(({ noradId, name }) => (
        <LinkRow
          key={noradId}
          icon={Rocket}
          iconColor={theme.mutedForeground}
          title={name}
          subtitle={subtitle}
          onPress={() => showSpacecraft(noradId)}
        />
      ));
  }

  const freeFlightRows = renderCraftRows(undefined, "In free flight");
  return (
    <Section title="Stations and visiting spacecraft">
      {listStations(catalog).map(({ noradId, name, fullName }) => (
        <RowGroup key={noradId}>
          <LinkRow
            icon={Satellite}
            title={name}
            subtitle={fullName}
            onPress={() => showSpacecraft(noradId)}
          />
          {renderCraftRows(noradId, `Docked to ${name}`)}
        </RowGroup>
      ))}
      {freeFlightRows.length > 0 && <RowGroup>{freeFlightRows}</RowGroup>}
    </Section>
  );
}
