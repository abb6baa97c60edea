import { characterInput } from "@tabletop/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { sampleSheet, scoreList } from "../../../testing/sheet-site";
import { readSheet } from "./read-sheet";

const modifier = (type, value, more) => ({ type, subType: "strength-score", value, ...more });
const bonus = (value, more) => modifier("bonus", value, more);
const capRaise = (statId) => bonus(2, { subType: "ability-score-maximum", statId });
const feats = (...feat) => ({ modifiers: { feat } });
const item = (state, definition, ...grantedModifiers) => ({
  inventory: [{ ...state, definition: { ...definition, grantedModifiers } }],
});

function strength(base, changes) {
  return readSheet({ name: "Test", stats: scoreList([base]), ...changes }).stats.str;
}

describe("final scores", () => {
  // oxfmt-ignore
  test.each([
    ["similar increases both count", 15, feats(bonus(1), bonus(1, { isGranted: false })), 17],
    ["an unmade choice adds nothing", 15, feats(bonus(1, { subType: "choose-an-ability-score" })), 15],
    ["other types reuse the subtype", 15, feats(modifier("replace-weapon-ability", 3)), 15],
    ["an unfamiliar restriction still counts", 15, feats(bonus(1, { restriction: "if you lack it" })), 16],
    ["increases stop at 20", 19, feats(bonus(2)), 20],
    ["a tome raises score and cap", 20, feats(bonus(2), bonus(2), capRaise(1)), 22],
    ["another ability's tome raises no cap", 20, feats(bonus(2), capRaise(2)), 20],
    ["a stated maximum lifts the cap", 20, feats(bonus(2), bonus(4, { restriction: "Your maximum is now 24" })), 24],
    ["a maximum of 20 counts once", 15, feats(bonus(2, { restriction: "to a maximum of 20" })), 17],
    ["the sheet's own bonus passes the cap", 20, { bonusStats: scoreList([3]) }, 23],
    ["the sheet's own bonus can be negative", 15, { bonusStats: scoreList([-4]) }, 11],
    ["the highest set value wins", 10, feats(modifier("set", 21), modifier("set", 19)), 21],
    ["a lower set value changes nothing", 20, feats(modifier("set", 19)), 20],
    ["a stacking bonus adds to a set value", 10, feats(modifier("set", 21), modifier("stacking-bonus", 4)), 25],
    ["stacking stops at 30", 10, feats(modifier("set", 29), modifier("stacking-bonus", 4)), 30],
    ["an override replaces everything", 15, { ...feats(modifier("set", 19)), overrideStats: scoreList([7]) }, 7],
    ["an override of zero is none", 15, { overrideStats: scoreList([0]) }, 15],
    ["the sheet's list of item modifiers is ignored", 10, { modifiers: { item: [modifier("set", 19)] } }, 10],
    ["an unset score is left out", null, feats(bonus(2)), undefined],
  ])("%s", (_rule, base, changes, expected) => {
    expect(strength(base, changes)).toBe(expected);
  });

  test("a 2024 background replaces the species' increases", () => {
    const modifiers = { race: [bonus(2)], feat: [bonus(1)] };
    const grantedFeats = [{ name: "Soldier Ability Score Improvements" }];
    expect(strength(14, { modifiers })).toBe(17);
    expect(strength(14, { modifiers, background: { definition: { grantedFeats } } })).toBe(15);
  });

  test.each([
    [{ canAttune: true, canEquip: true }, { isAttuned: true, equipped: true }, 19],
    [{ canAttune: true, canEquip: true }, { isAttuned: true, equipped: false }, 10],
    [{ canAttune: true, canEquip: true }, { isAttuned: false, equipped: true }, 10],
    [{ canAttune: true }, { isAttuned: true }, 19],
    [{ canEquip: true }, { equipped: true }, 19],
    [{ canEquip: true }, {}, 10],
    [{ isConsumable: true }, { equipped: true }, 19],
    [{ isConsumable: true }, {}, 10],
    [{}, {}, 19],
  ])("an item that is %j and %j gives %i", (definition, state, expected) => {
    expect(strength(10, item(state, definition, modifier("set", 19)))).toBe(expected);
  });
});

describe("odd sheets", () => {
  test("text is made storable and cut to a typed character's limits", () => {
    const sheet = readSheet({
      name: `  Is\0olde\ud800\n${"🎲".repeat(200)}`,
      classes: [null, { level: 900, definition: { name: " Bard " } }, { definition: null }],
    });
    expect(sheet.name).toBe(`Is olde ${"🎲".repeat(120)}`);
    expect(sheet.classes).toEqual([{ name: "Bard", level: 100 }]);
  });

  test("data with nothing of a character is none", () => {
    expect(readSheet({ serverMessage: "Try later" })).toBeNull();
  });

  test("any value in any place still gives a character that could have been typed", () => {
    const whole = sampleSheet(item({ equipped: true }, { canEquip: true }, bonus(2)));
    const places = (value, path = []) =>
      Object.entries(typeof value === "object" ? (value ?? {}) : {}).flatMap(([key, inner]) => [
        [...path, key],
        ...places(inner, [...path, key]),
      ]);
    const oddValue = fc.oneof(fc.jsonValue(), fc.integer(), fc.string({ unit: "binary" }));
    fc.assert(
      fc.property(fc.constantFrom(...places(whole)), oddValue, (path, value) => {
        const data = structuredClone(whole);
        path.slice(0, -1).reduce((parent, key) => parent[key], data)[path.at(-1)] = value;
        const { name, classes, stats } = readSheet(data);
        const character = { name: name || "Unnamed", classes, stats };
        expect(characterInput.parse(character)).toEqual(character);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
