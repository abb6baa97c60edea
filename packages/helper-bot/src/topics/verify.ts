import type { TopicKeywords } from "./topic";

export const verify: TopicKeywords = {
  concepts: {
    VERIFICATION: `
    verify, verification, unverified, reverify, confirm, confirmation, unconfirmed, activate,
    activation, validate, validation, unactivated`,
  },
  naming: [
    "verify|verification|unverified|reverify & EMAIL|account|LINK|i|my & !password|i-verified|i-have-verified",
  ],
  decisive: [
    "verify|verification|unverified|reverify",
    "VERIFICATION ~ EMAIL|LINK|account|address|code & !password|deletion|delete",
    "EMAIL|account|address ~ VERIFICATION & !password|deletion|delete",
    "SIGNED_UP|welcome & EMAIL|LINK & !password|deleted|erased|deleting|deletion",
    "until|before|unless|without ~ confirm & CANNOT|need|have-to",
  ],
  strong: [
    "resend|resent & !MESSAGE|password",
    "EMAIL & NOT ~ ARRIVE|send & !password|reset|notification",
    "no|nothing|where|waiting ~ EMAIL & !password|reset|notification|where-is-my-inbox",
    "send ~ EMAIL|LINK & AGAIN & !password|reset",
    "spam|junk folder|box",
    "EMAIL ~~ spam|junk & !notification",
    "check|checked ~ EMAIL|spam|junk",
    "LINK ~ expire|expired|dead & !password|reset",
    "expired LINK & !password|reset",
    "60|sixty seconds|second",
    "prove ~~ EMAIL|real|me",
    "only browse",
    "wrong|typo|mistyped ~ EMAIL & !password|login",
    "TAP|clicked ~ LINK & nothing|BROKEN|still & !password|reset|CHARACTER|sheet",
    "nothing|not|checked|looked ~ spam|junk",
    "look-around|browse|read|look & CANNOT ~ anything|post|apply|message",
    "TAP|clicked confirm",
    "CANNOT ~ post|message|apply ~ or|and ~ post|message|apply",
    "LINK ~ valid|last|good-for & how-long & !password|reset",
    "confirm button",
    "button & =confirm & LINK|EMAIL",
    "LINK ~ already used|clicked|opened & !password|reset",
    "EMAIL & CANNOT ~ post|apply|message & !password",
    "need|have|must ~ confirm",
    "skip ~ EMAIL",
    "EMAIL ~ blocked|filtered|bounced",
  ],
  fair: [
    "confirmation|activation|unconfirmed|validation",
    "LINK ~ EMAIL",
    "EMAIL LINK",
    "SIGNED_UP & CANNOT",
    "send it again $",
  ],
  weak: ["EMAIL", "^ VERIFICATION $", "LINK ~ BROKEN"],
  hints: `
    EMAIL, LINK|code, SIGNED_UP, VERIFICATION, NOT ~ ARRIVE, spam|junk|promotions, banner|prompt,
    expired|valid, AGAIN & send, address, CANNOT ~ apply|post|message`,
};
