import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { useRuntime } from "../../hooks/useRuntime";
import { PALETTE } from "../../theme/colors";
import Row, { type RowProps } from "./Row";
import Touchable from "./Touchable";

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export default function SwitchRow({
  isOn,
  onChange,
  children,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { haptics } = useRuntime().services;

  function handlePress(): void {
    haptics.play("selection");
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={handlePress}
    >
      <Row {...rowProps}>
        {children}
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={PALETTE.white}
            trackColor={{ true: PALETTE.accent, false: PALETTE.switchTrackOff }}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
