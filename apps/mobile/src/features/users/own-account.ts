import type { User } from "@tabletop/domain";

import { queryClient } from "@/lib/query-client";
import { setSessionUser } from "@/lib/session";

/** Takes in a saved name, picture, frame or zone, any of which shows in most cached data. */
export function adoptOwnChanges(user: User): void {
  setSessionUser(user);
  void queryClient.invalidateQueries();
}
