import * as z from "zod";

import { limits } from "../limits";
import { isBlank, isStorable, textLength, toOneLine } from "../text";
import { toIso } from "../time/wall-time";
import { zoneName } from "../time/zone-rules";
import { wording, type FieldName } from "../wording";

type Length = { min?: number; max: number };
type Range = { min: number; max: number };

function problem(
  key: Parameters<typeof wording<"problem">>[1],
  field: FieldName,
  values?: object,
): string {
  return wording("problem", key, { field: wording("field", field), ...values });
}

function lengthProblem(value: string, field: FieldName, { min = 0, max }: Length): string | null {
  const length = textLength(value);
  if (length === 0 && min > 0) return problem("required", field);
  if (length < min) return problem("tooShort", field, { min });
  return length > max ? problem("tooLong", field, { max }) : null;
}

function checkedText(
  field: FieldName,
  length: Length,
  tidy: (text: string) => string,
): z.ZodString {
  return z
    .string({ error: problem("required", field) })
    .refine(isStorable, { error: problem("unstorable", field), abort: true })
    .overwrite(tidy)
    .check(({ value, issues }) => {
      const message = lengthProblem(value, field, length);
      if (message) issues.push({ code: "custom", input: value, message });
    })
    .meta({ minLength: length.min, maxLength: length.max });
}

export function paragraph(field: FieldName, length: Length): z.ZodString {
  return checkedText(field, length, (text) => (isBlank(text) ? "" : text.trim()));
}

export function line(field: FieldName, length: Length): z.ZodString {
  return checkedText(field, length, (text) => (isBlank(text) ? "" : toOneLine(text)));
}

export function verbatim(field: FieldName, length: Length): z.ZodString {
  return checkedText(field, length, (text) => text);
}

export function wholeNumber(field: FieldName, range: Range): z.ZodNumber {
  const error = problem("wholeNumber", field, range);
  return z.int({ error }).min(range.min, error).max(range.max, error);
}

/** A whole number as it arrives in a query string. */
export function numeral(field: FieldName, range: Range): z.ZodType<number> {
  return z.coerce
    .number({ error: problem("wholeNumber", field, range) })
    .pipe(wholeNumber(field, range));
}

export function instant(field: FieldName): z.ZodType<string, string> {
  const error = problem("instant", field);
  return z.iso
    .datetime({ offset: true, error, abort: true })
    .refine((value) => /^(19|2\d)/.test(value), { error, abort: true })
    .overwrite(toIso);
}

export function choice<const Choices extends readonly string[]>(
  field: FieldName,
  choices: Choices,
): z.ZodEnum<z.core.util.ToEnum<Choices[number]>> {
  return z.enum(choices, { error: problem("choice", field, { choices: choices.join(", ") }) });
}

/** Lower case, as the database returns it, so that ids compare as strings. */
export const id = z.guid().toLowerCase();

/** The largest `seq` or position that an integer column holds. */
export const maxPosition = 2 ** 31 - 1;

export const email = line("email", { min: 1, ...limits.email })
  .toLowerCase()
  .regex(z.regexes.html5Email, { error: wording("problem", "email"), abort: true })
  .regex(/@.+\..{2,}$/, wording("problem", "email"));

export const timezone = z
  .string({ error: wording("problem", "timezone") })
  .overwrite((typed) => zoneName(typed.trim().replaceAll(" ", "_")) ?? "")
  .min(1, wording("problem", "timezone"));
