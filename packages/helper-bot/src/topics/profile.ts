import type { TopicKeywords } from "./topic";

export const profile: TopicKeywords = {
  givesWayTo: "CHARACTER|MY_CHARACTER|stats|BORDER|frame|LISTING|APPLICANT",
  concepts: {
    NAME: `
      username, nickname, nick, gamertag, screenname, displayname, pseudo, pseudonym, alias,
      moniker, surname, deadname, display|screen|profile|account|real|full|first|last name,
      my name !forward|down|off|in|on|from, my handle|tag, new|different handle, what i am called,
      name i can use, name ~ people|others|everyone see, name ~ shown|displayed|appears,
      that|this|the name ~ taken|reserved|allowed|available|rejected,
      dumb|stupid|silly|joke|bad|embarrassing|cringe name`,
    BIO: `
      bio, biography, tagline, pronouns, profile description|text|blurb, about section,
      my|the|^|edit|change|update|write about me, about me section|text|part|page|box|blurb,
      about myself, description|blurb|something|bit of|about me|myself`,
    SET: "CHANGE, REMOVE, upload, add, choose, pick, put, write, crop",
  },
  decisive: [
    "SET|new ~ NAME|BIO",
    "SET|use [my|profile|new|different|my-profile] PICTURE",
    "CHANGE|personalize|fill-out|complete|improve|set-up|spruce-up [my] profile",
    "rename myself|me|account",
    "what|who ~~ see ~~ my profile",
  ],
  strong: [
    // Name and bio.
    "NAME|BIO",
    "CHANGE name & !GAME|CLASS",
    "go-by|use|want|pick ~ different|another|new name & !GAME",
    "describe|introduce myself & !PARTY|JOIN",
    "put|add|list|mention my experience",
    // Picture.
    "pfp|avatar|avi",
    "my|profile|new|different|upload PICTURE",
    "PICTURE ~ BROKEN|blurry|upload|sideways|cropped",
    "PICTURE of-me|of-myself|instead-of",
    // The page as a whole.
    "CHANGE my information|details|page|look|appearance",
    "make my page|profile ~ look|better|nicer|stand",
    "on my page|profile & list|put|write|add|mention|say",
    "my [own] page & see|look|view|open",
    "how|what ~ i appear|look|come-across|show-up ~ others|people|gms|players",
    "public profile",
  ],
  fair: [
    "my profile",
    "profile page|settings",
    "call me",
    "colored|coloured|my initial",
    "letter instead",
  ],
  weak: ["profile|PICTURE", "=name & !your"],
  hints: `
    name|surname|handle|alias, PICTURE, CHANGE|upload, myself|about-me, my page|profile,
    appear|shows|displayed|called|known, blank|default|silhouette|initial|placeholder,
    others|people see, experience|intro|description|blurb`,
};
