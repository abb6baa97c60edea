import type { TopicKeywords } from "./topic";

export const ads: TopicKeywords = {
  givesWayTo: "my-AD|AD-for-MY|AD-for-players",
  concepts: {
    AD: `
      ad, advert, advertisement, advertizement, advertiser, advertising, advertizing, commercials,
      a|this|that commercial, sponsor, spons, promo, promoted, promotion, promotional, upsell,
      publicity, propaganda, sales pitch, product placement, paid posts|content|cards|placement,
      shill, hawking, peddling, flogging, plugging, adblock, adblocker, adfree, reclame, reklama,
      werbung, publicidad, anuncios, pubs, ADDS_FOR_ADS`,
    ADDS_FOR_ADS: `
      many|these|the|no|of|remove|stop|see|with|without|off|showing|why adds, ^ adds $,
      adds everywhere|are|keep`,
    SELLING: "sell, buy, product, shop, store, brand, sales, marketing, merch",
  },
  decisive: [
    "ads|adverts|advertisements|commercials|advertisers|sponsored|adblock|adblocker|adfree",
    "AD card|free|banner|blocker|content|tracking",
    "AD & FEED|SWITCH_OFF|REMOVE|TOO_MANY|PAY|hide|block|why|skip|report & !my-AD|AD-for-MY",
  ],
  strong: [
    "AD & !=ad",
    "=an|this|that|the|every|no|another ad",
    "advertise my ~ shop|store|business|product|brand|kickstarter",
    // Described, not named.
    "trying to sell",
    "selling me",
    "banner|cards|popups ~ selling",
    "FEED|card|scroll|between & SELLING",
    "every 8|8th|eighth|eight|few ~ listing|card|post|game",
    "card ~~ not ~ GAME & FEED|between",
    "cards|posts|things|tiles ~ not GAMES",
    "pay ~ REMOVE|hide|stop ~ these|them|those",
  ],
  fair: [
    "=ad",
    "premium|paid|pro version|tier|plan|subscription|option",
    "APP ~ make money",
    "marketing|junk|products & FEED|APP",
    "to advertise $|here|on|with & !GAME|players",
  ],
  weak: ["premium"],
  hints: `
    FEED|scroll|between, sell|buy|shill|promote|product|brand|shop|store|marketing|merch,
    card|cards|banner|banners, PAY, TOO_MANY, not game|games|listing|campaign,
    track|targeted|personalized`,
};
