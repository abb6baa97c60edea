import { sampleId } from "@tabletop/api-client/fakes";

export function sampleProfile(user, changes = {}) {
  return { ...user, characters: [], campaigns: [], blockedByMe: false, ...changes };
}

export function sampleCharacter(owner, changes = {}) {
  return {
    id: sampleId(),
    ownerId: owner.id,
    name: "Odalys Fenwick",
    classes: [{ name: "Ranger", level: 4 }],
    stats: { str: 12, dex: 17 },
    artUrl: null,
    source: "manual",
    sourceUrl: null,
    externalId: null,
    lastSyncedAt: null,
    syncStatus: "ok",
    nextSyncAt: null,
    ...changes,
  };
}

export function sampleFrame(name = "Golden Laurel") {
  return { id: sampleId(), name, imageUrl: "/frames/sample.png" };
}
