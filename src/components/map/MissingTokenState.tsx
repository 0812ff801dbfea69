import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useStore } from "../../hooks/useStore";
import { ThemeContext } from "../../hooks/useTheme";
import { DARK_COLORS } from "../../theme/colors";
import EmptyState from "../ui/EmptyState";

/** Dark in both themes, like the map that the status bar and the overlays are designed for. */
export default function MissingTokenState(): ReactElement {
  const navigation = useNavigation();
  const topInset = useStore("map", (state) => state.topInset);
  return (
    <ScrollView
      style={styles.scroller}
      contentContainerStyle={[styles.content, { paddingTop: topInset }]}
    >
      <ThemeContext value={DARK_COLORS}>
        <EmptyState
          icon={MapIcon}
          title="No map in this build"
          message="This copy of Skyvane was built without a Mapbox token. Lists, search and alerts still work."
          action={{
            label: "See incidents",
            onPress: () => navigation.navigate("Tabs", { screen: "Incidents" }),
          }}
        />
      </ThemeContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { position: "absolute", inset: 0, backgroundColor: DARK_COLORS.background },
  content: { flexGrow: 1 },
});
