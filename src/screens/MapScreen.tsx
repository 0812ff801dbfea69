import { useFocusEffect } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useCallback, useContext, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import SaveLocationDialog from "../components/alerts/SaveLocationDialog";
import LayersSheet from "../components/map/layers/LayersSheet";
import LiveMap from "../components/map/LiveMap";
import MapOverlays from "../components/map/MapOverlays";
import MissingTokenState from "../components/map/MissingTokenState";
import SelectionSheet from "../components/map/SelectionSheet";
import ErrorBoundary from "../components/ui/ErrorBoundary";
import { showToast } from "../components/ui/toast";
import { useRuntime } from "../hooks/useRuntime";
import { ScreenVisibilityContext, useStore } from "../hooks/useStore";
import type { Coordinate } from "../models/geo";

export default function MapScreen(): ReactElement {
  const { stores } = useRuntime();
  const isVisible = useContext(ScreenVisibilityContext);
  const isTokenMissing = useStore("map", (state) => state.status === "no-token");
  const hasSelection = useStore("selection", (state) => state.selection !== undefined);
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const [coordinateToSave, setCoordinateToSave] = useState<Coordinate>();
  const isSheetOpen = hasSelection || isLayersOpen;

  useFocusEffect(
    useCallback(() => {
      stores.map.setState({ isVisible: true });
      return () => stores.map.setState({ isVisible: false });
    }, [stores]),
  );

  // A selection replaces the Layers sheet.
  if (hasSelection && isLayersOpen) setIsLayersOpen(false);

  function handleSheetError(): void {
    stores.selection.getState().clearSelection();
    showToast("Couldn't show those details.");
  }

  return (
    <View style={styles.screen}>
      {isVisible && <StatusBar style="light" />}
      <ErrorBoundary subject="The map">
        <LiveMap isSheetOpen={isSheetOpen} onLongPress={setCoordinateToSave} />
      </ErrorBoundary>
      {isTokenMissing && <MissingTokenState />}
      <MapOverlays isSheetOpen={isSheetOpen} onOpenLayers={() => setIsLayersOpen(true)} />
      {hasSelection && (
        <ErrorBoundary subject="This sheet" onError={handleSheetError}>
          <SelectionSheet />
        </ErrorBoundary>
      )}
      {isLayersOpen && <LayersSheet onClose={() => setIsLayersOpen(false)} />}
      {coordinateToSave && (
        <SaveLocationDialog
          coordinate={coordinateToSave}
          onClose={() => setCoordinateToSave(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
