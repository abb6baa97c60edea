import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import ads from "../locales/en/ads.json";
import applications from "../locales/en/applications.json";
import auth from "../locales/en/auth.json";
import characters from "../locales/en/characters.json";
import chat from "../locales/en/chat.json";
import common from "../locales/en/common.json";
import feed from "../locales/en/feed.json";
import helper from "../locales/en/helper.json";
import listings from "../locales/en/listings.json";
import moderation from "../locales/en/moderation.json";
import notifications from "../locales/en/notifications.json";
import profile from "../locales/en/profile.json";
import settings from "../locales/en/settings.json";

const en = {
  ads,
  applications,
  auth,
  characters,
  chat,
  common,
  feed,
  helper,
  listings,
  moderation,
  notifications,
  profile,
  settings,
};

declare module "i18next" {
  // oxlint-disable-next-line typescript/consistent-type-definitions -- only interfaces merge
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
