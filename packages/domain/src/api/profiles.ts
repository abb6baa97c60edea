import * as z from "zod";

import { character } from "./characters";
import { listing } from "./listings";
import { publicUser } from "./users";

export const profile = z
  .object({
    ...publicUser.shape,
    bio: z.string(),
    /** The zone in use: the override, else the device's. */
    timezone: z.string(),
    characters: z.array(character),
    campaigns: z.array(listing),
    blockedByMe: z.boolean(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profile>;
