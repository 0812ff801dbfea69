import { Parser } from "htmlparser2";

import { BULLET } from "../../../lib/text";
import { normalizeParagraphs } from "./text";

const PARAGRAPH_TAG_PATTERN = /^(p|div|ul|ol|table|tr|blockquote|h[1-6])$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;

/** Returns the text of `html`: a blank line between paragraphs and a bullet per list item. */
export function convertHtmlToText(html: string): string {
  const parts: string[] = [];
  let listItemDepth = 0;
  let isHidden = false;

  function addBlockBreak(tagName: string): void {
    // A paragraph inside a list item stays on the line of its bullet.
    if (PARAGRAPH_TAG_PATTERN.test(tagName)) parts.push(listItemDepth > 0 ? " " : "\n\n");
    else if (tagName === "td" || tagName === "th") parts.push(" ");
  }

  new Parser({
    onopentagname(tagName) {
      isHidden = HIDDEN_TAG_PATTERN.test(tagName);
      addBlockBreak(tagName);
      if (tagName === "br") parts.push("\n");
      if (tagName === "li") {
        listItemDepth += 1;
        parts.push(`\n${BULLET} `);
      }
    },
    ontext(text) {
      if (!isHidden) parts.push(text.replace(/[\r\n]/g, " "));
    },
    onclosetag(tagName) {
      isHidden = false;
      if (tagName === "li") listItemDepth -= 1;
      addBlockBreak(tagName);
    },
  }).end(html);

  return normalizeParagraphs(parts.join(""))
    .replace(/^•(\n|$)/gm, "")
    .trim();
}

/** Returns the text of a `message` that an agency publishes as either HTML or plain text. */
export function convertMessageToText(message: string): string {
  return /<\w+[^>]*>|&\w+;/.test(message)
    ? convertHtmlToText(message)
    : normalizeParagraphs(message);
}
