import { drawConstellation, traceStar } from '../motifs';
import {
  createRandom,
  drawGroup,
  drawSymmetric,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  traceRect,
  type Point,
} from '../svg';
import { sideMarginRatio, type StationeryArt } from './stationery-art';

const gold = '#E2C67F';
const starlight = '#C9D1F2';
const silhouette = '#0D1130';

function drawMoonPhases(): string {
  const rays = repeatMarkup(
    32,
    (index) =>
      path`M${movePoint([0, 0], index * 11.25, 18)}L${movePoint([0, 0], index * 11.25, index % 2 ? 21 : 25)}`,
  );
  const terminators = ['a4 8 0 0 1 0-16', '', 'a4.5 8 0 0 0 0-16'];
  const phases = terminators.map((terminator, index) =>
    drawGroup(
      { x: 42 + index * 25, y: -2 - index * (index + 2), scale: 1 - index * 0.08 },
      strokePath(traceCircle([0, 0], 8), gold, 0.5, { opacity: 0.6 }),
      fillPath(`M0-8a8 8 0 0 1 0 16${terminator}z`, gold),
    ),
  );
  return [
    fillPath(traceCircle([0, 0], 14), gold),
    fillPath(
      traceCircle([-4, -4], 3.6) + traceCircle([5, 2], 2.4) + traceCircle([-2, 7], 1.7),
      '#CDAE64',
    ),
    strokePath(rays, gold, 0.6),
    drawSymmetric(phases.join('')),
  ].join('');
}

function traceRidge(width: number, height: number, phase: number): string {
  const skyline = repeatMarkup(
    width / 6 + 1,
    (index) =>
      path`L${index * 6} ${-height * (1 + 0.22 * Math.sin(index / 7 + phase) + 0.07 * Math.sin(index / 2.6 + phase))}`,
  );
  return `M0 0${skyline}V0z`;
}

function tracePine(x: number, height: number): string {
  return repeatMarkup(5, (tier) => {
    const halfWidth = height * (0.07 + tier * 0.035);
    return path`M${x} ${-10 - height * (1 - tier * 0.16)}l${halfWidth} ${height * 0.3}h${-2 * halfWidth}z`;
  });
}

export const midnight: StationeryArt = {
  paper: '#1A2048',
  ink: '#F1EAD8',
  faintInk: gold,
  marginTop: 104,
  marginBottom: 108,
  frames: [{ inset: 8, width: 1, color: '#6B6460' }],
  drawTile({ width, height }) {
    const random = createRandom(6);
    const stars = repeatMarkup(44, (index) => {
      const inset = random(13, width * sideMarginRatio - 8);
      const center: Point = [index % 2 ? inset : width - inset, random(5, height - 5)];
      return index % 7 ? traceCircle(center, random(0.3, 1)) : traceStar(center, 3.6);
    });
    return [fillPath(stars, starlight, 0.85)];
  },
  drawHeader(width) {
    const random = createRandom(8);
    const stars = repeatMarkup(width / 5, (index) =>
      traceCircle([index * 5, random(12, 98)], random(0.25, 0.9)),
    );
    const cassiopeia: Point[] = [
      [0, 0],
      [13, 16],
      [27, 9],
      [41, 21],
      [55, 8],
    ];
    const plough: Point[] = [
      [-70, 14],
      [-54, 7],
      [-42, 9],
      [-27, 11],
      [-22, 23],
      [-3, 20],
      [0, 4],
      [-27, 11],
    ];
    return [
      fillPath(stars, starlight, 0.7),
      drawGroup({ x: width * 0.11, y: 64 }, drawConstellation(cassiopeia, starlight)),
      drawGroup({ x: width * 0.89, y: 62 }, drawConstellation(plough, starlight)),
      drawGroup({ x: width / 2, y: 48 }, drawMoonPhases()),
    ];
  },
  drawFooter(width) {
    const random = createRandom(2);
    const pines = repeatMarkup(12, (index) => {
      const inset = 6 + index * 7 + random(-3, 3);
      return tracePine(index % 2 ? inset : width - inset, random(50, 74) - index * 3.4);
    });
    return [
      fillPath(traceRidge(width, 62, 0), '#2F3972'),
      fillPath(traceRidge(width, 40, 3), '#222A5B'),
      fillPath(traceRidge(width, 18, 5), silhouette),
      fillPath(pines, silhouette),
      drawGroup(
        { x: width * 0.56, y: -12 },
        fillPath('M-13 0V-18H-16L0-31L6-26V-31H10V-23L16-18H13V0z', silhouette),
        fillPath(traceCircle([0, -15], 9), gold, 0.12),
        fillPath(traceRect(-3.5, -18.5, 7, 7), gold),
        strokePath('M0-19v8M-4-15h8', silhouette, 0.8),
      ),
    ];
  },
};
