import type { HistoryPage, Message } from "@tabletop/domain";

type Entry = HistoryPage["items"][number];

/** The part of a conversation that this device holds, ordered by `seq`. It may have gaps. */
export type Timeline = Entry[];

export function isMessage(entry: Entry): entry is Message {
  return "body" in entry;
}

function merged(...sources: Entry[][]): Timeline {
  const bySeq = new Map(sources.flat().map((entry) => [entry.seq, entry]));
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}

/** Its author keeps a hidden message, labelled; anyone else keeps only its place. */
function concealed(entry: Entry, userId: string): Entry {
  if (entry.hidden) return entry;
  return entry.senderId === userId
    ? { ...entry, hidden: true }
    : { id: entry.id, seq: entry.seq, hidden: true };
}

/** A live copy may be late or repeated, so it never replaces what is held. */
export function withMessage(timeline: Timeline, message: Message): Timeline {
  return timeline.some(({ seq }) => seq === message.seq) ? timeline : merged(timeline, [message]);
}

export function withHidden(timeline: Timeline, messageId: string, userId: string): Timeline {
  return timeline.map((entry) => (entry.id === messageId ? concealed(entry, userId) : entry));
}

export function withPage(timeline: Timeline, page: HistoryPage, userId: string): Timeline {
  const hidden = new Set(page.hiddenSeqs);
  return merged(timeline, page.items).map((entry) =>
    hidden.has(entry.seq) ? concealed(entry, userId) : entry,
  );
}

export function withoutListing(timeline: Timeline, listingId: string): Timeline {
  return timeline.map((entry) => {
    if (!isMessage(entry) || !entry.help?.listings.some(({ id }) => id === listingId)) return entry;
    const listings = entry.help.listings.filter(({ id }) => id !== listingId);
    return { ...entry, help: { ...entry.help, listings } };
  });
}

/** Held as hidden, though the server shows them again. */
export function unhiddenSeqs(timeline: Timeline, hiddenSeqs: number[]): number[] {
  return timeline
    .filter(({ hidden, seq }) => hidden && !hiddenSeqs.includes(seq))
    .map(({ seq }) => seq);
}

/** The `seq` before the first gap, or the last one if there is none. */
export function unbrokenEnd(timeline: Timeline): number {
  return timeline.find(({ seq }, index) => timeline[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

export function hasGap(timeline: Timeline): boolean {
  return unbrokenEnd(timeline) < (timeline.at(-1)?.seq ?? 0);
}

export function hasOlder(timeline: Timeline): boolean {
  return (timeline[0]?.seq ?? 1) > 1;
}
