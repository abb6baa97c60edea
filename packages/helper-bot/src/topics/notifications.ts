import type { TopicKeywords } from "./topic";

export const notifications: TopicKeywords = {
  concepts: {
    ALERT:
      "notification, notify, alert, pings, pinged, pinging, push notification|message|alert, heads up, message banners, notices",
    NOISE:
      "buzz, ding, beep, vibrate, vibration, chime, ping, sound, noise, ringing, blowing up, going off, lighting up, popup, banners, wake|waking|woke me",
  },
  decisive: [
    "notification",
    "ALERT & SWITCH_OFF|SWITCH_ON|TOO_MANY|NOT|settings|only|when|get",
    "mute|unmute|silence|snooze ~ CHAT|GROUP_CHAT|PARTY|APP|bot|dms|everything|you",
    "ping|alert|notify|tell|warn|buzz me when|if|whenever|about & !WHEN-I|WHEN-is|WHEN-MY|tell-me-about|tell-me-if",
    "do not disturb",
    "PHONE|APP ~~ NOISE & !ad",
  ],
  strong: [
    "ALERT",
    "NOISE & SWITCH_OFF|SWITCH_ON|TOO_MANY|MESSAGE|CHAT & !ad",
    "SWITCH_ON|SWITCH_OFF ~ push",
    "let me know when|if",
    "be|get told|informed|warned|reminded when|if|about|before",
    "not know|see|notice|realize ~~ message & until|unless",
    "stop ~ bot|you ~ messaging|telling|sending",
    "bot ~ stop|keeps ~ messaging|telling|sending",
  ],
  fair: [
    "mute|unmute",
    "quiet hours|mode",
    "silent mode",
    "toggles",
    "reminder & SESSION|GAME|SWITCH_OFF|SWITCH_ON",
  ],
  weak: ["=push|NOISE", "silence"],
};
