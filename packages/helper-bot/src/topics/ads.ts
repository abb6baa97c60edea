import type { TopicKeywords } from "./topic";

export const ads: TopicKeywords = {
  concepts: {
    AD: `
      ad, advert, advertisement, advertiser, advertising, commercials, sponsor, sponsored, promo,
      promoted, promotion, promotional, adblock, adblocker, adfree, a|this|that commercial,
      publicity, advertizing, advertizement, propaganda, spons, sales pitch, product placement,
      many|these|the|no|of|remove|stop|see|seeing|with|without|off|showing|why adds, ^ adds $,
      shill, shilling, hawking, peddling, flogging, plugging, upsell, upsells,
      paid posts|content|cards|placement, reclame, adds everywhere|are|keep, reklama, werbung,
      publicidad, anuncios, pubs`,
  },
  decisive: [
    "ads|adverts|advertisements|commercials|advertisers|sponsored|adblock|adblocker|adfree",
    "AD card|free|banner|blocker|content|tracking",
    "AD & FEED|SWITCH_OFF|REMOVE|hide|block|TOO_MANY|PAY|why|skip|report & !my-AD|AD-for-MY",
  ],
  strong: [
    "AD & !=ad",
    "=an|this|that|the|every|no|another ad",
    "trying to sell",
    "selling me",
    "every 8|8th|eighth|eight|few ~ listing|card|post|game",
    "card|cards ~~ not ~ GAME & FEED|between",
    "FEED|card|cards|scroll|scrolling|between & sell|selling|buy|product|shop|brand|store|sales|marketing",
    "cards|posts|things|tiles ~ not games|listings|campaigns",
    "advertise my ~ shop|store|business|product|brand|kickstarter",
    "pay ~ REMOVE|hide|stop ~ these|them|those",
    "banner|banners|cards|popups ~ selling",
  ],
  fair: [
    "premium|paid|pro version|tier|plan|subscription|option",
    "APP ~ make money",
    "marketing|junk|products & FEED|APP",
    "=ad",
    "to advertise $|here|on|with & !GAME|players",
  ],
  weak: ["premium"],
  hints: `
    FEED|scroll|between, sell|buy|shill|promote|product|brand|shop|store|marketing|merch,
    card|cards|banner|banners, PAY, TOO_MANY, not game|games|listing|campaign,
    track|targeted|personalized`,
};
