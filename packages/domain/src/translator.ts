import { createInstance, type ResourceKey } from "i18next";

type Translate = (key: string, values?: object) => string;

/** A `t` function over one locale file, on an instance of its own. Its output is plain text, never HTML. */
export function translator(en: ResourceKey): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The app types i18next's keys as its own, and these are another file's.
  return i18n.t.bind(i18n) as unknown as Translate;
}
