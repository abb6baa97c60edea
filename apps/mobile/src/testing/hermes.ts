// Takes away what Node has and a phone's engine may lack, so that a screen that uses it fails here.
const ABSENT = [
  [Intl, "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat"],
  [Intl, "Segmenter supportedValuesOf"],
  [Intl.NumberFormat.prototype, "formatToParts formatRange"],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [Set.prototype, "difference intersection union isSubsetOf isSupersetOf"],
  [String.prototype, "isWellFormed toWellFormed"],
];

for (const [owner, names] of ABSENT) for (const name of names.split(" ")) delete owner[name];
