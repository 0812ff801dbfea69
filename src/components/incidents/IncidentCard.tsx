import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useShowIncident } from "../../hooks/useShowIncident";
import { useNow, useSetting, useStore } from "../../hooks/useStore";
import { describeProximity, formatProximity, getNotableStatus } from "../../lib/format/incidents";
import { formatAge } from "../../lib/format/times";
import { getPublishedAt } from "../../lib/incidents/ordering";
import { getIncidentProximity } from "../../lib/incidents/proximity";
import type { Incident } from "../../models/incident";
import { MINUTE_MS } from "../../models/time";
import { SEVERITY_COLORS } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import CategoryDisc from "./CategoryDisc";
import { joinSourceNames } from "./feedTexts";
import SeverityBadge from "./SeverityBadge";

interface IncidentCardProps {
  incident: Incident;
}

function IncidentCard({ incident }: IncidentCardProps): ReactElement {
  const position = useStore("location", (state) => state.position);
  const units = useSetting("units");
  const nowMs = useNow(MINUTE_MS);
  const showIncident = useShowIncident();
  // Measured per card, so that a long list measures only the areas that it renders.
  const proximity = useMemo(
    () => position && getIncidentProximity(incident, position),
    [incident, position],
  );

  const isEmergency = incident.severity === "emergency";
  const publishedAt = getPublishedAt(incident);
  const ageText = publishedAt !== undefined && formatAge(publishedAt, nowMs);
  const sourceText = [joinSourceNames(incident), ageText].filter(Boolean).join(" · ");
  const distanceText = proximity && describeProximity(proximity, units);
  const status = getNotableStatus(incident);
  const labelParts = [incident.levelLabel, incident.title, status, distanceText, sourceText];
  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => showIncident(incident)}
    >
      <Card style={[styles.card, isEmergency && styles.emergencyCard]}>
        <CategoryDisc incident={incident} />
        <View style={styles.texts}>
          <View style={styles.topLine}>
            <SeverityBadge incident={incident} />
            {proximity && (
              <Text isTabular variant="rowTitle" tone={proximity.isInside ? "danger" : undefined}>
                {formatProximity(proximity, units)}
              </Text>
            )}
          </View>
          <Text variant="cardTitle" numberOfLines={3}>
            {incident.title}
          </Text>
          {status !== undefined && (
            <Text variant="label" tone={isEmergency ? "danger" : undefined} numberOfLines={2}>
              {status}
            </Text>
          )}
          <Text variant="caption" tone="mutedForeground">
            {sourceText}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(IncidentCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.md, padding: 14 },
  emergencyCard: { borderColor: SEVERITY_COLORS.emergency.fill },
  texts: { flex: 1, gap: SPACING.xs },
  topLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginBottom: SPACING.xxs,
  },
});
