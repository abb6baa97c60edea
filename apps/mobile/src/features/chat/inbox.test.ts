import { sampleConversation, sampleMessage, sampleUser } from "@tabletop/api-client/fakes";
import { expect, test } from "vitest";

import { afterMessage, afterRead, followsOn } from "./inbox";

const me = sampleUser();
const bot = sampleConversation({ pinned: true, createdAt: "2027-01-01T00:00:00.000Z" });
const direct = sampleConversation({ createdAt: "2027-01-03T00:00:00.000Z" });
const party = sampleConversation({ createdAt: "2027-01-02T00:00:00.000Z" });
const inbox = [bot, direct, party];
const inParty = (seq, changes) =>
  sampleMessage({ conversationId: party.id, seq, createdAt: "2027-01-04T00:00:00Z", ...changes });

test("a message lifts its conversation to just under the bot, and counts once", () => {
  const message = inParty(1);
  const twice = afterMessage(afterMessage(inbox, message, me.id), message, me.id);
  expect(twice.map(({ id }) => id)).toEqual([bot.id, party.id, direct.id]);
  expect(twice[1]).toMatchObject({ unreadCount: 1, lastMessage: message });
});

test("one's own message and one already read elsewhere are not unread", () => {
  expect(afterMessage(inbox, inParty(1, { sender: me }), me.id)[1].unreadCount).toBe(0);
  expect(afterMessage(afterRead(inbox, party.id, 1), inParty(1), me.id)[1].unreadCount).toBe(0);
});

test("reading leaves later messages unread, and never moves back", () => {
  const three = [1, 2, 3].reduce((held, seq) => afterMessage(held, inParty(seq), me.id), inbox);
  const read = afterRead(afterRead(three, party.id, 2), party.id, 1);
  expect(read[1]).toMatchObject({ unreadCount: 1, lastReadSeq: 2 });
});

test("a gap or an unknown conversation needs the server", () => {
  expect(followsOn(inbox, inParty(1))).toBe(true);
  expect(followsOn(inbox, inParty(2))).toBe(false);
  expect(followsOn([bot], inParty(1))).toBe(false);
});
