import type { TopicKeywords } from "./topic";

export const manageListing: TopicKeywords = {
  concepts: {
    CLOSE: `
    close, unpublish, unlist, delist, archive, end, cancel, shut down, pause, retire, take ~ down,
    take|pull ~ off, pull, deactivate, wrap up, call off, suspend`,
    REOPEN: "reopen, relist, republish, open ~ back|again, reactivate, unclose, put ~ back up",
    RESCHEDULE: `
    reschedule, postpone, push ~ back, move|change|switch|shift|edit|update ~ day|date|timeslot|night,
    move|switch|shift|change ~~ to|from WEEKDAY|weekly|biweekly|monthly|oclock,
    move|change|edit|update|shift|adjust ~ start|session|game time|times|schedule`,
  },
  decisive: [
    "CHANGE|REMOVE|CLOSE|REOPEN OWN_LISTING|LISTING & !report|OTHERS",
    "CHANGE|REMOVE|CLOSE|REOPEN MY_GAME !CHAT|CHARACTER|APPLICATION|notification",
    "take|pull MY_GAME|OWN_LISTING down|off",
    "CHANGE|MORE_OR_FEWER|REMOVE ~ SEAT_COUNT & !LOOK_FOR|my-SEAT|filter",
    "CHANGE|REMOVE|add ~ DETAIL & MY_GAME|OWN_LISTING|LISTING & !CHARACTER",
    "stop|close|pause|no-more|not-want ~ applications|applicants|recruiting|recruitment|requests|signups|applying",
    "mark|set ~ as|to full|closed|filled|open|finished|complete",
    "RESCHEDULE & MY_GAME|OWN_LISTING|AS_GM & !timezone|daylight|clocks",
  ],
  strong: [
    "CHANGE|REMOVE|CLOSE|REOPEN ~ OWN_LISTING|LISTING",
    "CHANGE|REMOVE|close|unpublish|REOPEN|cancel|archive|end ~ GAME !CHAT|CHARACTER|APPLICATION|notification",
    "REOPEN",
    "RESCHEDULE & !timezone",
    "OWN_LISTING|MY_GAME & CHANGE|REMOVE|CLOSE it",
    "WRONG & OWN_LISTING|MY_GAME-DETAIL|GAME-DETAIL",
    "posted|listed|put|entered|set|picked ~ wrong day|date|time|DETAIL",
    "AS_GM & CHANGE|MORE_OR_FEWER ~ DETAIL|SESSION|SEAT|time|schedule",
    "make|turn ~ SESSION|MY_GAME ~ longer|shorter|weekly|biweekly|monthly|bigger|smaller",
    "MY_GAME|OWN_LISTING & switched|moved|moving|switching ~ PLATFORM|SYSTEM",
    "found|have|got enough|all|my ~ players & REMOVE|CLOSE|stop|now",
    "WHERE my listings|posts|postings",
    "add|make|open-up room|space|SEAT for",
    "posted ~~ twice|duplicate",
    "SEAT_COUNT ~ from|to COUNT",
  ],
  fair: [
    "CHANGE ~ DETAIL",
    "OWN_LISTING",
    "closed it",
    "MY_GAME ~ full|over|ended|finished|filled|done|closed",
    "duplicate ~ GAME",
  ],
  weak: ["seats", "my games", "=edit|=close $"],
};
