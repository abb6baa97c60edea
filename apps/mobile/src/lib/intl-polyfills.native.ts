// Hermes lacks both. The zone rules in the domain package and i18next's plurals need them.
// Forced, since the check for native support is itself slow there.
import "@formatjs/intl-locale/polyfill-force.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
