import { describeCapResponse } from "../../../src/feeds/incidents/parsing/capResponse";

it.each([
  ["Execute", "Follow the instructions"],
  ["AllClear", "All clear"],
  ["Evacuate", "Evacuate"],
])("describes the response type %s as %s", (responseType, expected) => {
  expect(describeCapResponse(responseType)).toBe(expected);
});
