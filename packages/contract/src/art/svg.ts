// Builders of SVG markup. The art uses only paths, groups and gradients, which react-native-svg,
// browsers and print engines all draw alike. Angles are in degrees, clockwise from the x axis.

export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

function formatValue(value: string | number | Point): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  return value.map(formatValue).join(' ');
}

/** Template tag for path data. Rounds numbers and writes a point as "x y". */
export function path(strings: TemplateStringsArray, ...values: (string | number | Point)[]) {
  return strings.map((text, index) => text + formatValue(values[index] ?? '')).join('');
}

export function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join('');
}

/** A seeded Park-Miller generator of numbers in [min, max), so that a drawing never changes. */
export function createRandom(seed: number): (min: number, max: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

export function traceRect(x: number, y: number, width: number, height: number): string {
  return path`M${x} ${y}h${width}v${height}h${-width}z`;
}

export function traceCircle([x, y]: Point, radius: number): string {
  const arc = path`a${radius} ${radius} 0 1 0 `;
  return path`M${x - radius} ${y}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
}

export function tracePolyline(points: readonly Point[]): string {
  return `M${points.map(formatValue).join('L')}`;
}

/** A closed outline of `pointCount` points. `getRadius` receives the angle in radians. */
export function tracePolar(
  center: Point,
  pointCount: number,
  getRadius: (radians: number, index: number) => number,
): string {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const turns = index / pointCount;
    return movePoint(center, turns * 360 - 90, getRadius(turns * 2 * Math.PI, index));
  });
  return `${tracePolyline(points)}z`;
}

export function fillPath(data: string, color: string, opacity = 1): string {
  return `<path d="${data}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(
  data: string,
  color: string,
  width: number,
  { opacity = 1, dashes }: { opacity?: number; dashes?: string } = {},
): string {
  const lineStyle = dashes ? `stroke-dasharray="${dashes}"` : 'stroke-linecap="round"';
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linejoin="round" ${lineStyle}/>`;
}

interface Transform {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
  isMirrored?: boolean;
}

export function drawGroup(transform: Transform, ...children: string[]): string {
  const { x = 0, y = 0, angle = 0, scale = 1, isMirrored } = transform;
  const value = path`translate(${x} ${y}) rotate(${angle}) scale(${isMirrored ? -scale : scale} ${scale})`;
  return `<g transform="${value}">${children.join('')}</g>`;
}

/** Draws `markup` and its reflection in the y axis. */
export function drawSymmetric(markup: string): string {
  return markup + drawGroup({ isMirrored: true }, markup);
}

/** Defines the paint `url(#id)`, which runs diagonally through evenly spaced `colors`. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0%" y1="0%" x2="100%" y2="100%">${stops.join('')}</linearGradient></defs>`;
}

export function createSvg({ width, height }: Size, ...children: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${children.join('')}</svg>`;
}

/** Prefixes each id and each reference to it, so that copies of `svg` can share a document. */
export function prefixSvgIds(svg: string, prefix: string): string {
  return svg.replace(/ id="|url\(#/g, (match) => match + prefix);
}
