import type { TopicKeywords } from "./topic";

export const notifications: TopicKeywords = {
  givesWayTo: "AD",
  concepts: {
    ALERT: `
      notification, notify, alert, pings, pinged, pinging, heads up, notices, message banners,
      push notification|message|alert|settings|on|off|work|BROKEN,
      have|get|support|any|about|no push`,
    NOISE: `
      buzz, ding, beep, chime, ping, ringing, vibrate, vibration, sound, noise, popup,
      pops|popped|popping up, banners, pushes, blow|light up, goes|going off, waking|wakes|woke me,
      disturbed by`,
    PESTER: "tell, message, text, send, write, bug, bother, inform, remind",
  },
  naming: [
    "SWITCH_OFF|SWITCH_ON|TOO_MANY|NOT ~ notification",
    "notification ~ off|on|settings|BROKEN",
  ],
  decisive: [
    "notification",
    "ALERT & SWITCH_OFF|SWITCH_ON|TOO_MANY|NOT|settings|only|when|get",
    // Wanting quiet.
    "mute|unmute|silence|snooze ~ CHAT|GROUP_CHAT|PARTY|APP|bot|dms|everything|you",
    "PHONE|APP ~~ NOISE",
    "stop|quit|not|no-need ~ PESTER me ~ when|whenever|every|each|about & !PERSON-keeps|THEM",
    "shut up & CHAT|APP|PHONE|bot",
    "do not disturb",
    // Wanting to be told.
    "ping|alert|notify|warn|buzz|email|text me when|if|whenever|about|before",
    "tell me when someone|anyone|people",
    "I ~ be|get notified|alerted|pinged",
  ],
  strong: [
    "ALERT",
    "lock screen",
    "lockscreen",
    "SWITCH_ON|SWITCH_OFF ~ push",
    // Wanting quiet.
    "NOISE & SWITCH_OFF|SWITCH_ON|TOO_MANY|MESSAGE|CHAT",
    "banners & screen|top|keep & !offline|EMAIL",
    "quiet|silent|peace & night|sleep|PHONE|APP|CHAT",
    "want it quiet",
    "get ~ peace|quiet",
    "not ~ disturbed|bothered|interrupted",
    "turn ~ PARTY|dms|CHAT off",
    "NOT want ~ told|hear about every",
    "stop ~ bot|you ~ PESTER",
    "bot|you ~ stop|keep ~ PESTER & !account|data|EMAIL",
    // Wanting to be told.
    "let me know when|if",
    "advise|warning|advice when",
    "reminder ~ before|for|about",
    "I ~ be|get told|informed|warned|reminded when|if|about|before & !DECIDED",
    "be|get|keep-me informed|updated|told|warned ~ about|of ~ messages|applications",
    "know|told|hear|find-out when|if ~ someone|people|anyone ~ message|dm|write|reply|text",
    // Missing things.
    "NOT|only ~ know|see|notice|realize|told|warned|hear|find-out|learn ~~ MESSAGE & until|unless|when",
    "NOT ~ get|receive ~ when ~~ MESSAGE|applies",
    "miss ~ messages & keep|always|because",
    "nothing|anything|NOT & APP is closed",
  ],
  fair: [
    "mute|unmute|toggles",
    "quiet|silent hours|mode",
    "reminder & SESSION|GAME|SWITCH_OFF|SWITCH_ON",
  ],
  weak: ["^ push $", "NOISE", "silence"],
  hints: `
    NOISE|push, SWITCH_OFF|SWITCH_ON, TOO_MANY, PHONE, told|tell-me|know|warn|inform|miss,
    when|whenever|every-time ~ MESSAGE|someone|anyone, settings|toggle,
    sleep|asleep|at-work|night|meeting`,
};
