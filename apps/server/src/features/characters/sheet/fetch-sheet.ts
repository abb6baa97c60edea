import { limits } from "@tabletop/domain";
import * as z from "zod";

import type { Context } from "../../../context";
import { reencode } from "../../images/pictures";
import { readSheet, type SheetValues } from "./read-sheet";
import { getFromSite, SiteFailure } from "./site-request";

/** Null when the sheet has none. */
type Art = Buffer | null | "failed";

export type SheetResult =
  | ({ status: "ok"; art: Art } & SheetValues)
  | { status: "private" | "failed" };

const endpoint = "https://character-service.dndbeyond.com/character/v5/character";

// Together the two time limits keep a sync under 20 seconds.
const sheetLimits = { timeoutMs: 10_000, maxBytes: 10 * 1024 * 1024 };
const artLimits = { timeoutMs: 5_000, maxBytes: limits.imageBytes };

const refusal = z.object({ success: z.literal(false) });
const delivery = z.object({ success: z.literal(true), data: z.looseObject({}) });

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** Sheets hold account names and other errors can quote them, so only their kind is logged. */
function logFailure(context: Context, what: string, error: unknown): void {
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  const reason = error instanceof SiteFailure ? error.message : (cause?.code ?? name);
  context.log.warn(`Can't get ${what} from the sheet site: ${reason}`);
}

async function fetchArt(context: Context, address: string): Promise<Art> {
  try {
    const standIn = context.settings.SHEET_SITE_URL;
    const { status, body } = await getFromSite(address, { standIn, ...artLimits });
    if (status !== 200) throw new SiteFailure(`it answered ${status}`);
    return await reencode(body, "art");
  } catch (error) {
    logFailure(context, "a character's art", error);
    return "failed";
  }
}

/** Asks the site for a character and its art. Never throws. */
export async function fetchSheet(context: Context, sheetId: string): Promise<SheetResult> {
  try {
    const standIn = context.settings.SHEET_SITE_URL;
    const { status, body } = await getFromSite(`${endpoint}/${sheetId}`, {
      standIn,
      ...sheetLimits,
    });
    const envelope = parseJson(body);
    // The site's bot protection can answer 403 too, but with a page.
    if (status === 403 && refusal.safeParse(envelope).success) return { status: "private" };
    const data = status === 200 && delivery.safeParse(envelope).data?.data;
    const sheet = data && readSheet(data);
    if (!sheet) throw new SiteFailure(`it answered ${status} without a character`);
    const art = sheet.artUrl ? await fetchArt(context, sheet.artUrl) : null;
    return { ...sheet, status: "ok", art };
  } catch (error) {
    logFailure(context, "a character", error);
    return { status: "failed" };
  }
}
