import type { TopicKeywords } from "./topic";

export const partyChat: TopicKeywords = {
  concepts: {
    GROUP_CHAT: `
    PARTY CHAT, gc, groupchat, partychat, MY_GAME CHAT, shared CHAT, group text|message|dm,
    CHAT for|of|with my|our|the|this|that|each|a ~ PARTY !master`,
    WHOLE_PARTY: `
    MY party|group|players|table|team|crew|teammates|partymates|squad, the party|group|table|team|players,
    rest of ~ PARTY|players, other|fellow players|members, everyone, whole|entire PARTY, each other,
    party|group members, people|players|others|folks in|from MY_GAME`,
  },
  decisive: [
    "CHAT|GROUP_CHAT & readonly",
    "GROUP_CHAT & locked|archived|frozen|disabled|greyed|MISSING & !HIDDEN_BY_MODS",
    "WHERE|join|get-into|added-to|create|start|make|enter GROUP_CHAT",
    "WHERE my|our GROUP_CHAT",
  ],
  strong: [
    "GROUP_CHAT",
    "readonly",
    "TALK [to|with] WHOLE_PARTY",
    "TALK ~ to|with ~ WHOLE_PARTY",
    "where|how ~~ WHOLE_PARTY|we ~ TALK",
    "send|post|write ~ to WHOLE_PARTY",
    "=chat|chatroom & accepted|joined|PARTY|LISTING & !private|privately|OTHERS",
    "CHAT ~ locked|archived|closed",
    "who ~ in ~ CHAT|my-party|my-group",
    "new PLAYER ~~ old|earlier|previous|past|history & CHAT",
  ],
  fair: [
    "CANNOT ~ type|write|post in ~ CHAT",
    "our CHAT",
    "party|group members",
    "meet ~ WHOLE_PARTY",
  ],
  weak: ["=chat|chatroom", "my party|parties"],
};
