import type { TopicKeywords } from "./topic";

export const directMessage: TopicKeywords = {
  concepts: {
    PRIVATELY: `
    privately, in private, directly, one on one, 1 on 1, 1on1, one to one, 1 to 1, 1v1, individually,
    personally, just one|him|her PERSON|$, only one PERSON, outside ~ GROUP_CHAT, on the side, secretly,
    without ~ others|everyone|party|group|rest ~ seeing|knowing|reading`,
    SOMEONE:
      "PERSON, THEM, GM, another|other|one|specific|single|fellow PERSON, my|their PERSON|GM",
  },
  decisive: [
    "direct|private|personal|secret|individual message|chat|conversation|note|text|thread",
    "CONTACT|TALK|ask & PRIVATELY & !STAFF",
    "HOW_TO dm|pm SOMEONE",
    "send|start|open|write|shoot|read|answer|reply-to|got|received a|an|new pm",
    "send|start|open|write|shoot|reply-to ~ a|an|new dm",
    "slide ~ dms",
  ],
  strong: [
    "CONTACT SOMEONE & !STAFF",
    "CONTACT ~ to|with SOMEONE & !STAFF",
    "=dm|=pm|dming|dmed SOMEONE|me & !a-dm|the-dm|my-dm",
    "send|drop|shoot SOMEONE ~ MESSAGE|dm|pm|line",
    "start|open|begin|new ~ conversation|chat with SOMEONE",
    "my|check|open|read|send|see|in|are|do dms",
    "pms|pmed|pming|dmed",
    "ask GM ~ question|something",
    "message button",
    "SOMEONE ~ messaged|texted|wrote|contacted ~ me",
    "who can message|contact|dm",
  ],
  fair: [
    "whisper|=pm",
    "HOW_TO =dm|=message $",
    "HOW_TO send|write ~ MESSAGE|dm",
    "start|new conversation|chat|message",
    "WHERE my messages|inbox|conversations",
    "^ dm|dms $",
    "got|received a dm",
  ],
  weak: ["message|messenger|dms|inbox", "PRIVATELY"],
};
