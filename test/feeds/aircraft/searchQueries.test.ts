import fc from "fast-check";

import { listSearchQueries } from "../../../src/feeds/aircraft/searchQueries";

it.each([
  ["QFA12", "callsign", "QFA12"],
  [" qfa 12 ", "callsign", "QFA12"],
  ["reach41", "callsign", "REACH41"],
  ["VH-OQA", "registration", "VH-OQA"],
  ["vh oqa", "registration", "VH-OQA"],
  ["vhoqa", "registration", "VH-OQA"],
  ["geupt", "registration", "G-EUPT"],
  ["cgfah", "registration", "C-GFAH"],
  ["cstua", "registration", "CS-TUA"],
  ["9vska", "registration", "9V-SKA"],
  ["n-955 jb", "registration", "N955JB"],
  ["ja873a", "registration", "JA873A"],
  ["7C6B2D", "hex", "7c6b2d"],
])("looks up %j as the %s %s", (searchText, kind, value) => {
  expect(listSearchQueries(searchText)).toEqual([{ kind, value }]);
});

it("tries the callsign before the address when the text can be both", () => {
  expect(listSearchQueries("ACA101")).toEqual([
    { kind: "callsign", value: "ACA101" },
    { kind: "hex", value: "aca101" },
  ]);
});

it.each(["", "Q", "grass fire near Penrith", "../mil", "QFA12?x=1", "Zürich"])(
  "makes no lookup for %j",
  (searchText) => {
    expect(listSearchQueries(searchText)).toEqual([]);
  },
);

it("only produces values that need no encoding in a path", () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 9 }), (searchText) => {
      for (const { value } of listSearchQueries(searchText)) expect(value).toMatch(/^[\w-]+$/);
    }),
  );
});
