import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** A real SMTP server on loopback. `options` are smtp-server's. */
export async function smtpInbox(options = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData(stream, _session, done) {
      void simpleParser(stream).then((mail) => done(null, String(received.push(mail))));
    },
    ...options,
  }).on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { url: `smtp://127.0.0.1:${listener.address().port}`, received };
}

export function smtpSettings(SMTP_URL) {
  return {
    SMTP_URL,
    MAIL_FROM: "Game Night <games@example.org>",
    PUBLIC_URL: "https://games.example.org",
  };
}
