import type { TopicKeywords } from "./topic";

export const ads: TopicKeywords = {
  concepts: {
    AD: `
    ad, advert, advertisement, advertiser, advertising, commercials, sponsor, sponsored, promo,
    promoted, promotion, promotional, adblock, adblocker, adfree, a|this|that commercial`,
  },
  decisive: [
    "ads|adverts|advertisements|commercials|advertisers|sponsored|adblock|adblocker|adfree",
    "AD card|free|banner|blocker|content|tracking",
    "AD & FEED|SWITCH_OFF|REMOVE|hide|block|TOO_MANY|PAY|why|skip|report & !my-AD|AD-for-MY",
  ],
  strong: [
    "AD",
    "trying to sell",
    "selling me",
    "every 8|8th|eighth|eight|few ~ listing|card|post|game",
    "card|cards ~~ not ~ GAME & FEED|between",
  ],
  fair: [
    "premium|paid|pro version|tier|plan|subscription|option",
    "APP ~ make money",
    "marketing|junk|products & FEED|APP",
  ],
  weak: ["premium"],
};
