import { readFile } from "node:fs/promises";

import sharp from "sharp";

const { canvas } = JSON.parse(await readFile("src/constants/palette.json", "utf8"));

const PICTURES = [
  { name: "icon", side: 1024, margin: 140, background: canvas },
  // Android may mask away everything outside the central 61%.
  { name: "adaptive-icon", side: 1024, margin: 250, background: "transparent" },
  { name: "splash", side: 512, margin: 0, background: "transparent" },
  { name: "favicon", side: 48, margin: 0, background: "transparent" },
];

for (const { name, side, margin, background } of PICTURES) {
  const mark = await sharp("assets/mark.svg")
    .resize(side - 2 * margin)
    .toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}
