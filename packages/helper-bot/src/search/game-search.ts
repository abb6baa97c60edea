import { catalogue, type CatalogueKind } from "@tabletop/domain";

import { namesOf } from "../concepts/catalogue";
import { grammar, readMessage } from "../keywords";
import { matchTopic } from "../match-topic";
import type { Message } from "../patterns/message";
import { everyWeekday, readDays, type SearchPeriod } from "./days";
import { holdsOnlyFilters, mentionsOf } from "./mentions";

/** What a message asks for. A missing field means "any"; `weekdays` and `period` never meet. */
export type GameSearch = {
  /** System, platform and tone are catalogue names. */
  system?: string;
  platform?: string;
  tone?: string;
  /** From 1 (Monday) to 7, ascending, never empty. */
  weekdays?: number[];
  period?: SearchPeriod;
};

type When = Pick<GameSearch, "weekdays" | "period">;

const catalogueFilters = (["system", "platform", "tone"] satisfies CatalogueKind[]).map((kind) => ({
  kind,
  lifted: grammar.compile(`ANY_${kind.toUpperCase()}`),
  options: catalogue[kind].map((entry) => ({
    value: entry.name,
    names: grammar.compile(namesOf([entry])),
  })),
}));

const anyDay = grammar.compile("ANY_DAY");
const asWell = grammar.compile("AS_WELL");
const followUp = grammar.compile("FOLLOW_UP");
const anyFilter = grammar.compile("FILTER|ANY_DAY|ANY_SYSTEM|ANY_PLATFORM|ANY_TONE");

function onWeekdays(days: number[], refused: number[]): When {
  const weekdays = everyWeekday.filter((day) => days.includes(day) && !refused.includes(day));
  return weekdays.length > 0 && weekdays.length < everyWeekday.length ? { weekdays } : {};
}

function readWhen(message: Message, previous: When): When {
  const { wanted, refused, period } = readDays(message);
  const before = message.has(anyDay) ? {} : previous;
  if (period) return { period };
  if (wanted.length > 0) {
    const kept = message.has(asWell) ? (before.weekdays ?? []) : [];
    return onWeekdays([...kept, ...wanted], refused);
  }
  if (refused.length > 0) {
    const left = before.weekdays?.filter((day) => !refused.includes(day)) ?? [];
    return onWeekdays(left.length > 0 ? left : everyWeekday, refused);
  }
  return before.period ? { period: before.period } : onWeekdays(before.weekdays ?? [], []);
}

function applyMessage(previous: GameSearch, message: Message): GameSearch {
  const search: GameSearch = readWhen(message, previous);
  for (const { kind, lifted, options } of catalogueFilters) {
    const mentions = mentionsOf(message, options);
    const refused = mentions.filter(({ isWanted }) => !isWanted).map(({ value }) => value);
    const kept = message.has(lifted) ? undefined : previous[kind];
    const value = [...mentions.map((mention) => mention.value), kept].find(
      (name) => name !== undefined && !refused.includes(name),
    );
    if (value) search[kind] = value;
  }
  return search;
}

export function readGameSearch(text: string): GameSearch {
  return applyMessage({}, readMessage(text));
}

function isFollowUp(message: Message, text: string): boolean {
  if (!message.has(anyFilter)) return false;
  if (holdsOnlyFilters(message)) return true;
  if (!message.has(followUp)) return false;
  const { topic, evidence } = matchTopic(text);
  return topic === "find-game" || (topic === "menu" && evidence.doubt.points === 0);
}

/** The last search as changed by a follow-up such as "what about Saturday?"; otherwise null. */
export function refineGameSearch(previous: GameSearch, text: string): GameSearch | null {
  const message = readMessage(text);
  return isFollowUp(message, text) ? applyMessage(previous, message) : null;
}
