import { createInstance, type ResourceKey, type TFunction } from "i18next";

/** A `t` function over one locale file. Its output is plain text, never HTML. */
export function translator(en: ResourceKey): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT("en");
}
