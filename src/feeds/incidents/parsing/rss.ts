import { Parser } from "htmlparser2";

import { mapInBatches, splitIntoChunks } from "../../../lib/batches";
import { FeedError } from "../../FeedError";

/** The text of an item's child elements by local name; an element can repeat. */
export type RssItem = Record<string, string[]>;

const CHUNK_LENGTH = 4_096;

/** Returns the items of `body`. Throws unless it holds a complete `rss > channel` element. */
export async function parseRssItems(body: string, url: string): Promise<RssItem[]> {
  const items: RssItem[] = [];
  const path: string[] = [];
  let fields = new Map<string, string[]>();
  let text = "";
  let isChannelComplete = false;

  const parser = new Parser(
    {
      onopentagname(name) {
        // Agencies use non-standard namespaces, so only the local name counts.
        path.push(name.slice(name.indexOf(":") + 1));
        if (path.length === 3) fields = new Map();
        if (path.length === 4) text = "";
      },
      ontext(value) {
        text += value;
      },
      onclosetag(_name, isImplied) {
        const name = path.pop() ?? "";
        const parentPath = path.join("/");
        if (parentPath === "rss/channel/item")
          fields.set(name, [...(fields.get(name) ?? []), text]);
        if (parentPath === "rss/channel" && name === "item") items.push(Object.fromEntries(fields));
        // The parser closes every open element of a truncated document implicitly.
        if (parentPath === "rss" && name === "channel") isChannelComplete = !isImplied;
      },
    },
    { xmlMode: true },
  );
  await mapInBatches(splitIntoChunks(body, CHUNK_LENGTH), (chunk) => parser.write(chunk));
  parser.end();

  if (!isChannelComplete) {
    throw new FeedError("invalid-body", `Expected a complete rss > channel element from ${url}`);
  }
  return items;
}
