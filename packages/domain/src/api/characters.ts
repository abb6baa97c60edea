import * as z from "zod";

import { limits } from "../limits";
import { wording } from "../wording";
import { id, line, paragraph, wholeNumber } from "./fields";

export const abilities = ["str", "dex", "con", "int", "wis", "cha"] as const;
export type Ability = (typeof abilities)[number];

export const characterSources = ["manual", "linked"] as const;
export const syncStatuses = ["ok", "failed", "private"] as const;

export const character = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    classes: z.array(z.object({ name: z.string(), level: z.number() })),
    /** Any of the six may be missing, since many systems lack them. */
    stats: z.partialRecord(z.enum(abilities), z.number()),
    artUrl: z.string().nullable(),
    source: z.enum(characterSources),
    sourceUrl: z.string().nullable(),
    externalId: z.string().nullable(),
    lastSyncedAt: z.string().nullable(),
    syncStatus: z.enum(syncStatuses),
    /** When the wait after the last sync ends; null when there is none. */
    nextSyncAt: z.string().nullable(),
  })
  .meta({ id: "Character" });
export type Character = z.infer<typeof character>;

const characterFields = z.object({
  name: line("name", limits.characterName),
  classes: z
    .array(
      z.object({
        name: line("className", limits.className),
        level: wholeNumber("level", limits.level),
      }),
    )
    .max(limits.classes.max, wording("problem", "tooManyClasses", limits.classes)),
  stats: z
    .partialRecord(z.enum(abilities), wholeNumber("stat", limits.stat))
    .nullable()
    .transform((stats) => stats ?? {}),
});

export const characterInput = characterFields.partial({ classes: true, stats: true });
export const characterChanges = characterFields.partial();
export const syncInput = z.object({
  url: paragraph("sheetLink", limits.sheetLink),
  characterId: id.nullish(),
});
