import { around, at, disc, gradient, point, repeat, ring, shape, stroke } from "./canvas";

function vine(phase: number, paint: string): string {
  const path = repeat(181, (index) =>
    point(105 + 5.5 * Math.sin((index * Math.PI) / 10 + phase), index * 2),
  );
  return stroke(`M${path}`, "#10301a", 7.5) + stroke(`M${path}`, paint, 5);
}

function leaf(tilt: number): string {
  const blade = shape("M0,0 Q10,-10 25,0 Q10,10 0,0", "url(#leaf)", "#10301a");
  return `<g transform="rotate(${tilt})">${blade}${stroke("M2,0 H18", "#1d5a2c", 1)}</g>`;
}

const rose = [
  around(5, 9, disc(8.5, "#d9295c", "#6e0c2c")),
  around(5, 5.5, disc(6, "#f4588a", "#8d123a"), 36),
  disc(5.5, "#ff9dbb", "#8d123a"),
  stroke("M-2.5,1 A2.6,2.6 0 1 1 1,2.4", "#a31745", 1.2),
].join("");
const bloom = `<g transform="scale(1.3)">${leaf(-8)}${leaf(188)}</g>${rose}`;

export const briarRose = [
  gradient("leaf", "#a5e06e", "#2f9445"),
  ring(98, "#2c6b34", 5),
  around(18, 110, shape("M-4,2 Q0,-4 4,-10 Q3,-3 5,2Z", "#d9c78a"), 5),
  vine(0, "#3f8f43"),
  vine(Math.PI, "#74bd57"),
  ...[0, 20, 80, 100, 180, 200, 260, 280].map((angle) => at(109, angle, leaf(-36))),
  at(112, -22, bloom, 0.75),
  at(112, -68, bloom, 0.75),
  at(118, -45, bloom, 1.25),
  at(112, 157, bloom, 0.75),
  at(116, 135, bloom, 1.1),
  at(110, 50, bloom, 0.7),
  at(110, 230, bloom, 0.7),
];
