import { drawLaurel, drawNib, traceLeaf, traceStar } from '../motifs';
import {
  drawGroup,
  drawSymmetric,
  fillPath,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
} from '../svg';
import type { StationeryArt } from './stationery-art';

const paper = '#F5EBD0';
const gold = '#A8843C';
const watermark = '#FFFAEA';

function drawCorner(x: number, y: number, angle: number): string {
  const scroll = strokePath(
    'M0 0C8 7 15 10 22 20C26 27 18 31 15 26C13 22 18 20 19 23M22 20Q28 28 36 35',
    gold,
    0.8,
  );
  const leaves = traceLeaf([0, 4], 90, 22, 22) + traceLeaf([0, 6], 60, 15, 24);
  return drawGroup({ x, y, angle: angle - 45 }, drawSymmetric(scroll + fillPath(leaves, gold)));
}

export const laidIvory: StationeryArt = {
  paper,
  ink: '#3A2718',
  faintInk: '#6B5532',
  marginTop: 104,
  marginBottom: 100,
  frames: [
    { inset: 0, width: 3, color: '#C9A85C' },
    { inset: 9, width: 1.5, color: gold },
    { inset: 13, width: 0.5, color: '#C9A85C' },
  ],
  drawTile({ width, height }) {
    const laidLines = repeatMarkup(
      116,
      (index) => path`M0 ${((index + 0.4) * height) / 116}h${width}`,
    );
    const chainLines = repeatMarkup(
      width / 64,
      (index) => path`M${((width / 2 + 32) % 64) + index * 64} 0v${height}`,
    );
    return [
      strokePath(laidLines, watermark, 1.3, { opacity: 0.32 }),
      strokePath(chainLines, watermark, 1.5, { opacity: 0.55 }),
    ];
  },
  drawHeader: (width) => [
    drawCorner(19, 19, 0),
    drawCorner(width - 19, 19, 90),
    drawGroup(
      { x: width / 2, y: 56 },
      drawLaurel(gold),
      drawNib(gold, paper),
      drawSymmetric(
        fillPath(path`M52-.8L${width * 0.31} 0L52 .8z${traceStar([44, 0], 4.5)}`, gold),
      ),
    ),
  ],
  drawFooter: (width) => [
    drawCorner(19, -19, 270),
    drawCorner(width - 19, -19, 180),
    ...['#E3D4AC', watermark].map((color, index) =>
      drawGroup(
        { x: width / 2 - index * 0.7, y: -57 - index * 0.7, scale: 0.82 },
        strokePath(traceCircle([0, 0], 38) + traceCircle([0, 0], 42), color, 1.3),
        drawLaurel(color),
        drawGroup({ scale: 0.55, x: 1 }, fillPath(traceStar([0, 0], 24), color)),
      ),
    ),
  ],
};
