import type { TopicKeywords } from "./topic";

export const directMessage: TopicKeywords = {
  givesWayTo: "STAFF|ABUSE",
  concepts: {
    PRIVATELY: `
      privately, in private|secret|confidence, secretly, a secret, discreetly, directly, personally,
      individually, separately, solo, one|1 on|to one|1, 1on1, 1v1, just|only one|him|her PERSON|$,
      just|only to THEM, just between, for ~ eyes only, on the side|low, quiet|private word,
      not in front of, away from ~ PARTY, =outside ~ GROUP_CHAT,
      without ~ others|everyone|party|group|rest ~ seeing|knowing|reading,
      so|that|which ~ PARTY|others ~ not see`,
    SOMEONE: `
      PERSON, THEM, GM, another|other|one|specific|single|fellow PERSON, my|their PERSON|GM`,
  },
  decisive: [
    "direct|private|personal|secret|individual|side message|chat|conversation|note|text|thread",
    "CONTACT|TALK|ask & PRIVATELY",
    // "DM" as a message, not a dungeon master.
    "HOW_TO dm|pm SOMEONE",
    "HOW_TO dm|pm|message ~ APPLICANT",
    "send|start|open|write|shoot|reply-to ~ a|an|new dm|pm",
    "read|answer|got|received a|an|new pm",
    "slide ~ dms",
  ],
  strong: [
    // Reaching one person.
    "CONTACT SOMEONE",
    "CONTACT ~ to|with SOMEONE",
    "send|drop|shoot SOMEONE ~ MESSAGE|dm|pm|line",
    "start|open|begin|new ~ conversation|chat with SOMEONE",
    "hit SOMEONE up",
    "get ~ hold|ahold|touch of|with SOMEONE",
    "message|text|dm|contact each other",
    "ask GM ~ question|something|about|before|first|if|whether & !JOIN-GAME",
    "let GM know & !JOIN|LEAVE",
    "message button",
    "who can message|contact|dm",
    // Keeping it from the others.
    "PRIVATELY & SOMEONE|CHAT",
    "tell|ask one|a|another PLAYER ~ secret|something",
    "without ~ others|rest|group|party & PLAYER|GM & ask|TALK",
    // Reading and answering.
    "SOMEONE ~ messaged|texted|wrote|contacted ~ me",
    "answer|reply ~ SOMEONE who",
    "got|received ~ message from & answer|reply|respond|read|where",
    "my conversation|chat|messages|dms with & !PARTY",
    // "DM" as a message.
    "=dm|=pm|dming SOMEONE|me & !a-dm|the-dm|my-dm",
    "my|check|open|read|send|see|in|are|do dms",
    "pms|pmed|pming|dmed",
    "send ~ mp",
    "^ dm GM $",
    "^ new dm|pm $",
  ],
  fair: [
    "whisper|=pm",
    "^ dm $",
    "got|received a dm",
    "HOW_TO =dm|=message $",
    "HOW_TO send|write ~ MESSAGE|dm",
    "start [new] conversation|chat|message",
    "new conversation|chat",
    "WHERE [is|are] my messages|inbox|conversations",
  ],
  weak: ["message|messenger|dms|inbox|PRIVATELY"],
  hints: `
    CONTACT|TALK, PRIVATELY|private, one|another|specific|single|particular PERSON,
    someone|user|him|her, their|his|her|someones profile, dm|dms|pm, MESSAGE|conversation,
    just|only the|to|with GM|THEM`,
};
