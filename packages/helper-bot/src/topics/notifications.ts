import type { TopicKeywords } from "./topic";

export const notifications: TopicKeywords = {
  concepts: {
    ALERT: `
      notification, notify, alert, pings, pinged, pinging, push notification|message|alert,
      heads up, message banners, notices, push settings|alerts|on|off|work|working,
      have|get|getting|support|any|about|no push|pushes`,
    NOISE: `
      buzz, ding, beep, vibrate, vibration, chime, ping, sound, noise, ringing, blowing up,
      going off, lighting up, popup, banners, waking|wakes|woke me, blow|blows up, goes off,
      lights up, pop up, pushes`,
  },
  naming: [
    "SWITCH_OFF|SWITCH_ON|TOO_MANY|NOT ~ notification",
    "notification ~ off|on|settings|BROKEN",
  ],
  decisive: [
    "notification",
    "ALERT & SWITCH_OFF|SWITCH_ON|TOO_MANY|NOT|settings|only|when|get",
    "mute|unmute|silence|snooze ~ CHAT|GROUP_CHAT|PARTY|APP|bot|dms|everything|you",
    "ping|alert|notify|warn|buzz|email|text me when|if|whenever|about|before",
    "tell me when someone|anyone|people",
    "do not disturb",
    "PHONE|APP ~~ NOISE & !ad",
    "stop|quit|not|no-need ~ telling|tell|messaging|bugging|bothering|informing|reminding me ~ when|whenever|every|each|about & !PERSON-keeps|THEM",
    "shut up & CHAT|APP|PHONE|bot",
    "I ~ be|get notified|alerted|pinged",
  ],
  strong: [
    "ALERT",
    "NOISE & SWITCH_OFF|SWITCH_ON|TOO_MANY|MESSAGE|CHAT & !ad",
    "SWITCH_ON|SWITCH_OFF ~ push",
    "let me know when|if",
    "I ~ be|get told|informed|warned|reminded when|if|about|before",
    "not know|see|notice|realize ~~ message & until|unless",
    "stop ~ bot|you ~ messaging|telling|sending",
    "bot ~ stop|keeps ~ messaging|telling|sending",
    "NOT ~ know|see|notice|realize|told|warned|hear ~~ MESSAGE & until|unless|when",
    "miss|missing ~ messages & keep|always|because",
    "NOT ~ get|receive ~ when ~~ MESSAGE|applies",
    "advise|warning|advice when",
    "know|told|hear|find-out when|if ~ someone|people|anyone ~ message|dm|write|reply|text",
    "quiet|silent|peace & night|sleep|sleeping|PHONE|APP|CHAT",
    "NOT want ~ told|notified|hear about every",
    "lock-screen|lockscreen",
    "banners & screen|top|keep|TOO_MANY|SWITCH_OFF & !AD|offline|EMAIL",
    "only ~ find-out|see|know|notice|learn ~~ messages ~ when|after|if|once",
    "nothing|anything|NOT & APP is closed",
    "reminder|reminders ~ before|for|about",
  ],
  fair: [
    "mute|unmute",
    "quiet hours|mode",
    "silent mode",
    "toggles",
    "reminder & SESSION|GAME|SWITCH_OFF|SWITCH_ON",
  ],
  weak: ["^ push $", "NOISE", "silence"],
  hints: `
    NOISE|push, SWITCH_OFF|SWITCH_ON, TOO_MANY, PHONE, told|tell-me|know|warn|inform|miss,
    when|whenever|every-time ~ MESSAGE|someone|anyone, settings|toggle,
    sleep|asleep|at-work|night|meeting`,
};
