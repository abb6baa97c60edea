/** The words around a filter in a search for games. */
export const searching = {
  FILTER: "SYSTEM, PLATFORM, TONE, DAY, sat, sun",
  FILTERS: "FILTER [FURTHER_FILTER] [FURTHER_FILTER]",
  FURTHER_FILTER: "or|nor|and [on] FILTER",

  /** Where a word such as "fate", "alien" or "sun" names a filter and not the everyday thing. */
  FILTER_IN_USE: `
    FILTER [FILTER|PLAY_STYLE|themed|style|or-FILTER|and-FILTER] GAME|SESSION|GM|vtt|ones|stuff|only,
    FILTER TIME_OF_DAY|instead|please|too|players, FILTER [or|and|to] FILTER, ^ FILTER $,
    play|try|run|host|learn|join|use|prefer|love|=like|want|into|lfg|lf !a|an FILTER !to,
    on|over|via|for|about|with|or|and|=any|some|something|anything|only|more|but|GAME|GAME-of FILTER,
    GAME that|which is|are FILTER, make it FILTER, switch|change to FILTER`,

  UNWANTED: `
    REFUSAL [on|in|for|into|of|with|too|very|so|more|want|do|make|play|to|be|big] [on|to|play|of] FILTERS,
    REFUSAL anything|something|GAME|fan [on|with|of|too] FILTERS,
    FILTERS does|do|will not work|suit, FILTERS is|are not|out|bad|no, FILTERS i am busy|working,
    it does not have to be FILTERS`,
  REFUSAL: `
    not, no, non, nothing, neither, without, except, excluding, exclude, besides, other than, minus,
    apart|aside from, instead of, rather than, hate, dislike, avoid, skip, sick|tired|bored of,
    can not stand, busy, i work, drop, forget, remove, never on, no longer, little, less, minimal,
    light on, not free|available|around, not have|need to be`,
  /** These hold a refusing word and refuse nothing. */
  NOT_A_REFUSAL: "why not, there no|not, not mind|find|see, if not",

  ANY_DAY: `
    =any|whatever|whichever|every|other|another day|night|time|weekday, anytime, whenever, all days,
    day ~ not matter`,
  ANY_SYSTEM:
    "=any|whatever|whichever|every|other|another system|ruleset|edition, all systems, system ~ not matter",
  ANY_PLATFORM:
    "=any|whatever|whichever|every|other|another platform|vtt, anywhere, all platforms, platform ~ not matter",
  ANY_TONE:
    "=any|whatever|whichever|every|other|another tone|genre|vibe|mood|style, all tones|genres, tone ~ not matter",

  FOLLOW_UP:
    "what|how about, what if, instead, same, ^ and|or|but|now, as well, too $, make it|that, switch|change to",
  AS_WELL: "^ or, too $, as well, also",
  /** A message of nothing but filters and these words continues the last search. */
  CONNECTIVE: `
    FOLLOW_UP, REFUSAL, TIME_OF_DAY, and, or, but, on, in, for, with, of, to, at, via, the, a, is,
    are, there, any, anything, something, some, ones, one, those, them, that, this, next, only,
    just, also, then, maybe, perhaps, ok, hmm, um, oh, actually, please, try, more, else, fine,
    works, do, does, will, would, i, me, prefer, rather, sorry, meant, using, show, check, why,
    thanks`,
};
