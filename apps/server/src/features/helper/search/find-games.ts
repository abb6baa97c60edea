import { limits, viewerZone, type FeedFilters } from "@tabletop/domain";
import type { GameSearch } from "@tabletop/helper-bot";

import type { Context } from "../../../context";
import type { Answer } from "../answer";
import { askerSettings, type AskerSettings } from "../asker";
import { open, seeAll } from "../buttons";
import { say, sentences } from "../words";
import { gamesFor } from "./open-games";
import { periodBounds } from "./periods";
import { searchName, searchQuestion, weekdayName, withDates } from "./search-words";

/** From the filter that players give up most readily to the one they give up last. */
const droppable = ["tone", "platform", "weekdays", "period", "system"] as const;

function toFilters(
  { weekdays, period, ...named }: GameSearch,
  zone: string,
  now: number,
): FeedFilters {
  const bounds = period && periodBounds(period, zone, now);
  return { ...named, weekday: weekdays, ...bounds, openOnly: true };
}

/** Offers the search with one filter dropped: the first such search that has games, if any does. */
async function offerWider(
  context: Context,
  asker: AskerSettings,
  search: GameSearch,
): Promise<Answer> {
  const offers = droppable
    .filter((filter) => search[filter])
    .map((filter) => {
      const wider: GameSearch = { ...search, [filter]: undefined };
      const label = say(`search.drop.${filter}`);
      return { wider, button: { kind: "ask", label, text: searchQuestion(wider) } as const };
    });
  for (const { wider, button } of offers) {
    const filters = toFilters(wider, viewerZone(asker), context.now());
    if ((await gamesFor(context, asker, filters, 1)).length > 0) {
      const body = say("search.widen", { search: searchName(wider) });
      return { body, buttons: [button, open("feed")] };
    }
  }
  const [first] = offers;
  return {
    body: say(first ? "search.noLuck" : "search.empty"),
    buttons: [...(first ? [first.button] : []), open("feed")],
    choices: ["post-listing"],
  };
}

function howToGoOn(search: GameSearch): string {
  if (Object.keys(search).length === 0) return say("search.browse");
  const anotherDay = [6, 7, 5].find((day) => !search.weekdays?.includes(day)) ?? 4;
  return say("search.applyOrRefine", { day: weekdayName(anotherDay) });
}

/** The body names no listing: titles are on the cards, which drop out once hidden or deleted. */
export async function findGames(
  context: Context,
  askerId: string,
  search: GameSearch,
): Promise<Answer> {
  const asker = await askerSettings(context, askerId);
  const zone = viewerZone(asker);
  const filters = toFilters(search, zone, context.now());
  const matches = await gamesFor(context, asker, filters, limits.helperCards + 1);
  const cards = matches.slice(0, limits.helperCards);
  const count = cards.length;
  const understood = { count, search: withDates(searchName(search, count), filters, zone) };

  if (count === 0) {
    const offer = await offerWider(context, asker, search);
    return { ...offer, body: sentences(say("search.nothing", understood), offer.body), search };
  }
  const found = say(matches.length > count ? "search.foundMore" : "search.found", understood);
  return {
    body: sentences(found, howToGoOn(search)),
    buttons: [seeAll(filters)],
    listings: cards,
    search,
  };
}
