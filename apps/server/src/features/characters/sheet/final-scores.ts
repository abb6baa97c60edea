import { abilities, type Ability } from "@tabletop/domain";

import type { Modifier, Sheet } from "./sheet-shape";

const subTypes: Record<Ability, string> = {
  str: "strength-score",
  dex: "dexterity-score",
  con: "constitution-score",
  int: "intelligence-score",
  wis: "wisdom-score",
  cha: "charisma-score",
};

const usualCap = 20;
const stackingCap = 30;

function isActive({ equipped, isAttuned, definition }: Sheet["inventory"][number]): boolean {
  if (definition.canAttune) return isAttuned && (equipped || !definition.canEquip);
  return equipped || !(definition.canEquip || definition.isConsumable);
}

function isScoreBonus({ type, subType }: Modifier): boolean {
  return type === "bonus" && Object.values(subTypes).includes(subType);
}

/** The sheet's own list of item modifiers includes unused items, so the inventory is read instead. */
function activeModifiers({ modifiers, background, inventory }: Sheet): Modifier[] {
  // A 2024 background replaces the species' increases, which the site may still send.
  const speciesReplaced = background.definition.grantedFeats.some(({ name }) =>
    name.includes("Ability Score"),
  );
  return [
    ...modifiers.race.filter((modifier) => !(speciesReplaced && isScoreBonus(modifier))),
    ...modifiers.class,
    ...modifiers.background,
    ...modifiers.feat,
    ...inventory.filter(isActive).flatMap(({ definition }) => definition.grantedModifiers),
  ];
}

function total(modifiers: Modifier[]): number {
  return modifiers.reduce((sum, { value }) => sum + (value ?? 0), 0);
}

function highest(floor: number, values: number[]): number {
  return values.reduce((one, other) => Math.max(one, other), floor);
}

function statedCap({ restriction }: Modifier): number {
  return Number(/maximum (?:is now|of) (\d+)/i.exec(restriction)?.[1] ?? 0);
}

function finalScore(sheet: Sheet, modifiers: Modifier[], ability: Ability): number | null {
  const statId = abilities.indexOf(ability) + 1;
  const entryIn = (scores: Sheet["stats"]): number | null =>
    scores.find(({ id }) => id === statId)?.value ?? null;
  const ofType = (type: string, subType = subTypes[ability]): Modifier[] =>
    modifiers.filter((modifier) => modifier.type === type && modifier.subType === subType);

  const override = entryIn(sheet.overrideStats);
  const base = entryIn(sheet.stats);
  if (override) return override;
  if (base === null) return null;

  const bonuses = ofType("bonus");
  const capRaises = ofType("bonus", "ability-score-maximum").filter(
    (raise) => raise.statId === statId,
  );
  const cap = highest(usualCap + total(capRaises), bonuses.map(statedCap));
  const natural = Math.min(base + total(bonuses), cap) + (entryIn(sheet.bonusStats) ?? 0);
  const raised = highest(
    natural,
    ofType("set").map(({ value }) => value ?? 0),
  );
  return Math.min(raised + total(ofType("stacking-bonus")), Math.max(raised, stackingCap));
}

/** The scores that the sheet shows, for which the site sends no totals. Unset ones are left out. */
export function finalScores(sheet: Sheet): [Ability, number][] {
  const modifiers = activeModifiers(sheet);
  return abilities.flatMap((ability): [Ability, number][] => {
    const score = finalScore(sheet, modifiers, ability);
    return score === null ? [] : [[ability, score]];
  });
}
