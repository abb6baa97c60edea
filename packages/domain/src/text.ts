/** Length as the product counts it: Unicode code points. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** True for text with nothing to see: spaces, control and zero-width characters, fillers. */
export function isBlank(text: string): boolean {
  return /^[\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]*$/u.test(text);
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export function isStorable(text: string): boolean {
  return !text.includes("\0") && !/\p{Surrogate}/u.test(text);
}

/** Names and titles take one line and can't reverse the text drawn after them. */
export function toOneLine(text: string): string {
  return text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

const longestKey = 80;

/** What two spellings of one name have in common: no case, accents, spaces or punctuation. */
export function comparisonKey(text: string): string {
  const lower = text.normalize("NFKD").toLowerCase();
  const bare = lower.replace(/[\s\p{P}\p{Default_Ignorable_Code_Point}\p{Script=Inherited}]/gu, "");
  // Some characters unfold into many, and keys must fit in a database index.
  return Array.from(bare || lower)
    .slice(0, longestKey)
    .join("");
}
