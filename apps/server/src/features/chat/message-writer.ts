import { setImmediate as nextTurn } from "node:timers/promises";

import { ApiError, type Message } from "@tabletop/domain";

import type { Context } from "../../context";
import { retryLostRace } from "../../database/failures";
import { found } from "../../database/queries";
import { findSent } from "./message-views";
import { storeMessages, type Draft, type Outcome, type Stored } from "./store-messages";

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

  /** A statement can't see its own rows, so a batch ends before a repeat of one of its clientIds. */
  function takeBatch(): Waiting[] {
    const clientIds = new Set<string>();
    const end = waiting.findIndex(
      ({ draft }, index) => index === maxBatch || clientIds.add(draft.clientId).size === index,
    );
    return waiting.splice(0, end === -1 ? waiting.length : end);
  }

  async function report(batch: Waiting[], { outcomes, deliveries }: Stored): Promise<void> {
    // A turn later, so that the database is already at work on the next batch.
    await nextTurn();
    context.realtime.deliver(deliveries);
    outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
  }

  async function writeAll(): Promise<void> {
    while (waiting.length > 0) {
      const batch = takeBatch();
      const drafts = batch.map(({ draft }) => draft);
      try {
        void report(batch, await retryLostRace(() => storeMessages(context, drafts)));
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
    return found(await findSent(context, draft.senderId, draft.clientId));
  };
}
