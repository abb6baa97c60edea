import type { TopicKeywords } from "./topic";

export const deleteAccount: TopicKeywords = {
  givesWayTo: "CHARACTER|SHEET_SITE|notification",
  concepts: {
    END: `
      REMOVE, close, closure, deactivate, deactivation, terminate, cancel, shut down, disable, end,
      erasure, strike`,
    ERASED: "deleted, erased, removed, wiped, purged, destroyed, closed, gone",
    FOR_GOOD: "permanently, permanent, forever, for good",
  },
  decisive: [
    // The account.
    "END [my] [user|personal|of-my] account|membership|PERSONAL_DATA",
    "REMOVE|deactivate|close [of] [my] profile !PICTURE|BIO|frame|name|BORDER",
    "account|data|profile deletion|removal|erasure|closure|deactivation|termination",
    "my|after|if|when|once ~ account|data|information ~ ERASED",
    "REMOVE|take|get me|myself ~ from|off|out ~ APP|records|system|database|servers|books",
    "LEAVE|done-with [from|of|your] APP & !MESSAGE",
    "not want ~ account ~ anymore",
    "unregister|deregister",
    "deleted user",
    // The data.
    "gdpr|ccpa",
    "right|want to ~ forgotten|erasure",
    "END ~ my ~ PERSONAL_DATA|details ~ from",
    "you|APP ~ keep|store|retain|hold ~ my PERSONAL_DATA",
    // Calling it off.
    "CANCEL|stop ~ deletion|deleting",
    "asked|requested ~ deleted|deletion",
  ],
  strong: [
    // The account.
    "END ~ my ~ account|PERSONAL_DATA",
    "deletion|erasure",
    "type delete",
    "REMOVE [of] everything",
    "delete|erase|forget|wipe|purge|nuke me|myself",
    "account & REMOVE|close|deactivate it|$",
    "account & want ~ gone",
    "duplicate|second|old|extra account & REMOVE|gone",
    "be|get deleted|erased & i & !GAME|MESSAGE",
    "what happen & delete $",
    // Leaving for good.
    "want|get off|out-of APP",
    "disappear|vanish|unsubscribe|resign|withdraw|retire from here|APP",
    "LEAVE|delete|disappear ~ FOR_GOOD & !GAME",
    "APP|account|profile & FOR_GOOD",
    "no longer ~~ member|user|account & !GAME",
    "remove|erase|take me & here|APP|completely|entirely & !GAME|CHAT|APPLICANT|list",
    // The data.
    "PERSONAL_DATA off|from|out-of your",
    "trace of me",
    "you ~ keep|store ~ my EMAIL",
    "how long ~~ keep|store|hold|retain ~ PERSONAL_DATA",
    // The wait, and calling it off.
    "14|fourteen day",
    "grace period",
    "restore|reactivate|undelete ~ account",
    "how long & permanent|erased|wiped|purged",
    "TAP|requested|chose delete|deletion & back|undo|CHANGED_MIND",
  ],
  fair: ["uninstall", "delete $ & !GAME|MESSAGE|close"],
  weak: ["delete|erase|deactivate", "my data"],
  hints: `
    REMOVE|END, account|PERSONAL_DATA, records|database|servers|system,
    permanently|forever|for-good|altogether|completely|entirely, APP, LEAVE|done|quit|goodbye,
    privacy|personal, days|weeks & CHANGED_MIND|back`,
};
