import { sql } from "drizzle-orm";

import { loginRoutes } from "./features/accounts/login-routes";
import { mailedLinkRoutes } from "./features/accounts/mailed-link-routes";
import { applicationRoutes } from "./features/applications/application-routes";
import { characterRoutes } from "./features/characters/character-routes";
import { chatRoutes } from "./features/chat/chat-routes";
import { frameRoutes } from "./features/frames/frame-routes";
import { listingRoutes } from "./features/listings/listing-routes";
import { hidingRoutes } from "./features/moderation/hiding-routes";
import { memberRoutes } from "./features/moderation/member-routes";
import { reportRoutes } from "./features/moderation/report-routes";
import { accountRoutes } from "./features/profiles/account-routes";
import { profileRoutes } from "./features/profiles/profile-routes";
import type { Handlers } from "./http/handlers";

export const apiHandlers: Handlers = {
  async health(context) {
    await context.db.execute(sql`select`);
    return { status: "ok" };
  },
  ...loginRoutes,
  ...mailedLinkRoutes,
  ...listingRoutes,
  ...applicationRoutes,
  ...chatRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...characterRoutes,
  ...frameRoutes,
  ...reportRoutes,
  ...hidingRoutes,
  ...memberRoutes,
};
