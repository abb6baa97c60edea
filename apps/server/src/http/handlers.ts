import type { RouteInput, RouteName, RouteOutput, routes } from "@tabletop/domain";

import type { Context } from "../context";
import type { users } from "../database/schema";

/** The signed-in caller. */
export type Viewer = typeof users.$inferSelect & { loginId: string };

type Caller<Name extends RouteName> = (typeof routes)[Name]["access"] extends "anyone"
  ? { ip: string }
  : { viewer: Viewer };

/** One function for each route. By the time it runs, access is checked and the input is parsed. */
export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (
    context: Context,
    request: RouteInput<Name> & Caller<Name>,
  ) => Promise<RouteOutput<Name>>;
};
