import { NavigationContainerRefContext } from "@react-navigation/native";
import { useCallback, useContext } from "react";

import type { CameraTarget } from "../models/camera";
import type { Selection } from "../models/selection";
import { useRuntime } from "./useRuntime";

type ShowOnMap = (selection: Selection, cameraTarget?: CameraTarget) => void;

/** Returns a function that goes to the map, opens the sheet of `selection` and moves the camera. */
export function useShowOnMap(): ShowOnMap {
  const { stores } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  return useCallback<ShowOnMap>(
    (selection, cameraTarget) => {
      navigation?.navigate("Tabs", { screen: "Map" }, { pop: true });
      stores.selection.getState().select(selection);
      if (cameraTarget) stores.map.setState({ cameraTarget });
    },
    [navigation, stores],
  );
}
