import type { TopicKeywords } from "./topic";

export const nextSession: TopicKeywords = {
  concepts: {
    WHEN: "when, what time|day|date|night, which day|night, how long until|till|til|before, how soon, how many days|hours",
    PLAY: "play, meet, gather, game, start, begin, kick off, on, up, roll",
  },
  decisive: [
    "next|upcoming|coming SESSION & !LOOK_FOR-a|any|RESCHEDULE|CANNOT",
    "my|our next|upcoming ~ GAME|SESSION|one & !RESCHEDULE|RECRUIT|find",
    "WHEN do|are|am|will|should|is I ~ PLAY|playing|meeting",
    "WHEN ~ MY_GAME|MY-SESSION|MY-SYSTEM & !WHEN-I|posted|DECIDED",
    "do|have I ~ have|got ~ GAME|SESSION|anything|SYSTEM|something|plans & DAY|coming|scheduled|soon|planned|later|upcoming|booked",
    "are|am I ~ playing|meeting|on|gaming|booked|scheduled & DAY|still|soon|next|later",
  ],
  strong: [
    "my|our schedule|calendar|agenda|sessions|timetable|lineup",
    "my|our ~ GAME|SESSION schedule|calendar|times|dates",
    "WHEN is|does|are|was|do|will|until ~ SESSION|game|campaign|oneshot|SYSTEM|party|group",
    "how long until|till|til|before ~ PLAY|SESSION",
    "next|upcoming game|games|campaign & !find|LOOK_FOR",
    "MY_GAME|MY-SESSION & DAY|soonest|coming-up|next & is|are|what|which|when|show",
    "what ~ I ~ playing|have|got & DAY|next|coming|scheduled",
    "is there ~ SESSION & DAY",
    "is|are ~ GAME|SESSION|SYSTEM ~ still|on|happening & DAY|still-on",
    "remind|forgot|forget|remember|know ~ WHEN & PLAY|SESSION",
    "WHEN I play|meet|playing|meeting",
    "is ~ DAY ~ SESSION",
    "is it SESSION|SYSTEM-night",
  ],
  fair: [
    "SESSION ~ DAY|time|date|schedule|start|soon|countdown",
    "what ~ coming-up|scheduled|next $",
    "upcoming",
    "did i miss ~ SESSION|game",
    "WHEN is next",
  ],
  weak: ["schedule|calendar|agenda", "SESSION"],
};
