// Draws the PNGs in the folder above. Run it with `pnpm --filter @tabletop/server frames`.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { arcaneSeal } from "./arcane-seal";
import { briarRose } from "./briar-rose";
import { side, toSvg } from "./canvas";
import { clockwork } from "./clockwork";
import { emberWyrm } from "./ember-wyrm";
import { frostCrown } from "./frost-crown";
import { goldenLaurel } from "./golden-laurel";
import { neonCircuit } from "./neon-circuit";

const drawings = {
  "arcane-seal": arcaneSeal,
  "briar-rose": briarRose,
  clockwork,
  "ember-wyrm": emberWyrm,
  "frost-crown": frostCrown,
  "golden-laurel": goldenLaurel,
  "neon-circuit": neonCircuit,
};

for (const [name, layers] of Object.entries(drawings)) {
  await sharp(Buffer.from(toSvg(layers)), { density: 288 })
    .resize(side, side)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../${name}.png`, import.meta.url)));
}
