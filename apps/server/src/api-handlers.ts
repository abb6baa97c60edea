import { sql } from "drizzle-orm";

import { loginRoutes } from "./features/accounts/login-routes";
import { mailedLinkRoutes } from "./features/accounts/mailed-link-routes";
import { applicationRoutes } from "./features/applications/application-routes";
import { chatRoutes } from "./features/chat/chat-routes";
import { listingRoutes } from "./features/listings/listing-routes";
import type { Handlers } from "./http/handlers";

export const apiHandlers = {
  async health(context) {
    await context.db.execute(sql`select`);
    return { status: "ok" };
  },
  ...loginRoutes,
  ...mailedLinkRoutes,
  ...listingRoutes,
  ...applicationRoutes,
  ...chatRoutes,
} as Partial<Handlers> as Handlers;
