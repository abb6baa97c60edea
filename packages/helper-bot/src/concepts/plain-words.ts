import { wordsOf } from "../text/lists";

/** Words that fit any talk about the app. One that is neither here nor a keyword is foreign. */
export const plainWords = wordsOf(`
  a able about above accent account across actual actually add afraid after again against ages ago
  ah ahead aight all allow almost along already also although always am amazing amount an and angry
  annoyed another answer any anymore anyone anything anyway anywhere apart apologise apologize app
  apparently appear are argh around art as asap ask asleep assume at attach attention automatic
  automatically available away awesome awkward back bad banner barely basic basically basics be
  because become been before begin beginner behind being believe below beside best bestie bet better
  between beyond big bind bit blank bloody blue bored bot both bother bottom box boyfriend brand
  bring bro brother bruh btw buddy bunch busy but button buy by call can card care case cause
  certain certainly chance change check choose claim clean click close come complete completely
  confirm confused confusing constantly cool correct cost could count couple cover covering crap
  curious current currently daily damn date day dead deadass deal dear decide decision definitely
  did different directly do does doing done down download drama dream dropdown dude dumb duplicate
  during each earlier early easily easy eh either else empty end ended enough enquire enter entire
  entirely especially even evening eventually ever every everyone everything everywhere ex exactly
  except excited expect experience experienced expire explain extra fall fam family fancy fast
  feature feel fell few field fighting figure finally find fine finish first fit fizzle fizzled
  folks for forever forget form forward fr freaking free fresh friend from front fuck fucking full
  fully fun general get gig girlfriend give go good grab grateful great green greetings grey greyed
  guess guide guys haha half hand handle hands hang happen happy hard hate have having he hear heck
  hell hello help helper her here hers hey heya hi high highkey him his hit hiya hmm hold home
  honestly hope hopefully hour house how howdy howmanycharacters huge huh husband i idea if
  immediately imo in include inquire inside install instantly instead instructions intend
  interesting into intro is it itself job just keep kind kinda kindly know last late lately later
  learn least leave length lengthlimit less let letter life like limit list literally little live
  lmao load local lock lodge lol long longest look lose lot lots love low lowkey luck lurk madam
  main make man many mark mate matter max maximum may maybe me mean meaning meanwhile meet meh
  mention menu mid might mind mine minimum minute miss moment month more morning most mostly move
  much multiple must my myself nah name near neat need neither nervous never new next ngl nice night
  no nobody none noob nope nor normal normally not nothing notice now number obviously oclock of off
  offer often oh ok old omg on once one ones ong only onto onward oof open option or original
  originally other otherwise ought our ours ourselves out outright over own page part particular
  past people per perfect perhaps permanent permanently person phone pick pin place play please plus
  point polite politely possible possibly pray prefer press pretty previous private probably
  procedure process promise properly provide public put question quick quickly quite random randomly
  rather read ready real realise realize really reason receive recent recently red regard regarding
  regular reinstall remember repeat require rest restart rid right rip rookie run sad same save say
  scared school screen scroll second secret section see seem select send sent seriously set setting
  settings several shall she shift shiny shit short shortest shot should show shy sick side similar
  simple simply since single sir sister sit site skip slow small so some somehow someone something
  sometimes somewhere soon sorry sort sorta sound sounds special specific spot start starter stay
  step still stop story straight stuck stuff stupid submit such suddenly suit sup super support
  suppose sure swipe symbols tab take talk tap tbh tell temporarily temporary than that the their
  theirs them themselves then there thereof these they thing think third this those though thought
  through throughout thumbsup till time timer timeslot tiny tip tired to today together told
  tomorrow ton tonight too top total totally toward towards try turn tutorial twice type typed ugh
  uh um under underneath understand unless until up update upset urgent us use usual usually version
  very via vibe vibes visible wait want was watch way we website week weekend weird well welp went
  were what whatever when whenever where whether which while who whoever whole whom whose why wife
  will wish with within without wonder word work works world worried worry worse worst would write
  wrote wtf yeah year yep yes yesterday yet yo you your yours yourself yup
  guest middle slip
`);
