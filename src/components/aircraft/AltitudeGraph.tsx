import { useId, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useSetting, useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { formatAltitude } from "../../lib/format/quantities";
import { formatDuration } from "../../lib/format/times";
import { createAltitudeProfile, type AltitudeProfile } from "../../lib/sky/altitudeProfile";
import { formatLinePath } from "../../lib/sky/plotGeometry";
import { SPACING } from "../../theme/layout";
import Card from "../ui/Card";
import Text from "../ui/Text";

const GRAPH_HEIGHT = 104;
// Leaves room for the dot at the newest point, and for some fill under the lowest.
const GRAPH_INSETS = { top: 10, right: 10, bottom: 22 };

/** The altitude of the selected aircraft since it was first seen. */
export default function AltitudeGraph(): ReactElement {
  const units = useSetting("units");
  const profile = createAltitudeProfile(useStore("aircraft", (state) => state.selectedTrail));
  if (!profile) {
    return (
      <Card style={styles.card}>
        <Text variant="secondary" tone="mutedForeground">
          A graph needs two altitudes reported in flight.
        </Text>
      </Card>
    );
  }

  const lowest = formatAltitude(profile.minAltitudeFt, units);
  const highest = formatAltitude(profile.maxAltitudeFt, units);
  const range = lowest === highest ? `Steady at ${lowest}` : `Between ${lowest} and ${highest}`;
  const duration = formatDuration(profile.durationMs);
  return (
    <Card
      accessible
      role="img"
      accessibilityLabel={`Altitude graph: ${range} over ${duration}`}
      style={styles.card}
    >
      <Text isTabular variant="label">
        {range}
      </Text>
      <AltitudeCurve points={profile.points} />
      <View style={styles.axis}>
        <Text isTabular variant="footnote" tone="mutedForeground">
          {duration} earlier
        </Text>
        <Text isTabular variant="footnote" tone="mutedForeground">
          Latest {formatAltitude(profile.latestAltitudeFt, units)}
        </Text>
      </View>
    </Card>
  );
}

function AltitudeCurve({ points }: Pick<AltitudeProfile, "points">): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { top, right, bottom } = GRAPH_INSETS;
  const scaledPoints = points.map(({ x, y }) => ({
    x: x * (width - right),
    y: top + y * (GRAPH_HEIGHT - top - bottom),
  }));
  const line = formatLinePath(scaledPoints);
  const heights = scaledPoints.map(({ y }) => y);
  const rangeLines = `M0 ${Math.min(...heights)}H${width}M0 ${Math.max(...heights)}H${width}`;
  const latest = scaledPoints[scaledPoints.length - 1];

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.curve}>
      {width > 0 && latest && (
        <Svg width={width} height={GRAPH_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={theme.accent} stopOpacity={0.35} />
              <Stop offset={1} stopColor={theme.accent} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path
            d={rangeLines}
            stroke={theme.mutedForeground}
            strokeOpacity={0.35}
            strokeDasharray="3 4"
          />
          <Path d={`${line}V${GRAPH_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={line}
            fill="none"
            stroke={theme.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={latest.x} cy={latest.y} r={9} fill={theme.accent} fillOpacity={0.2} />
          <Circle cx={latest.x} cy={latest.y} r={4} fill={theme.accent} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  curve: { height: GRAPH_HEIGHT },
  axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
