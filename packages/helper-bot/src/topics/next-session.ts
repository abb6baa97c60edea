import type { TopicKeywords } from "./topic";

export const nextSession: TopicKeywords = {
  givesWayTo: "CHANGE|RESCHEDULE|RECRUIT|APPLIED|CANNOT_PLAY|GROUP_CHAT",
  concepts: {
    WHEN: `
      when, what|which time|hour|day|date|night|evening|afternoon, how soon,
      how long until|till|til|before, how many days|hours|sleeps [until|till|til|before|to]`,
    PLAY: `
      play, meet, gather, assemble, convene, reconvene, get together, sit down, game, roll [dice],
      start, begin, kick off, on, up`,
    OUR_SESSION: "MY_GAME, MY ~ SESSION, MY SYSTEM",
    COMING_UP: `
      next, upcoming, coming [up], comes up, soon, soonest, sooner, later, scheduled, planned,
      booked, lined up`,
  },
  decisive: [
    "next|upcoming|coming SESSION & !LOOK_FOR-a|any|CANNOT",
    "my|our next|upcoming ~ GAME|SESSION|one & !find",
    "WHEN do|are|am|will|should|is I ~ PLAY",
    "WHEN ~ OUR_SESSION & !WHEN-I|posted|DECIDED",
    "do|have I ~ have|got ~ GAME|SESSION|SYSTEM|anything|something|plans & DAY|COMING_UP",
    "are|am I ~ playing|meeting|gaming|booked|scheduled & DAY|COMING_UP|still",
    "are we on DAY|for|later|$",
  ],
  strong: [
    // When is it?
    "WHEN is|does|are|was|do|will|until ~ SESSION|game|campaign|oneshot|SYSTEM|party|group !CHAT",
    "WHEN is|was it & GAME|SESSION",
    "WHEN is my|our next",
    "WHEN we ~ next",
    "WHEN I PLAY $",
    "WHEN I play|meet",
    "WHEN ~~ my|our ~ PARTY ~ PLAY|next",
    "WHEN am|do|are|will I ~ RUN",
    "WHEN ~ I ~ supposed|meant|due|expected|needed|need-to-be|have-to-be",
    "how long until|till|til|before ~ PLAY|SESSION",
    "remind|forget|remember|know ~ WHEN & PLAY|SESSION",
    "SESSION ~ take place",
    "^ game|SESSION time|day|date $",
    "countdown & SESSION|GAME",
    // What is ahead?
    "my|our schedule|calendar|agenda|sessions|timetable|lineup",
    "OUR_SESSION schedule|calendar|times|dates|DAY",
    "OUR_SESSION & DAY|soonest|coming-up|next & is|are|what|which|when|show|any|fall",
    "next|upcoming game|campaign & !LOOK_FOR",
    "which ~ GAME|one ~ first|COMING_UP & my|i-am-in",
    "what ~ I ~ playing|have|got & DAY|COMING_UP",
    "what is COMING_UP [for] me|us",
    "what is coming up",
    "my week|weekend ~ look",
    // Is it on?
    "is|are ~ GAME|SESSION|SYSTEM ~ still|on|happening & DAY|still-on",
    "^ is|was SYSTEM|game|SESSION DAY",
    "^ I have|got a game|SESSION DAY",
    "is there ~ SESSION & DAY",
    "is ~ DAY ~ SESSION",
    "is it SESSION|SYSTEM-night",
    "on|off week",
    "do|does|will we|my-party|my-group play|meet & DAY",
    "OUR_SESSION|SESSION|we ~ playing|started|on|happening|live right-now|now|yet",
    "playing now",
    "am i late|missing",
    "miss ~ SESSION|game & i",
  ],
  fair: [
    "SESSION ~ DAY|time|date|schedule|start|soon",
    "upcoming",
    "what ~ COMING_UP $",
    "WHEN is next [one] $",
  ],
  weak: ["schedule|calendar|agenda & !for|of", "SESSION & !zero"],
  hints: `
    WHEN, SESSION|MY_GAME|the-table|we-play|i-play, next|upcoming|soonest|coming-up|comes-up|first,
    DAY|which-evening|which-TIME_OF_DAY, supposed|due|scheduled|booked|planned,
    remind|forgot|lost-track|remember, on|off week, schedule|calendar|diary, roll dice, again`,
};
