import type { TopicKeywords } from "./topic";

export const report: TopicKeywords = {
  givesWayTo: "HIDDEN_BY_MODS|AD|frame|BORDER",
  concepts: {
    ABUSE: `
      INSULT, HARASSMENT, INDECENCY, FRAUD, abuse, abusive, toxic, troll, inappropriate,
      not appropriate, offensive, offend, hostile, aggressive, improper, misconduct, misbehave,
      violation, griefing, bad actor|behavior|conduct, behaving badly,
      members|someones|players|gms|his|her|their conduct|behavior, was|is|way out of line,
      cross ~ line|boundaries, boundaries, denounce, rule breaker|breaking,
      break|violate|against ~ rules|guidelines|tos|terms,
      being|acting ~ weird|gross|mean|creepy|awful|horrible|nasty`,
    INSULT: `
      insult, slur, rude, nasty, vile, cruel, hurtful, hateful, hate speech|MESSAGE, disrespect,
      disrespectful, racist, racism, sexist, sexism, homophobic, homophobe, transphobic, transphobe,
      ableist, antisemitic, misogynist, misogynistic, bigot, bigotry, discriminate, discrimination,
      nazi, swastika, jerk, asshole, dick, bitch, bastard, idiot, moron, prick, douche, edgelord,
      swearing, cussing, profanity, foul|bad language|word, say ~ bad, so|really mean, mean to me,
      name calling, calling me names, yelling|screaming at, making fun of, picking on, belittle,
      mock, humiliate, comments|jokes|remarks about my|me,
      awful|horrible|terrible|mean|weird things|stuff|comments|messages|remarks`,
    HARASSMENT: `
      harass, harassment, harasser, bully, threat, threaten, intimidate, menace, blackmail, extort,
      stalk, stalker, following|attack|disturb me, bother|pester|hound|target me, creep,
      is|was|so|really creepy, creepy PERSON|GM|MESSAGE|dms|stuff|things, weird|strange MESSAGE|dm,
      not take no, unwanted, unwelcome, unsolicited, uncomfortable, unsafe, not feel safe, dox,
      doxx, posted|shared|leaked my ~ address|number|phone|photo|name|information`,
    INDECENCY: `
      nsfw, explicit, porn, nude, sexual, sexually, lewd, obscene, indecent, vulgar, gross,
      disgusting, disturbing, gore, pervert, perv, predator, grooming, molest, hitting on, flirting,
      advances, underage, a minor, minors`,
    FRAUD: `
      scam, scammer, fraud, phishing, catfish, spammer, spamming, is|are fake,
      is|are|getting|got|me spam, spam in|from,
      spam|fake|bot account|bot|message|listing|post|link|user|profile|game|gm, suspicious, sketchy,
      shady, crypto|dodgy|weird link, impersonate, impersonation, pretending to be,
      with my name and, ask|demand ~ money|payment|address|bank, cheat ~ money, ripped ~ off,
      steal my art|picture|name, selling stuff|things in`,
    ONE_OF_THEM: "someone, THEM, this|that|a|one PERSON|GM",
    CONTACTING: `
      messaging, contacting, texting, dming, bothering, pestering, writing, sending, talking`,
  },
  decisive: [
    "report|flag ~ PERSON|GM|THEM|MESSAGE|GAME|profile|account|ABUSE|content|behavior|something & !my-MESSAGE|OWN_LISTING",
    "block|unblock|ban|blacklist ~ PERSON|GM|THEM|account|ABUSE",
    "ABUSE & PERSON|GM|THEM|me|MESSAGE|CHAT|dms|LISTING|profile|PICTURE|name|PARTY",
    // Reaching a moderator.
    "CONTACT|tell|alert|notify|call|need|get|want|email|find|ask STAFF",
    "CONTACT|connect-me|put-me|escalate ~ to|with ~ STAFF",
    // Making someone stop.
    "not leave me alone",
    "not stop CONTACTING & PERSON|THEM|GM",
    "stop|prevent|keep ~ PERSON|THEM ~ CONTACTING",
    "stop|prevent|keep|ban|bar ONE_OF_THEM from",
  ],
  strong: [
    "HOW_TO report|block|unblock|flag $|it",
    "report|block button|list|feature|option|function",
    "my report",
    "i reported|blocked",
    "blocked users|list|people",
    "reports ~ anonymous|confidential",
    "complaint|complain",
    "turn in ~ PERSON|ABUSE",
    "ABUSE alert",
    // Reaching a moderator.
    "contact|reach support",
    "who moderates",
    "STAFF ~ look|check|review|investigate|step-in|intervene",
    "kicked|removed|thrown off|from APP & ONE_OF_THEM",
    "ONE_OF_THEM banned",
    // Making someone stop.
    "PERSON|THEM|GM ~ keeps|stop|quit CONTACTING",
    "mute|ignore PERSON",
    "cut|shut THEM|PERSON off",
    "put|add ~ on|to ignore|blocklist|blacklist",
    "NOT want ~ hear|see|messages|contact|talk ~ from|to|with ONE_OF_THEM",
    "not want ONE_OF_THEM ~ CONTACTING|seeing|finding|to-CONTACT",
    "NOT see ONE_OF_THEM & way|want|how & !MESSAGE|profile",
  ],
  fair: ["ABUSE", "=report|reporting|unblock", "STAFF help|please|needed"],
  weak: ["report|block|flag|ban|spam|STAFF|support|safety"],
  hints: `
    ABUSE, STAFF, this|that|some|a guy|user|person|dude|man|creep|stranger,
    keeps|not-stop|repeatedly, me alone|me, ban|block|report|flag|punish, rules|guidelines|allowed,
    sent|sending|send me, scared|afraid|upset|worried|disturbed|offended`,
};
