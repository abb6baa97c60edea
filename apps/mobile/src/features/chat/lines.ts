import { dayNumber, limits, type Message, type PublicUser, toMillis } from "@tabletop/domain";
import { millisecondsInMinute } from "date-fns/constants";

import type { Unsent } from "./engine/outbox";
import { hasOlder, isMessage, type Timeline } from "./engine/timeline";

const LONGEST_PAUSE_IN_A_RUN_MS = 5 * millisecondsInMinute;

/** A row of the chat: a stored message, or one of the user's own that is still queued. */
export type Line = Message | (Unsent & { sender: PublicUser });

export function isStored(line: Line): line is Message {
  return "seq" in line;
}

/** The same before and after sending, so that the row stays in place. */
export function lineKey({ sender, clientId }: Line): string {
  return `${sender.id}:${clientId}`;
}

type Lines = {
  lines: Line[];
  /** The message above the first row. Holding it back keeps that row's shape when older ones load. */
  above?: Line;
};

export function toLines(timeline: Timeline, queue: Unsent[], me: PublicUser): Lines {
  const stored = timeline.filter(isMessage);
  const sent = new Set(
    stored.filter(({ senderId }) => senderId === me.id).map(({ clientId }) => clientId),
  );
  const unsent = queue.filter(({ clientId }) => !sent.has(clientId));
  const holdsBack = hasOlder(timeline) && stored.length > limits.historyPageSize / 2;
  const above = holdsBack ? stored.shift() : undefined;
  return { above, lines: [...stored, ...unsent.map((line) => ({ ...line, sender: me }))] };
}

/** A phone's clock may lag the server's, so the day never steps back. */
export function startsDay(line: Line, previous: Line | undefined, zone: string): boolean {
  return !previous || dayNumber(line.createdAt, zone) > dayNumber(previous.createdAt, zone);
}

export function continuesRun(line: Line, previous: Line | undefined): boolean {
  return (
    line.sender.id === previous?.sender.id &&
    toMillis(line.createdAt) - toMillis(previous.createdAt) < LONGEST_PAUSE_IN_A_RUN_MS
  );
}

export function incoming(lines: Line[], userId: string): Message[] {
  return lines.filter(isStored).filter(({ senderId }) => senderId !== userId);
}
