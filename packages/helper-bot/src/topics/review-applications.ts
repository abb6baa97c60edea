import type { TopicKeywords } from "./topic";

export const reviewApplications: TopicKeywords = {
  decisive: [
    "HOW_TO ACCEPT|DECLINE ~ PERSON|APPLICANT|APPLICATION|THEM & !me|my-APPLICATION",
    "=accept|=approve|=decline|=reject|=deny|accepting|declining|rejecting|approving ~ PERSON|APPLICANT|applications|requests|a-APPLICATION & !me|any-GAME|who-is",
    "KICK ~ PLAYER|someone|person|guy|people|THEM|user|dude ~~ from|out|off ~ PARTY|GAME|CHAT",
    "KICK a|an|one|my|this|that|the|inactive|problem ~ PLAYER !count|limit|cap|SEAT",
    "accept|approve|decline button",
    "REVIEW ~ APPLICANT & !my-name",
    "APPLICATION|APPLICANT|applied ~ to|for|on MY_GAME|OWN_LISTING & !I-APPLIED|my-APPLICATION|stop|close|own",
    "anyone|someone|who|nobody|many-people ~ applied|applying",
    "anyone|someone|who|people|players ~~ join|apply|sign-up|signed-up|interested ~ MY_GAME|OWN_LISTING & !RECRUIT",
    "i accepted|approved|declined|rejected ~ PERSON|THEM|wrong & !was-i|am-i",
  ],
  strong: [
    "APPLICANT",
    "kick|boot|eject|expel|uninvite|evict ~ PERSON|THEM",
    "KICK PLAYER",
    "KICK THEM|someone & PLAYER|PARTY",
    "AS_GM & applications|requests|pending|=accept|=approve|=decline|=reject",
    "HOW_TO|CANNOT =accept|=approve|=decline|=reject|=deny",
    "let PERSON|THEM in|into|join",
    "turn PERSON|THEM down|away",
    "say yes|no to",
    "review|manage|handle|go-through|approve|accept|decline|vet ~ applications|requests",
    "add ~ PERSON|THEM to MY_GAME",
    "got|have|received COUNT|new|some|any ~ applications|requests & !pending|my",
    "pick|choose|select|vet|screen ~ players|who",
  ],
  fair: [
    "REVIEW applications|requests",
    "join requests",
    "new applications|requests",
    "PLAYER ~~ no-show|flaking|flaky|flaked|inactive|never-shows|ghosted|ghosting",
  ],
  weak: ["=accept|=approve|=decline|=reject|=kick|=boot", "applications"],
};
