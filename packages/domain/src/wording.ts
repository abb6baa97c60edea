import en from "./locales/en.json" with { type: "json" };
import { translator } from "./translator";

type Texts = typeof en;
export type FieldName = keyof Texts["field"];
type Values = Record<string, string | number | undefined>;

// One set of texts, so that a form and the route behind it refuse in the same words.
const translate = translator(en);

export function wording<Group extends keyof Texts>(
  group: Group,
  key: keyof Texts[Group] & string,
  values?: Values,
): string {
  return translate(`${group}.${key}`, values);
}
