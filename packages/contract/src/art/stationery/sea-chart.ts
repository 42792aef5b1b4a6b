import {
  drawGroup,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  tracePolar,
  type Point,
} from '../svg';
import type { StationeryArt } from './stationery-art';

const paper = '#EAF2EC';
const navy = '#24485C';
const red = '#AE4436';
/** From the deepest water to the highest ground. */
const contourColors = [paper, '#DCECE7', '#C8E2DF', '#AED5D5', '#EFE0B4', '#E5D09A', '#D8BE82'];
const coastIndex = 4;

function drawIsland(phase: number): string {
  const contours = contourColors.map((color, index) => {
    const outline = tracePolar([0, 0], 120, (radians) => {
      const ellipse = 1 / Math.hypot(Math.cos(radians), Math.sin(radians) / 2.1);
      const bays =
        0.13 * Math.sin(3 * radians + phase) +
        0.09 * Math.sin(7 * radians + phase * 2 + index * 0.3);
      const coves = 0.011 * index * Math.sin(17 * radians + index * 0.5);
      return (76 - index * 10.5) * ellipse * (1 + bays + coves);
    });
    const line =
      index === coastIndex
        ? strokePath(outline, navy, 1)
        : strokePath(outline, navy, 0.6, { opacity: 0.4, dashes: index ? undefined : '4 3' });
    return fillPath(outline, color) + line;
  });
  return contours.join('');
}

function drawCompassRose(): string {
  const center: Point = [0, 0];
  const ticks = repeatMarkup(
    48,
    (index) => path`M${movePoint(center, index * 7.5, 25)}L${movePoint(center, index * 7.5, 28)}`,
  );
  const needles = [45, 135, 225, 315, 0, 90, 180, 270].map((angle) => {
    const tip = movePoint(center, angle, angle % 90 ? 22 : 36);
    const traceHalf = (side: number) =>
      path`M0 0L${tip}L${movePoint(center, angle + side * 45, 7)}z`;
    const color = angle === 270 ? red : navy;
    return (
      fillPath(traceHalf(1), color) +
      fillPath(traceHalf(-1), '#FBF8EC') +
      strokePath(traceHalf(-1), color, 0.5)
    );
  });
  const rings = [16, 25, 28].map((radius) => traceCircle(center, radius)).join('');
  return (
    strokePath(rings + ticks, navy, 0.5) +
    needles.join('') +
    fillPath(traceCircle(center, 1.8), '#D8BE82')
  );
}

/** The alternating scale along a chart's edge. */
function drawNeatline(width: number): string {
  const line = path`M0 0h${width}`;
  return strokePath(line, navy, 11.5) + strokePath(line, '#FBF8EC', 9.5, { dashes: '29 29' });
}

export const seaChart: StationeryArt = {
  paper,
  ink: '#14303F',
  faintInk: '#3D5E6C',
  marginTop: 116,
  marginBottom: 100,
  drawTile({ width, height }) {
    const parallels = repeatMarkup(4, (index) => path`M0 ${((index + 0.5) * height) / 4}h${width}`);
    const meridians = repeatMarkup(
      width / 116,
      (index) => path`M${width - 58 - index * 116} 0v${height}`,
    );
    const ticks = repeatMarkup(80, (index) => {
      const length = index % 5 ? 4 : 9;
      return path`M0 ${((index + 0.5) * height) / 80}h${length}m${width - 2 * length} 0h${length}`;
    });
    return [
      strokePath(parallels + meridians, '#D2E2DE', 0.8),
      strokePath(ticks, navy, 0.6, { opacity: 0.7 }),
    ];
  },
  drawHeader: (width) => [
    drawGroup({ x: width * 0.12, y: 22 }, drawIsland(1)),
    drawGroup({ x: width - 58, y: 58 }, drawCompassRose()),
    drawNeatline(width),
  ],
  drawFooter: (width) => [
    drawGroup({ x: width * 0.92, y: -10, scale: 0.9 }, drawIsland(4)),
    strokePath(path`M0 -52Q30 -24 ${width * 0.22} -32T${width * 0.92 - 74} -24`, red, 1, {
      dashes: '5 3',
    }),
    drawGroup(
      { x: width * 0.22, y: -36, angle: -4 },
      fillPath('M-16 0H18L11 6H-12zM-1-2V-34Q-5-16-15-2z', navy),
      fillPath('M1-30Q13-18 16-2H1Q5-15 1-30z', red),
    ),
    drawNeatline(width),
  ],
};
