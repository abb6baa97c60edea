import { isBlank, isStorable, limits, toOneLine, type Character } from "@tabletop/domain";

import { finalScores } from "./final-scores";
import { sheetShape } from "./sheet-shape";

/** The name is empty when the sheet has none. */
export type SheetValues = Pick<Character, "name" | "classes" | "stats">;

function storableLine(text: string, { max }: { max: number }): string {
  const line = Array.from(toOneLine(text)).filter(isStorable).slice(0, max).join("");
  return isBlank(line) ? "" : line.trim();
}

function within(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(Math.max(value, min), max);
}

/** What a sheet's `data` says, within the limits of a typed character; null if it is no character. */
export function readSheet(data: object): (SheetValues & { artUrl: string }) | null {
  const sheet = sheetShape.parse(data);
  const name = storableLine(sheet.name, limits.characterName);
  const classes = sheet.classes
    .map(({ definition, level }) => ({
      name: storableLine(definition.name, limits.className),
      level: within(level ?? 0, limits.level),
    }))
    .filter((entry) => entry.name !== "")
    .slice(0, limits.classes.max);
  const scores = finalScores(sheet);
  if (name === "" && classes.length === 0 && scores.length === 0) return null;
  return {
    name,
    classes,
    stats: Object.fromEntries(
      scores.map(([ability, score]) => [ability, within(score, limits.stat)]),
    ),
    artUrl: sheet.decorations.avatarUrl || sheet.avatarUrl,
  };
}
