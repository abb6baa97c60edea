import type { TopicKeywords } from "./topic";

export const hidden: TopicKeywords = {
  givesWayTo: "frame|BORDER|CHARACTER|filter",
  concepts: {
    CONTENT: `
      MESSAGE, LISTING, GAME, post, content, stuff, something i ~ wrote|posted|said|sent`,
    TAKEN_DOWN: `
      hidden, removed, deleted, flagged, blocked, pulled, suppressed, struck, buried, nuked, axed,
      killed, yanked, yoinked, zapped, binned, nixed, taken|took ~ down|off`,
    HIDDEN_BY_MODS: `
      hidden, hid, hided, hidded, BE hide, unhide, unhidden, censor, censorship, moderated,
      concealed, masked, redacted, obscured, occulted, restricted, shadowban, shadow ban,
      BE suppressed, BE taken|pulled down, withdrawn|removed from view|sight,
      STAFF|you ~ TAKEN_DOWN|hide, STAFF REMOVE|took, STAFF take|pull ~ down|off,
      TAKEN_DOWN|down|muted|unlisted by STAFF`,
  },
  naming: [
    "hidden & my|mine|LABEL & CONTENT|LABEL",
    "has|says|shows|with|marked ~ hidden",
    "unhide|unhidden|shadowban",
  ],
  decisive: [
    "HIDDEN_BY_MODS & my|mine|i|LABEL & CONTENT|LABEL",
    "my ~ CONTENT BE|has-been TAKEN_DOWN & !if|account|CHAT",
    "STAFF ~~ put|bring ~ CONTENT back",
    // Only its author sees it.
    "only i|me ~ see|visible",
    "visible|show|appear only|just to|for me",
    "only|just visible|show|appear to|for me",
    "PERSON|nobody|everyone ~ see|find ~ MY ~ CONTENT & nobody|NOT",
    "nobody else ~ see & !private",
    "i can see ~ my-CONTENT|it & but & NOT",
  ],
  strong: [
    "HIDDEN_BY_MODS & CONTENT|why|mean|STAFF|i",
    "MY ~ CONTENT ~ TAKEN_DOWN & why|was|STAFF|who & !account|i-deleted|i-removed|CHAT",
    "who TAKEN_DOWN MY ~ CONTENT",
    // It has vanished.
    "OWN_LISTING|MY_GAME ~ MISSING & !CHAT",
    "OWN_LISTING|MY_GAME ~ not ~ in|on FEED",
    "is|are OWN_LISTING|MY_GAME visible|showing|public|live",
    "my message|comment ~ disappear|vanish|invisible|gone",
    "MISSING & but|except me & CONTENT|FEED",
    // Getting it back.
    "appeal",
    "make ~ visible again",
    "get|bring|have my ~ post|MESSAGE|LISTING back & !up",
  ],
  fair: ["hidden|censored|moderated", "someone reported me|my"],
  weak: ["HIDDEN_BY_MODS"],
  hints: `
    my CONTENT|pitch, MISSING, STAFF, but|except|only me, everyone|others|nobody|anyone-else, LABEL,
    the feed, gory|graphic|violation|guidelines|broke|offend, restore|back|reinstate`,
};
