import type { TopicKeywords } from "./topic";

export const apply: TopicKeywords = {
  concepts: {
    THAT_GAME: `this|that|their|his|her|someones|elses ~ GAME, GAME I ~ like|want|found|saw|love,
    found|saw|spotted|seen|see|eyeing ~ GAME`,
  },
  decisive: [
    "apply button|box|form|message|option|screen",
    "HOW_TO send|submit|write|make|put-in|fill|start|file a|an|in|out application|request",
    "application ~ lengthlimit|howmanycharacters",
    "lengthlimit|howmanycharacters|how-long-can|how-long-should ~~ application|applying",
    "attach|include|pick|choose|select|add|use|bring|need ~ CHARACTER ~~ application|apply",
    "=apply|applying ~ with|without ~ CHARACTER",
    "what ~~ write|say|put|include ~~ application|apply",
  ],
  strong: [
    "=apply|applying to|for|on|at ~ GAME|SEAT|SYSTEM|one|multiple|several|it",
    "=apply|applying ~ again|twice|multiple",
    "HOW_TO =apply",
    "CANNOT ~ =apply|=join",
    "HOW_TO JOIN ~ GAME|SESSION|SYSTEM & !DAY",
    "HOW_TO JOIN [it|one|them|in] $",
    "request|ask|asking to join|play",
    "HOW_TO ask|tell|let|convince ~ GM ~~ join|play|SEAT|interested|let-me|want-in",
    "JOIN & THAT_GAME & !APPLIED",
    "joining|applying|application|applications ~ work|process|procedure|steps",
    "how many ~ GAME|application ~~ =apply|=join|at-once|send",
    "send|submit|write|make|put-in|fill|file a|an|in|out application|request & !APPLIED",
    "grab|claim|take|snag|reserve|book|get|secure|nab one|it & SEAT",
  ],
  fair: [
    "JOIN ~ GAME|SESSION|SYSTEM",
    "HOW_TO JOIN",
    "=apply|applying",
    "THAT_GAME & what-now|now-what|next|interested|WANT-play|want-to-play|how-do-i-play",
    "multiple|several|two|many|more-than-one applications",
    "HOW_TO get|be accepted|picked|chosen",
    "become|be PLAYER in|at|of",
  ],
  weak: ["JOIN", "apply", "application"],
};
