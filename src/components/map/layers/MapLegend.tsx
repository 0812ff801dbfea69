import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import { useSetting } from "../../../hooks/useStore";
import { INCIDENT_CATEGORIES } from "../../../models/incident";
import type { UnitSystem } from "../../../models/settings";
import type { SpacecraftGroup } from "../../../models/spacecraft";
import {
  AIRCRAFT_COLORS,
  ALTITUDE_COLOR_STOPS,
  DARK_COLORS,
  SPACECRAFT_COLORS,
} from "../../../theme/colors";
import { RADII, SPACING } from "../../../theme/layout";
import SilhouetteIcon from "../../aircraft/SilhouetteIcon";
import CategoryDisc from "../../incidents/CategoryDisc";
import { CATEGORY_LABELS } from "../../incidents/categoryIcons";
import RowGroup from "../../ui/RowGroup";
import Text from "../../ui/Text";

const [LOWEST_STOP, LOW_STOP, HIGH_STOP, HIGHEST_STOP] = ALTITUDE_COLOR_STOPS;

const SWATCH_SIZE = 28;

/** The start, middle and end of the scale, rounded. */
const SCALE_LABELS: Record<UnitSystem, string[]> = {
  metric: ["0 m", "6,000 m", "12,000 m"],
  imperial: ["0 ft", "20,000 ft", "40,000 ft"],
};

const AIRCRAFT_ENTRIES = [
  { label: "On ground", silhouette: "narrow-body", color: AIRCRAFT_COLORS.ground },
  { label: "Military", silhouette: "fighter", color: AIRCRAFT_COLORS.military },
  { label: "Emergency code", silhouette: "narrow-body", color: AIRCRAFT_COLORS.emergency },
] as const;

const SPACECRAFT_ENTRIES: { label: string; group: SpacecraftGroup }[] = [
  { label: "Space station", group: "station" },
  { label: "Visiting craft", group: "visiting" },
  { label: "Bright satellite", group: "bright" },
  { label: "GPS", group: "gps" },
  { label: "Starlink", group: "starlink" },
];

export default function MapLegend(): ReactElement {
  return (
    <RowGroup title="Legend">
      <LegendSection title="Aircraft" note="Colour shows altitude.">
        <AltitudeScale />
        {AIRCRAFT_ENTRIES.map(({ label, silhouette, color }) => (
          <LegendEntry key={label} label={label}>
            <SilhouetteIcon silhouette={silhouette} color={color} size={18} />
          </LegendEntry>
        ))}
      </LegendSection>
      <LegendSection
        title="Incidents"
        note="A larger marker with a ring is more severe. Small dots are routine call-outs."
      >
        {INCIDENT_CATEGORIES.map((category) => (
          <LegendEntry key={category} label={CATEGORY_LABELS[category]}>
            <CategoryDisc incident={{ category, isRoutine: false }} size={SWATCH_SIZE} />
          </LegendEntry>
        ))}
      </LegendSection>
      <LegendSection title="Spacecraft" note="Zoom out to the globe to see them.">
        {SPACECRAFT_ENTRIES.map(({ label, group }) => (
          <LegendEntry key={group} label={label}>
            <View style={[styles.dot, { backgroundColor: SPACECRAFT_COLORS[group] }]} />
          </LegendEntry>
        ))}
      </LegendSection>
    </RowGroup>
  );
}

interface LegendSectionProps {
  title: string;
  note: string;
  children: ReactNode;
}

function LegendSection({ title, note, children }: LegendSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" tone="mutedForeground">
          {note}
        </Text>
      </View>
      <View style={styles.entries}>{children}</View>
    </View>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.entry, isTextLarge && styles.wideEntry]}>
      <View style={styles.swatch}>{children}</View>
      <Text variant="secondary" style={styles.entryLabel}>
        {label}
      </Text>
    </View>
  );
}

function AltitudeScale(): ReactElement {
  const units = useSetting("units");
  const maxAltitudeFt = HIGHEST_STOP.altitudeFt;
  return (
    <View style={styles.scale}>
      <LinearGradient
        colors={[LOWEST_STOP.color, LOW_STOP.color, HIGH_STOP.color, HIGHEST_STOP.color]}
        locations={[
          0,
          LOW_STOP.altitudeFt / maxAltitudeFt,
          HIGH_STOP.altitudeFt / maxAltitudeFt,
          1,
        ]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.scaleBar}
      />
      <View style={styles.scaleLabels}>
        {SCALE_LABELS[units].map((label) => (
          <Text key={label} variant="footnote" tone="mutedForeground">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.lg },
  entries: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  entry: { width: "50%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wideEntry: { width: "100%" },
  entryLabel: { flex: 1 },
  // Marker colours are chosen for a dark map, so the swatch is dark in both themes.
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: DARK_COLORS.muted,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  scale: { width: "100%", gap: SPACING.xs },
  scaleBar: { height: 8, borderRadius: RADII.pill },
  scaleLabels: { flexDirection: "row", justifyContent: "space-between" },
});
