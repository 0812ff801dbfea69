import Earth from "lucide-react-native/icons/earth";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useShowSpacecraft } from "../../hooks/useShowSpacecraft";
import { describePassVisibility, formatDay } from "../../lib/format/passes";
import { formatClockTime } from "../../lib/format/times";
import type { Observer } from "../../lib/orbit/propagation";
import type { Pass, Spacecraft } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { SPACING } from "../../theme/layout";
import ActionButton from "../ui/ActionButton";
import Text from "../ui/Text";
import Countdown from "./Countdown";
import NightSkyCard from "./NightSkyCard";
import PassPlot from "./PassPlot";
import PassTimeline from "./PassTimeline";
import ReminderButton from "./ReminderButton";
import VisibilityBadge from "./VisibilityBadge";

const PLOT_HEIGHT_FRACTION = 0.28;
const MAX_PLOT_SIZE = 260;

interface PassHeroProps {
  station: Spacecraft;
  observer: Observer;
  pass: Pass;
  nowMs: Timestamp;
}

export default function PassHero({ station, observer, pass, nowMs }: PassHeroProps): ReactElement {
  const showSpacecraft = useShowSpacecraft();
  const { height } = useWindowDimensions();
  const isInProgress = pass.riseAt <= nowMs;
  const upcomingHeading = pass.visibility === "visible" ? "Next visible pass" : "Next pass";
  return (
    <NightSkyCard>
      <View style={styles.header}>
        <View style={styles.headingRow}>
          <Text role="heading" variant="overline" tone="accent">
            {isInProgress ? "Passing now" : upcomingHeading}
          </Text>
          <VisibilityBadge visibility={pass.visibility} />
        </View>
        <Countdown
          endAt={isInProgress ? pass.setAt : pass.riseAt}
          accessibilityPrefix={isInProgress ? "Sets in" : "Rises in"}
        />
        <Text variant="cardTitle">
          {isInProgress
            ? `until ${station.name} sets`
            : `${station.name} · ${formatDay(pass.riseAt, nowMs)}, ${formatClockTime(pass.riseAt)}`}
        </Text>
      </View>
      <PassPlot
        spacecraft={station}
        observer={observer}
        pass={pass}
        size={Math.min(MAX_PLOT_SIZE, Math.round(height * PLOT_HEIGHT_FRACTION))}
      />
      <PassTimeline pass={pass} />
      <Text variant="label" style={styles.visibility}>
        {describePassVisibility(pass)}
      </Text>
      <View style={styles.actions}>
        <ReminderButton spacecraftName={station.name} pass={pass} nowMs={nowMs} />
        <ActionButton
          icon={Earth}
          label="On globe"
          onPress={() => showSpacecraft(station.noradId)}
        />
      </View>
    </NightSkyCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxs },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  visibility: { textAlign: "center" },
  actions: { flexDirection: "row", gap: SPACING.sm },
});
