import type { TopicKeywords } from "./topic";

export const directMessage: TopicKeywords = {
  concepts: {
    PRIVATELY: `
      privately, in private, directly, one on one, 1 on 1, 1on1, one to one, 1 to 1, 1v1,
      individually, personally, just one|him|her PERSON|$, only one PERSON, outside ~ GROUP_CHAT,
      on the side, secretly, without ~ others|everyone|party|group|rest ~ seeing|knowing|reading,
      quiet|private word, just between, for ~ eyes only, in confidence, discreetly, solo,
      separately, away from ~ PARTY`,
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
    "message|text|dm|contact each other",
    "PRIVATELY & SOMEONE",
    "hit SOMEONE up",
    "get|getting ~ hold|ahold|touch of|with SOMEONE",
    "let GM know & !JOIN|LEAVE",
    "answer|reply ~ SOMEONE who",
    "ask GM ~ about|before|first",
    "send ~ mp",
    "^ dm GM $",
  ],
  fair: [
    "whisper|=pm",
    "HOW_TO =dm|=message $",
    "HOW_TO send|write ~ MESSAGE|dm",
    "start [new] conversation|chat|message",
    "new conversation|chat",
    "WHERE [is|are] my messages|inbox|conversations",
    "^ dm|dms $",
    "got|received a dm",
  ],
  weak: ["message|messenger|dms|inbox", "PRIVATELY"],
  hints: `
    CONTACT|TALK, PRIVATELY|private, one|another|specific|single|particular PERSON,
    someone|user|him|her, their|his|her|someones profile, dm|dms|pm, MESSAGE|conversation,
    just|only the|to|with GM|THEM`,
};
