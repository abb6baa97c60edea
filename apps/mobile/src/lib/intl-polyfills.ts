// Browsers have Intl.Locale and Intl.PluralRules; see the native twin.
// oxlint-disable-next-line unicorn/require-module-specifiers
export {};
