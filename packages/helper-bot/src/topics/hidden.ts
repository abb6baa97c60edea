import type { TopicKeywords } from "./topic";

export const hidden: TopicKeywords = {
  concepts: {
    CONTENT: "MESSAGE, LISTING, GAME, post, content, something i ~ wrote|posted|said|sent, stuff",
    HIDDEN_BY_MODS: `
    hidden, hid, unhide, unhidden, censor, censorship, shadowban, shadowbanned, shadow ban|banned,
    moderated, BE taken|pulled down, STAFF|you ~ hide|removed|deleted|took|pulled|flagged|nuked|blocked`,
  },
  decisive: [
    "HIDDEN_BY_MODS & my|mine|i|LABEL & CONTENT|LABEL & !frame|BORDER",
    "MY ~ CONTENT ~ BE removed|flagged|deleted|suppressed|blocked|pulled & !if|account|CHAT-BE",
    "nobody|others|people|friends|players|everyone|anyone ~ see|find ~ MY ~ CONTENT & nobody|NOT",
    "only i|me ~ see|visible",
    "visible only|just to me",
    "only visible to me",
    "unhide|unhidden|shadowban|shadowbanned",
  ],
  strong: [
    "HIDDEN_BY_MODS & CONTENT|why|mean|STAFF|i & !frame|BORDER",
    "OWN_LISTING|MY_GAME ~ MISSING & !CHAT|filter",
    "my message|comment ~ disappear|vanish|invisible|gone",
    "why ~ MY ~ CONTENT ~ removed|flagged|deleted|taken-down|greyed",
    "who removed|deleted|hid|flagged MY ~ CONTENT",
    "make ~ visible again",
    "appeal",
  ],
  fair: ["hidden|censored|moderated", "someone reported me|my"],
  weak: ["HIDDEN_BY_MODS"],
};
