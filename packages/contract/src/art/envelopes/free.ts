import { drawNib, swallowOutline } from '../motifs';
import {
  createRandom,
  drawGroup,
  fillPath,
  path,
  repeatMarkup,
  strokePath,
  traceRect,
} from '../svg';
import {
  drawFlap,
  drawPostage,
  drawSeams,
  drawShadow,
  pointedFlap,
  walletFlap,
  type EnvelopeArt,
} from './envelope-art';

const cream = '#FFFAEC';
const red = '#B23A31';
const blue = '#2C5680';
const green = '#47603F';

export const plainWove: EnvelopeArt = {
  paper: '#F8F2E2',
  lining: '#DDD1B6',
  ink: '#1F2A3C',
  flap: pointedFlap,
  draw: ({ flap }) => [
    drawSeams('#CDBF9F'),
    drawFlap(flap, '#FCF8EC'),
    drawPostage('#9A2F28', drawGroup({ scale: 0.85, y: 1 }, drawNib(cream, '#9A2F28'))),
  ],
};

function drawAirmailStripes(color: string, offset: number): string {
  const horizontal = repeatMarkup(7, (index) => {
    const x = index * 44 + offset - 22;
    return path`M${x} 0h13l-7 7h-13zM${x} 153h13l-7 7h-13z`;
  });
  const vertical = repeatMarkup(4, (index) => {
    const y = index * 44 + offset;
    return path`M0 ${y - 22}v13l7-7v-13zM243 ${y - 1}v13l7-7v-13z`;
  });
  return fillPath(horizontal, color) + fillPath(vertical, color);
}

/** "PAR AVION" as strokes 6 units tall, so that the label needs no font. */
const airmailLettering =
  'M0 6V0H2C4.5 0 4.5 3.4 2 3.4H0M5 6L7.3 0L9.6 6M5.8 4.2H8.8M12 6V0H14C16.5 0 16.5 3.2 14 3.2H12M14 3.2L16 6M21 6L23.3 0L25.6 6M21.8 4.2H24.8M26.4 0L28.7 6L31 0M33.3 0V6M38.3 0C35 0 35 6 38.3 6C41.6 6 41.6 0 38.3 0M43.3 6V0L47.3 6V0';

export const parAvion: EnvelopeArt = {
  paper: '#F6F7F4',
  lining: '#A9C3DB',
  ink: '#1D3563',
  flap: pointedFlap,
  draw: ({ flap }) => [
    drawSeams('#B7C3CC'),
    drawFlap(flap, '#FCFCFA', 0.04),
    drawAirmailStripes(red, 0),
    drawAirmailStripes(blue, 22),
    drawGroup(
      { x: 24, y: 26, angle: -3 },
      fillPath(traceRect(-7, -5.5, 61, 17), blue),
      strokePath(traceRect(-5, -3.5, 57, 13), cream, 0.35),
      strokePath(airmailLettering, cream, 1),
    ),
    drawPostage(
      blue,
      drawGroup({ x: 1, angle: -18, scale: 0.42 }, fillPath(swallowOutline, cream)),
    ),
  ],
};

function traceFlecks(seed: number): string {
  const random = createRandom(seed);
  return repeatMarkup(
    250,
    (x) => path`M${x} ${random(0, 160)}l${random(-2.5, 2.5)} ${random(-1, 1)}`,
  );
}

function drawAcorn(): string {
  return drawGroup(
    { angle: 14 },
    fillPath(
      'M-8-1.5C-9-10 9-10 8-1.5zM-6.3-.3H6.3C6.5 6 3 10 1 10.5L0 12.5L-1 10.5C-3 10-6.5 6-6.3-.3z',
      cream,
    ),
    strokePath('M0-7Q0-11 2.5-12', cream, 1.3),
    strokePath(
      'M-7-2l4-6M-3-2l4-6M1-2l4-6M7-2l-4-6M3-2l-4-6M-1-2l-4-6M-3.8 2Q-3.6 5.5-1.6 7.6',
      green,
      0.45,
    ),
  );
}

export const kraft: EnvelopeArt = {
  paper: '#C8A272',
  lining: '#9F7A4C',
  ink: '#2E2114',
  flap: walletFlap,
  draw({ flap }) {
    const label = 'M52 99H198L205 106V140L198 147H52L45 140V106z';
    return [
      strokePath('M20 71L24 160M230 71L226 160', '#9F7A4C', 0.6, { opacity: 0.6 }),
      drawFlap(flap, '#D0AC7D', 0.07),
      strokePath(traceFlecks(1), '#6E4E28', 0.3, { opacity: 0.35 }),
      strokePath(traceFlecks(2), cream, 0.35, { opacity: 0.3 }),
      drawShadow(label, 0.04),
      fillPath(label, cream),
      strokePath('M53.2 102H196.8L202 107.2V138.8L196.8 144H53.2L48 138.8V107.2z', red, 2),
      strokePath('M54.5 105H195.5L199 108.5V137.5L195.5 141H54.5L51 137.5V108.5z', red, 0.4),
      drawPostage(green, drawAcorn()),
    ];
  },
};
