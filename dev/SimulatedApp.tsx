import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import App from "../src/App";
import Button from "../src/components/ui/Button";
import Dialog from "../src/components/ui/Dialog";
import LinkRow from "../src/components/ui/LinkRow";
import RowGroup from "../src/components/ui/RowGroup";
import Text from "../src/components/ui/Text";
import Touchable from "../src/components/ui/Touchable";
import type { AppServices } from "../src/services/AppServices";
import { PALETTE } from "../src/theme/colors";
import { RADII, SPACING } from "../src/theme/layout";
import { SCENARIO_DESCRIPTIONS, SCENARIO_IDS, type ScenarioId } from "./scenarios";

interface SimulatedAppProps {
  services: AppServices;
  scenarioId: ScenarioId;
  onScenarioChange: (scenarioId: ScenarioId) => void;
  /** The distance of the "Simulated data" label from the top of the screen. */
  labelOffset?: number;
}

/** The real app under a label that marks its data as simulated and opens the scenario menu. */
export default function SimulatedApp({
  services,
  scenarioId,
  onScenarioChange,
  labelOffset = 0,
}: SimulatedAppProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.root}>
      <App services={services} />
      <Touchable
        accessibilityLabel="Simulated data"
        hitSlop={SPACING.sm}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.label, { top: labelOffset }]}
      >
        <Text variant="badge" allowFontScaling={false} style={styles.labelText}>
          Simulated data
        </Text>
      </Touchable>
      {isMenuOpen && (
        <Dialog title="Scenario" onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            {SCENARIO_IDS.map((id) => (
              <LinkRow
                key={id}
                title={id}
                subtitle={SCENARIO_DESCRIPTIONS[id]}
                trailingIcon={id === scenarioId ? Check : undefined}
                onPress={() => onScenarioChange(id)}
              />
            ))}
          </RowGroup>
          <Button label="Close" variant="secondary" onPress={() => setIsMenuOpen(false)} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  label: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
    backgroundColor: PALETTE.accent,
  },
  labelText: { color: PALETTE.white },
});
