import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const CREDIT = "Positions from the volunteer ADS-B receivers of adsb.fi and adsb.lol (ODbL)";

/** The credit that both networks require; adsb.fi also requires the link. */
export default function AircraftCredit(): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <Touchable
      role="link"
      accessibilityLabel={CREDIT}
      onPress={() => openWebPage("https://adsb.fi")}
      style={styles.link}
    >
      <Text variant="caption" tone="mutedForeground" style={styles.text}>
        {CREDIT}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, alignSelf: "center", justifyContent: "center" },
  text: { textAlign: "center" },
});
