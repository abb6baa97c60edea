import type { TopicKeywords } from "./topic";

export const character: TopicKeywords = {
  concepts: {
    BY_HAND: `
      manually, manual, by hand, from scratch, myself, without ~ LINK|sheet|sync|syncing|SHEET_SITE,
      not use|have ~ SHEET_SITE, no|without SHEET_SITE, type ~ in, not on|in SHEET_SITE, paper,
      homebrew CHARACTER|class`,
  },
  decisive: [
    "CHARACTER|CLASS|STATS & BY_HAND",
    "CREATE|CHANGE|REMOVE|retire a|an|my|new|another|second|old ~ CHARACTER & !SHEET_SITE|sync|LINK|JOIN|application",
    "CHANGE|REMOVE|retire|create|add CHARACTER & !SHEET_SITE|sync|LINK|apply|application",
    "character editor|creator|creation|card|page|list|slots|profile|tab|name",
  ],
  strong: [
    "CHANGE|REMOVE|add|retire|enter|put|save|upload|rename ~ MY_CHARACTER",
    "CREATE|CHANGE|REMOVE ~ CHARACTER",
    "CHANGE|add|enter|input|save|put-in|type|fill-in|REMOVE|bump|raise ~ STATS",
    "MY_CHARACTER & CHANGE|REMOVE|add|retire|put|save THEM|it",
    "STATS|CHARACTER ~ NOT ~ save",
    "WHERE|list|show-off|showcase|display ~ my ~ characters|pcs|heroes|CHARACTER",
    "more-than-one|multiple|second|another|several|two|extra CHARACTER",
    "CHARACTER|CLASS ~~ on|to|from my profile",
    "WRONG & MY_CHARACTER|STATS & !SHEET_SITE|sync",
    "level ~ MY_CHARACTER",
    "MY_CHARACTER ~ leveled|name|PICTURE|art",
    "howmanycharacters ~ I have|make|create|add|save|keep",
    "BY_HAND & sheet|SHEET_SITE",
    "NOT ~ use|have ~ str|dex|stats|ability-scores|six",
    "need|require|required|skip|leave ~ stats",
    "howmanycharacters & save|make|create|add|keep|allowed|profile & !BIO|NAME|APPLICATION|MESSAGE",
    "put|add|enter|record|list ~ my ~ CLASS",
    "where ~ put|add|enter THEM & CLASS|CHARACTER",
  ],
  fair: [
    "MY_CHARACTER",
    "=add|=create|=enter|=save|=upload|make-my|put ~ CLASS",
    "my STATS",
    "STATS ~ optional|required|blank|empty|field|fields",
    "roll up ~ CHARACTER",
    "=list|=add|=have|enter two|multiple|both|second classes|class",
    "typed|entered|put & STATS",
    "characters ~ have-to|must|need-to",
  ],
  weak: ["CHARACTER", "stats", "howmanycharacters"],
  hints: `
    CHARACTER|howmanycharacters, CLASS, STATS, CREATE|CHANGE|REMOVE|put|save,
    card|roster|collection, BY_HAND, died|retired|dead|leveled, limit|maximum, on my profile|page`,
};
