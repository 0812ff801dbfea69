import { createRuntime } from "../../src/polling/runtime";

/** Launches the pollers without components. Requires Jest's fake timers. */
export async function startRuntime(services) {
  const runtime = createRuntime(services);
  await runtime.restore();
  const leaveForeground = runtime.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  return { ...runtime, leaveForeground };
}
