import { createInstance } from "i18next";

import en from "./locales/en.json" with { type: "json" };

type Texts = typeof en;
export type FieldName = keyof Texts["field"];
type Values = Record<string, string | number | undefined>;

// Its own instance, so that a form and the route behind it refuse in the same words.
const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
// The app types i18next's keys as its own; `wording` below checks this package's.
const translate = i18n.t.bind(i18n) as unknown as (key: string, values?: Values) => string;

export function wording<Group extends keyof Texts>(
  group: Group,
  key: keyof Texts[Group] & string,
  values?: Values,
): string {
  return translate(`${group}.${key}`, values);
}
