import { comparisonKey, formatInZone, zoneLabel, zoneName, zoneNames } from "@tabletop/domain";

import { i18n } from "../../lib/i18n";

export type ZoneChoice = { zone: string; city: string; region: string };

// Hermes builds a new one for every `localeCompare`.
const collator = new Intl.Collator(i18n.language);

function choiceFor(zone: string): ZoneChoice {
  const [city = zone, ...region] = zoneLabel(zone).split("/").reverse();
  return { zone, city, region: region.join(", ") };
}

/** 0 is the best match; -1 is none. A zone that has other names is a well-known one. */
function rank({ zone, city }: ZoneChoice, otherNames: string, typed: string): number {
  const names = [city, ...otherNames.split(",")].map(comparisonKey);
  return [
    names.includes(typed),
    otherNames !== "" && comparisonKey(city).startsWith(typed),
    names.some((name) => name.startsWith(typed)),
    comparisonKey(zone).includes(typed),
  ].indexOf(true);
}

/** Zones by city, former name, country or abbreviation, best match first. All of them for no text. */
export function searchZones(text: string): ZoneChoice[] {
  const otherNames: Record<string, string> = i18n.t("settings:zone.otherNames", {
    returnObjects: true,
  });
  const typed = comparisonKey(text.trim());
  const matches = zoneNames()
    .map(choiceFor)
    .map((choice) => ({
      choice,
      rank: typed ? rank(choice, otherNames[choice.zone] ?? "", typed) : 0,
    }))
    .filter((match) => match.rank >= 0)
    .sort((a, b) => a.rank - b.rank || collator.compare(a.choice.city, b.choice.city))
    .map(({ choice }) => choice);
  if (matches.length > 0) return matches;

  // A full name that the list leaves out, such as Asia/Calcutta or US/Eastern, is still a zone.
  const named = zoneName(text.trim().replaceAll(" ", "_"));
  return named ? [choiceFor(named)] : [];
}

/** "Wed 14:05 (UTC+01:00)" */
export function clockIn(zone: string, now: number): string {
  return formatInZone(now, zone, i18n.t("settings:zone.clockPattern"));
}
