import type { TopicKeywords } from "./topic";

export const offline: TopicKeywords = {
  givesWayTo: "EMAIL|LINK|SYNC|PASSWORD|hidden",
  concepts: {
    NO_SIGNAL: `
      NOT ~ INTERNET, POOR|lose INTERNET, INTERNET ~ POOR|down|drop|died|cut|out|lost|off,
      airplane|flight|plane mode, dead zone, i am not connected, says not connected, back online,
      go|get|am online, INTERNET ~ back|returns,
      have|get|regain|find ~ signal|connection|internet|wifi|reception again|back`,
    POOR: `
      bad, poor, weak, spotty, patchy, slow, flaky, terrible, awful, unstable, dodgy, shaky,
      garbage, rubbish, sucks`,
    OUT_OF_RANGE: `
      tunnel, subway, underground, metro, tube, train, plane, basement, elevator, camping`,
    STUCK: `
      stuck, fail, pending, hanging, spinning, bounced, queue, delayed, lag, limbo`,
  },
  naming: ["says|shows|banner|am ~ offline"],
  decisive: [
    "offline|retry|unsent|undelivered|queued",
    "MESSAGE|chat|dm|nothing ~~ NOT|stuck|trouble ~ SEND",
    "MESSAGE ~ STUCK",
    "my MESSAGE ~ NOT ~ reach|leaving",
    "MESSAGE ~~ twice|duplicate|double",
    "NO_SIGNAL & MESSAGE|CHAT|APP|FEED|SEND|GAME|apply",
  ],
  strong: [
    // No connection.
    "NO_SIGNAL",
    "reconnect|disconnect|cached",
    "CANNOT ~ connect|reach ~ server|APP|$",
    "INTERNET error|problem|issue|lost",
    "need|require|without|use ~ internet|wifi|data-connection",
    "need|have|must ~ be online|connected & !WHEN",
    "OUT_OF_RANGE & MESSAGE|CHAT|APP|FEED|SEND|use-this|use-it|this-work|it-work",
    "FEED & old|stale|outdated & refresh|update|load",
    "nothing ~ load",
    // A message that did not go.
    "NOT|stuck|trouble ~ SEND & !APPLICATION|notification",
    "stuck|says|keeps|shows [on|at|saying|showing] connecting|sending $|forever|and|but|for",
    "TAP send & nothing|BROKEN|NOT",
    "spinning|spinner|hangs|loading & SEND|MESSAGE",
    "STUCK MESSAGE",
    "resend ~ MESSAGE",
    "did MY ~ MESSAGE ~ SEND",
    "MESSAGE ~ NOT ~ ARRIVE & !ALERT",
    "PARTY|PERSON|THEM|GM|nobody ~ NOT|nobody ~ get|receive my MESSAGE",
    // The mark beside it.
    "red|exclamation|warning|clock ~~ MESSAGE",
    "MESSAGE ~ greyed|grey|faded|red|late|slow",
    "mark|icon|symbol|arrow|circle|triangle|dot ~ next|beside|on|under|by & MESSAGE",
  ],
  fair: [
    "cache",
    "send ~ BROKEN",
    "FEED|CHAT|APP ~ not ~ load|refresh|update",
    "INTERNET & MESSAGE|CHAT|SEND|APP",
    "OUT_OF_RANGE & typed|wrote",
  ],
  weak: ["INTERNET|connecting"],
  hints: `
    INTERNET, MESSAGE|type|typed, SEND, stuck|spinning|hanging|loading|pending|failed|lost,
    slow|spotty|patchy|garbage|weak|terrible|dropped|cut-out|dead,
    OUT_OF_RANGE|commute|rural|countryside|cabin, banner|bar, cached|old|stale,
    queue|later|automatically`,
};
