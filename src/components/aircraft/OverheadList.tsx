import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { useShowAircraft } from "../../hooks/useShowAircraft";
import type { OverheadRow } from "../../lib/sky/overhead";
import type { UserPosition } from "../../models/geo";
import { SPACING } from "../../theme/layout";
import AircraftCredit from "./AircraftCredit";
import OverheadEmptyState from "./OverheadEmptyState";
import OverheadListRow from "./OverheadListRow";
import OverheadNotices from "./OverheadNotices";
import OverheadSky from "./OverheadSky";
import RadiusChips from "./RadiusChips";

const REORDER_TRANSITION = LinearTransition.duration(350);
// Every mounted row recomputes its sentences each second, so few are kept outside the screen.
const MOUNTED_SCREEN_COUNT = 5;

interface OverheadListProps {
  rows: readonly OverheadRow[];
  observer: UserPosition;
}

export default function OverheadList({ rows, observer }: OverheadListProps): ReactElement {
  const showAircraft = useShowAircraft();
  return (
    <Animated.FlatList
      data={rows}
      keyExtractor={(row) => row.aircraft.hex}
      renderItem={({ item }) => (
        <OverheadListRow {...item} observer={observer} onPress={showAircraft} />
      )}
      itemLayoutAnimation={REORDER_TRANSITION}
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <RadiusChips />
          {rows.length > 0 && <OverheadNotices />}
          <OverheadSky rows={rows} observer={observer} />
        </View>
      }
      ListEmptyComponent={OverheadEmptyState}
      ListFooterComponent={rows.length > 0 ? AircraftCredit : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.md },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
