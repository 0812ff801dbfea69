import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";

import { useIncidentRetry } from "../../hooks/useIncidentRetry";
import {
  FURTHER_RADIUS_KM,
  type IncidentScope,
  type ScopeContent,
} from "../../hooks/useIncidentScope";
import { useRuntime } from "../../hooks/useRuntime";
import { useSetting } from "../../hooks/useStore";
import { getEmergencyAdvice } from "../../lib/emergencyNumbers";
import { formatCount, formatDistance } from "../../lib/format/quantities";
import {
  ALERT_RADIUS_KM,
  INCIDENT_CATEGORIES,
  type Incident,
  type IncidentCategory,
} from "../../models/incident";
import { SPACING } from "../../theme/layout";
import Text from "../ui/Text";
import CategoryChips from "./CategoryChips";
import CoverageStatus from "./CoverageStatus";
import FeedSourceList from "./FeedSourceList";
import IncidentCard from "./IncidentCard";

const WORLDWIDE_NOTE = "Local agencies load for your location, saved locations and the map view.";

interface IncidentListProps {
  scope: IncidentScope;
  content: ScopeContent;
}

/** A string is a section heading. */
type ListItem = Incident | string;

function listCategories({ incidents, furtherIncidents }: ScopeContent): IncidentCategory[] {
  const categories = new Set([...incidents, ...furtherIncidents].map(({ category }) => category));
  return INCIDENT_CATEGORIES.filter((category) => categories.has(category));
}

function listSectionItems(
  incidents: readonly Incident[],
  category: IncidentCategory | undefined,
  areaText: string,
): ListItem[] {
  const matches = category ? incidents.filter((item) => item.category === category) : incidents;
  if (matches.length === 0) return [];
  return [`${formatCount(matches.length, "incident")} ${areaText}`, ...matches];
}

function getItemKey(item: ListItem): string {
  return typeof item === "string" ? item : item.id;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === "string" ? (
        <Text role="heading" variant="overline" tone="mutedForeground" style={styles.heading}>
          {item}
        </Text>
      ) : (
        <IncidentCard incident={item} />
      )}
    </View>
  );
}

export default function IncidentList({ scope, content }: IncidentListProps): ReactElement {
  const { regionCode } = useRuntime().services.appInfo;
  const units = useSetting("units");
  const { isRetrying, retry } = useIncidentRetry();
  const [chosenCategory, setChosenCategory] = useState<IncidentCategory>();

  const categories = useMemo(() => listCategories(content), [content]);
  // A filter ends with the last incident of its category, so it never leaves the list empty.
  const category = categories.find((item) => item === chosenCategory);
  const areaText = {
    "near-me": `within ${formatDistance(ALERT_RADIUS_KM, units)}`,
    "in-view": "in the map view",
    worldwide: "worldwide",
  }[scope];
  const furtherText = `further away, up to ${formatDistance(FURTHER_RADIUS_KM, units)}`;
  const items = useMemo(
    () => [
      ...listSectionItems(content.incidents, category, areaText),
      ...listSectionItems(content.furtherIncidents, category, furtherText),
    ],
    [content, category, areaText, furtherText],
  );

  const advice = getEmergencyAdvice(regionCode);
  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      windowSize={7}
      refreshing={isRetrying}
      onRefresh={retry}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {categories.length > 1 && (
            <CategoryChips categories={categories} value={category} onChange={setChosenCategory} />
          )}
          <CoverageStatus content={content} areaText={areaText} />
        </View>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <FeedSourceList
          feedIds={content.feedIds}
          footnote={scope === "worldwide" ? `${WORLDWIDE_NOTE} ${advice}` : advice}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.md },
  item: { paddingTop: 10 },
  heading: { paddingTop: 6, paddingHorizontal: SPACING.xs },
  footer: { paddingTop: SPACING.xxl },
});
