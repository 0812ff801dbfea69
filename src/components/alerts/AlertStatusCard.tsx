import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAlertRemedies } from "../../hooks/useAlertRemedies";
import { useAlertStatus, type AlertHealth } from "../../hooks/useAlertStatus";
import { useNow, useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { formatAge } from "../../lib/format/times";
import { MINUTE_MS } from "../../models/time";
import { applyOpacity } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

const HEADINGS: Record<AlertHealth, { icon: LucideIcon; title: string }> = {
  off: { icon: BellOff, title: "Alerts are off" },
  working: { icon: BellRing, title: "Alerts are on" },
  limited: { icon: TriangleAlert, title: "Alerts are limited" },
  blocked: { icon: OctagonAlert, title: "Alerts can't reach you" },
};

/** States whether alerts can arrive, with each reason why not and the action that removes it. */
export default function AlertStatusCard(): ReactElement {
  const theme = useTheme();
  const { health, tone, problems } = useAlertStatus();
  const remedies = useAlertRemedies();
  const lastCheckAt = useStore("alerts", (state) => state.checkTimes.lastCheckAt);
  const nowMs = useNow(MINUTE_MS);
  const { icon, title } = HEADINGS[health];
  const checkText =
    lastCheckAt === undefined ? "Not checked yet" : `Last checked ${formatAge(lastCheckAt, nowMs)}`;

  return (
    <Card style={{ borderColor: applyOpacity(theme[tone], 0.35) }}>
      <View style={[styles.header, { backgroundColor: applyOpacity(theme[tone], 0.07) }]}>
        <IconTile icon={icon} color={theme[tone]} size={48} isRound />
        <View style={styles.headerTexts}>
          <Text role="heading" aria-live="polite" variant="heading">
            {title}
          </Text>
          <Text variant="secondary" tone="mutedForeground">
            {health === "off" ? "You won't be warned of incidents." : checkText}
          </Text>
        </View>
      </View>
      {problems.map(({ isBlocking, summary, explanation, remedy }, index) => (
        <View key={summary} style={[styles.problem, { borderColor: theme.border }]}>
          <Text variant="rowTitle" tone={isBlocking ? "danger" : "caution"}>
            {summary}
          </Text>
          <Text variant="secondary" tone="mutedForeground">
            {explanation}
          </Text>
          {remedy && (
            <Button
              {...remedies[remedy]}
              variant={index === 0 ? "primary" : "secondary"}
              style={styles.button}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  headerTexts: { flex: 1, gap: SPACING.xxs },
  problem: { gap: SPACING.xxs, padding: SPACING.lg, borderTopWidth: StyleSheet.hairlineWidth },
  button: { marginTop: SPACING.md },
});
