import type { TopicKeywords } from "./topic";

export const timezone: TopicKeywords = {
  concepts: {
    TIMES: "time, hour, clock, schedule, oclock, timeslot, timing",
    ZONE_NAME: `
    utc, gmt, est, edt, pst, pdt, cst, cdt, mst, mdt, cet, cest, bst, aest, aedt, ist, jst, nzst,
    eastern|pacific|central|mountain|european|uk|us|australian|standard time`,
    FAR_AWAY: `
    abroad, overseas, travel, traveling, travelling, vacation, holiday, europe, australia, uk, usa,
    america, asia, japan, germany, canada, india, brazil, france, zealand, england, london, berlin,
    york, california, sydney, tokyo, coast, another|different|other country|state|continent|city,
    moved, relocated, where i live|am`,
    CLOCK_CHANGE: `
    daylight saving|savings|time, dst, summer|winter time, summertime, spring forward,
    clock ~ change|back|forward|shift, time change`,
  },
  decisive: [
    "timezone & !LOOK_FOR-GAME|any-GAME",
    "daytag",
    "CLOCK_CHANGE",
    "local|my|device|own|gm|gms|their|whose time & show|display|listed|in|or|convert|is & !have-time|first-time",
    "hour|hours off|ahead|behind|early|late|earlier|later|difference & !make|move|reschedule",
    "off by ~ hour|day",
  ],
  strong: [
    "TIMES ~ WRONG|different|shifted|differ & !OWN_LISTING",
    "wrong|different|incorrect|weird|odd|two ~ TIMES|day|date",
    "convert|conversion ~~ TIMES|automatically",
    "TIMES ~ convert|adjusted|localized",
    "time difference|conversion|settings|setting|format|override",
    "ZONE_NAME & TIMES|show|display|set|switch|change|use|in-ZONE_NAME & !LOOK_FOR|lfg|any",
    "FAR_AWAY & times|schedule|clock|oclock|SESSION-time|game-time",
    "says|shows|said|showing|listed|see ~ oclock|WEEKDAY & but|instead|should",
    "why ~~ oclock|midnight|middle-of-the-night",
    "day tag|label|shift|offset",
    "small|second|grey|other|smaller|tiny|extra time & under|below|next|what|why",
    "my zone",
  ],
  fair: [
    "ZONE_NAME",
    "override",
    "24|12 hour",
    "times ~ shown|displayed|listed|show",
    "day ahead|behind|off|later|earlier",
  ],
  weak: ["times|clock|zone", "location & APP|permission|use|track"],
};
