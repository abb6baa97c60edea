import { openSeats } from "@tabletop/domain";
import { expect } from "vitest";

/** How a call ended: `ok`, or the code of its refusal. */
export function outcome(call) {
  return call.then(
    () => "ok",
    (error) => error.code,
  );
}

/** How many of the calls ended in each way. */
export async function tally(calls) {
  const counts = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export async function wholeHistory(member, id) {
  const all = [];
  for (;;) {
    const { items } = await member.api.getHistory({
      id,
      query: { after: all.at(-1)?.seq ?? 0, limit: 100 },
    });
    if (items.length === 0) return all;
    all.push(...items);
  }
}

/** The seat count, the statuses and the party's members, as the GM sees them, tell one story. */
export async function expectSeatsToAgree(gm, id) {
  const listing = await gm.api.getListing({ id });
  const { items } = await gm.api.listApplications({ id });
  const playersWho = (status) =>
    items.filter((application) => application.status === status).map(({ playerId }) => playerId);
  const [accepted, pending] = [playersWho("accepted"), playersWho("pending")];
  const members = listing.conversationId
    ? (await gm.api.getConversation({ id: listing.conversationId })).members.map((user) => user.id)
    : [gm.id];

  expect(listing.seatsFilled).toBe(accepted.length);
  expect(openSeats(listing)).toBeGreaterThanOrEqual(0);
  expect(new Set(members)).toEqual(new Set([gm.id, ...accepted]));
  expect(new Set([...accepted, ...pending]).size).toBe(accepted.length + pending.length);
  if (listing.status === "closed") expect(pending).toEqual([]);
  else expect(listing.status).toBe(openSeats(listing) === 0 ? "full" : "open");
  return items;
}
