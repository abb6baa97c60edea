import type { TopicKeywords } from "./topic";

export const thanks: TopicKeywords = {
  concepts: {
    PRAISE: `
      perfect, great, awesome, cool, nice, sweet, brilliant, excellent, amazing, wonderful, lovely,
      fantastic, thumbsup, superb, splendid, neat, dope, sick, rad, grand, beautiful, yay, bet`,
    GRATITUDE: `
      thank, thanks, thx, thnx, thanx, thnks, thks, tnx, ty, tysm, tyvm, tyty, thankies, cheers, ta,
      appreciate, obliged, gracias, merci, danke, arigato, kudos, lifesaver, life saver,
      you rock|rule, you are best|awesome|great|amazing|star|legend|gem|hero|goat,
      good|great|best bot, that|this|it helped|helps|worked|did-it|did-the-trick|fixed-it|solved-it,
      was|very|super|so helpful, big|great|huge help, nice one, well done, good|great job,
      bless you, saved me|my, much love, many thanks, mvp, ^ legend $, helpful $, you ~ helped,
      you are ~ helpful|kind, thanking, gratitude, indebted, props, obrigado, grazie, fanks, tks,
      thanku, thnk, thankful, kthx, kthxbye, kthxbai, kthanks, thanks a million|bunch|ton|heap|lot,
      thanks heaps|loads, ily, you are ~ goat, grateful !to|if`,
    FAREWELL: `
      bye, goodbye, byebye, cya, see you, goodnight, gn, farewell, ttyl, gtg, g2g, take care, adios,
      have good|great|nice|lovely one|day|night|evening|weekend, catch|talk ~ later, peace out,
      ciao, until next time, got to go|run $, signing off, cheerio, toodles,
      happy gaming|rolling|adventuring, so long $, night night, ^ later|peace|night $, good day $,
      be well, all the best, regards $, bid you, until then|later, gg, brb, ttfn, nighty, bb,
      off to bed|play, i am off $, aight|ok|alright peace|later, ^ peace $`,
    SETTLED: `
      got it $, gotcha, that is all|it|everything [i-needed|for-now|for-today] $,
      all good|set|sorted|done|clear, no more|other|further questions, nothing else|more $,
      makes sense, understood, figured it out, sorted $, problem solved, works|working now,
      i am good|set|done [now|here] $, found it $, answers|answered my question,
      what i needed|wanted, all i needed, good to know, will do, sounds good, nevermind $, nvm,
      noted, fixed it|now, got it thumbsup, that will be all, that will do, clears|cleared ~ up,
      i see $, i understand, i get it, solved, resolved, all i wanted, that does it, it works $,
      no further, that is clear|great|perfect|helpful, figured ~ out, no need, roger that,
      copy that, sorted now|it, answers it, answered it`,
    MORE_TO_ASK:
      "ASKING, but, NOT ~ work|help, still, one more, another question, also, ?, in advance, any, what about",
  },
  naming: [
    "^ [ok|PRAISE] GRATITUDE [so-much|a-lot|again] for & !MORE_TO_ASK|HOW_TO|CANNOT|nothing",
  ],
  decisive: [
    "GRATITUDE & now|worked|works|fixed|sorted|for|found|got|finally & !MORE_TO_ASK|HOW_TO|CANNOT",
  ],
  strong: [
    "GRATITUDE|FAREWELL|SETTLED & !MORE_TO_ASK|CANNOT|remove-me|APPLICATION",
    "^ PRAISE $ & found|works|worked|sorted|done|fixed & !MORE_TO_ASK",
  ],
  weak: ["GRATITUDE|FAREWELL", "^ [ok|alright|oh|ah] PRAISE [PRAISE|stuff] $ & !MORE_TO_ASK"],
  hints: `
    PRAISE, help|helped|helping, bot|friend|mate|buddy, done|sorted|solved|fixed|worked,
    for now|today`,
};
