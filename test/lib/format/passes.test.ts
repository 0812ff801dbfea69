import {
  describeNextPass,
  groupPassesByDay,
  listCountdownParts,
} from "../../../src/lib/format/passes";

function getLocalTime(day, hour, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

function createPass(riseAt) {
  return { riseAt, setAt: riseAt + 360_000, riseAzimuthDeg: 225, setAzimuthDeg: 90 };
}

it.each([
  [25_449_000, "7h 04m 09s"],
  [3_599_500, "1h 00m 00s"],
  [249_000, "4m 09s"],
  [-1, "0m 00s"],
])("counts %d ms down as %s", (durationMs, expected) => {
  const parts = listCountdownParts(durationMs);

  expect(parts.map(({ value, unit }) => value + unit).join(" ")).toBe(expected);
});

it.each([
  [getLocalTime(11, 20, 42), "Next pass 8:42 pm, rises in the south-west"],
  [getLocalTime(12, 5, 10), "Next pass tomorrow, 5:10 am, rises in the south-west"],
  [getLocalTime(11, 11, 58), "Passing over you now, sets in the east at 12:04 pm"],
])("describes the pass rising at %d as %s", (riseAt, expected) => {
  expect(describeNextPass(createPass(riseAt), getLocalTime(11, 12))).toBe(expected);
});

it("lists a pass that rose before midnight under today", () => {
  const passes = [getLocalTime(10, 23, 58), getLocalTime(12, 4), getLocalTime(13, 0)].map(
    createPass,
  );

  const groups = groupPassesByDay(passes, getLocalTime(11, 0, 1));

  expect(groups.map(({ day }) => day)).toEqual(["Today", "Tomorrow", "Wednesday"]);
});
