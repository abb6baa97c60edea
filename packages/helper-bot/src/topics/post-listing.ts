import type { TopicKeywords } from "./topic";

export const postListing: TopicKeywords = {
  isOftenBackground: true,
  givesWayTo: "HIDDEN_BY_MODS|EMAIL|CHAT|SOMEONE_ELSE_HOSTS|zone|need-a-new",
  concepts: {
    RECRUIT: `
      recruit, lfp, lfm, players wanted|needed,
      find|need|want|get|gather|attract|seek|looking-for|lf ~ players,
      find|get|need|want|gather people|folks for|to-join|to-play !with,
      fill my|a ~ table|seats|game|party, GM seeking|looking-for|needs|lf ~ PARTY|PLAYER,
      pin|post|put ~ notice|flyer, looking|need|lf [for] COUNT more, advertise|call for players`,
    SET_UP: `
      =create, creating, =make, making, =start, starting, =set up, setting up, setup, =add, =build,
      =open, =form, assemble, schedule, plan`,
    RUN: "=host, hosting, =run, running, =gm, gming, dming, organize, lead",
    POST: `
      =post, posting, =publish, publishing, advertise, =list, promote, =put up, announce, =offer`,
    SOMEONE_ELSE_HOSTS: `
      anyone|who|someone [is] running|hosting|gming|dming, friend|mate|buddy is RUN`,
    INTO_MY_GAME: "to|in MY GAME, the list, list of, my parties",
  },
  decisive: [
    "HOW_TO [to] HOST|PUBLISH a|an|my|some|new|own ~ GAME|SYSTEM|SESSION !CHAT & !INTO_MY_GAME",
    "CREATE|PUBLISH a|an|new|another|second|first|my-first|my-own ~ LISTING",
    "CREATE|PUBLISH|place|run ~ ad|advert|advertisement|lfg|lfp|call|notice for ~ GAME|players|SYSTEM",
    "become|be|register-as|sign-up-as|start-as|qualify-as a|an GM",
    "=get|=put|=add|adding|putting|getting ~ on|onto|in|to feed|board & !AD|back",
    "get MY_GAME|it listed|posted|published|out-there",
  ],
  strong: [
    // Making the listing.
    "SET_UP ~ GAME !CHAT & a|an|new|own|another & !OWN_LISTING|ACCOUNT|MY_GAME-a",
    "=create|=post|=make|=add|new listing|game|campaign $",
    "POST ~ GAME|SYSTEM|a-system & !INTO_MY_GAME",
    "HOW_TO [to] =post|=publish !a|an & !the-post",
    "HOW_TO list something|one|mine",
    "new =listing|=post|=posting",
    "new GAME form|button|page|screen",
    "=put|=add|=get a|my ~ GAME up|out|on-here|on-APP",
    "what ~ put|write|include|fill|goes ~ LISTING & !application|apply",
    "when|while|before ~ SET_UP|POST it|one|GAME & !CANNOT",
    "when|while posting|creating|listing",
    // Wanting to run a game.
    "RUN a|an|my|own ~ GAME|SYSTEM|SESSION|system",
    "HOW_TO [to] =host|hosting|gming|dming !a|an & !the-host",
    "HOW_TO [to] =gm $|for|here|on|something & !the-gm|my-gm",
    "HOW_TO [to] =run|running something|one|it|here|on|for|stuff|things|my-own",
    "WANT to dm $|for|on|here|SYSTEM|something",
    "WANT|like [to] be GM",
    "start|begin|try gming|dming|hosting",
    "WANT [to] try running",
    "i should gm|dm|run",
    "HOST ~ GAME & a|an & PUBLISH|WANT|propose",
    "get|go|be behind ~ screen",
    // Wanting players.
    "RECRUIT & !anyone|who|any|fewer|respond|answer|reply|full|done|stop|my-ad",
    "homebrew|world|setting|module|adventure|story|prepped|wrote & nobody|no-players|no-group",
    "get|put|pull|bring ~ PARTY together",
    "gather|assemble a PARTY",
    "so|for|want people|players|others can|to find|apply|join|see & GAME & !OWN_LISTING",
    "in front of players|people",
    "RUN ~~ for strangers",
    // Who may, and how many.
    "need|required|have-to|permission|approval|allowed|cost ~~ to HOST|PUBLISH",
    "how many ~ GAME ~~ post|host|run|create|list",
    "SEVERAL|second ~ GAME ~ listed|posted|up",
  ],
  fair: [
    "hosting",
    "=host|=run|=post|to-gm|i-gm ~ GAME|SYSTEM",
    "CANNOT ~ post|publish",
    "post|create|publish|host|plus button",
    "i am GM & HOW_TO|where|start",
    "i have|wrote|made|prepped|got ~ GAME|world|setting & players|ready|run|share",
    "CREATE ~ GAME & recurring|weekly|biweekly|monthly",
  ],
  weak: ["=post|posting|=publish|gming|dming|advertise|=listing", "=host & !the-host"],
  hints: `
    HOST|PUBLISH, a|new|own GAME, players|victims|takers|adventurers,
    gather|assemble|recruit|attract|round-up, behind ~ screen,
    homebrew|world|prepped|module|ADVENTURE, CREATE, form|editor, i am GM|a-GM,
    refereed|gmed|gming|dming, first time`,
};
