import { traceLeaf } from '../motifs';
import {
  createRandom,
  drawGroup,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  traceRect,
  type Point,
} from '../svg';
import type { StationeryArt } from './stationery-art';

/** One side branch of a frond: pairs of lobes that shrink towards its tip. */
function tracePinna(base: Point, angle: number, length: number, bend: number): string {
  const lobeCount = Math.ceil(length / 4);
  const lobes = repeatMarkup(lobeCount, (index) => {
    const progress = index / lobeCount;
    const heading = angle + bend * progress;
    const point = movePoint(base, heading, length * progress);
    const lobeLength = (3 + length * 0.115) * (1 - progress ** 2 * 0.62);
    return [-48, 48].map((offset) => traceLeaf(point, heading + offset, lobeLength, 52)).join('');
  });
  return lobes + traceLeaf(base, angle + bend * 0.8, length + 3, 5);
}

/** A frond about 220 units long that grows from the origin along the x axis and turns by `curl`. */
function drawFern(curl: number, colors: readonly [string, string]): string {
  const random = createRandom(5);
  const pairCount = 18;
  let point: Point = [26, 0];
  let stem = 'M-6 1L26 0';
  let upperPinnae = '';
  let lowerPinnae = '';
  for (let index = 0; index < pairCount; index++) {
    const progress = index / pairCount;
    const heading = curl * progress ** 1.4;
    const length = 43 * Math.min(0.78 + progress * 2, 1.1 * (1 - progress));
    const spread = 72 - progress * 22;
    upperPinnae += tracePinna(point, heading - spread + random(-4, 4), length, 10);
    lowerPinnae += tracePinna(
      movePoint(point, heading, 3),
      heading + spread + random(-4, 4),
      length,
      -10,
    );
    point = movePoint(point, heading, 15.5 - progress * 10.5);
    stem += path`L${point}`;
  }
  return (
    fillPath(upperPinnae, colors[0]) +
    fillPath(lowerPinnae, colors[1]) +
    strokePath(stem, '#5E6238', 1.1)
  );
}

/** A flowering stem about 80 units tall that grows up from the origin. */
function drawWildflower(petalColor: string): string {
  const heads: Point[] = [
    [2, -74],
    [-12, -64],
    [14, -60],
    [-2, -54],
    [-17, -46],
  ];
  const stems = heads.map((head) => path`M0 -22Q1 -44 ${head}`).join('');
  const petals = heads.map((head, headIndex) =>
    repeatMarkup(5, (index) => traceCircle(movePoint(head, index * 72 + headIndex * 25, 3), 2.1)),
  );
  return [
    strokePath(`M2 4Q-1-10 0-22${stems}`, '#7C8556', 0.8),
    fillPath(traceLeaf([0, -8], -52, 24, 20) + traceLeaf([0, -16], -128, 20, 20), '#8F9C6B'),
    fillPath(petals.join(''), petalColor, 0.92),
    fillPath(heads.map((head) => traceCircle(head, 1.3)).join(''), '#F6E7B0'),
  ].join('');
}

function drawTape(x: number, y: number, angle: number): string {
  const outline = traceRect(-4, -11, 8, 22);
  return drawGroup(
    { x, y, angle },
    fillPath(outline, '#E6D8B0', 0.88),
    strokePath(outline, '#CDBD92', 0.5),
  );
}

const minTwoFernWidth = 490;
const freshGreens = ['#5F7F4E', '#486A42'] as const;
const fadedGreens = ['#A9B585', '#93A474'] as const;
const driedBrowns = ['#C39A58', '#AD8146'] as const;

export const herbarium: StationeryArt = {
  paper: '#F5F2E4',
  ink: '#24331F',
  faintInk: '#535F44',
  marginTop: 116,
  marginBottom: 104,
  frames: [{ inset: 10, width: 1, color: '#D3D2B4' }],
  drawHeader: (width) => [
    width >= minTwoFernWidth
      ? drawGroup(
          { x: width - 76, y: 76, angle: 16, scale: 0.8, isMirrored: true },
          drawFern(36, fadedGreens),
          drawTape(10, 0, -6),
        )
      : '',
    drawGroup({ x: width - 40, y: 102, angle: -24, scale: 0.7 }, drawWildflower('#D9B65C')),
    drawGroup({ x: width - 40, y: 100, angle: 3 }, drawWildflower('#8394C4'), drawTape(0, -3, 84)),
    drawGroup({ x: 18, y: 78, angle: -19 }, drawFern(46, freshGreens), drawTape(10, 0, 8)),
  ],
  drawFooter: (width) => [
    drawGroup({ x: 44, y: -22, angle: -26, scale: 0.68 }, drawFern(42, driedBrowns)),
    drawGroup({ x: 42, y: -18, angle: -8 }, drawWildflower('#C27F86'), drawTape(2, -4, 80)),
    drawGroup(
      { x: width - 22, y: -26, angle: 18, scale: 0.46, isMirrored: true },
      drawFern(30, freshGreens),
      drawTape(10, 0, 0),
    ),
  ],
};
