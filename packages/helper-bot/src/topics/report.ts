import type { TopicKeywords } from "./topic";

export const report: TopicKeywords = {
  concepts: {
    ABUSE: `
    harass, harassment, bully, abuse, abusive, racist, racism, sexist, sexism, homophobic, transphobic,
    bigot, bigoted, bigotry, slur, hate speech, hateful, threat, threaten, stalk, stalker, creep,
    creeping, being|is|was|so|really creepy, creepy PERSON|GM|MESSAGE|dms|stuff|things, toxic, troll,
    scam, scammer, spammer, spamming, spam account|bot|message|listing|post|link|user, phishing,
    inappropriate, offensive, nsfw, explicit, porn, nude, sexual, lewd, obscene, insult, rude, nasty,
    impersonate, impersonation, pretending to be, dox, doxx, doxxed, doxxing, predator, grooming, nazi,
    misogynistic, misogynist, jerk, asshole, being|so|really mean, name calling, calling me names,
    hitting on me, unsolicited, vulgar, discriminate, discrimination, fraud, gross, disgusting,
    fake listing|account|profile|game|gm|user|post, catfish, ableist, antisemitic, hostile, underage,
    uncomfortable, unsafe, swearing, cussing, pervert, perv, misconduct, bad behavior, disturbing,
    break|violate|against ~ rules|guidelines|tos|terms, ask|demand ~ money|payment|address`,
  },
  decisive: [
    "report|flag ~ PERSON|GM|THEM|MESSAGE|GAME|profile|account|ABUSE|content|post|behavior|something & !HIDDEN_BY_MODS|my-MESSAGE|OWN_LISTING",
    "block|unblock|ban|blacklist ~ PERSON|GM|THEM|account|ABUSE",
    "ABUSE & PERSON|GM|THEM|me|MESSAGE|CHAT|LISTING|profile|PICTURE|name|PARTY & !ad|HIDDEN_BY_MODS",
    "CONTACT|tell|alert|notify|call|need|get|want|email|find|ask STAFF & !frame|BORDER|HIDDEN_BY_MODS",
    "CONTACT|connect-me|put-me|escalate ~ to|with ~ STAFF & !frame|BORDER|HIDDEN_BY_MODS",
    "not leave me alone",
    "not stop messaging|texting|dming|contacting|bothering|sending & PERSON|THEM|GM",
    "stop|prevent|keep ~ PERSON|THEM ~ messaging|contacting|texting|dming|bothering|writing",
  ],
  strong: [
    "HOW_TO report|block|unblock|flag $",
    "HOW_TO report|block|unblock|flag it|someone",
    "report|block button|list|feature|option|function",
    "blocked users|list|people",
    "my report|reports",
    "i reported|blocked",
    "complaint|complain",
    "PERSON|GM ~ keeps messaging|sending|texting|dming|bothering|contacting|pestering",
    "bothering|pestering|hounding|targeting me",
    "reports ~ anonymous|confidential",
    "contact|reach support",
    "mute|ignore PERSON",
  ],
  fair: ["ABUSE", "=report|reporting|unblock", "STAFF help|please|needed"],
  weak: ["report|block|flag|ban|spam", "STAFF", "support|safety"],
};
