import { ApiError, type Message } from "@tabletop/domain";
import { and, eq } from "drizzle-orm";

import type { Context } from "../../context";
import { retryLostRace } from "../../database/failures";
import { found } from "../../database/queries";
import { messages } from "../../database/schema";
import { findMessages } from "./message-views";
import { storeMessages, type Draft, type Outcome } from "./store-messages";

export type MessageWriter = (draft: Draft) => Promise<Message>;

type Waiting = {
  draft: Draft;
  resolve: (outcome: Outcome) => void;
  reject: (error: unknown) => void;
};

/** Small enough that a crowd makes several batches, one being stored while the last is delivered. */
const maxBatch = 100;

/**
 * Commits messages in order of arrival. Those that arrive during one commit share the next, so a
 * busy server syncs the disk once for many messages and a quiet one adds no delay.
 */
export function createMessageWriter(context: Context): MessageWriter {
  let waiting: Waiting[] = [];
  let writing = false;
  // Deliveries and acks wait a turn, so that the database is already at work on the next batch.
  const writingContext: Context = { ...context, afterCommit: (effect) => setImmediate(effect) };

  /** A statement can't see its own rows, so a batch ends before a repeat of one of its clientIds. */
  function takeBatch(): Waiting[] {
    const clientIds = new Set<string>();
    const end = waiting.findIndex(
      ({ draft }, index) => index === maxBatch || clientIds.add(draft.clientId).size === index,
    );
    return waiting.splice(0, end === -1 ? waiting.length : end);
  }

  async function writeAll(): Promise<void> {
    while (waiting.length > 0) {
      const batch = takeBatch();
      try {
        const outcomes = await retryLostRace(() =>
          storeMessages(
            writingContext,
            batch.map(({ draft }) => draft),
          ),
        );
        writingContext.afterCommit(() =>
          outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome)),
        );
      } catch (error) {
        // Those behind it fail too: stored ahead of the resent batch, they would be out of order.
        for (const { reject } of [...batch, ...waiting]) reject(error);
        waiting = [];
      }
    }
    writing = false;
  }

  return async (draft) => {
    const outcome = await new Promise<Outcome>((resolve, reject) => {
      waiting.push({ draft, resolve, reject });
      if (!writing) setImmediate(() => void writeAll());
      writing = true;
    });
    if (typeof outcome === "object") return outcome;
    if (outcome !== "repeated") throw new ApiError(outcome);
    const isOriginal = and(
      eq(messages.senderId, draft.senderId),
      eq(messages.clientId, draft.clientId),
    );
    return found(await findMessages(context, draft.senderId, isOriginal));
  };
}
