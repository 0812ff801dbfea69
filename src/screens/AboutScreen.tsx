import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import DataSources from "../components/settings/DataSources";
import Disclaimer from "../components/settings/Disclaimer";
import PrivacyStatement from "../components/settings/PrivacyStatement";
import GroupedScrollView from "../components/ui/GroupedScrollView";
import Logo from "../components/ui/Logo";
import Screen from "../components/ui/Screen";
import Text from "../components/ui/Text";
import { useRuntime } from "../hooks/useRuntime";
import { SPACING } from "../theme/layout";

export default function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const { version } = useRuntime().services.appInfo;
  return (
    <Screen title="About" onBack={() => navigation.goBack()}>
      <GroupedScrollView>
        <View style={styles.brand}>
          <Logo size={56} />
          <View>
            <Text variant="heading">Skyvane</Text>
            <Text variant="secondary" tone="mutedForeground">{`Version ${version}`}</Text>
          </View>
        </View>
        <Disclaimer />
        <PrivacyStatement />
        <DataSources />
      </GroupedScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
});
