import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useStore } from "../../hooks/useStore";
import EmptyState from "../ui/EmptyState";

export default function MissingTokenState(): ReactElement {
  const navigation = useNavigation();
  const topInset = useStore("map", (state) => state.topInset);
  return (
    <ScrollView
      style={StyleSheet.absoluteFill}
      contentContainerStyle={[styles.content, { paddingTop: topInset }]}
    >
      <EmptyState
        icon={MapIcon}
        title="No map in this build"
        message="This copy of Skyvane was built without a Mapbox token. Lists, search and alerts still work."
        action={{
          label: "See incidents",
          onPress: () => navigation.navigate("Tabs", { screen: "Incidents" }),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
