import type { TopicKeywords } from "./topic";

export const thanks: TopicKeywords = {
  givesWayTo: "GRATITUDE $ & !RESOLVED",
  concepts: {
    RESOLVED: `
      SETTLED, PRAISE, work|show|appear|load|arrive|in|back|there|good ~ now, worked, fixed, came,
      arrived, finally, helped, i found|got ~ $, i will`,
    GRATITUDE: `
      thank, thankful, thanku, thankies, thx, thnx, thanx, thnks, thks, thnk, tnx, tks, fanks, ty,
      tysm, tyvm, tyty, kthx, kthxbye, kthxbai, kthanks, thanks million|bunch|ton|heaps|loads|lot,
      cheers, ta, appreciate, grateful !to|if, gratitude, obliged, indebted, bless you, much love,
      ily, gracias, merci, danke, grazie, obrigado, arigato, kudos, props, nice one, well done,
      good|great job|work, lifesaver, life saver, saved me|my, mvp, ^ legend $, good|great|best bot,
      you rock|rule, you are ~ best|awesome|great|amazing|star|legend|gem|hero|goat|helpful|kind,
      that|this|it|you helped|helps|worked|did-it|did-the-trick|fixed-it|solved-it,
      was|very|super|so helpful, helpful $, big|great|huge help`,
    FAREWELL: `
      bye, goodbye, byebye, bb, farewell, cheerio, toodles, adios, ciao, cya, see you, ttyl, ttfn,
      gtg, g2g, brb, gg, goodnight, gn, nighty, night night,
      ^ [ok|alright|aight] later|laters|peace|night $, peace out, catch|talk ~ later,
      until next-time|then|later, so long $, take care, be well, all the best, regards $, bid you,
      good day $, have good|great|nice|lovely one|day|night|evening|weekend,
      happy gaming|rolling|adventuring, got to go|run $, signing off, i am off $, off to bed|play`,
    SETTLED: `
      got it $, gotcha, understood, i understand, i get it, i =see $, makes sense, good to know,
      noted, roger|copy that, will do, sounds good,
      that is all|it|everything [i-needed|for-now|for-today] $, that will be all, that does it,
      that is clear|great|perfect, what|all i needed|wanted, no more|other|further questions,
      nothing else|more $, no need, nevermind $, nvm, all good|set|sorted|done|clear,
      i am good|set|done [now|here] $, sorted $|now|it, solved, resolved, fixed it|now,
      figured ~ out, clears|cleared ~ up, found it $, works|working now, it works $,
      answers|answered it|my-question`,
    PRAISE: `
      perfect, great, awesome, cool, nice, sweet, brilliant, excellent, amazing, wonderful, lovely,
      fantastic, superb, splendid, neat, dope, sick, rad, grand, beautiful, yay, bet, thumbsup`,
    MORE_TO_ASK: `
      ASKING, how, WANT to, CANNOT, ?, but, still, also, any, one more, another question,
      what about, in advance, NOT ~ work|help, for nothing`,
  },
  naming: ["^ [ok|PRAISE] GRATITUDE [so-much|a-lot|again] for & !MORE_TO_ASK"],
  decisive: ["GRATITUDE & RESOLVED|GRATITUDE-for & !MORE_TO_ASK"],
  strong: [
    "GRATITUDE|FAREWELL|SETTLED & !MORE_TO_ASK|remove-me|APPLICATION",
    "^ PRAISE $ & found|work|sorted|done|fixed & !MORE_TO_ASK",
  ],
  weak: ["GRATITUDE|FAREWELL", "^ [ok|alright|oh|ah] PRAISE [PRAISE|stuff] $ & !MORE_TO_ASK"],
  hints: `
    PRAISE, help|helped|helping, bot|friend|mate|buddy, done|sorted|solved|fixed|worked,
    for now|today`,
};
