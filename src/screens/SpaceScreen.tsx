import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import SpaceOverview from "../components/spacecraft/SpaceOverview";
import EmptyState from "../components/ui/EmptyState";
import Screen from "../components/ui/Screen";
import { useStore } from "../hooks/useStore";
import { SPACING } from "../theme/layout";

export default function SpaceScreen(): ReactElement {
  const isLayerOn = useStore("settings", (state) => state.settings.layers.spacecraft);
  const setLayer = useStore("settings", (state) => state.setLayer);
  return (
    <Screen title="Space" subtitle="When the space stations pass over you">
      <ScrollView contentContainerStyle={styles.content}>
        {isLayerOn ? (
          <SpaceOverview />
        ) : (
          <EmptyState
            icon={Satellite}
            title="Spacecraft are turned off"
            message="Turn the layer on to see the stations on the globe and their next passes."
            action={{ label: "Turn on spacecraft", onPress: () => setLayer("spacecraft", true) }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
});
