import { useNavigation } from "@react-navigation/native";

import type { UserAction } from "../models/action";

/** Returns the action of an empty state that the user cannot remedy. */
export function useOpenMapAction(): UserAction {
  const navigation = useNavigation();
  return { label: "Open the map", onPress: () => navigation.navigate("Tabs", { screen: "Map" }) };
}
