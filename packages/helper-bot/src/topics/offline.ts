import type { TopicKeywords } from "./topic";

export const offline: TopicKeywords = {
  concepts: {
    NO_SIGNAL: `
    NOT ~ INTERNET, bad|poor|weak|spotty|patchy|slow|flaky|terrible|unstable|lost|lose|dodgy|shaky INTERNET,
    INTERNET ~ down|dropped|drops|died|cut|out|bad|spotty|lost|back|weak|off|dropping|returns|terrible,
    airplane|flight|plane mode, back online, dead zone, go|get|am online`,
    UNDERGROUND:
      "tunnel, subway, underground, plane, train, metro, basement, elevator, camping, tube",
  },
  decisive: [
    "offline",
    "retry|retrying & !sync|password|login|SHEET_SITE",
    "MESSAGE|chat|dm|nothing ~~ NOT|stuck|trouble ~ SEND & !EMAIL",
    "unsent|undelivered|queued",
    "MESSAGE ~ stuck|failed|failing|pending|hanging|spinning|bounced|queue|fail",
    "NO_SIGNAL & MESSAGE|CHAT|APP|FEED|SEND|GAME|apply",
    "MESSAGE ~~ twice|duplicate|duplicated|double & !EMAIL",
  ],
  strong: [
    "NO_SIGNAL",
    "reconnect|reconnecting|disconnected|disconnecting|disconnects",
    "NOT|stuck|trouble ~ SEND & !EMAIL|APPLICATION|notification|LINK",
    "CANNOT ~ connect|reach ~ server|APP|$",
    "stuck|says|keeps ~ connecting|sending",
    "INTERNET error|problem|issue|lost",
    "UNDERGROUND & MESSAGE|CHAT|APP|FEED|SEND",
    "red|exclamation|warning|clock|spinner|spinning ~~ MESSAGE",
    "resend ~ MESSAGE",
    "did MY ~ MESSAGE ~ SEND",
    "failed|stuck|pending MESSAGE",
  ],
  fair: ["cached|cache", "FEED|CHAT|APP ~ not ~ load|refresh|update", "send|sending ~ BROKEN"],
  weak: ["INTERNET", "connecting"],
};
