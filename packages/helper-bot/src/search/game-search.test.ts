import { catalogue } from "@tabletop/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { type GameSearch, matchTopic, readGameSearch, refineGameSearch } from "../index";

const dnd = "D&D 5e";

describe("reading a search", () => {
  test.each<[string, GameSearch]>([
    ["Any 5e horror games on friday?", { system: dnd, tone: "horror", weekdays: [5] }],
    ["DND5E ON R20, TUES/THURS", { system: dnd, platform: "Roll20", weekdays: [2, 4] }],
    ["vtm 5e tonight", { system: "Vampire: The Masquerade", period: "tonight" }],
    ["D&D 3.5 tomorrow night", { system: "D&D 3.5e", period: "tomorrow" }],
    ["pathfidner on foundery", { system: "Pathfinder 2e", platform: "Foundry VTT" }],
    ["mork borg this weekend", { system: "Mörk Borg", period: "weekend" }],
    ["games on weekends", { weekdays: [6, 7] }],
    ["weeknights", { weekdays: [1, 2, 3, 4, 5] }],
    ["fri-mon", { weekdays: [1, 5, 6, 7] }],
    ["saturday this weekend", { weekdays: [6] }],
    ["any fate games on sat", { system: "Fate Core", weekdays: [6] }],
    ["find a game", {}],
  ])("%s", (text, search) => {
    expect(readGameSearch(text)).toStrictEqual(search);
  });

  test.each<[string, GameSearch]>([
    ["I sat down in the sun to find a game", {}],
    ["is it my fate never to play?", {}],
    ["I am serious, find me a game", {}],
    ["I want to play a vampire in a dnd game", { system: dnd }],
  ])("everyday words are no filters: %s", (text, search) => {
    expect(readGameSearch(text)).toStrictEqual(search);
  });

  test.each<[string, GameSearch]>([
    ["non-horror pf2e", { system: "Pathfinder 2e" }],
    ["5e, no horror or comedy", { system: dnd }],
    ["I hate horror but love comedy", { tone: "comedic" }],
    ["horror is not my thing", {}],
    ["any day but monday", { weekdays: [2, 3, 4, 5, 6, 7] }],
    ["I'm not free on monday or tuesday", { weekdays: [3, 4, 5, 6, 7] }],
    ["not tonight, tomorrow", { period: "tomorrow" }],
    ["are there no 5e games?", { system: dnd }],
  ])("refusals: %s", (text, search) => {
    expect(readGameSearch(text)).toStrictEqual(search);
  });

  const spellings = (["system", "platform", "tone"] as const).flatMap((kind) =>
    catalogue[kind].flatMap(({ name, aliases }) =>
      [name, ...aliases].map((spelling) => ({ kind, name, spelling })),
    ),
  );

  test("every name and alias in the catalogue finds games and sets its filter", () => {
    for (const { kind, name, spelling } of spellings) {
      const text = `any ${spelling} games?`;
      expect({ text, topic: matchTopic(text).topic, ...readGameSearch(text) }).toStrictEqual({
        text,
        topic: "find-game",
        [kind]: name,
      });
    }
  });

  test("nothing that is refused becomes a filter", () => {
    const refusal = fc.constantFrom("not", "no", "anything but", "I don't want", "without");
    fc.assert(
      fc.property(refusal, fc.constantFrom(...spellings), (words, { spelling }) => {
        expect(readGameSearch(`find a game, ${words} ${spelling}`)).toStrictEqual({});
      }),
      { seed: 20, numRuns: 600 },
    );
  });
});

describe("following up", () => {
  const last: GameSearch = { system: dnd, tone: "horror", weekdays: [5] };

  test.each<[string, GameSearch]>([
    ["what about saturday?", { ...last, weekdays: [6] }],
    ["wat about satruday", { ...last, weekdays: [6] }],
    ["or sunday", { ...last, weekdays: [5, 7] }],
    ["and on foundry", { ...last, platform: "Foundry VTT" }],
    ["pf2e instead", { ...last, system: "Pathfinder 2e" }],
    ["comedy instead of horror", { ...last, tone: "comedic" }],
    ["how about cthulhu games then", { ...last, system: "Call of Cthulhu" }],
    ["tomorrow?", { system: dnd, tone: "horror", period: "tomorrow" }],
    ["any day", { system: dnd, tone: "horror" }],
    ["any system", { tone: "horror", weekdays: [5] }],
    ["not horror", { system: dnd, weekdays: [5] }],
    ["it doesn't have to be horror", { system: dnd, weekdays: [5] }],
  ])("%s", (text, search) => {
    expect(refineGameSearch(last, text)).toStrictEqual(search);
  });

  test("a weekday replaces a period", () => {
    expect(refineGameSearch({ period: "tonight" }, "monday?")).toStrictEqual({ weekdays: [1] });
  });

  test.each([
    "any pf2e games on monday?",
    "Find a game",
    "what about frames?",
    "what about my session on saturday?",
    "what about the weather on saturday?",
    "thanks, see you friday",
    "",
  ])("%j is no follow-up", (text) => {
    expect(refineGameSearch(last, text)).toBeNull();
  });
});
