import { around, at, disc, gradient, point, repeat, ring, shape } from "./canvas";

const shadow = "#3a1d0b";

function gear(teeth: number, root: number, tip: number, paint: string): string {
  const pitch = 360 / teeth;
  const outline = repeat(teeth, (index) => {
    const corner = (radius: number, part: number): string => point(radius, (index + part) * pitch);
    return [corner(root, -0.3), corner(tip, -0.18), corner(tip, 0.18), corner(root, 0.3)].join(" ");
  });
  return shape(`M${outline}Z`, paint, shadow, 1.2);
}

function cog(paint: string): string {
  return gear(9, 16, 22, paint) + around(5, 9.5, disc(3, shadow)) + disc(4, "#fff1d6", shadow);
}

export const clockwork = [
  gradient("copper", "#ffd0a1", "#c9702f", "#f0a868", "#8a4318"),
  gradient("steel", "#f4f7fa", "#8996a3", "#cfd8e0"),
  gear(20, 114, 126, "url(#copper)"),
  ring(102, shadow, 2),
  ring(98.5, "url(#steel)", 5.5),
  around(20, 109.5, disc(2.6, "#ffe9cc", shadow)),
  at(123, 135, cog("url(#steel)"), 1.15),
  at(113, 155, cog("url(#copper)"), 0.75),
  at(119, -45, cog("url(#steel)"), 0.95),
];
