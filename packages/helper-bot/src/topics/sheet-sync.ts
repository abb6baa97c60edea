import type { TopicKeywords } from "./topic";

export const sheetSync: TopicKeywords = {
  concepts: {
    SYNC: "sync, resync, synchronize, synchronization, synced, synched, synching, unsynced, autosync",
  },
  decisive: [
    "SYNC & !calendar|timezone|clock|contacts",
    "dndbeyond",
    "SHEET_SITE & IMPORT|CHARACTER|STATS|CLASS",
    "IMPORT ~ sheet",
    "sheet|CHARACTER & private|public & !profile",
    "sheet|CHARACTER ~ LINK|id",
    "LINK to|for|of|from ~ sheet|CHARACTER",
  ],
  strong: [
    "SHEET_SITE",
    "IMPORT ~ CHARACTER|MY_CHARACTER|stats & !APPLICATION",
    "sheet & IMPORT|LINK|BROKEN|update|WRONG",
    "LINK & invalid|rejected|unsupported|not-valid|not-accepted|not-recognized|not-supported & !EMAIL|verify|password|reset|VERIFICATION",
    "paste ~ LINK",
    "10|ten minutes & wait|why|every|refresh|again|cooldown",
    "STATS|art|CHARACTER ~ NOT ~ update|refresh|IMPORT|load",
    "still ~ old|previous STATS",
    "which|what sites|websites & support|work|use|IMPORT",
    "imported|linked ~ CHARACTER|STATS|CLASS",
  ],
  fair: ["sheet", "import|reimport|relink"],
  weak: ["SYNC"],
};
