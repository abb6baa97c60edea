import type { TopicKeywords } from "./topic";

export const reviewApplications: TopicKeywords = {
  givesWayTo: "AD|RECRUIT|block|stop|pause|can-a-PERSON",
  concepts: {
    ADJUDGE: `
      undecline, unreject, unaccept, =accept, =approve, =decline, =reject, =deny, accepting,
      approving, declining, rejecting, denying`,
    ABSENT: `
      no show|showed|shows|showing, flaking, flaky, flaked, inactive, ghosted, ghosting,
      stopped|never|not ~ showing|shows|coming|turning|turns`,
  },
  decisive: [
    // Deciding.
    "HOW_TO ACCEPT|DECLINE ~ PERSON|APPLICANT|APPLICATION|THEM & !me|my-APPLICATION",
    "ADJUDGE ~ PERSON|APPLICANT|applications|requests|a-APPLICATION & !me|any-GAME|who-is",
    "i accepted|approved|declined|rejected ~ PERSON|THEM|wrong & !was-i|am-i",
    "accept|approve|decline button",
    // Seeing who applied.
    "REVIEW ~ APPLICANT & !my-name",
    "APPLICATION|APPLICANT|applied ~ to|for|on MY_GAME|OWN_LISTING & !I-APPLIED|my-APPLICATION|close|own",
    "anyone|someone|who|nobody|many-people [has|have|is|are|else] applied|applying|signed-up",
    "anyone|someone|who|people|players ~~ join|apply|sign-up|interested ~ MY_GAME|OWN_LISTING",
    // Removing a player.
    "KICK ~ PERSON|THEM ~~ from|out|off ~ PARTY|GAME|CHAT",
    "KICK [of] a|an|one|my|this|that|the|inactive|problem ~ PLAYER !count|limit|cap|SEAT & !LISTING",
  ],
  strong: [
    // Deciding.
    "HOW_TO|CANNOT ADJUDGE !a|an|my",
    "ADJUDGE THEM|APPLICATION",
    "ACCEPT|DECLINE|confirm a|this|that|the PLAYER|APPLICANT",
    "let PERSON|THEM in|into|join",
    "turn PERSON|THEM down|away",
    "add ~ PERSON|THEM to MY_GAME",
    "=say yes|no to !me|my",
    "I =say yes|no",
    "before I ACCEPT|DECLINE|decide",
    "=pick|=choose|=select|vet|screen|picking|choosing ~ players|people|who|between & !DECIDER-RESPOND",
    "i ~ accepted|declined|rejected|approved & PERSON & !was-i|am-i|i-BE|me",
    "^ accepted|declined|rejected ~ PERSON",
    "whom|who have|did i DECIDED",
    // Seeing who applied.
    "APPLICANT",
    "AS_GM & applications|requests|pending|ADJUDGE",
    "review|manage|handle|go-through|vet ~ applications|requests",
    "got|have|received COUNT|new|some|any ~ applications|requests & !pending|my",
    "their APPLICATION",
    "how many applied",
    "anyone|someone|people waiting & i-have|me|my",
    "CHARACTER|MESSAGE|what ~ they|PERSON ~ submitted|attached|applied|sent-in",
    // Removing a player.
    "kick|boot|eject|expel|uninvite|evict ~ PERSON|THEM",
    "KICK|swap PLAYER",
    "get|want PLAYER out|gone|off",
    "KICK THEM|someone & PLAYER|PARTY",
    "his|her|their SEAT & back|free|give|take",
    "free|reclaim ~ SEAT & PLAYER|THEM",
    "PLAYER|guy ~ ABSENT & !i-am",
  ],
  fair: [
    "REVIEW|new applications|requests",
    "PLAYER ~~ ABSENT",
    "kick|boot ~ out|the|a",
    "no showed|shows|showing",
  ],
  weak: ["ADJUDGE|=kick|=boot|applications"],
  hints: `
    AS_GM|MY_GAME, applications|requests|apps|pitches|signups|responses, ACCEPT|DECLINE, KICK,
    PLAYER|someone|guy|people|person, vet|screen|shortlist|pick|choose,
    queue|pile|waiting|pending|incoming, disruptive|problem|flaky|inactive|absent|derailing|ruining,
    before they join`,
};
