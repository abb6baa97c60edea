import { around, at, glowing, gradient, mirrored, repeat, ring, shape, stroke } from "./canvas";

function shard(length: number, width: number): string {
  const shoulder = -length * 0.5;
  return (
    shape(`M${-width * 0.6},2 ${-width},${shoulder} 0,${-length} 0,2Z`, "#effbff") +
    shape(`M${width * 0.6},2 ${width},${shoulder} 0,${-length} 0,2Z`, "#58b7f0")
  );
}

/** Angle, length and half width. The corners of the square leave room for the longest. */
const shards = [
  [9, 18, 5],
  [27, 24, 6],
  [18, 29, 7.5],
  [55, 30, 7],
  [35, 34, 7],
  [45, 46, 9],
  [64, 22, 6],
  [73, 26, 6],
  [82, 16, 5],
  [91, 22, 6],
  [101, 14, 5],
  [111, 20, 5],
  [122, 15, 5],
  [134, 26, 6],
  [146, 14, 5],
  [158, 17, 5],
  [0, 26, 9],
] as const;

const snowflake = around(6, 0, stroke("M0,0 V-13 M-4,-11 0,-7 4,-11", "#ffffff", 2));

export const frostCrown = [
  gradient("ice", "#ffffff", "#8fd8ff", "#e4f8ff", "#4aa6e8"),
  mirrored(shards.map(([angle, length, width]) => at(101, angle, shard(length, width))).join("")),
  glowing(ring(100, "url(#ice)", 9)),
  repeat(36, (index) => at(100, index * 10, stroke("M-3,4 3,-4", "#3d93d4", 0.9))),
  at(
    111,
    180,
    shape("M0,-16 14,-8 14,8 0,16 -14,8 -14,-8Z", "#1f6cb5", "#c9efff", 1.5) + snowflake,
  ),
];
