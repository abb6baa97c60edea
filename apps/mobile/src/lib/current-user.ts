import { type User, viewerZone } from "@tabletop/domain";
import { createContext, use } from "react";

import { useDeviceZone } from "./device-zone";

export const CurrentUserContext = createContext<User | null>(null);

/** The signed-in user, for screens inside the signed-in group. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser is for the signed-in routes only");
  return user;
}

/** The zone that times are shown in: the user's override, else the device's. */
export function useViewerZone(): string {
  const { timezoneOverride } = useCurrentUser();
  return viewerZone({ timezoneOverride, timezone: useDeviceZone() });
}
