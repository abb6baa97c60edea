import type { TopicKeywords } from "./topic";

export const findGame: TopicKeywords = {
  isOftenBackground: true,
  givesWayTo: "OWN_LISTING|AS_GM|APPLIED|APPLICANT|to-HOST|for-MY_GAME",
  concepts: {
    KIND: "SYSTEM, PLATFORM, TONE, PLAY_STYLE, ADVENTURE",
    WANTED: `
      GAME, SYSTEM, ADVENTURE, SESSION, something|somewhere|people|someone to|i-can play|join|game`,
    GAMES: "games, campaigns, tables, groups, oneshots, listings, adventures",
    ANY: `
      =any !way, anything, something, is|are there !way|option|button|limit,
      anyone ~ running|hosting|playing|doing|gming|dming`,
    ON_OFFER: `
      available, open, out there, on offer, going on, running, listed, around, can i join|play`,
    KNOWN_GAME: `
      MY_GAME, the|that|this KIND|WEEKDAY GAME, APPLIED, joined, do|have I have|got`,
  },
  decisive: [
    "^ lfg|lfgm|lfdm !post|listing|ad",
    "looking|searching|lf for|a ~ group|GM|table|party|campaign !chat",
    "find|get|give|show me ~ WANTED & !MY ~ GAME|SESSION",
    "who|anyone|someone ~ running|hosting|gming|dming|runs & KIND|DAY|GAME|anything",
    // The Feed's filters.
    "filter ~ FEED|GAME|KIND|DAY|day|system|tone|platform|SEAT",
    "clear|reset|apply filter",
    "hide|exclude|skip|remove|without full|filled|closed GAME",
    "no GAMES match|found|showing|available",
  ],
  strong: [
    // Wanting a game.
    "LOOK_FOR ~ WANTED & !MY_GAME|my-next|my-SESSION|found",
    "LOOK_FOR my first|next-new GAME",
    "PERSON to play with",
    "any recs|recommendations|suggestions",
    "list of GAMES",
    "LOOK_FOR ~ specific|certain|particular system|GAME",
    "=find|=get|=give|=show me something|anything|one",
    "find|need|want|seek|lf a|an|new GM & !be-a|become",
    "need|want a|an|some|new [new|different|another|good|KIND|DAY] [KIND|DAY] GAME !CHAT & !JOIN",
    "need|want|find ~ new|another one & PARTY|GAME & !CHARACTER|LINK|EMAIL",
    "need|want|craving|fancy|after [something|more|crunchy|good] KIND & !players|CHANGE|CHARACTER|JOIN",
    "WANT|where-can-i|where-to [to] play|try|learn|join|get-into ~ KIND|DAY|something|ttrpg|rpg|tabletop",
    "^ something that|with|more|less & story|fighting|KIND",
    "want|like|love|looking|chance to be player",
    "forever GM & play|player",
    "nobody to play with",
    "where ~ start playing",
    "i am ~ free|available & DAY|TIME_OF_DAY & !anymore|not",
    "have|got|am DAY free|off|open",
    // Asking what there is.
    "ANY ~ GAME|SYSTEM & KIND|DAY|TIME_OF_DAY|ON_OFFER|SEAT|recruiting|join & !KNOWN_GAME",
    "ANY ~~ SYSTEM|PLATFORM|TONE & !KNOWN_GAME",
    "anyone ~ starting|running|hosting something|anything",
    "got|have any KIND",
    "do you have KIND|GAME",
    "KIND|open|available ~ GAMES & !my",
    "where ~ GAMES & !my",
    "what|which ~ GAME|else ~ ON_OFFER|there",
    "what|anything ~ ON_OFFER & DAY|KIND",
    "what is on|happening|ON_OFFER|going DAY|$ & !my",
    "what is good|new DAY",
    "what|which ~ can i join|play",
    "what|which systems|games ~ people|run|here|played",
    // Room at a table.
    "GAME with|that-have|having ~ SEAT|room & !there-is|THAT_GAME",
    "which|what|any GAME ~ have|got room|SEAT",
    "who|anyone ~ got|have room|SEAT",
    "GAME|GM|anyone|who ~ recruiting|accepting|taking-PLAYER|looking-for-PLAYER & !AS_GM",
    "GAME|anyone|who ~ need|want|missing ~ PLAYER|CLASS|tank|one-more & any|anyone|who|which",
    // Narrowing the list.
    "use|remove|change|set filters",
    "search|sort|narrow|browse by|down",
    "narrow|whittle|sort ~~ by system|tone|day|platform|weekday|date|genre",
    "narrow|limit|restrict ~ list|FEED|results|down & KIND|DAY|only",
    "only ~ show|see|want|GAME|KIND & GAME|KIND|SEAT",
    "see|show ~ DAY|KIND ones",
    "more|other|different GAMES|systems & see|load|show|find|list",
  ],
  fair: [
    "filter|lfg",
    "ANY ~ GAME|SEAT",
    "ANY & DAY & !KNOWN_GAME",
    "KIND|DAY ~ GAME & !KNOWN_GAME|political-campaign",
    "GAME|SYSTEM ~ DAY|TIME_OF_DAY|PLATFORM|TONE|PLAY_STYLE & !KNOWN_GAME|was|last",
    "GAME ~ SYSTEM|ADVENTURE|near|nearby & !KNOWN_GAME",
    "WANT|where-can-i [to] play",
    "show|see|list|view ~ GAMES & !my",
    "FEED ~ empty|nothing|work|refresh",
    "open|free|empty|available SEAT & !to-free|to-open",
    "new to ~ SYSTEM|hobby|ttrpg|rpg|tabletop",
    // A follow-up with no search before it.
    "^ what|how about DAY|KIND",
    "^ and|or [on] DAY|KIND",
  ],
  weak: [
    "SYSTEM|PLATFORM|TONE & !ASKING|what|which",
    "browse|search|FEED|games|campaigns|oneshots|listings",
  ],
  hints: `
    LOOK_FOR, KIND, DAY|TIME_OF_DAY, games|campaigns|tables|groups|oneshots|listings|a-GAME, ANY,
    to play, narrow|sort|only, other|different|more systems|games, FEED|the-list,
    open|available|out-there, need|want|craving|itch|fancy|itching, new here|to|player`,
};
