import { FIELD_DELIMITER, type SearchEntry, type SearchIndex } from "./searchIndex";
import type { SearchResult } from "./searchResults";
import { tokenizeText } from "./tokenize";

export const MAX_QUERY_LENGTH = 80;

/** A lower rank is listed first. */
export const MATCH_RANKS = { identifier: 0, fieldPrefix: 1, wordPrefix: 2, substring: 3 } as const;

// Shorter text would match by accident inside a word, or across two: "iss" in "this storm".
const MIN_SUBSTRING_LENGTH = 3;
const MIN_CROSS_WORD_LENGTH = 5;

const SHORT_NUMBER = /^\d{1,2}$/;

/** The strings to look for in the texts of a `SearchEntry`, prepared once per keystroke. */
export interface SearchQuery {
  /** The query without spaces. */
  phrase: string;
  longestWord: string;
  wholeField: string;
  fieldPrefix: string;
  wordPrefixes: string[];
  wordSubstrings: string[];
}

export interface SearchMatches {
  /** Best rank first; results of equal rank keep the order of the index. */
  results: SearchResult[];
  /** The rank of the first result; -1 without one. */
  bestRank: number;
}

/** Returns undefined when `text` holds no letter or digit. */
export function parseQuery(text: string): SearchQuery | undefined {
  const words = tokenizeText(text);
  if (words.length === 0) return undefined;
  const phrase = words.join("");
  return {
    phrase,
    longestWord: words.reduce((longest, word) => (word.length >= longest.length ? word : longest)),
    wholeField: FIELD_DELIMITER + phrase + FIELD_DELIMITER,
    fieldPrefix: FIELD_DELIMITER + phrase,
    wordPrefixes: words.map(getWordPrefix),
    wordSubstrings: words.map((word) => (canMatchInsideWord(word) ? word : getWordPrefix(word))),
  };
}

export function findMatches(index: SearchIndex, query: SearchQuery): SearchMatches {
  const resultsByRank: SearchResult[][] = Object.values(MATCH_RANKS).map(() => []);
  index.forEach((entry) => {
    // Every kind of match implies this one test, which rejects most entries.
    if (!entry.compactText.includes(query.longestWord)) return;
    const rank = getMatchRank(entry, query);
    if (rank !== undefined) resultsByRank[rank]?.push(entry.result);
  });
  return {
    // `concat` is several times faster than `flat` on Hermes.
    results: resultsByRank.reduce((allResults, results) => allResults.concat(results)),
    bestRank: resultsByRank.findIndex((results) => results.length > 0),
  };
}

function getMatchRank(entry: SearchEntry, query: SearchQuery): number | undefined {
  const { identifierText, compactText, wordText } = entry;
  if (compactText.includes(query.fieldPrefix)) {
    const isIdentifier = identifierText.includes(query.wholeField);
    return isIdentifier ? MATCH_RANKS.identifier : MATCH_RANKS.fieldPrefix;
  }
  if (containsAll(wordText, query.wordSubstrings)) {
    const isPrefix = containsAll(wordText, query.wordPrefixes);
    return isPrefix ? MATCH_RANKS.wordPrefix : MATCH_RANKS.substring;
  }
  const isCrossWordMatch =
    query.phrase.length >= MIN_CROSS_WORD_LENGTH && compactText.includes(query.phrase);
  return isCrossWordMatch ? MATCH_RANKS.substring : undefined;
}

function containsAll(text: string, substrings: string[]): boolean {
  return substrings.every((substring) => text.includes(substring));
}

/** A short number must be a whole word, or "qfa 7" would match every Qantas 737. */
function getWordPrefix(word: string): string {
  return SHORT_NUMBER.test(word) ? ` ${word} ` : ` ${word}`;
}

/** Chinese, Japanese and Thai have no spaces, so a non-Latin word of any length can. */
function canMatchInsideWord(word: string): boolean {
  return word.length >= MIN_SUBSTRING_LENGTH || /[^0-9a-z]/.test(word);
}
