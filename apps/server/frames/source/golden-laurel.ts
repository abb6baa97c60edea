import { at, gradient, mirrored, repeat, ring, shape, stroke } from "./canvas";

function leaf(tilt: number): string {
  const blade = shape("M0,0 Q14,-10 32,0 Q14,10 0,0", "url(#leaf)", "#6b4308");
  return `<g transform="rotate(${tilt})">${blade}${stroke("M3,0 H24", "#9a6a12", 1)}</g>`;
}

const sprig = leaf(-24) + leaf(26);
const star = "M0,-15 4.4,-5.4 15,-4.4 7,2.8 9.2,13 0,7.8 -9.2,13 -7,2.8 -15,-4.4 -4.4,-5.4Z";
const ribbon = shape("M0,0 C10,-13 28,-13 26,0 C28,13 10,13 0,0", "url(#ribbon)", "#5c0b18");

export const goldenLaurel = [
  gradient("leaf", "#fff3b8", "#f2bf3d", "#b97a12"),
  gradient("band", "#ffe994", "#b97a12", "#ffe07a", "#9a6410"),
  gradient("ribbon", "#f2566b", "#a3122b"),
  ring(99.5, "url(#band)", 8),
  mirrored(repeat(13, (index) => at(110, -32 - index * 11.4, sprig, 0.8 + index * 0.018))),
  at(111, 0, shape(star, "url(#leaf)", "#6b4308")),
  at(111, 180, mirrored(ribbon) + shape("M-6,-8 H6 V8 H-6Z", "url(#leaf)", "#6b4308")),
];
