import { abilities, type Character, characterInput, isBlank } from "@tabletop/domain";
import * as z from "zod";

const typedValues = z.object({
  name: z.string(),
  classes: z.array(z.object({ name: z.string(), level: z.string() })),
  stats: z.partialRecord(z.enum(abilities), z.string()),
});
export type CharacterValues = z.infer<typeof typedValues>;
export type CharacterBody = z.output<typeof characterInput>;

export const blankClass = { name: "", level: "1" };

export function valuesOf(character?: Character): CharacterValues {
  const classes = character?.classes.map(({ name, level }) => ({ name, level: String(level) }));
  return {
    name: character?.name ?? "",
    classes: classes?.length ? classes : [blankClass],
    stats: Object.fromEntries(
      abilities.map((ability) => [ability, String(character?.stats[ability] ?? "")]),
    ),
  };
}

function toInput({ name, classes, stats }: CharacterValues): z.input<typeof characterInput> {
  // Only unused rows at the end are dropped, so that an error still names the right row.
  const rowsUsed = classes.map((row) => isBlank(row.name)).lastIndexOf(false) + 1;
  return {
    name,
    classes: classes.slice(0, rowsUsed).map((row) => ({ ...row, level: Number(row.level) })),
    stats: Object.fromEntries(
      Object.entries(stats)
        .filter(([, score]) => !isBlank(score))
        .map(([ability, score]) => [ability, Number(score)]),
    ),
  };
}

/** Turns the typed text into the request, by the server's own rules. */
export const characterForm = typedValues.transform(toInput).pipe(characterInput);
