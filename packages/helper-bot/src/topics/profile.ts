import type { TopicKeywords } from "./topic";

export const profile: TopicKeywords = {
  concepts: {
    NAME: `
      username, nickname, display|screen|profile|account name, gamertag, screenname, displayname,
      what i am called, name ~ people|others|everyone see, real|full|last name,
      that|this|the name ~ taken|reserved|allowed|available|rejected,
      my name !forward|down|off|in|on|from, my handle|alias|nick|tag, pseudo, pseudonym, surname,
      moniker, alias, new|different handle, name i can use, name ~ shown|displayed|appears,
      deadname, first name, nick`,
    BIO: `
      bio, biography, about section, profile description|text|blurb, pronouns, tagline,
      about myself, my|the about me, ^ about me, about me section|text|part|page|box|blurb,
      edit|change|update|write about me`,
  },
  decisive: [
    "CHANGE|REMOVE|upload|add|new|choose|pick|put|write|crop ~ NAME|BIO & !CHARACTER|LISTING|APPLICANT",
    "CHANGE|REMOVE|upload|add|choose|pick|put|crop|use [my|profile|new|different|my-profile] PICTURE & !CHARACTER|MY_CHARACTER|stats|BORDER|frame|LISTING",
    "CHANGE|personalize|fill-out|complete|improve|set-up|spruce-up [my] profile & !frame|BORDER",
    "rename myself|me|account",
    "what|who ~~ see ~~ my profile & !CHARACTER|frame",
  ],
  strong: [
    "BIO",
    "NAME & !CHARACTER",
    "profile PICTURE",
    "pfp|avatar|avi",
    "my PICTURE & !CHARACTER",
    "CHANGE name & !CHARACTER|GAME|CLASS",
    "go-by|use|want|pick ~ different|another|new name & !CHARACTER|GAME",
    "PICTURE ~ BROKEN|blurry|upload|sideways|cropped",
    "upload ~ PICTURE",
    "new|different PICTURE",
    "CHANGE my information|details|page|look|appearance",
    "how|what ~ i appear|look|come-across|show-up ~ others|people|gms|players",
    "describe|introduce myself & !PARTY|JOIN",
    "on my page|profile & list|put|write|add|mention|say & !CHARACTER|CLASS|BORDER|frame",
    "public profile",
    "PICTURE of me|myself",
    "description|blurb|something|bit of|about me|myself",
    "PICTURE instead of",
  ],
  fair: [
    "my profile",
    "colored|coloured|my initial",
    "letter instead",
    "call me",
    "profile page|settings",
  ],
  weak: ["profile", "PICTURE", "=name & !your"],
  hints: `
    name|surname|handle|alias, PICTURE, CHANGE|upload, myself|about-me, my page|profile,
    appear|shows|displayed|called|known, blank|default|silhouette|initial|placeholder,
    others|people see, experience|intro|description|blurb`,
};
