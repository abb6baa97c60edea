import { arc, around, at, disc, glowing, point, repeat, ring, shape, stroke } from "./canvas";

const cyan = "#2df5e0";
const magenta = "#ff3fb4";

function trace(from: number, paint: string): string {
  const path = `${arc(108, from, from + 22)} L${arc(119, from + 28, from + 48).slice(1)}`;
  const pad = disc(3.4, "#07141c", paint, 2.2);
  return stroke(path, paint, 2.6) + at(108, from, pad) + at(119, from + 48, pad);
}

function halves(shapes: string): string {
  return `${shapes}<g transform="rotate(180)">${shapes}</g>`;
}

const bars = repeat(6, (index) =>
  stroke(`M${point(107, 104 + index * 4)} ${point(118, 106 + index * 4)}`, cyan, 3),
);

export const neonCircuit = [
  ring(108, "#0a1a26", 24),
  glowing(
    ring(98.5, cyan, 4.5) +
      halves(
        stroke(arc(112, 14, 76), magenta, 10) +
          trace(133, cyan) +
          bars +
          stroke(arc(122, 30, 60), magenta, 2),
      ) +
      around(2, 112, shape("M-7,-7 H7 L0,7Z", "#f6ff6b"), 90),
  ),
  halves(stroke(arc(112, 14, 76), "#ffd6f1", 2.5)),
];
