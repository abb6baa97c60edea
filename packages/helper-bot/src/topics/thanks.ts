import type { TopicKeywords } from "./topic";

export const thanks: TopicKeywords = {
  concepts: {
    GRATITUDE: `
    thank, thanks, thx, thnx, thanx, thnks, thks, tnx, ty, tysm, tyvm, tyty, thankies, cheers, ta,
    appreciate, grateful, obliged, gracias, merci, danke, arigato, kudos, lifesaver, life saver,
    you rock|rule, you are best|awesome|great|amazing|star|legend|gem|hero|goat, good|great|best bot,
    that|this|it helped|helps|worked|did-it|did-the-trick|fixed-it|solved-it, was|very|super|so helpful,
    big|great|huge help, nice one, well done, good|great job, bless you, saved me|my`,
    FAREWELL: `
    bye, goodbye, byebye, cya, see you, goodnight, gn, farewell, ttyl, gtg, g2g, take care, adios,
    have good|great|nice|lovely one|day|night|evening|weekend, catch|talk ~ later, peace out, ciao,
    ^ later|laters|peace|night $, until next time, got to go|run $, signing off, cheerio, toodles,
    happy gaming|rolling|adventuring, so long $, night night, i am off|out $`,
    SETTLED: `
    got it $, gotcha, that is all|it|everything [i-needed|for-now|for-today] $, all good|set|sorted|done|clear,
    no more|other|further questions, nothing else|more $, makes sense, understood, figured it out, sorted $,
    problem solved, works|working now, i am good|set|done [now|here] $, found it $, answers|answered my question,
    what i needed|wanted, all i needed, good to know, will do, sounds good, nevermind $, nvm, noted, fixed it|now`,
    MORE_TO_ASK:
      "ASKING, but, NOT ~ work|help, still, one more, another question, also, ?, in advance, any, what about",
  },
  decisive: [
    "GRATITUDE & now|worked|works|fixed|sorted|for|found|got|finally & !MORE_TO_ASK|HOW_TO|CANNOT",
  ],
  strong: ["GRATITUDE|FAREWELL|SETTLED & !MORE_TO_ASK|CANNOT"],
  weak: [
    "GRATITUDE|FAREWELL",
    "^ perfect|great|awesome|cool|nice|sweet|brilliant|excellent|amazing|wonderful|lovely|fantastic|thumbsup $ & !MORE_TO_ASK",
    "ok|alright perfect|great|awesome|cool|thumbsup $ & !MORE_TO_ASK",
  ],
};
