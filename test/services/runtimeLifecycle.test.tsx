import { renderHook, waitFor } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { AppState } from "react-native";

import { useRuntimeLifecycle } from "../../src/hooks/useRuntimeLifecycle";

it("starts polling when the app becomes active between its first render and its effects", async () => {
  const runtime = { restore: async () => undefined, enterForeground: jest.fn() };
  AppState.currentState = "background";

  renderHook(() => {
    useLayoutEffect(() => {
      AppState.currentState = "active";
    }, []);
    useRuntimeLifecycle(runtime);
  });

  await waitFor(() => expect(runtime.enterForeground).toHaveBeenCalledTimes(1));
});
