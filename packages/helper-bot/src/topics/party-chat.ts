import type { TopicKeywords } from "./topic";

export const partyChat: TopicKeywords = {
  givesWayTo: "PRIVATELY|HIDDEN_BY_MODS|ALERT|NO_SIGNAL",
  concepts: {
    GROUP_CHAT: `
      PARTY|MY_GAME|shared CHAT, gc, groupchat, partychat, group text|message|dm, common room,
      CHAT for|of|with my|our|the|this|that|each|a ~ PARTY|players, CHAT ~ WHOLE_PARTY,
      GAME ~ own|dedicated|separate|private CHAT`,
    WHOLE_PARTY: `
      MY party|group|players|table|team|crew|teammates|partymates|squad,
      the party|group|table|team|players|gang|crew, whole|entire PARTY|company,
      whole|entire|all ~ players, everyone, all of us|them, rest of ~ PARTY|players|us|them,
      other|fellow players|members, party|group members, all|my companions|comrades|members,
      my fellow PERSON, people|players|others|folks in|from MY_GAME, people i play with`,
    LOCKED: "readonly, locked, archived, frozen, disabled, greyed",
  },
  decisive: [
    // Where it is.
    "WHERE|join|get-into|added-to|create|start|make|enter [my|our] GROUP_CHAT",
    "take|bring me to ~ CHAT",
    "GROUP_CHAT ~ created|appear|start|exist|made|open|show-up|unlock",
    "no|not ~ CHAT & GAME|accepted & !INTERNET|SEND",
    "GROUP_CHAT & MISSING",
    // Why nobody can write, and what outlasts the game.
    "GROUP_CHAT & LOCKED",
    "CHAT & readonly",
    "none|nobody ~ can type|TALK|post & CHAT|us",
    "CLOSE|REMOVE|affect|keep|lose|happens-to ~ GROUP_CHAT|chat & CLOSE|REMOVE ~ GAME",
    "kicked|removed|former|ex|left ~~ still ~ see|read|access ~ CHAT",
  ],
  strong: [
    "GROUP_CHAT",
    "=chat|chatroom & ACCEPT|joined|PARTY|LISTING & !private|OTHERS",
    // Reaching everyone.
    "TALK|address [to|with] WHOLE_PARTY",
    "TALK|send|post|announcement|update ~ to|with ~ WHOLE_PARTY",
    "TALK ~ my|our new PARTY",
    "let WHOLE_PARTY know",
    "where|how ~~ WHOLE_PARTY|we ~ TALK",
    "PARTY can|could TALK",
    "for ~ PARTY to TALK",
    "can|does|do|will ~ PARTY TALK",
    "got-in|accepted & where ~ everyone|PARTY|TALK|go|people",
    "accepted|joined & NOT ~ group|party|CHAT",
    // Who is in it.
    "who [else] is|are in ~ CHAT|my-party|my-group|our-PARTY|the-PARTY",
    "who ~ read|see ~ we say|write|post",
    "members|people|players of|in my|our PARTY & see|list|show|view|who",
    "CANNOT find|see our|my party|group",
    "which|what|list|show|many ~ parties|groups ~ i|my|am",
    // Unable to write.
    "readonly",
    "CHAT ~ locked|archived|closed",
    "none|nobody ~ can type|TALK|post",
    "CANNOT ~ type|post|TALK|SEND|reply in|to|with ~ PARTY",
    "text|message|chat|input|reply box|field|bar & MISSING|LOCKED",
    // Earlier messages.
    "chat|message history",
    "messages|history ~ before i joined",
    "what ~ PARTY ~ said|wrote|discussed",
    "PARTY ~ old|earlier|previous|past messages",
    "new PLAYER ~~ old|earlier|previous|past|history & CHAT",
    "scroll-back|scroll-up|backlog|backscroll|scrollback & PARTY|PLAYER|CHAT",
    "read|see|keep ~ CHAT & GAME ~ deleted|closed|ends|ENDED",
  ],
  fair: [
    "our CHAT",
    "party|group members",
    "meet ~ WHOLE_PARTY",
    "CANNOT ~ type|write|post in ~ CHAT",
  ],
  weak: ["=chat|chatroom", "my party"],
  hints: `
    CHAT, TALK, WHOLE_PARTY|PARTY|we|us, accepted|joined|got-in, together|shared|common|all,
    between sessions, banter|ooc|planning|strategize, locked|frozen|archived|greyed,
    CANNOT ~ type|post|write|reply, where`,
};
