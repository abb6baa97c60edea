// Drawings are centred on 0,0 and reach 128 each way. Angles are degrees, clockwise from the top.

export const side = 256;

/** The avatar fills a circle of 76% of the side. Frames overlap its rim a little to hide the seam. */
const holeRadius = side * 0.38 - 1.5;

export function point(radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join(" ");
}

/** Puts a shape on the circle, with its own top pointing outwards. */
export function at(radius: number, degrees: number, shape: string, scale = 1): string {
  return `<g transform="rotate(${degrees}) translate(0 ${-radius}) scale(${scale})">${shape}</g>`;
}

export function around(count: number, radius: number, shape: string, offset = 0): string {
  return repeat(count, (index) => at(radius, offset + (index * 360) / count, shape));
}

export function mirrored(shapes: string): string {
  return `${shapes}<g transform="scale(-1 1)">${shapes}</g>`;
}

export function stroke(outline: string, paint: string, width: number): string {
  return `<path d="${outline}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function shape(outline: string, fill: string, edge = "none", edgeWidth = 1): string {
  return `<path d="${outline}" fill="${fill}" stroke="${edge}" stroke-width="${edgeWidth}" stroke-linejoin="round"/>`;
}

export function disc(radius: number, fill: string, edge = "none", edgeWidth = 1): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${edge}" stroke-width="${edgeWidth}"/>`;
}

export function ring(radius: number, paint: string, width: number): string {
  return disc(radius, "none", paint, width);
}

export function arc(radius: number, from: number, to: number): string {
  return `M${point(radius, from)} A${radius},${radius} 0 ${Number(to - from > 180)} 1 ${point(radius, to)}`;
}

/** A paint named `url(#id)`, running from the top left of whatever it fills to the bottom right. */
export function gradient(id: string, ...colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="1" y2="1">${stops.join("")}</linearGradient>`;
}

export function glowing(shapes: string): string {
  return `<g filter="url(#blur)">${shapes}</g>${shapes}`;
}

export function toSvg(layers: string[]): string {
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
    <filter id="blur" filterUnits="userSpaceOnUse" ${square}><feGaussianBlur stdDeviation="2.5"/></filter>
    <mask id="hole"><rect ${square} fill="white"/>${disc(holeRadius, "black")}</mask>
    <g mask="url(#hole)">${layers.join("")}</g>
  </svg>`;
}
