import Crosshair from "lucide-react-native/icons/crosshair";
import Satellite from "lucide-react-native/icons/satellite";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useObserver } from "../../hooks/useObserver";
import { useStore } from "../../hooks/useStore";
import { useUpcomingPasses } from "../../hooks/useUpcomingPasses";
import { describeNextPass } from "../../lib/format/passes";
import { SPACECRAFT_GROUP_LABELS } from "../../lib/format/spacecraft";
import { findSpacecraft } from "../../lib/orbit/catalog";
import { getPosition } from "../../lib/orbit/propagation";
import type { Spacecraft } from "../../models/spacecraft";
import { PALETTE } from "../../theme/colors";
import ActionButton from "../ui/ActionButton";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import DetailSheet from "../ui/DetailSheet";
import IconTile from "../ui/IconTile";
import LocationRequiredNotice from "../ui/LocationRequiredNotice";
import Notice from "../ui/Notice";
import SkeletonList from "../ui/SkeletonList";
import OutdatedElementsNotice from "./OutdatedElementsNotice";
import ReminderButton from "./ReminderButton";
import SpacecraftFields from "./SpacecraftFields";
import SpacecraftPassSection from "./SpacecraftPassSection";
import SpacecraftStats from "./SpacecraftStats";

const PASSING_COLORS = { fill: PALETTE.accent, text: PALETTE.white };

interface SpacecraftSheetProps {
  noradId: number;
}

export default function SpacecraftSheet({ noradId }: SpacecraftSheetProps): ReactElement {
  const catalog = useStore("spacecraft", (state) => state.catalog);
  const spacecraft = useMemo(() => findSpacecraft(catalog, noradId), [catalog, noradId]);
  return spacecraft ? <LoadedSheet spacecraft={spacecraft} /> : <MissingSheet noradId={noradId} />;
}

function LoadedSheet({ spacecraft }: { spacecraft: Spacecraft }): ReactElement {
  const spacecraftList = useMemo(() => [spacecraft], [spacecraft]);
  const observer = useObserver();
  const { passes, nowMs } = useUpcomingPasses(spacecraftList, observer);
  const station = useStore("spacecraft", ({ coreCatalog }) =>
    findSpacecraft(coreCatalog, spacecraft.dockedToId),
  );
  const isFollowing = useStore("selection", (state) => state.isFollowing);
  const setFollowing = useStore("selection", (state) => state.setFollowing);
  const isInOrbit = useMemo(
    () => getPosition(spacecraft, nowMs) !== undefined,
    [spacecraft, nowMs],
  );
  const [nextPass] = passes;
  const visiblePass = passes.find(({ visibility }) => visibility === "visible");

  const followProps = {
    icon: Crosshair,
    isDisabled: !isInOrbit,
    onPress: () => setFollowing(!isFollowing),
  };
  const actions = nextPass ? (
    <>
      <ReminderButton spacecraftName={spacecraft.name} pass={nextPass} nowMs={nowMs} />
      <ActionButton {...followProps} label="Follow" isActive={isFollowing} />
    </>
  ) : (
    <Button
      {...followProps}
      label={isFollowing ? "Stop following" : "Follow"}
      variant={isFollowing ? "secondary" : "primary"}
      style={styles.onlyAction}
    />
  );

  return (
    <DetailSheet
      badges={
        <>
          <Badge label={SPACECRAFT_GROUP_LABELS[spacecraft.group]} />
          {nextPass && nextPass.riseAt <= nowMs && (
            <Badge label="Passing now" colors={PASSING_COLORS} />
          )}
        </>
      }
      icon={<IconTile icon={Satellite} size={48} />}
      title={spacecraft.name}
      subtitle={station ? `Docked to ${station.name}` : spacecraft.fullName}
      sentence={observer && isInOrbit ? describeNextPass(nextPass, nowMs) : undefined}
      actions={actions}
    >
      {!isInOrbit && (
        <Notice
          icon={Satellite}
          tone="caution"
          text="This object has no valid position. It has probably re-entered."
        />
      )}
      <OutdatedElementsNotice spacecraftList={spacecraftList} />
      <SpacecraftStats spacecraft={spacecraft} />
      {!observer && <LocationRequiredNotice purpose="find the next pass" />}
      {observer && nextPass && (
        <SpacecraftPassSection
          spacecraft={spacecraft}
          observer={observer}
          pass={nextPass}
          laterVisiblePass={visiblePass === nextPass ? undefined : visiblePass}
          nowMs={nowMs}
        />
      )}
      <SpacecraftFields spacecraft={spacecraft} nowMs={nowMs} />
    </DetailSheet>
  );
}

function MissingSheet({ noradId }: SpacecraftSheetProps): ReactElement {
  const isStarlinkOn = useStore("settings", (state) => state.settings.layers.starlink);
  const isLoading = useStore("spacecraft", ({ groupStatuses }) =>
    Object.entries(groupStatuses).some(
      ([group, { phase }]) => phase !== "settled" && (group !== "starlink" || isStarlinkOn),
    ),
  );
  return (
    <DetailSheet badges={<Badge icon={Satellite} label="Spacecraft" />} title={`NORAD ${noradId}`}>
      {isLoading ? (
        <SkeletonList accessibilityLabel="Loading orbits" />
      ) : (
        <Notice
          icon={Satellite}
          tone="caution"
          text="No orbit is loaded for this spacecraft. It is no longer listed, or its layer is off."
        />
      )}
    </DetailSheet>
  );
}

const styles = StyleSheet.create({
  onlyAction: { flex: 1 },
});
