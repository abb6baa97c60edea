import type { TopicKeywords } from "./topic";

export const sheetSync: TopicKeywords = {
  givesWayTo:
    "EMAIL|PASSWORD|VERIFICATION|timezone|calendar|clock|no-sheet|no-LINK|without-LINK|without-sheet",
  concepts: {
    SYNC: `
      sync, resync, synchronize, synchronization, synched, synching, unsynced, autosync, synk,
      =sinc, sink my CHARACTER|sheet`,
    SHEET_DATA: "CHARACTER, CLASS, STATS, sheet, art",
    BY_ITSELF: "automatically, automatic, auto, itself",
  },
  decisive: [
    "dndbeyond",
    "SYNC & SHEET_DATA|LINK|BROKEN|wait|again|button|minutes|often|private",
    "SHEET_SITE & IMPORT|SHEET_DATA & !BY_HAND",
    "import & SHEET_DATA",
    "IMPORT ~ sheet",
    "linked|imported ~ SHEET_DATA",
    "update|refresh ~ BY_ITSELF & SHEET_DATA",
    "sheet|CHARACTER & private|public & !profile",
    // The link.
    "sheet|CHARACTER ~ LINK|id",
    "LINK to|for|of|from ~ sheet|CHARACTER",
    "LINK & CHARACTER & BROKEN|paste|NOT",
  ],
  strong: [
    "SYNC",
    "SHEET_SITE & !BY_HAND",
    // Bringing a character over.
    "IMPORT ~ CHARACTER|MY_CHARACTER|stats & !APPLICATION",
    "grab|get|load|read|bring|move ~ CHARACTER|stats ~ from",
    "BY_ITSELF & CHARACTER|STATS|sheet & !BY_HAND",
    "CHARACTER & website|site|online|elsewhere & already|have|from|retype",
    "which|what sites|websites & support|work|use|IMPORT",
    // The link.
    "paste ~ LINK",
    "share|shareable LINK",
    "numeric id",
    "says private",
    "which|what LINK & copy|paste|use|need",
    "LINK & invalid|rejected|unsupported|not-valid|not-accepted|not-recognized|not-supported",
    "LINK & wrong|different site|website|domain",
    "NOT ~ take|accept|like|recognize ~ LINK",
    // Out of date.
    "sheet & IMPORT|LINK|BROKEN|update|WRONG",
    "SHEET_DATA ~ NOT ~ update|IMPORT|load",
    "SHEET_DATA|portrait ~ come|pulled|copied|carried|transferred over|across|through|in",
    "still ~ old|previous STATS",
    "changed|updated|leveled ~~ on ~ website|site",
    "10|ten minutes & wait|why|every|refresh|again|cooldown",
  ],
  fair: ["sheet|import|reimport|relink"],
  weak: ["IMPORT ~ LINK"],
  hints: `
    sheet, LINK, IMPORT, CHARACTER|CLASS|STATS, website|site|beyond, numeric|id|number,
    caught-up|outdated|stale|old|behind|up-to-date, private|public, art|portrait,
    invalid|not-take|not-accept|rejected, minutes|cooldown`,
};
