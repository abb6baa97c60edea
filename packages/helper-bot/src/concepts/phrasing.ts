/** How people ask, complain and point at things, whatever the subject. */
export const phrasing = {
  I: "i, we",
  MY: "my, our",
  BE: "is, are, am, was, were, be, been, being, get",
  NOT: "not, never, no, without, unable, nothing, none, zero, fail, refuse, stopped, nor",
  CANNOT: `
    can|could|will|would not, unable, not able|allowed|letting|possible, not let|allow,
    no way|option|longer, trouble, impossible, struggling, fail to, blocked|stopped|prevented from`,
  ASKING: `
    how do|can|to|would|does|long|many|much|should|come, can|could|may|should|do|am|will|did I,
    where, why, when, is there|it, what do|can|should|happens|now|does|is, help me, ^ please,
    can|could you, way to, I ~ =want|=need|would-like|trying-to`,
  WANT: `
    want, need, would like|love|prefer, wish, hoping, trying, looking to, keen, plan, ready to,
    thinking of|about, interested in, decided, going to, have to, got to, time to, itching, eager,
    dying to, love to, intend, would rather`,
  HOW_TO: `
    how ~ to, how do|can|would|should|does|could I|you|one|people|someone, how I, way to, let me,
    can|could|may I|you|anyone, WANT, where ~ I|to, possible to, option to, help me, please,
    steps to|for, allowed to,
    ^ how JOIN|LEAVE|CHANGE|REMOVE|CREATE|HOST|ACCEPT|become|choose|stop|find|get,
    how I can|could|should|would|do|might, able to, TAP|use|do to, instructions to|for|on, CANNOT,
    what happens if|when I`,
  WHERE: "where, find, locate, access, open, see, view, get|go to, show, check, look at, pull up",
  BROKEN: `
    broken, not ~ work|load|open|save|respond, fail, error, stuck, bug, buggy, glitch, glitchy,
    busted, problem, issue, freeze, frozen, hang, crash, invalid, borked, trouble, acting up`,
  WRONG: `
    wrong, incorrect, not right|correct|accurate|match, mismatch, weird, odd, strange, messed up,
    inaccurate, is|are|seem|look|way off, off by, mistake, typo, misspelled, misspelt, screwed up,
    spelled|spelt wrong, outdated, out of date`,
  MISSING: `
    missing, disappear, vanish, gone, lost, not ~ show|appear|visible|there|display|listed,
    can|do not ~ see|find, no longer ~ see|show|there|visible|appear, nowhere, went away, invisible`,
  ARRIVE: "arrive, come, receive, get, show up, turn up, land, appear, deliver",
  TOO_MANY: `
    too many|much|often|frequent, so many|much, constant, constantly, annoy, nonstop, non stop,
    endless, sick|tired of, every time|single, all the time, all night|day, keeps, fewer, less`,
  AGAIN: "again, another, new, fresh, second, one more, back",
  BY_MISTAKE: "by accident|mistake, accidentally, mistakenly, oops, whoops, misclick, misclicked",
  CHANGED_MIND: `
    change ~ mind, second thoughts, regret, no longer want|interested|need, not interested,
    not want ~~ anymore, not mean to, nevermind, lost interest, not need|want ~~ anymore|longer,
    found ~ another|different|other|better GAME, not want ~~ any more`,
  YET: "yet, still, so far, ago, for|been ~ days|weeks|ages|week|hours, last week, forever, since",
  COUNT: "#, one, two, three, four, five, six, seven, eight, nine, ten, few, couple, several",
  WEEKDAY: `
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, weds, thu,
    thur, thurs, fri, on|this|for sat|sun, sat|sun night|morning|afternoon|evening|GAME`,
  DAY: `
    WEEKDAY, today, tonight, tomorrow, weekend, weeknight, weekday, this|next|coming week|month,
    this evening|afternoon|morning`,
  TIME_OF_DAY: "evening, morning, afternoon, night, late night, daytime, noon, midnight",
  SEVERAL: "multiple, several, two, many, more than one",
  LENGTH_LIMIT: "lengthlimit, howmanycharacters, how long can|should",
};
