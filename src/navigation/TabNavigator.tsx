import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import MapIcon from "lucide-react-native/icons/map";
import Plane from "lucide-react-native/icons/plane";
import Satellite from "lucide-react-native/icons/satellite";
import Settings from "lucide-react-native/icons/settings";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ComponentType, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useNotificationTaps } from "../hooks/useNotificationTaps";
import { useTheme } from "../hooks/useTheme";
import IncidentsScreen from "../screens/IncidentsScreen";
import MapScreen from "../screens/MapScreen";
import OverheadScreen from "../screens/OverheadScreen";
import SettingsScreen from "../screens/SettingsScreen";
import SpaceScreen from "../screens/SpaceScreen";
import { SPACING } from "../theme/layout";
import { TYPOGRAPHY } from "../theme/typography";
import ScreenBoundary from "./ScreenBoundary";
import type { TabParamList } from "./types";

const TAB_BAR_HEIGHT = 64;

const TABS: { name: keyof TabParamList; icon: LucideIcon; component: ComponentType }[] = [
  { name: "Map", icon: MapIcon, component: MapScreen },
  { name: "Overhead", icon: Plane, component: OverheadScreen },
  { name: "Incidents", icon: TriangleAlert, component: IncidentsScreen },
  { name: "Space", icon: Satellite, component: SpaceScreen },
  { name: "Settings", icon: Settings, component: SettingsScreen },
];

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  useNotificationTaps();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.mutedForeground,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [TYPOGRAPHY.footnote, { fontWeight: "600" }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
      }}
    >
      {TABS.map(({ name, icon: Icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ color }) => <Icon color={color} size={23} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
