import type { TopicKeywords } from "./topic";

export const timezone: TopicKeywords = {
  givesWayTo: "LOOK_FOR|lfg|any-GAME|OWN_LISTING",
  concepts: {
    TIMES: `
      time, hour, clock, schedule, oclock, timeslot, timing, horary, horario`,
    SHOWS: "says, said, shows, showing, shown, listed, display, appear, tells",
    ZONE_NAME: `
      utc, gmt, est, edt, pst, pdt, cst, cdt, mst, mdt, cet, cest, bst, aest, aedt, ist, jst, nzst,
      eastern|pacific|central|mountain|european|uk|us|australian|standard time,
      show|to|in|on|use eastern|pacific|central`,
    FAR_AWAY: `
      abroad, overseas, travel, vacation, holiday, moved, relocated, flew, where i live|am,
      another|different|other|my country|state|continent|city|region, coast, hemisphere, pond,
      world, europe, eu, uk, england, scotland, ireland, france, germany, spain, italy, poland,
      sweden, norway, netherlands, usa, america, states, canada, mexico, brazil, argentina, asia,
      japan, korea, china, india, singapore, philippines, africa, australia, aussie, oz, zealand,
      nz, london, berlin, paris, york, chicago, seattle, california, texas, hawaii, toronto, sydney,
      tokyo`,
    CLOCK_CHANGE: `
      daylight saving|savings|time, dst, summer|winter time, summertime, spring forward,
      clock ~ change|back|forward|shift, change ~ clocks, time change`,
  },
  naming: ["daytag", "timezone & my|WRONG|CHANGE|which|what"],
  decisive: [
    "timezone",
    "CLOCK_CHANGE",
    "what|which|whose zone",
    "local|my|device|own|gm|gms|their|whose time & SHOWS|in|or|convert|is & !have-time|first-time",
    "SESSION|GAME|times ~ show|display ~ in ~ time",
    "hour off|ahead|behind|early|late|earlier|later|difference & !make|move|reschedule",
    "off by ~ hour|day",
    "why ~ WEEKDAY ~~ WEEKDAY",
  ],
  strong: [
    // The time looks wrong.
    "TIMES|day|date ~ WRONG|different|shifted|differ & !posted",
    "wrong|different|incorrect|weird|odd [start|session|game|local] TIMES|day|date",
    "TIMES ~~ not correspond|match|agree|line-up|mine",
    "time|hour ~ not ~ time|hour",
    "SHOWS [at|as] oclock & !WHEN",
    "why|times|games|sessions ~~ midnight|middle-of-the-night",
    "why ~~ oclock",
    "SESSION|game|time ~ moved|shifted|jumped|changed ~ hour",
    "oclock & always|usually|used-to|was & now|suddenly",
    // Two people see two times.
    "SHOWS|see ~ oclock|WEEKDAY & but|instead|should|yet|though|however",
    "WEEKDAY ~~ SHOWS ~ WEEKDAY",
    "GM ~ says|said|swears|told|thinks & but & APP & at|oclock|time",
    "TIMES & mine or|vs|versus theirs|his|hers|GM",
    "GM time or|vs|versus mine|my",
    "which|whose time|clock & real|right|correct|mine|SHOWS|use",
    // Zones and converting.
    "my|TIMES zone",
    "local|home time",
    "wrong country|region|city",
    "time difference|conversion|settings|setting|format|override|math|maths",
    "convert|conversion ~~ TIMES|automatically",
    "TIMES ~ convert|adjusted|localized",
    "ZONE_NAME & TIMES|SHOWS|CHANGE|use|in-ZONE_NAME & !any",
    "FAR_AWAY & times|schedule|clock|oclock|SESSION-time|game-time",
    "FAR_AWAY & time|hour & show|still|not|change|display",
    "GM|i|we|players ~ in FAR_AWAY & see|show|time|when",
    "thinks ~ i am|live in",
    "what time ~~ think",
    "gps|location & time|APP|you",
    // The second time and the day tag.
    "two [different] times",
    "day tag|label|shift|offset",
    "small|second|grey|other|smaller|tiny|extra time & under|below|next|what|why",
    "plus|minus one|1 & day",
  ],
  fair: ["ZONE_NAME|override", "24|12 hour", "times ~ SHOWS", "day ahead|behind|off|later|earlier"],
  weak: ["^ times|clock|zone $", "location & APP|permission|use|track"],
  hints: `
    TIMES, FAR_AWAY|ZONE_NAME, WRONG|different|differ, oclock, says|shows|displayed|listed|appears,
    ahead|behind|earlier|later|shifted, convert|local|adjust, where he|she|they|GM live,
    for me|him|her|them, which is correct|right, zone|region`,
};
