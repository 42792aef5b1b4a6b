import {
  drawSymmetric,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  tracePolar,
  tracePolyline,
  type Point,
  type Size,
} from './svg';

/** A swallow in flight to the right, about 50 units across and centred on the origin. */
export const swallowOutline =
  'M22-4L17-5.5C14-8.5 10-7.5 7-5.5C6-15-4-23-19-25C-10-19-5-11-4-2.5C-10 0-19 1-29-1C-23 2.5-18 3.5-14 4.5C-18 7-22 10-25 15C-18 10-11 7-4 6C-4 12-6 19-11 25C1 20 8 12 9 3.5C13 2 16 0 17.5-2.5z';

/** A crescent moon of radius 10, centred on the origin. */
export const crescentOutline = 'M2-9.8A10 10 0 1 0 9.4 3.4A8 8 0 0 1 2-9.8z';

export function traceLeaf(base: Point, angle: number, length: number, spread = 28): string {
  const getControlPoint = (side: number) => movePoint(base, angle + side * spread, length * 0.55);
  return path`M${base}Q${getControlPoint(-1)} ${movePoint(base, angle, length)}Q${getControlPoint(1)} ${base}z`;
}

export function traceStar(center: Point, radius: number): string {
  return tracePolar(center, 8, (_, index) => (index % 2 ? radius * 0.27 : radius));
}

/** The edge of a postage stamp, with holes about `pitch` apart. */
export function tracePerforation({ width, height }: Size, pitch: number): string {
  const radius = pitch * 0.29;
  const corners: Point[] = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  const sides = corners.map((corner, sideIndex) => {
    const length = sideIndex % 2 ? height : width;
    const holeCount = Math.round(length / pitch);
    const getPoint = (distance: number) => movePoint(corner, sideIndex * 90, distance);
    const holes = repeatMarkup(holeCount, (index) => {
      const distance = ((index + 0.5) * length) / holeCount;
      return path`L${getPoint(distance - radius)}A${radius} ${radius} 0 0 0 ${getPoint(distance + radius)}`;
    });
    return path`${holes}L${getPoint(length)}`;
  });
  return `M0 0${sides.join('')}z`;
}

/** A wreath of radius 24 around the origin, open at the top. */
export function drawLaurel(color: string): string {
  const leaves = repeatMarkup(8, (index) => {
    const angle = 74 - index * 17;
    const base = movePoint([0, 0], angle, 24);
    const length = 11.5 - index * 0.4;
    return traceLeaf(base, angle - 58, length, 34) + traceLeaf(base, angle - 128, length - 2, 34);
  });
  return drawSymmetric(
    fillPath(leaves, color) + strokePath('M-7 29Q-1 25 6.6 23A24 24 0 0 0 17-17', color, 0.8),
  );
}

/** A pen nib, 28 units tall and centred on the origin. */
export function drawNib(color: string, slitColor: string): string {
  return [
    fillPath('M0-15C1-9 4-4 7 0C5 3 4 6 4 9H-4C-4 6-5 3-7 0C-4-4-1-9 0-15zM-5 10H5v3H-5z', color),
    strokePath('M0-14V0', slitColor, 0.6),
    fillPath(traceCircle([0, 0.5], 1.5), slitColor),
  ].join('');
}

export function drawConstellation(stars: Point[], color: string): string {
  const outlines = stars.map((star, index) => traceStar(star, index % 3 ? 3 : 4.6));
  return (
    strokePath(tracePolyline(stars), color, 0.5, { opacity: 0.55 }) +
    fillPath(outlines.join(''), color)
  );
}

/** A plum blossom of radius 8 around the origin. */
export function drawBlossom(petalColor: string, stamenColor: string): string {
  const petals = repeatMarkup(5, (index) => traceCircle(movePoint([0, 0], index * 72, 4.4), 3.6));
  const getStamenTip = (index: number) => movePoint([0, 0], index * 40, 3.7);
  return [
    fillPath(petals + traceCircle([0, 0], 2), petalColor),
    strokePath(
      repeatMarkup(9, (index) => path`M0 0L${getStamenTip(index)}`),
      stamenColor,
      0.35,
    ),
    fillPath(
      repeatMarkup(9, (index) => traceCircle(getStamenTip(index), 0.5)),
      stamenColor,
    ),
  ].join('');
}

/** One row of the seigaiha wave pattern. Rows overlap when drawn 7 units apart, top row first. */
export function drawWaveRow([x, y]: Point, waveCount: number, fill: string, line: string): string {
  const traceRow = (radius: number) =>
    repeatMarkup(waveCount, (index) => traceCircle([x + index * 28, y], radius));
  const rings = repeatMarkup(4, (index) => traceRow(14 - index * 3.2));
  return fillPath(traceRow(14), fill) + strokePath(rings, line, 0.7);
}
