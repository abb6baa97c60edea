import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import type { Context } from "./context";
import { keepEmbeddedTidy } from "./database/embedded/upkeep";
import { forgetExpiredTokens } from "./features/accounts/logins";
import { checkSocketLogins } from "./features/accounts/socket-logins";
import { eraseDueAccounts } from "./features/erasure/due-erasures";
import { moveSessionsOn } from "./features/listings/next-sessions";
import { sendDueMail } from "./mail/mail-queue";
import type { Postman } from "./mail/postman";
import { recurring, type Recurring } from "./recurring";

export type Jobs = Record<
  "mail" | "sessions" | "sockets" | "tokens" | "erasure" | "database",
  Recurring
>;

/** Every server runs all of these; each is safe to run on several at once. */
export function startJobs(context: Context, postman: Postman): Jobs {
  const { log, db, settings } = context;
  return {
    mail: recurring("Sending mail", 2 * millisecondsInSecond, log, () =>
      sendDueMail(context, postman),
    ),
    sessions: recurring("Moving sessions on", millisecondsInMinute, log, () =>
      moveSessionsOn(context),
    ),
    sockets: recurring("Checking logins", 30 * millisecondsInSecond, log, () =>
      checkSocketLogins(context),
    ),
    tokens: recurring("Forgetting old tokens", millisecondsInHour, log, () =>
      forgetExpiredTokens(context),
    ),
    erasure: recurring("Erasing accounts", millisecondsInHour, log, () =>
      eraseDueAccounts(context),
    ),
    database: recurring("Database upkeep", 30 * millisecondsInSecond, log, async () => {
      if (!settings.DATABASE_URL) await keepEmbeddedTidy(db);
    }),
  };
}
