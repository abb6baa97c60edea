import { wordsOf } from "../text/lists";

/** Words that fit any conversation about the app. A word that is neither here nor a keyword is foreign. */
export const plainWords = wordsOf(`
  i me my mine myself we us our ours ourselves you your yours he him his she her hers it itself they
  them their theirs themselves one ones someone anyone everyone nobody something anything everything
  nothing somewhere anywhere everywhere else other another each every either neither both all any
  some none the a an this that these those there here such same own whoever whatever whenever
  is are am was were be been being do does did done doing have having can could will would shall
  should may might must ought not no yes yeah yep yup nope nah never ever always often sometimes
  what which who whom whose when where why how whether if unless until till while because since so
  than then though although but and or nor as at by for from in into inside of off on onto out over
  to up down with within without about above across after against ahead along around away back before
  behind below beside between during near next past per through under underneath via instead except
  again already also anymore anyway apparently actually automatically barely basically certainly
  completely currently definitely directly easily entirely especially even exactly finally fully
  honestly hopefully immediately instantly just kinda kind sort later lately literally maybe mostly
  normally now obviously once only otherwise perhaps possibly pretty probably properly quickly quite
  randomly rather really recently seriously simply somehow soon still suddenly super sure together
  too totally twice usually very well yet almost enough much many more most less least few lot lots
  bit little bunch couple half several multiple single first second third last previous earlier early
  late old new current recent specific particular certain different similar usual normal regular
  actual real right correct possible able available ready easy hard quick fast slow simple long
  short big small tiny huge high low good great fine nice cool awesome bad better worse fun neat
  interesting perfect amazing fancy shiny special random whole entire full empty blank free busy
  grey greyed red green blue top bottom side main fit suit suppose
  hi hello hey heya hiya yo howdy sup greetings morning evening please sorry ok oh ah um uh hmm ugh
  argh omg wtf lol lmao haha pls bro bruh dude mate man guys buddy help question wonder curious
  confused confusing understand explain mean meaning know think guess feel believe realize realise
  remember forget notice hope like love hate prefer care mind wish want need try asap urgent btw tbh
  damn stupid dumb fucking fuck freaking bloody hell heck shit crap
  get go come make take give put keep let see look seem show say tell ask answer use work happen
  turn start begin end finish stop wait stay move change set find check open close add read write
  type tap click press hit pick choose select save send receive allow appear leave bring call lose
  hear meet play talk include require expect cost matter count decide miss sit run hold figure
  scroll swipe load update install reinstall restart download enter submit handle deal
  way thing stuff reason option button screen page tab menu setting settings section list card box
  field form feature process step part point case place spot name word number limit amount version
  time day week month year hour minute second moment while ago today tonight tomorrow yesterday night
  weekend date oclock daily life job school shift family wife husband girlfriend boyfriend brother
  sister home people person folks friend bot helper app account phone thumbsup lengthlimit timeslot
  howmanycharacters symbols rest max maximum minimum total extra
  watch ton best worst attach procedure regarding beginner experience experienced shy nervous
  excited stuck hang awkward polite politely okay sound sounds sent typed wrote mention promise
  claim fresh brand chance luck bother worry worried afraid scared sad happy angry annoyed upset
  tired sick weird constantly throughout toward towards beyond somebody grab info basic basics
  general rookie noob forward onward ages forever eventually meanwhile plus cause wanna original
  originally temporary temporarily permanent permanently public private visible works thought told
  went guide tutorial instructions tip support offer provide rid
  automatic art live world vibe vibes ngl imo fr bestie fam kindly pray regard sir madam dear
  thereof hand hands fizzled fizzle ended mark lodge gotta straight outright
  intro expire bored confirm banner website site
  idea mid cover covering fell fall apart repeat duplicate secret dream pin lurk ex aight sorta
  gonna lowkey highkey deadass ong bet rip oof welp huh eh meh
  assume shot lock front dead clean house length letter enquire inquire decision
`);
