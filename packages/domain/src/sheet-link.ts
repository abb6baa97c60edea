import { ApiError } from "./api/errors";
import { wording } from "./wording";

const sheetHosts = new Set([
  "dndbeyond.com",
  "www.dndbeyond.com",
  "character-service.dndbeyond.com",
  "ddb.ac",
  "www.ddb.ac",
]);

/** Profile names can hold digits, so the id is read from its place in the path. */
const idPatterns = [
  /^\/(?:profile\/[^/]+\/)?characters?\/(\d{1,15})(?:\/|$)/,
  /^\/character\/v\d+\/character\/(\d{1,15})(?:\/|$)/,
  /^\/sheet-pdfs\/[^/]*_(\d{1,15})\.pdf$/,
];

function idInWord(word: string): string | undefined {
  const link = word.replace(/^[^\w/]+|\W+$/g, "").replace(/^(?:\w+:(?=http))?(?:https?:)?\/\//, "");
  const [, host = "", path = ""] = /^([^/?#]+)([^?#]*)/.exec(link) ?? [];
  if (!sheetHosts.has(host)) return undefined;
  const digits = idPatterns.map((pattern) => pattern.exec(path)?.[1]).find(Boolean);
  return digits && String(Number(digits));
}

/** The id of the one D&D Beyond character that pasted text links to; throws `invalid_sheet_link`. */
export function sheetIdFrom(pasted: string): string {
  const words = pasted.toLowerCase().split(/[\s<>()[\]"“”]+/);
  const [id, ...others] = new Set(words.map(idInWord).filter(Boolean));
  if (id && others.length === 0) return id;
  const url = id ? wording("problem", "severalSheets") : wording("error", "invalid_sheet_link");
  throw new ApiError("invalid_sheet_link", { fields: { url } });
}
