import type { TopicKeywords } from "./topic";

export const hidden: TopicKeywords = {
  concepts: {
    CONTENT: "MESSAGE, LISTING, GAME, post, content, something i ~ wrote|posted|said|sent, stuff",
    HIDDEN_BY_MODS: `
      hidden, hid, unhide, unhidden, censor, censorship, shadowban, shadowbanned, shadow ban|banned,
      moderated, BE taken|pulled down,
      STAFF|you ~ hide|removed|deleted|took|pulled|flagged|nuked|blocked, STAFF take|pull ~ down,
      STAFF remove|delete|censor, removed|deleted|flagged|blocked|down by STAFF, concealed,
      redacted, obscured, STAFF ~ yanked|axed|killed|zapped|buried|pulled|removed|took|hid|deleted,
      masked, occulted, muted by STAFF, restricted, unlisted by, BE suppressed,
      STAFF ~ suppressed|masked|concealed|censored|struck, nuked|axed|pulled|yanked|zapped by STAFF`,
  },
  naming: ["hidden & my|mine|LABEL & CONTENT|LABEL & !frame|BORDER|CHARACTER"],
  decisive: [
    "HIDDEN_BY_MODS & my|mine|i|LABEL & CONTENT|LABEL & !frame|BORDER",
    "my ~ CONTENT BE|has-been removed|flagged|deleted|suppressed|blocked|pulled & !if|account|CHAT",
    "nobody|others|people|friends|players|everyone|anyone ~ see|find ~ MY ~ CONTENT & nobody|NOT",
    "only i|me ~ see|visible",
    "visible only|just to me",
    "only visible to me",
    "unhide|unhidden|shadowban|shadowbanned",
    "visible|shows|show|appears only|just to|for me",
    "only|just visible|shows|showing to|for me",
    "nobody else ~ see & !private|CHARACTER",
  ],
  strong: [
    "HIDDEN_BY_MODS & CONTENT|why|mean|STAFF|i & !frame|BORDER",
    "OWN_LISTING|MY_GAME ~ MISSING & !CHAT|filter",
    "my message|comment ~ disappear|vanish|invisible|gone",
    "why ~ MY ~ CONTENT ~ removed|flagged|deleted|taken-down",
    "who removed|deleted|hid|flagged MY ~ CONTENT",
    "make ~ visible again",
    "appeal",
    "MY_GAME|MY-CONTENT ~ taken|pulled down|off",
    "PERSON|nobody ~ NOT ~ find|see MY_GAME|OWN_LISTING|my-MESSAGE",
    "MY_GAME|OWN_LISTING ~ not ~ in|on FEED",
    "MY ~ CONTENT ~ removed|flagged|deleted & why|STAFF|who & !account|i-deleted|i-removed",
    "MISSING & but|except me & CONTENT|FEED",
    "get|bring|have my ~ post|MESSAGE|LISTING back & !up",
    "is|are OWN_LISTING|MY_GAME visible|showing|public|live",
  ],
  fair: ["hidden|censored|moderated", "someone reported me|my"],
  weak: ["HIDDEN_BY_MODS"],
  hints: `
    my CONTENT|pitch, MISSING, STAFF, but|except|only me, everyone|others|nobody|anyone-else, LABEL,
    the feed, gory|graphic|violation|guidelines|broke|offend, restore|back|reinstate`,
};
