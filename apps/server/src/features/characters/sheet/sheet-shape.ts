import * as z from "zod";

// Any field of a real sheet can be null, missing or of another type, and then reads as empty.
const text = z.string().catch("");
const flag = z.boolean().catch(false);
const number = z.int32().nullable().catch(null);

function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodCatch<z.ZodObject<Shape>> {
  const schema = z.object(shape);
  return schema.catch(schema.parse({}));
}

function list<Item extends z.ZodType>(item: Item): z.ZodCatch<z.ZodArray<Item>> {
  return z.array(item).catch([]);
}

const scores = list(record({ id: number, value: number }));
const modifiers = list(
  record({ type: text, subType: text, value: number, statId: number, restriction: text }),
);

/** The few of a sheet's hundreds of fields that are read. */
export const sheetShape = z.object({
  name: text,
  avatarUrl: text,
  decorations: record({ avatarUrl: text }),
  classes: list(record({ level: number, definition: record({ name: text }) })),
  stats: scores,
  bonusStats: scores,
  overrideStats: scores,
  background: record({ definition: record({ grantedFeats: list(record({ name: text })) }) }),
  modifiers: record({ race: modifiers, class: modifiers, background: modifiers, feat: modifiers }),
  inventory: list(
    record({
      equipped: flag,
      isAttuned: flag,
      definition: record({
        canAttune: flag,
        canEquip: flag,
        isConsumable: flag,
        grantedModifiers: modifiers,
      }),
    }),
  ),
});

export type Sheet = z.infer<typeof sheetShape>;
export type Modifier = z.infer<typeof modifiers>[number];
