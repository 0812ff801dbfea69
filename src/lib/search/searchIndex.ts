import { splitIntoChunks } from "../batches";
import { yieldToEventLoop } from "../time";
import { getSearchFields, type SearchResult } from "./searchResults";
import { tokenizeText } from "./tokenize";

const BATCH_SIZE = 250;

/** Delimits the fields of an entry. No word contains it, so a phrase cannot span two fields. */
export const FIELD_DELIMITER = "|";

export interface SearchEntry {
  result: SearchResult;
  /** The identifiers without spaces: "|voz12|vhyia|". */
  identifierText: string;
  /** Every field without spaces: "|voz12|vhyia|virginaustralia|". */
  compactText: string;
  /** Every word: " voz12 vh yia virgin australia ". */
  wordText: string;
}

export type SearchIndex = readonly SearchEntry[];

/** Resolves with the index of `records`. Calls with the same array share one index. */
export type Indexer<TRecord> = (records: readonly TRecord[]) => Promise<SearchIndex>;

export function createSearchEntry(result: SearchResult): SearchEntry {
  const fields = getSearchFields(result);
  const identifiers = tokenizeFields(fields.identifiers);
  const allFields = identifiers.concat(tokenizeFields(fields.labels));
  return {
    result,
    identifierText: joinFields(identifiers, "", FIELD_DELIMITER),
    compactText: joinFields(allFields, "", FIELD_DELIMITER),
    wordText: joinFields(allFields, " ", " "),
  };
}

/** `listResults` sets the order in which matches of equal rank are listed. */
export function createIndexer<TRecord>(
  listResults: (records: readonly TRecord[]) => SearchResult[],
): Indexer<TRecord> {
  const indexByRecords = new WeakMap<readonly TRecord[], Promise<SearchIndex>>();
  return (records) => {
    const index = indexByRecords.get(records) ?? buildIndex(listResults(records));
    indexByRecords.set(records, index);
    return index;
  };
}

async function buildIndex(results: SearchResult[]): Promise<SearchIndex> {
  const entries: SearchEntry[] = [];
  for (const chunk of splitIntoChunks(results, BATCH_SIZE)) {
    await yieldToEventLoop();
    entries.push(...chunk.map(createSearchEntry));
  }
  return entries;
}

function tokenizeFields(values: (string | undefined)[]): string[][] {
  return values.filter((value) => value !== undefined).map(tokenizeText);
}

function joinFields(fields: string[][], wordDelimiter: string, fieldDelimiter: string): string {
  const text = fields.map((words) => words.join(wordDelimiter)).join(fieldDelimiter);
  return fieldDelimiter + text + fieldDelimiter;
}
