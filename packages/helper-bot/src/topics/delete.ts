import type { TopicKeywords } from "./topic";

export const deleteAccount: TopicKeywords = {
  concepts: {
    END: "REMOVE, close, deactivate, terminate, cancel, shut down, disable, end, closure, deactivation, erasure",
  },
  decisive: [
    "END [my] [user|personal|of-my] account|membership|PERSONAL_DATA & !SHEET_SITE|CHARACTER",
    "REMOVE|deactivate|close [of] [my] profile !PICTURE|BIO|frame|name|BORDER",
    "account|data|profile deletion|removal|erasure|closure|deactivation|termination",
    "my ~ account|data|information ~ deleted|erased|removed|wiped|gone|purged|closed|destroyed",
    "gdpr|ccpa|unregister|deregister",
    "right to ~ forgotten|erasure",
    "CANCEL|stop ~ deletion|deleting",
    "REMOVE|take|get me|myself ~ from|off|out ~ APP|database",
    "LEAVE|done-with ~ APP & !notification|MESSAGE",
    "not want ~ account ~ anymore",
    "deleted user",
  ],
  strong: [
    "END ~ my ~ account|PERSONAL_DATA",
    "deletion|erasure",
    "14|fourteen day|days",
    "grace period",
    "REMOVE everything",
    "delete|erase|forget me|myself",
    "account & REMOVE|close|deactivate it",
    "restore|reactivate|undelete ~ account",
    "how long ~~ keep|store|hold|retain ~ PERSONAL_DATA",
    "LEAVE|delete|disappear ~ permanently|forever|for-good & !GAME",
    "type|typing delete",
  ],
  fair: ["uninstall", "delete $ & !GAME|CHARACTER|MESSAGE"],
  weak: ["delete|erase|deactivate", "my data"],
};
