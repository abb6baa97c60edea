import type { TopicKeywords } from "./topic";

export const timezone: TopicKeywords = {
  concepts: {
    TIMES: `
      time, hour, clock, schedule, oclock, timeslot, timing, horary, horario`,
    ZONE_NAME: `
    utc, gmt, est, edt, pst, pdt, cst, cdt, mst, mdt, cet, cest, bst, aest, aedt, ist, jst, nzst,
    eastern|pacific|central|mountain|european|uk|us|australian|standard time`,
    FAR_AWAY: `
      abroad, overseas, travel, traveling, travelling, vacation, holiday, europe, australia, uk,
      usa, america, asia, japan, germany, canada, india, brazil, france, zealand, england, london,
      berlin, york, california, sydney, tokyo, coast,
      another|different|other country|state|continent|city, moved, relocated, where i live|am,
      my country|region|city|area`,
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
    "wrong|different|incorrect|weird|odd [start|session|game|local] TIMES|day|date",
    "two [different] times",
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
    "FAR_AWAY & time|hour & show|still|not|change|display",
    "oclock|WEEKDAY & says|said|tells|shows & but & APP|GM|me",
    "time|hour ~ not ~ time|hour|mine",
    "WEEKDAY ~~ say|show|listed|appear|display ~ WEEKDAY",
    "local|home time",
    "gps|location & time|APP|you",
    "shows|says|listed|showing|displayed [at|as] oclock & !WHEN",
    "SESSION|game|time ~ moved|shifted|jumped|changed ~ hour",
    "thinks ~ i am|live in",
    "time math|maths",
    "what|which|whose zone|clock",
    "day|date ~ WRONG & !OWN_LISTING|posted",
    "says|shows|listed WEEKDAY & is|said|told|says|it-is WEEKDAY & but|yet|though|however",
  ],
  fair: [
    "ZONE_NAME",
    "override",
    "24|12 hour",
    "times ~ shown|displayed|listed|show",
    "day ahead|behind|off|later|earlier",
  ],
  weak: ["^ times|clock|zone $", "location & APP|permission|use|track"],
  hints: `
    TIMES, FAR_AWAY|ZONE_NAME, WRONG|different|differ, oclock, says|shows|displayed|listed|appears,
    ahead|behind|earlier|later|shifted, convert|local|adjust, where he|she|they|GM live,
    for me|him|her|them, which is correct|right, zone|region`,
};
