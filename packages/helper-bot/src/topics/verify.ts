import type { TopicKeywords } from "./topic";

export const verify: TopicKeywords = {
  givesWayTo:
    "PASSWORD|reset|deletion|deleted|erased|notification|SHEET_DATA|i-verified|i-have-verified",
  concepts: {
    VERIFY: "verify, verification, unverified, reverify",
    VERIFICATION: `
      VERIFY, confirm, confirmation, unconfirmed, activate, activation, unactivated, validate,
      validation`,
  },
  naming: ["VERIFY & EMAIL|account|LINK|i|my"],
  decisive: [
    "VERIFY",
    "VERIFICATION ~ EMAIL|LINK|account|address|code",
    "EMAIL|account|address ~ VERIFICATION",
    "SIGNED_UP|welcome & EMAIL|LINK",
    "until|before|unless|without ~ confirm & CANNOT|need|have-to",
  ],
  strong: [
    // The e-mail has not come.
    "EMAIL & NOT ~ ARRIVE|send",
    "no|nothing|where|waiting|check|skip ~ EMAIL & !where-is-my-inbox",
    "spam|junk folder|box",
    "EMAIL ~~ spam|junk|blocked|filtered|bounced",
    "nothing|not|check|looked ~ spam|junk",
    "wrong|typo|mistyped ~ EMAIL & !login",
    "resend|resent & !MESSAGE",
    "send ~ EMAIL|LINK & AGAIN",
    "need|want|get|request another|new|fresh LINK|EMAIL|code",
    "60|sixty second",
    // The link.
    "LINK ~ expire|dead|already-used|already-clicked",
    "expired LINK",
    "LINK ~ valid|last|good-for & how-long",
    "TAP ~ LINK & nothing|BROKEN|still",
    "TAP confirm",
    "confirm button",
    "need|have|must ~ confirm",
    "button & =confirm & LINK|EMAIL",
    // What an unverified account cannot do.
    "only browse",
    "prove ~~ EMAIL|real|me",
    "browse|read|look & CANNOT ~ anything|post|apply|message",
    "CANNOT ~ post|message|apply ~ or|and ~ post|message|apply",
    "EMAIL & CANNOT ~ post|apply|message",
  ],
  fair: [
    "confirmation|activation|unconfirmed|validation",
    "LINK ~ EMAIL",
    "EMAIL LINK",
    "send it again $",
    "SIGNED_UP & CANNOT",
  ],
  weak: ["EMAIL", "^ VERIFICATION $", "LINK ~ BROKEN"],
  hints: `
    EMAIL, LINK|code, SIGNED_UP, VERIFICATION, NOT ~ ARRIVE, spam|junk|promotions, banner|prompt,
    expired|valid, AGAIN & send, address, CANNOT ~ apply|post|message`,
};
