import { around, at, disc, glowing, gradient, repeat, ring, shape, stroke } from "./canvas";

const runes = [
  "M-3,5 V-5 L4,-1 -3,2",
  "M-4,-4 H4 L0,5Z",
  "M-4,4 0,-5 4,4 M-2,1 H2",
  "M3,-5 A5.4,5.4 0 1 0 3,5 M2,0 h0.5",
  "M0,-5 4,0 0,5 -4,0Z",
  "M-4,-4 4,4 M4,-4 -4,4 M-4,-4 H4",
  "M-3,-5 V5 M3,-5 V5 M-3,-2 3,2",
];

const jewel =
  disc(15, "#1d0f45", "url(#light)", 2.5) +
  glowing(shape("M0,-11 3,-3 11,0 3,3 0,11 -3,3 -11,0 -3,-3Z", "#f9dcff"));

export const arcaneSeal = [
  gradient("light", "#f0b6ff", "#a06bff", "#7f9bff"),
  gradient("night", "#5423b0", "#2b1470", "#4a1f9e"),
  ring(108, "url(#night)", 22),
  glowing(ring(98, "url(#light)", 3.5) + ring(119, "url(#light)", 2.5)),
  glowing(
    repeat(32, (index) =>
      index % 8 === 0
        ? ""
        : at(108.5, index * 11.25, stroke(runes[index % runes.length] ?? "", "#ecd4ff", 1.8)),
    ),
  ),
  around(4, 120, shape("M-9,0 0,-14 9,0Z", "url(#light)"), 45),
  around(4, 111, jewel),
];
