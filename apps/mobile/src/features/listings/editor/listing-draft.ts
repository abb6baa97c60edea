import {
  dayStart,
  firstSessionProblem,
  formatInZone,
  instantOf,
  type Listing,
  type ListingChanges,
  listingInput,
  type ListingInput,
  toIso,
  wording,
} from "@tabletop/domain";
import * as z from "zod";

/** What the form holds. `firstSessionAt` is a clock reading such as "2027-01-08T19:00". */
export type ListingDraft = Omit<ListingInput, "gmTimezone">;

type Start = Pick<Listing, "firstSessionAt" | "gmTimezone">;

const DAYS_TO_GATHER_A_PARTY = 7;

function clockReading(instant: string, zone: string): string {
  return formatInZone(instant, zone, "yyyy-MM-dd'T'HH:mm");
}

export function newDraft(zone: string, now: number): ListingDraft {
  const day = formatInZone(dayStart(now, zone, DAYS_TO_GATHER_A_PARTY), zone, "yyyy-MM-dd");
  return {
    title: "",
    system: "",
    platform: "",
    tones: [],
    firstSessionAt: `${day}T19:00`,
    recurrence: "weekly",
    durationMin: 180,
    seatsTotal: 4,
    description: "",
  };
}

export function draftOf(listing: Listing, zone: string): ListingDraft {
  const { gmTimezone: _, ...fields } = listingInput.parse(listing);
  return { ...fields, firstSessionAt: clockReading(listing.firstSessionAt, zone) };
}

/** The start that a reading means, or what is wrong with it. An untouched one stays as it was saved. */
function resolveStart(reading: string, zone: string, saved?: Start): Start | string {
  if (saved && reading === clockReading(saved.firstSessionAt, zone))
    return { firstSessionAt: saved.firstSessionAt, gmTimezone: saved.gmTimezone };

  const fields = /^(\d{4,})-(\d\d)-(\d\d)T(\d\d):(\d\d)$/.exec(reading)?.slice(1).map(Number);
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = fields ?? [];
  if (year < 1000 || year > 9999)
    return wording("problem", "instant", { field: wording("field", "firstSession") });

  const start = instantOf({ year, month, day, hour, minute }, zone);
  return (
    firstSessionProblem(start, Date.now()) ?? { firstSessionAt: toIso(start), gmTimezone: zone }
  );
}

/** The API's own rules, with the first session typed as a clock reading in `zone`. */
export function draftSchema(zone: string, saved?: Listing): z.ZodType<ListingInput, ListingDraft> {
  return listingInput
    .omit({ gmTimezone: true })
    .extend({
      firstSessionAt: z.string().transform((reading, { issues }) => {
        const start = resolveStart(reading, zone, saved);
        if (typeof start !== "string") return start;
        issues.push({ code: "custom", input: reading, message: start });
        return z.NEVER;
      }),
    })
    .transform(({ firstSessionAt: start, ...fields }) => ({ ...fields, ...start }));
}

/** Only what differs, so that a save can't undo a change made on another device meanwhile. */
export function changesTo(saved: Listing, input: ListingInput): ListingChanges {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(saved[name as keyof ListingInput]),
    ),
  );
}
