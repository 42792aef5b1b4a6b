import {
  drawGroup,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  traceRect,
} from '../svg';
import type { StationeryArt } from './stationery-art';

const paper = '#F2EEE6';
const black = '#2B2928';
const red = '#A5302A';
const steel = '#B4B0A7';

/** Q, W, E, R, T and Y as strokes, so that the keys need no font. */
const keyLegends = [
  'M0-5C-5.5-5-5.5 5 0 5C5.5 5 5.5-5 0-5M1 2L4.5 6',
  'M-5.5-5L-3 5L0-2L3 5L5.5-5',
  'M3.5-5H-3V5H3.5M-3 0H2',
  'M-3 5V-5H1C5-5 5 .5 1 .5H-3M.5 .5L4 5',
  'M-4-5H4M0-5V5',
  'M-4-5L0 .5L4-5M0 .5V5',
];

function drawSpool(x: number, angle: number): string {
  const holes = repeatMarkup(5, (index) => traceCircle(movePoint([0, 0], index * 72, 12), 4.6));
  return drawGroup(
    { x, y: 54, angle },
    fillPath(traceCircle([0, 0], 22), black),
    strokePath(traceCircle([0, 0], 19.5), steel, 0.5),
    fillPath(holes, paper),
    strokePath(traceCircle([0, 0], 9.5), black, 4, { opacity: 0.55 }),
    fillPath(traceCircle([0, 0], 3.6), steel),
    fillPath(traceCircle([0, 0], 1.4), black),
  );
}

function drawKey(legend: string): string {
  return [
    fillPath(traceRect(-1.5, 0, 3, 50), steel),
    fillPath(traceCircle([0.5, 2], 16.5), black, 0.25),
    fillPath(traceCircle([0, 0], 16), steel),
    strokePath(traceCircle([0, 0], 14.4), '#FFFFFF', 0.9),
    fillPath(traceCircle([0, 0], 13), black),
    strokePath(legend, paper, 1.3),
  ].join('');
}

export const typewriter: StationeryArt = {
  paper,
  ink: black,
  faintInk: red,
  isTypewritten: true,
  marginTop: 98,
  marginBottom: 84,
  drawHeader(width) {
    const center = width / 2;
    const ticks = repeatMarkup(
      width / 6,
      (index) => path`M${(center % 6) + index * 6} 0v${index % 5 ? 5 : 10}`,
    );
    const traceRibbon = (y: number) =>
      path`M44 ${y + 14}L${center - 16} ${y}h32L${width - 44} ${y + 14}`;
    return [
      fillPath(traceRect(0, 0, width, 16), '#E0DBCF'),
      strokePath(ticks, black, 0.7),
      fillPath(path`M${center} 12l5 9h-10z`, red),
      strokePath(traceRibbon(48), black, 5),
      strokePath(traceRibbon(53), red, 5),
      strokePath(path`M${center - 14} 41v20l9 8h10l9-8v-20m-21 0v16l7 6l7-6v-16`, '#98948B', 1.8),
      drawSpool(44, 10),
      drawSpool(width - 44, 50),
    ];
  },
  drawFooter: (width) =>
    keyLegends.map((legend, index) =>
      drawGroup(
        { x: width / 2 + (index - 2.5) * 41, y: -42 + 1.6 * (index - 2.5) ** 2 },
        drawKey(legend),
      ),
    ),
};
