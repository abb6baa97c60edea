import type { TopicKeywords } from "./topic";

export const withdraw: TopicKeywords = {
  givesWayTo: "ACCOUNT-deletion|my-account|STAYING",
  concepts: {
    STAYING: `
      not want|trying|looking|going to LEAVE, without leaving|quitting, instead of leaving|quitting,
      rather not LEAVE`,
    SOMEONE_LEFT: "PERSON|GM [has|have] left|quit|dropped|bailed",
    CANNOT_PLAY: `
      can not|no-longer ~ make|play|attend|commit|continue ~~ anymore|longer,
      can no longer make|play|attend|commit|continue, not ~ able to ~ play|attend|continue,
      not|no want|wish ~ play|be-in|be-part|continue|stay|join,
      rather not ~ play|be-in|continue|stay, no longer want|wish to,
      no longer ~ time|available|free|interested, too busy, not have time, not for me,
      not ~ good|right fit, not working out, not ~ enjoying|vibing|feeling|having-fun,
      done with ~ GAME`,
  },
  decisive: [
    "unapply|unjoin|unenroll|unsign|unrequest",
    "if|when|after i withdraw",
    // Taking back an application.
    "CANCEL|REMOVE|withdraw|retire ~ APPLICATION & !close|their|someones",
    "stop|end|kill my APPLICATION",
    "take|pull|get ~ APPLICATION back|down|out",
    "CANCEL|withdraw|delete my app $",
    "CANCEL applying|joining",
    "APPLIED|APPLICATION & CANCEL|REMOVE [of] it|that|one|$ & !APPLICANT",
    "pending|APPLIED & WANT|HOW_TO ~ CANCEL|withdraw & !APPLICANT|AS_GM",
    "CHANGED_MIND ~ JOIN|APPLICATION",
    "TAP ~ join|apply & wrong|BY_MISTAKE",
    "take|remove|get|cross|scratch|strike my name ~ off|from|out",
    // Leaving a party.
    "LEAVE ~ PARTY|GAME|SESSION|APPLICATION|SYSTEM & !SOMEONE_LEFT|STAYING",
    "APPLIED|joined|accepted & HOW_TO LEAVE",
    "give|free|release|cancel|resign|surrender|relinquish|vacate|forfeit [up] my SEAT",
    "i ~ have-to|need-to|got-to|must drop ~ GAME|one|out",
    "end|stop my participation",
  ],
  strong: [
    // Second thoughts.
    "APPLIED|joined|my-APPLICATION & CHANGED_MIND|BY_MISTAKE|wrong-GAME|wrong-one|CANNOT_PLAY",
    "CHANGED_MIND|nvm|forget & JOIN|APPLICATION",
    "CHANGED_MIND & GAME & !OWN_LISTING",
    "accidentally ~ apply|join",
    "cancel|undo before ~ GM",
    "joined|applied|am-in ~ too many",
    "said yes & now ~ CANNOT",
    "not want ~ SEAT",
    "let one go",
    "turn down a GAME",
    // Leaving.
    "HOW_TO LEAVE [it|them|early|gracefully|politely|now|from] $",
    "LEAVE & GAME & HOW_TO|I-am & !SOMEONE_LEFT|STAYING",
    "CANNOT_PLAY & GAME|SESSION|GM",
    "not like|enjoy ~ GM|GAME & go|out|LEAVE",
    "drop|dip|bail from|on|out ~ GAME",
    "^ drop GAME",
    "step down as PLAYER",
    "take myself|me off|out",
    "GM ~ i am out",
    "stop being ~ PARTY|PLAYER",
    "if|when|after ~ i leave|quit|drop-out",
    "after leaving|quitting|withdrawing",
  ],
  fair: ["withdraw|withdrawal", "CANNOT_PLAY", "drop|bow|back|pull out", "i quit|resign|want-out"],
  weak: ["LEAVE & !STAYING", "retract|rescind"],
  hints: `
    LEAVE & !STAYING, CANCEL, CHANGED_MIND, CANNOT_PLAY, anymore, i am out|done, PARTY,
    APPLIED|APPLICATION|joined, my SEAT, politely|gracefully|drama|awkward|quietly,
    clash|conflict|overcommitted|burnt-out|burned-out|too-much, hate|dislike|boring|not-enjoying`,
};
