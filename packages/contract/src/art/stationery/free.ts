import { swallowOutline, traceLeaf } from '../motifs';
import {
  createRandom,
  drawGroup,
  drawSymmetric,
  fillPath,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  traceRect,
} from '../svg';
import { linesPerTile, sideMarginRatio, type StationeryArt } from './stationery-art';

export const cotton: StationeryArt = {
  paper: '#FCF8EE',
  ink: '#1F2A3C',
  faintInk: '#675F52',
  marginTop: 60,
  marginBottom: 44,
  // A shadow line beside a highlight reads as a blind-embossed panel.
  frames: [
    { inset: 0, width: 9, color: '#F8F2E3' },
    { inset: 9, width: 1, color: '#E6DCC5' },
    { inset: 10, width: 1, color: '#FFFFFF' },
  ],
  drawHeader(width) {
    const leaves = repeatMarkup(6, (index) =>
      traceLeaf([7 + Math.floor(index / 2) * 7, 0], index % 2 ? 36 : -36, 10 - index / 2, 36),
    );
    const sprig =
      fillPath(leaves + traceLeaf([26, 0], 0, 9) + traceCircle([0, 0], 2), '#C9B995') +
      strokePath('M5 0H27', '#C9B995', 0.7);
    return [drawGroup({ x: width / 2, y: 35 }, drawSymmetric(sprig))];
  },
};

const ruledPaper = '#FDFDF9';

function drawMarginRule(width: number, height: number): string {
  const x = Math.round(width * sideMarginRatio) - 10.5;
  return strokePath(path`M${x} 0v${height}m3 0V0`, '#E3A19B', 1);
}

export const feintRuled: StationeryArt = {
  paper: ruledPaper,
  ink: '#1D3563',
  faintInk: '#56637A',
  marginTop: 44,
  marginBottom: 48,
  drawTile({ width, height, lineHeight, firstRuleY }) {
    const rules = repeatMarkup(
      linesPerTile,
      (index) => path`M0 ${firstRuleY + index * lineHeight}h${width}`,
    );
    return [strokePath(rules, '#C3D8EA', 1), drawMarginRule(width, height)];
  },
  drawHeader: (width) => [
    fillPath(traceRect(0, 0, width, 44), ruledPaper),
    drawMarginRule(width, 44),
  ],
};

export const onionskin: StationeryArt = {
  paper: '#DDEAF3',
  ink: '#1B3152',
  faintInk: '#435C78',
  marginTop: 68,
  marginBottom: 48,
  drawTile({ width, height }) {
    const random = createRandom(3);
    const cockles = repeatMarkup(
      width / 2,
      (index) =>
        path`M${index * 2 - 10} ${random(12, height - 12)}q${random(3, 9)} ${random(-4, 4)} ${random(10, 16)} ${random(-3, 3)}t${random(6, 14)} ${random(-3, 3)}`,
    );
    return [
      strokePath(cockles, '#FFFFFF', 7, { opacity: 0.07 }),
      strokePath(cockles, '#FFFFFF', 2.5, { opacity: 0.09 }),
      fillPath(traceRect(0, height * 0.6, width, 1), '#CFDFEB'),
      fillPath(traceRect(0, height * 0.6 + 1, width, 1.5), '#E9F2F8'),
    ];
  },
  drawHeader: (width) => [
    drawGroup(
      { x: width * sideMarginRatio + 56, y: 34 },
      strokePath('M-130 6C-90-14-70 30-24 9', '#7FA3C4', 1, { dashes: '4 4' }),
      drawGroup({ angle: -10, scale: 0.7 }, fillPath(swallowOutline, '#4A76A1')),
      drawGroup({ x: 36, y: -10, angle: 6, scale: 0.38 }, fillPath(swallowOutline, '#8FB0CD')),
    ),
  ],
  drawFooter: (width) => [
    fillPath(traceRect(0, -14, width, 3) + traceRect(0, -9, width, 1), '#8FB0CD'),
  ],
};

export const fieldNotebook: StationeryArt = {
  paper: '#F4F0DC',
  ink: '#2A2E26',
  faintInk: '#565E47',
  marginTop: 48,
  marginBottom: 48,
  drawTile({ width, height, lineHeight, firstRuleY }) {
    const pitch = lineHeight / 2;
    const rows = repeatMarkup(
      linesPerTile * 2,
      (index) =>
        path`M${(width * sideMarginRatio) % pitch} ${(firstRuleY % pitch) + index * pitch}H${width}`,
    );
    return [
      strokePath(rows, '#B9BA9B', 1.5, { dashes: `1.5 ${pitch - 1.5}` }),
      // The binding overlaps the next tile, so that a fractional height leaves no seam.
      fillPath(traceRect(0, 0, 17, height + 1), '#DFDAC0'),
      fillPath(traceRect(0, 0, 15, height + 1), '#55684A'),
      strokePath(path`M8 3V${height}`, '#E9E0BF', 1.2, { dashes: `${pitch - 6} 6` }),
    ];
  },
  drawFooter(width) {
    const ticks = repeatMarkup(
      (width - 26) / 5,
      (index) => path`M${26 + index * 5} 0v${index % 5 ? -6 : -12}`,
    );
    return [fillPath(traceRect(17, -20, width, 20), '#E9E3C6'), strokePath(ticks, '#55684A', 0.7)];
  },
};
