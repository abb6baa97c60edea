import type { TopicKeywords } from "./topic";

export const withdraw: TopicKeywords = {
  concepts: {
    CANNOT_PLAY: `
    can not|no-longer ~ make|play|attend|commit|continue ~~ anymore|longer, not for me,
    can no longer make|play|attend|commit|continue, not ~ good|right fit, not working out,
    not want|wish to ~ play|be-in|be-part|continue|stay|join, no longer want|wish to,
    not ~ enjoying|vibing|feeling|having-fun, done with ~ GAME, too busy, not have time,
    no longer ~ time|available|free|interested`,
  },
  decisive: [
    "CANCEL|REMOVE|withdraw ~ APPLICATION & !ACCOUNT|deletion & !close|closing & !their|someones",
    "take|pull|get ~ APPLICATION back|down|out",
    "unapply|unjoin|unenroll|unsign|unrequest",
    "LEAVE ~ PARTY|GAME|SESSION|APPLICATION|SYSTEM & !PERSON-left|PERSON-quit",
    "take|remove|get|cross|scratch|strike my name ~ off|from|out",
    "give|free up my SEAT",
    "give|free|release|cancel|surrender my SEAT",
    "APPLIED|joined|accepted & HOW_TO LEAVE",
    "APPLIED|APPLICATION & CANCEL|REMOVE it|that|one|$ & !APPLICANT & !account",
    "CHANGED_MIND ~ JOIN|APPLICATION",
    "undo|cancel|reverse|unsend applying|joining",
    "resign|surrender|relinquish|vacate|forfeit my SEAT",
    "pull|cancel|withdraw|delete my app|apps $",
    "i ~ have-to|need-to|got-to|must drop ~ GAME|one|out",
  ],
  strong: [
    "APPLIED|joined|my-APPLICATION & CHANGED_MIND|BY_MISTAKE|wrong-GAME|wrong-one|CANNOT_PLAY",
    "HOW_TO LEAVE [it|them|early|gracefully|politely|now|from] $",
    "CANNOT_PLAY & GAME|SESSION|GM",
    "LEAVE & GAME & HOW_TO|I-am & !account",
    "CHANGED_MIND & JOIN|GAME & !OWN_LISTING|account",
    "drop|dip|bail from|on|out ~ GAME",
    "if|when|after ~ i leave|quit|withdraw|drop-out",
    "after leaving|quitting|withdrawing",
    "stop being ~ PARTY|PLAYER",
    "nvm|nevermind|forget & APPLICATION",
    "accidentally ~ apply|join|TAP-apply",
    "give my SEAT",
    "joined|applied ~ too many",
  ],
  fair: ["withdraw|withdrawal", "CANNOT_PLAY", "drop|bow|back|pull out", "i quit|resign|want-out"],
  weak: ["LEAVE", "retract|rescind"],
  hints: `
    LEAVE, CANCEL, CHANGED_MIND, CANNOT_PLAY, anymore, i am out|done, PARTY,
    APPLIED|APPLICATION|joined, my SEAT, politely|gracefully|drama|awkward|quietly,
    clash|conflict|overcommitted|burnt-out|burned-out|too-much, hate|dislike|boring|not-enjoying`,
};
