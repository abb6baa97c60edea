import { isIP } from "node:net";
import path from "node:path";

import * as z from "zod";

import { OperatorError } from "./operator-error";

function url(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

function isProxyList(proxies: string[]): boolean {
  return proxies.every((proxy) => {
    const [, address = "", bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(proxy) ?? [];
    const widest = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
    return (
      /^(loopback|linklocal|uniquelocal)$/.test(proxy) ||
      (Number(bits) >= 1 && Number(bits) <= widest)
    );
  });
}

const portError = "must be a port number, 0 to 65535";

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number(portError)
      .int(portError)
      .min(0, portError)
      .max(65_535, portError)
      .default(3000),
    PUBLIC_URL: url(/^https?$/, "https://games.example.org")
      .regex(/^[^?#]*$/, "must not hold ? or #")
      .overwrite((address) => address.replace(/\/+$/, ""))
      .optional(),
    DATA_DIR: z
      .string()
      .default("./data")
      .transform((folder) => path.resolve(folder)),
    DATABASE_URL: z
      .string()
      .regex(
        /^postgres(ql)?:\/\//,
        "must be an address such as postgres://user:password@host/database",
      )
      .optional(),
    SMTP_URL: url(/^smtps?$/, "smtps://user:password@host:465").optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    SHEET_SITE_URL: url(/^https?$/, "http://127.0.0.1:4000").optional(),
    RATE_LIMITS: z
      .string()
      .toLowerCase()
      .pipe(z.enum(["on", "off"], "must be on or off"))
      .default("on"),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .refine(
        isProxyList,
        "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
      )
      .optional(),
  })
  .refine((given) => !given.SMTP_URL || given.PUBLIC_URL, {
    path: ["PUBLIC_URL"],
    error: "is required with SMTP_URL",
  });

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join("\n"),
  );
}
