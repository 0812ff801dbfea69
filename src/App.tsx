import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ToastHost from "./components/ui/ToastHost";
import { RuntimeContext } from "./hooks/useRuntime";
import { useRuntimeLifecycle } from "./hooks/useRuntimeLifecycle";
import { ThemeContext, useSystemTheme } from "./hooks/useTheme";
import RootNavigator from "./navigation/RootNavigator";
import { createRuntime } from "./polling/runtime";
import type { AppServices } from "./services/AppServices";
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "./theme/colors";

const LIGHT_NAVIGATION_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_NAVIGATION_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const isRestored = useRuntimeLifecycle(runtime);
  const theme = useSystemTheme();
  const isDark = theme === DARK_COLORS;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.background }]}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <ThemeContext value={theme}>
            <StatusBar style="auto" />
            {isRestored && (
              <NavigationContainer theme={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
                <RootNavigator />
              </NavigationContainer>
            )}
            <ToastHost />
          </ThemeContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function createNavigationTheme(baseTheme: Theme, colors: ThemeColors): Theme {
  const { accent, background, border, foreground } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: accent,
      background,
      card: background,
      border,
      text: foreground,
    },
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
