import { translator } from "@tabletop/domain";
import { createTransport } from "nodemailer";

import type { Context } from "../context";
import type { Output } from "../http/create-app";
import en from "./en.json";
import { writeLocalMail } from "./mail-folder";
import { issueLinkToken, linkHours, type MailKind } from "./mailed-links";

export type Postman = (mail: { userId: string; address: string; kind: MailKind }) => Promise<void>;

const t = translator(en);
const smtpTimeoutMs = 15_000;

/** Whether there is no such mailbox. Any other refusal may be a setting that the operator can fix. */
export function isAddressRefused(error: unknown): boolean {
  const { command, response = "" } = error as { command?: string; response?: string };
  return command === "RCPT TO" && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);
}

/** Sends through SMTP_URL; without one, writes the mail to the data folder and prints its link. */
export function createPostman(context: Context, publicUrl: () => string, output: Output): Postman {
  const { SMTP_URL, MAIL_FROM, DATA_DIR } = context.settings;
  const smtp =
    SMTP_URL &&
    createTransport({
      url: SMTP_URL,
      connectionTimeout: smtpTimeoutMs,
      greetingTimeout: smtpTimeoutMs,
      socketTimeout: smtpTimeoutMs,
    });
  const composer = createTransport({ streamTransport: true, buffer: true });

  return async ({ userId, address, kind }) => {
    const link = `${publicUrl()}/app/${kind}?token=${await issueLinkToken(context, userId, kind)}`;
    // No display name: anyone can sign up with a stranger's address, and must not get to write to them.
    const mail = {
      from: MAIL_FROM ?? { name: t("sender"), address: `no-reply@${new URL(link).hostname}` },
      to: { name: "", address },
      subject: t(`${kind}.subject`),
      text: t(`${kind}.text`, { link, lifetime: t("hours", { count: linkHours[kind] }) }),
    };
    if (smtp) {
      await smtp.sendMail(mail);
      return;
    }
    const { message } = await composer.sendMail(mail);
    await writeLocalMail(DATA_DIR, userId, context.now(), message as Buffer);
    output.write(`${mail.subject}: ${link}\n`);
  };
}
