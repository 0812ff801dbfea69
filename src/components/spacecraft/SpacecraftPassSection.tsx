import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { describePassVisibility, formatPassTime } from "../../lib/format/passes";
import type { Observer } from "../../lib/orbit/propagation";
import type { Pass, Spacecraft } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";
import PassPlot from "./PassPlot";
import PassTimeline from "./PassTimeline";
import ReminderButton from "./ReminderButton";

const PLOT_SIZE = 220;

interface SpacecraftPassSectionProps {
  spacecraft: Spacecraft;
  observer: Observer;
  pass: Pass;
  /** The first visible pass, when that comes after `pass`. */
  laterVisiblePass: Pass | undefined;
  nowMs: Timestamp;
}

export default function SpacecraftPassSection({
  spacecraft,
  observer,
  pass,
  laterVisiblePass,
  nowMs,
}: SpacecraftPassSectionProps): ReactElement {
  return (
    <Section title={pass.riseAt <= nowMs ? "This pass" : "Next pass"}>
      <Card style={styles.card}>
        <PassPlot spacecraft={spacecraft} observer={observer} pass={pass} size={PLOT_SIZE} />
        <PassTimeline pass={pass} />
        <Text variant="label" style={styles.visibility}>
          {describePassVisibility(pass)}
        </Text>
      </Card>
      {laterVisiblePass && (
        <Card>
          <Row title="Next visible pass" subtitle={formatPassTime(laterVisiblePass.riseAt, nowMs)}>
            <ReminderButton
              isCompact
              spacecraftName={spacecraft.name}
              pass={laterVisiblePass}
              nowMs={nowMs}
            />
          </Row>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  visibility: { textAlign: "center" },
});
