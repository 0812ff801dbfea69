/** Starts each list item of a plain-text description. */
export const BULLET = "•";

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 2) return names.join(" and ");
  return `${names.slice(0, -1).join(", ")} and ${names[names.length - 1]}`;
}
