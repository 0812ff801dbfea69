import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import IncidentList from "../components/incidents/IncidentList";
import EmptyState from "../components/ui/EmptyState";
import LocationRequiredState from "../components/ui/LocationRequiredState";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import { useIncidentScope, type IncidentScope } from "../hooks/useIncidentScope";
import type { TabParamList } from "../navigation/types";
import { SPACING } from "../theme/layout";

const SCOPE_OPTIONS: readonly { value: IncidentScope; label: string }[] = [
  { value: "near-me", label: "Near me" },
  { value: "in-view", label: "In view" },
  { value: "worldwide", label: "Worldwide" },
];

export default function IncidentsScreen(): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, "Incidents">>();
  const scope = useRoute<RouteProp<TabParamList, "Incidents">>().params?.scope ?? "near-me";
  const content = useIncidentScope(scope);

  function handleScopeChange(selectedScope: IncidentScope): void {
    navigation.setParams({ scope: selectedScope });
  }

  return (
    <Screen title="Incidents" subtitle="Official reports, in each agency's own words">
      <View style={styles.scopes}>
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={handleScopeChange} />
      </View>
      {content ? (
        <IncidentList key={scope} scope={scope} content={content} />
      ) : (
        <ScrollView contentContainerStyle={styles.state}>
          {scope === "near-me" ? (
            <LocationRequiredState purpose="list the incidents near you" />
          ) : (
            <EmptyState
              icon={MapIcon}
              title="No map view"
              message="This list follows the area on the map, and the map hasn't loaded."
              action={{ label: "Show worldwide", onPress: () => handleScopeChange("worldwide") }}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  state: { flexGrow: 1 },
});
