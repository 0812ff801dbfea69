import fc from "fast-check";

import { tokenizeText } from "../../../src/lib/search/tokenize";

it.each([
  ["VH-OQA", ["vh", "oqa"]],
  ["  QFA12\t\n", ["qfa12"]],
  ["VH\u2011OQA\u00a0–\u3000A388", ["vh", "oqa", "a388"]],
  ["M 4.5 (U.S.)", ["m", "45", "us"]],
  ["O’Hare, Hawaiʻi", ["ohare", "hawaii"]],
  ["Aeroméxico Taupō İzmir", ["aeromexico", "taupo", "izmir"]],
  ["Widerøe Łódź Großglockner", ["wideroe", "lodz", "grossglockner"]],
  ["ＪＡＬ１２３", ["jal123"]],
  ["Камчатка", ["камчатка"]],
  ["桜島、噴火", ["桜島", "噴火"]],
  ["-|* 🔥", []],
])("splits %j into %j", (text, expectedWords) => {
  expect(tokenizeText(text)).toEqual(expectedWords);
});

it("gives the same words for composed and decomposed text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(tokenizeText(text.normalize("NFD"))).toEqual(tokenizeText(text.normalize("NFC")));
    }),
  );
});
