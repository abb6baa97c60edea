import type { TopicKeywords } from "./topic";

export const postListing: TopicKeywords = {
  concepts: {
    RECRUIT: `
    recruit, lfp, lfm, find|need|want|get|gather|attract|seek|looking-for|look-for|lf ~ players,
    find|get|need|gather people|folks for|to-join|to-play-in, fill my|a ~ table|seats|game|party,
    players wanted|needed`,
  },
  decisive: [
    "HOW_TO [to] HOST|PUBLISH a|an|my|some|new|own ~ GAME|SYSTEM|SESSION !chat|CHAT & !HIDDEN_BY_MODS",
    "CREATE|PUBLISH a|an|new|another|second|first|my-first|my-own ~ LISTING",
    "CREATE|PUBLISH|place|run ~ ad|advert|advertisement|lfg|lfp|call|notice for ~ GAME|players|SYSTEM",
    "become|be|register-as|sign-up-as|start-as|qualify-as a|an GM",
    "get|put|add ~ on|onto|in|to feed|board & !ad|back",
    "get MY_GAME|it listed|posted|published|out-there",
  ],
  strong: [
    "=create|creating|=make|making|=start|starting|=set-up|setting-up|setup|=add|=build|=open|=form ~ GAME !CHAT & a|an|new|own|another & !OWN_LISTING|ACCOUNT",
    "=post|posting|=publish|publishing|advertise|=list|promote|put-up|announce ~ GAME|SYSTEM",
    "=host|hosting|=run|running|gming|dming|organize a|an|my|own ~ GAME|SYSTEM|SESSION & !anyone|who",
    "HOW_TO [to] =host|=gm|=run|hosting|running|gming|dming|=post|=publish",
    "WANT to dm $",
    "WANT to dm for|on|here|SYSTEM|something",
    "RECRUIT & !anyone|who|any",
    "new listing|post|posting",
    "create|post|make|add|new listing|game|campaign $",
    "how many ~ GAME ~~ post|host|run|create|list",
    "need|required|have-to|permission|approval|allowed|cost ~~ to HOST|PUBLISH",
    "start|begin gming|dming|hosting",
  ],
  fair: [
    "hosting",
    "=host|=run|=gm|=post ~ GAME|SYSTEM",
    "CANNOT ~ post|publish",
    "post|create|publish|host|plus button",
    "i am GM & HOW_TO|where|start",
    "i have|wrote|made|prepped|got ~ GAME|world|setting & players|ready|run|share",
    "CREATE ~ GAME & recurring|weekly|biweekly|monthly",
  ],
  weak: ["=post|posting|=publish|=host|gming|dming|advertise", "=listing"],
};
