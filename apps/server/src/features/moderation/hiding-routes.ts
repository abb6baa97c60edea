import { and, eq, isNull } from "drizzle-orm";

import { announce } from "../../context";
import { found } from "../../database/queries";
import { listings, messages } from "../../database/schema";
import type { Handlers } from "../../http/handlers";
import { memberIds } from "../chat/membership";
import { announceToParty } from "../listings/listing-lifecycle";

function setListingHidden(hidden: boolean): Handlers["hideListing"] {
  return async (context, { id }) => {
    found(
      await context.db
        .update(listings)
        .set({ hidden })
        .where(and(eq(listings.id, id), isNull(listings.deletedAt)))
        .returning({ id: listings.id }),
    );
    announce(context, "everyone", "listing:hidden", { listingId: id, hidden });
    await announceToParty(context, id);
  };
}

function setMessageHidden(hidden: boolean): Handlers["hideMessage"] {
  return async (context, { id }) => {
    const { conversationId } = found(
      await context.db
        .update(messages)
        .set({ hidden })
        .where(eq(messages.id, id))
        .returning({ conversationId: messages.conversationId }),
    );
    const members = await memberIds(context, conversationId);
    announce(context, members, "message:hidden", { conversationId, messageId: id, hidden });
  };
}

export const hidingRoutes: Handlers<
  "hideListing" | "unhideListing" | "hideMessage" | "unhideMessage"
> = {
  hideListing: setListingHidden(true),
  unhideListing: setListingHidden(false),
  hideMessage: setMessageHidden(true),
  unhideMessage: setMessageHidden(false),
};
