const NON_ASCII = /[^\x20-\x7e]/;

// These join their neighbours, so that "4.5", "U.S." and "O'Hare" are each one word.
const ACCENTS_PERIODS_AND_APOSTROPHES = /[\u0300-\u036f.'\u02b9-\u02bf\u2018\u2019]/g;

// A word is a run of digits and letters of any script. The gaps between the ranges are the
// punctuation and symbol blocks.
const WORD = /[0-9a-z\u00c0-\u1fff\u2c00-\u2dff\u3005-\ud7ff\uf900-\ufdff]+/g;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ς: "σ",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function tokenizeText(text: string): string[] {
  // `normalize` calls into the operating system on Hermes, so ASCII text skips it.
  const lowerCaseText = NON_ASCII.test(text) ? decomposeText(text) : text.toLowerCase();
  return lowerCaseText.replace(ACCENTS_PERIODS_AND_APOSTROPHES, "").match(WORD) ?? [];
}

function decomposeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
