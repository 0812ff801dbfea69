import Timer from "lucide-react-native/icons/timer";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSetting, useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { getAircraftName } from "../../lib/aircraft/names";
import { formatAltitude, formatDistance, MISSING_VALUE } from "../../lib/format/quantities";
import { getTypeName, getVerticalTrend, type VerticalTrend } from "../../lib/sky/aircraftDetails";
import { describeClosestApproach, describeDirection } from "../../lib/sky/sentences";
import type { Aircraft } from "../../models/aircraft";
import type { UserPosition } from "../../models/geo";
import { SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import AircraftBadges from "./AircraftBadges";
import AircraftTile from "./AircraftTile";
import { TREND_ICONS } from "./trendIcons";

interface OverheadListRowProps {
  aircraft: Aircraft;
  distanceKm: number;
  observer: UserPosition;
  onPress: (aircraft: Aircraft) => void;
}

export default memo(function OverheadListRow({
  aircraft,
  distanceKm,
  observer,
  onPress,
}: OverheadListRowProps): ReactElement {
  const units = useSetting("units");
  const name = getAircraftName(aircraft);
  const typeName = getTypeName(aircraft);
  const distance = formatDistance(distanceKm, units);
  const altitude = formatAltitude(aircraft.altitudeFt, units);
  const trend = getVerticalTrend(aircraft);
  const summaryParts = [
    name,
    aircraft.isEmergency && "emergency",
    aircraft.isMilitary && "military",
    typeName,
    `${distance} away`,
    typeof aircraft.altitudeFt === "number" && `altitude ${altitude}`,
    trend,
  ];

  return (
    <SightingButton
      aircraft={aircraft}
      observer={observer}
      summary={summaryParts.filter(Boolean).join(", ")}
      onPress={onPress}
      icon={<AircraftTile aircraft={aircraft} size={46} />}
    >
      <View style={styles.wrappingLine}>
        <Text variant="cardTitle" style={styles.leadingText}>
          {name}
        </Text>
        <Text isTabular variant="stat">
          {distance}
        </Text>
      </View>
      <View style={styles.line}>
        <Text
          variant="secondary"
          tone="mutedForeground"
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {typeName ?? MISSING_VALUE}
        </Text>
        {trend !== undefined && trend !== "level" && <TrendArrow trend={trend} />}
        <Text isTabular variant="secondary" tone="mutedForeground">
          {altitude}
        </Text>
      </View>
    </SightingButton>
  );
});

function TrendArrow({ trend }: { trend: VerticalTrend }): ReactElement {
  const Icon = TREND_ICONS[trend];
  return <Icon color={useTheme().mutedForeground} size={14} strokeWidth={2.5} />;
}

interface SightingButtonProps extends Omit<OverheadListRowProps, "distanceKm"> {
  summary: string;
  icon: ReactNode;
  children: ReactNode;
}

/** Re-renders when the clock changes one of its sentences; `icon` and `children` do not. */
function SightingButton({
  aircraft,
  observer,
  summary,
  onPress,
  icon,
  children,
}: SightingButtonProps): ReactElement {
  const theme = useTheme();
  const units = useSetting("units");
  const direction = useStore("clock", ({ nowMs }) => describeDirection(aircraft, observer, nowMs));
  const approach = useStore("clock", ({ nowMs }) =>
    describeClosestApproach(aircraft, observer, nowMs, units),
  );
  return (
    <Touchable
      accessibilityLabel={[summary, direction, approach].filter(Boolean).join(". ")}
      onPress={() => onPress(aircraft)}
      style={styles.button}
    >
      <Card style={aircraft.isEmergency && { borderColor: theme.danger }}>
        <View style={styles.main}>
          {icon}
          <View style={styles.texts}>
            {children}
            <View style={styles.wrappingLine}>
              <Text isTabular variant="label" style={styles.leadingText}>
                {direction}
              </Text>
              <AircraftBadges aircraft={aircraft} />
            </View>
          </View>
        </View>
        {approach !== undefined && (
          <View style={[styles.approach, { borderColor: theme.border }]}>
            <Timer color={theme.accent} size={14} strokeWidth={2.5} />
            <Text isTabular variant="label" tone="accent" style={styles.flexibleText}>
              {approach}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  wrappingLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  leadingText: { flexGrow: 1, flexShrink: 1 },
  flexibleText: { flex: 1 },
  approach: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
