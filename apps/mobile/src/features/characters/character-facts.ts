import { abilities, type Ability, type Character } from "@tabletop/domain";

/** "Wizard 5 / Rogue 2" */
export function classLine({ classes }: Pick<Character, "classes">): string {
  return classes.map(({ name, level }) => `${name} ${level}`).join(" / ");
}

/** The stats that the character has, in a sheet's order. */
export function statList({ stats }: Pick<Character, "stats">): [Ability, number][] {
  return abilities.flatMap((ability) => {
    const score = stats[ability];
    return score === undefined ? [] : [[ability, score] as [Ability, number]];
  });
}

/** Linked, but its sheet has never been read: only its owner sees it. */
export function awaitsFirstSync(character: Character): boolean {
  return character.source === "linked" && character.lastSyncedAt === null;
}
