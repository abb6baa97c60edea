import { at, gradient, point, repeat, ring, shape, stroke } from "./canvas";

const tailAngle = 28;
const bodyLength = 312;
const steps = 60;

/** Half the body's thickness, from the tail (0) to the neck (1). */
function girth(along: number): number {
  return 2.5 + 7 * Math.min(1, along * 2.2);
}

function edge(outwards: number, reversed: boolean): string {
  return repeat(steps + 1, (index) => {
    const along = (reversed ? steps - index : index) / steps;
    return point(96 + girth(along) * outwards, tailAngle + bodyLength * along);
  });
}

function alongBody(count: number, outwards: number, part: string): string {
  return repeat(count, (index) => {
    const along = (index + 0.5) / count;
    const size = girth(along);
    return at(96 + size * outwards, tailAngle + bodyLength * along, part, size / 9.5);
  });
}

const spine = shape("M10,2 Q5,-10 -11,-13 Q-5,-6 -10,2Z", "url(#flame)");
const head = [
  shape("M-8,-8 Q-18,-18 -36,-17 Q-24,-11 -18,-2Z", "#ffe9b8", "#6d1a08"),
  shape("M-20,9 Q0,13 26,17 L27,13 4,5Z", "#b32412", "#4a0c06"),
  shape("M12,4 15,10 18,5 22,11 25,6 29,12 31,6Z", "#fff6e0"),
  shape(
    "M-24,-2 Q-12,-16 6,-12 L14,-6 30,-4 Q38,-1 35,7 L6,4 -6,12 -24,14Z",
    "url(#hide)",
    "#4a0c06",
  ),
  shape("M-3,-7 Q5,-9 9,-3 Q1,-1 -3,-7", "#fff27a", "#4a0c06"),
  stroke("M3.5,-7 V-3 M29,-1 h1", "#4a0c06", 1.6),
].join("");

export const emberWyrm = [
  gradient("hide", "#ff7a33", "#e0301a", "#a3150e"),
  gradient("flame", "#fff0a0", "#ff9a1f"),
  ring(97.5, "#ffb13d", 4),
  alongBody(22, 1.9, spine),
  shape(`M${edge(2, false)} ${edge(0, true)}Z`, "url(#hide)"),
  shape(`M${edge(0.55, false)} ${edge(0, true)}Z`, "#ffc866"),
  alongBody(54, 1.25, stroke("M2,-5 Q-5,0 2,5", "#7d0f0a", 1.4)),
  at(103, 33, shape("M6,3 Q-2,-14 -22,-10 Q-14,-4 -20,5 Q-6,10 6,3", "url(#flame)")),
  at(109, -8, head, 1.05),
];
