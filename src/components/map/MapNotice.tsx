import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useStore } from "../../hooks/useStore";
import { formatInteger } from "../../lib/format/quantities";
import { GLOBE_ZOOM_THRESHOLD } from "../../models/camera";
import { SPACING } from "../../theme/layout";
import OverlayCard from "../ui/OverlayCard";
import OverlayText from "./OverlayText";

function useNoticeText(): string | undefined {
  const status = useStore("map", (state) => state.status);
  const isGlobe = useStore("map", (state) => (state.viewport?.zoom ?? 0) < GLOBE_ZOOM_THRESHOLD);
  const layers = useStore("settings", (state) => state.settings.layers);
  const isCoverageLimited = useStore("aircraft", (state) => state.limitedCoverage !== undefined);
  const unpositionedCount = useStore("aircraft", (state) => state.unpositionedCount);

  if (status === "loading") return "Loading the map…";
  if (status === "unreachable") return "The background map can't load. Markers still show.";
  if (status === "no-token" || !layers.aircraft) return undefined;
  if (layers.militaryOnly) {
    return unpositionedCount > 0
      ? `Military only · ${formatInteger(unpositionedCount)} more have no position`
      : "Military only";
  }
  return isCoverageLimited && !isGlobe ? "Aircraft are shown inside the circle only" : undefined;
}

/** Says why the map shows less than the user might expect. */
export default function MapNotice(): ReactElement | null {
  const text = useNoticeText();
  if (text === undefined) return null;
  return (
    <OverlayCard style={styles.notice}>
      <OverlayText variant="caption" numberOfLines={2} style={styles.text}>
        {text}
      </OverlayText>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.sm, pointerEvents: "none" },
  text: { textAlign: "center" },
});
