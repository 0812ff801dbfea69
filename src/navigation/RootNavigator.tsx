import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useSaveFailureToast } from "../hooks/useSaveFailureToast";
import { useSetting } from "../hooks/useStore";
import AboutScreen from "../screens/AboutScreen";
import AlertsScreen from "../screens/AlertsScreen";
import FirstRunScreen from "../screens/FirstRunScreen";
import SearchScreen from "../screens/SearchScreen";
import ScreenBoundary from "./ScreenBoundary";
import TabNavigator from "./TabNavigator";
import type { RootParamList } from "./types";

const Stack = createNativeStackNavigator<RootParamList>();

export default function RootNavigator(): ReactElement {
  const isDisclaimerAccepted = useSetting("disclaimerAccepted");
  useSaveFailureToast();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={{ headerShown: false }}
    >
      {isDisclaimerAccepted ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: "fade" }} />
          <Stack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      )}
    </Stack.Navigator>
  );
}
