import { createScheduler } from "../../src/polling/scheduler";

function startScheduler(run, isDue = () => true) {
  const scheduler = createScheduler([{ name: "task", isDue, run }], () => {});
  scheduler.start();
  return scheduler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("runs a due task at the start and then each second", async () => {
  const run = jest.fn();

  startScheduler(run);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(run).toHaveBeenCalledTimes(4);
});

it("skips a task that is not due", async () => {
  const run = jest.fn();

  startScheduler(run, () => false);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(run).not.toHaveBeenCalled();
});

it("does not start a task again while it is running", async () => {
  const run = jest.fn(() => new Promise(() => {}));

  startScheduler(run);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(run).toHaveBeenCalledTimes(1);
});

it("runs a task again after it has rejected", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const run = jest.fn().mockRejectedValue(new Error("Unexpected failure"));

  startScheduler(run);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(run).toHaveBeenCalledTimes(2);
});

it("leaves no timer after stopping", () => {
  const scheduler = startScheduler(jest.fn());

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
