import type { TopicKeywords } from "./topic";

export const character: TopicKeywords = {
  givesWayTo: "SYNC|JOIN|application",
  concepts: {
    BY_HAND: `
      manually, manual, by hand, from scratch, myself, type ~ in, paper, homebrew CHARACTER|class,
      no|without ~ LINK|sheet|sync|SHEET_SITE, not use|have|on|in ~ SHEET_SITE`,
    EDIT: `
      CHANGE, REMOVE, add, retire, enter, input, record, put, save, upload, type, fill in`,
  },
  decisive: [
    "CHARACTER|CLASS|STATS & BY_HAND",
    "CREATE|EDIT a|an|my|new|another|second|old ~ CHARACTER & !SHEET_SITE|LINK",
    "CHANGE|REMOVE|retire|create|add CHARACTER & !SHEET_SITE|LINK",
    "character editor|creator|creation|card|page|list|slots|profile|tab|name",
  ],
  strong: [
    // Adding and editing.
    "CREATE|CHANGE|REMOVE ~ CHARACTER",
    "EDIT|list|level ~ MY_CHARACTER",
    "MY_CHARACTER & EDIT THEM|it",
    "where ~ put|add|enter THEM & CLASS|CHARACTER",
    "MY_CHARACTER ~ leveled|name|PICTURE|art",
    "BY_HAND & sheet|SHEET_SITE",
    // Stats.
    "EDIT|bump|raise ~ STATS",
    "WRONG & MY_CHARACTER|STATS & !SHEET_SITE",
    "STATS|CHARACTER ~ NOT ~ save",
    "NOT ~ use|have ~ str|dex|stats|ability-scores",
    "need|require|skip|leave ~ stats",
    // Showing them, and how many.
    "WHERE|list|show-off|showcase|display ~ my ~ CHARACTER",
    "CHARACTER|CLASS ~~ on|to|from my profile|page",
    "SEVERAL|second|another|extra CHARACTER",
    "howmanycharacters & I-have|save|CREATE|keep|allowed|profile & !BIO|NAME|APPLICATION|MESSAGE",
  ],
  fair: [
    "MY_CHARACTER",
    "my STATS",
    "=add|=create|=enter|=save|=upload|make-my|put ~ CLASS",
    "=list|=add|=have|enter SEVERAL|both|second class",
    "typed|entered|put & STATS",
    "STATS ~ optional|required|blank|empty|field",
    "characters ~ have-to|must|need-to",
  ],
  weak: ["CHARACTER|stats|howmanycharacters"],
  hints: `
    CHARACTER|howmanycharacters, CLASS, STATS, CREATE|CHANGE|REMOVE|put|save,
    card|roster|collection, BY_HAND, died|retired|dead|leveled, limit|maximum, on my profile|page`,
};
