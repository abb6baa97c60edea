import type { TopicKeywords } from "./topic";

export const profile: TopicKeywords = {
  concepts: {
    NAME: `
    username, nickname, display|screen|profile|account name, my name|handle|alias|nick|tag, gamertag,
    screenname, displayname, what i am called, name ~ people|others|everyone see, real|full|last name`,
    BIO: "bio, biography, about me section|text|part|page|box|blurb|$, about section, profile description|text|blurb, pronouns, tagline, about myself",
  },
  decisive: [
    "CHANGE|REMOVE|upload|add|new|choose|pick|put|write|crop ~ NAME|BIO & !CHARACTER|LISTING|APPLICANT",
    "CHANGE|REMOVE|upload|add|new|choose|pick|put|crop|use [my|profile|new|different|my-profile] PICTURE & !CHARACTER|MY_CHARACTER|BORDER|frame|LISTING",
    "CHANGE|personalize|fill-out|complete|improve|set-up|spruce-up [my] profile & !frame|BORDER",
    "rename myself|me|account",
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
  ],
  fair: [
    "my profile",
    "colored|coloured|my initial",
    "letter instead",
    "call me",
    "profile page|settings",
  ],
  weak: ["profile", "PICTURE", "=name"],
};
