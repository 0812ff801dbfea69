import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/layout";
import Disclaimer from "../settings/Disclaimer";
import Logo from "../ui/Logo";
import Text from "../ui/Text";
import OnboardingStep from "./OnboardingStep";
import WelcomeIllustration from "./WelcomeIllustration";

interface WelcomeStepProps {
  onDone: () => void;
}

export default function WelcomeStep({ onDone }: WelcomeStepProps): ReactElement {
  return (
    <OnboardingStep
      primaryAction={{ label: "I understand", onPress: onDone }}
      note="No account, no advertising, no tracking."
    >
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Logo size={40} />
          <Text role="heading" variant="display">
            Skyvane
          </Text>
        </View>
        <Text variant="lead" tone="mutedForeground">
          Aircraft, emergencies and spacecraft,{"\n"}
          <Text variant="lead" tone="accent">
            live on one map.
          </Text>
        </Text>
      </View>
      <WelcomeIllustration />
      <Disclaimer />
      <Text variant="caption" tone="mutedForeground">
        Incidents come from eleven official agencies, aircraft from community ADS-B receivers,
        orbits from CelesTrak, weather from Open-Meteo and maps from Mapbox.
      </Text>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
