import { ApiError } from "./api/errors";
import { wording } from "./wording";

/** Words run into a link. A slash, or a host with a query, makes them another site's address instead. */
const prose = /(?:(?!\.\p{L}{2,}(?::\d+)?[?#\\])[^/])*?/u;
/** A scheme, or else anything that doesn't join the host to a longer name. */
const start = /(?:https?:\/\/|(?<![\w:])\/\/|(?<![\p{L}\p{N}][-._@\\]*))/u;
const host = /(?:(?:www\.|character-service\.)?dndbeyond\.com|(?:www\.)?ddb\.ac)/u;
const pathAndQuery = /(\/[^?#,;|—]*)(?:[?#].*)?/u;
/** Sticky, so that a word is read from its beginning, link after link. */
const sheetLink = new RegExp(
  prose.source + start.source + host.source + pathAndQuery.source,
  "guy",
);

/** Profile names can hold digits, so the id is read from its place in the path. */
const idPatterns = [
  /^\/(?:profile\/[^/]+\/)?characters?\/(\d{1,15})(?![a-z\d]|[-._]\d)/,
  /^\/character\/v\d+\/character\/(\d{1,15})(?![a-z\d]|[-._]\d)/,
  /^\/sheet-pdfs\/[^/]*_(\d{1,15})\.pdf(?![a-z\d])/,
];

function idsInWord(word: string): string[] {
  return [...word.matchAll(sheetLink)].flatMap(([, path = ""]) => {
    const digits = idPatterns.map((pattern) => pattern.exec(path)?.[1]).find(Boolean);
    return digits ? String(Number(digits)) : [];
  });
}

/** The id of the one D&D Beyond character that pasted text links to; throws `invalid_sheet_link`. */
export function sheetIdFrom(pasted: string): string {
  const words = pasted.toLowerCase().split(/[\s<>()[\]"“”]+/);
  const [id, ...others] = new Set(words.flatMap(idsInWord));
  if (id && others.length === 0) return id;
  const url = id ? wording("problem", "severalSheets") : wording("error", "invalid_sheet_link");
  throw new ApiError("invalid_sheet_link", { fields: { url } });
}
