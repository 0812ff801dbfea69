import Info from "lucide-react-native/icons/info";
import Telescope from "lucide-react-native/icons/telescope";
import type { ReactElement } from "react";

import { useShowSpacecraft } from "../../hooks/useShowSpacecraft";
import { useUpcomingPasses } from "../../hooks/useUpcomingPasses";
import { groupPassesByDay, NO_PASS_TEXT } from "../../lib/format/passes";
import { findSpacecraft } from "../../lib/orbit/catalog";
import type { Observer } from "../../lib/orbit/propagation";
import type { Spacecraft } from "../../models/spacecraft";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import PassHero from "./PassHero";
import PassRow from "./PassRow";

interface StationPassesProps {
  stations: readonly Spacecraft[];
  observer: Observer;
}

/** The next visible pass, or else the next pass, above every pass within 48 h. */
export default function StationPasses({ stations, observer }: StationPassesProps): ReactElement {
  const showSpacecraft = useShowSpacecraft();
  const { passes, nowMs } = useUpcomingPasses(stations, observer);
  const visiblePass = passes.find(({ visibility }) => visibility === "visible");
  const heroPass = visiblePass ?? passes[0];
  const heroStation = findSpacecraft(stations, heroPass?.noradId);

  if (!heroPass || !heroStation) {
    const [firstStation] = stations;
    return (
      <Card>
        <EmptyState
          icon={Telescope}
          title={NO_PASS_TEXT}
          message="No space station climbs 10° above your horizon in the next two days."
          action={
            firstStation && {
              label: `Find ${firstStation.name} on the globe`,
              onPress: () => showSpacecraft(firstStation.noradId),
            }
          }
        />
      </Card>
    );
  }

  return (
    <>
      <PassHero station={heroStation} observer={observer} pass={heroPass} nowMs={nowMs} />
      {!visiblePass && (
        <Notice
          icon={Info}
          text="None of these passes is visible to the eye. That takes a dark sky and a sunlit station."
        />
      )}
      <Section title="Passes in the next 48 h">
        {groupPassesByDay(passes, nowMs).map(({ day, passes: passesOfDay }) => (
          <RowGroup key={day} title={day}>
            {passesOfDay.map((pass) => (
              <PassRow
                key={`${pass.noradId}-${pass.riseAt}`}
                spacecraftName={findSpacecraft(stations, pass.noradId)?.name ?? ""}
                pass={pass}
                nowMs={nowMs}
                onPress={() => showSpacecraft(pass.noradId)}
              />
            ))}
          </RowGroup>
        ))}
      </Section>
    </>
  );
}
