import { drawLaurel, drawNib, traceLeaf, traceStar } from '../motifs';
import {
  defineGradient,
  drawGroup,
  drawSymmetric,
  fillPath,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  tracePolar,
  tracePolyline,
  traceRect,
} from '../svg';
import {
  defineFoil,
  drawFlap,
  drawPostage,
  drawSeams,
  drawShadow,
  foil,
  deepFlap,
  type EnvelopeArt,
} from './envelope-art';

/** An olive twig about 56 units long, along the x axis. */
function drawTwig(color: string): string {
  const leaves = repeatMarkup(9, (index) =>
    traceLeaf([12 + index * 4, 0], index % 2 ? 34 : -34, 15 - index * 0.4, 27),
  );
  return fillPath(leaves + traceLeaf([44, 0], 0, 13), color) + strokePath('M0 0H46', color, 0.7);
}

function drawSeal(): string {
  const puddle = tracePolar(
    [0, 0],
    72,
    (radians) =>
      21 +
      0.9 * Math.sin(5 * radians) +
      0.7 * Math.sin(3 * radians + 1) +
      0.4 * Math.sin(8 * radians),
  );
  const drawDie = (offset: number, color: string) =>
    drawGroup(
      { x: offset, y: offset, scale: 0.42 },
      drawLaurel(color),
      drawGroup({ scale: 1.15 }, drawNib(color, '#7C1D1A')),
    );
  return [
    defineGradient('wax', ['#CB4C40', '#9E2A24', '#701815']),
    defineGradient('hollow', ['#701815', '#962722', '#AD352D']),
    drawShadow(puddle, 0.13),
    fillPath(puddle, 'url(#wax)'),
    strokePath(traceCircle([0.3, 0.4], 15.8), '#DB6C5D', 0.8, { opacity: 0.7 }),
    fillPath(traceCircle([0, 0], 15.6), 'url(#hollow)'),
    drawDie(0.5, '#59100E'),
    drawDie(-0.1, '#D6614F'),
    strokePath('M-17-7A18.4 18.4 0 0 1-7-17', '#FFD9CC', 1.1, { opacity: 0.6 }),
  ].join('');
}

export const waxSeal: EnvelopeArt = {
  paper: '#F0E2C2',
  lining: '#7C1D1A',
  ink: '#3A2718',
  flap: deepFlap,
  draw: ({ flap }) => [
    defineFoil(),
    drawSeams('#C9B283'),
    strokePath(traceRect(5, 5, 240, 150), '#B8954A', 0.9),
    strokePath(traceRect(7.5, 7.5, 235, 145), '#B8954A', 0.3),
    drawFlap(flap, '#F7ECD2', 0.07),
    strokePath(tracePolyline(flap.slice(1, -1)), foil, 2.2),
    drawGroup(
      { x: 125, y: 74 },
      drawGroup({ angle: 214, scale: 1.1 }, drawTwig('#66794F')),
      drawGroup({ angle: 172, scale: 0.9 }, drawTwig('#98A377')),
      drawGroup({ angle: 16 }, drawTwig('#7C8C60')),
      drawSeal(),
    ),
    drawGroup(
      { x: 125, y: 142 },
      drawSymmetric(fillPath(`M6-.5L44 0L6 .5z${traceStar([0, 0], 3)}`, '#B8954A')),
    ),
    drawPostage(
      '#5B2C4A',
      drawGroup({ scale: 0.34 }, drawLaurel('#F1D993'), fillPath(traceStar([0, 0], 13), '#F1D993')),
    ),
  ],
};

function drawButton(y: number): string {
  const disc = traceCircle([125, y], 11.5);
  return [
    drawShadow(disc, 0.16),
    fillPath(disc, '#B9713F'),
    strokePath(traceCircle([125, y], 9.2), '#F0D3A4', 0.5, { dashes: '1.6 1.29' }),
    fillPath(traceCircle([125, y], 4.4), foil),
    fillPath(traceCircle([125, y], 2.1), '#2A1C10'),
  ].join('');
}

export const stringAndButton: EnvelopeArt = {
  paper: '#2F4D42',
  lining: '#C99A62',
  ink: '#F6ECD2',
  flap: [
    [0, 0],
    [3, 44],
    [6, 50],
    [12, 53],
    [118, 67],
    [125, 67.5],
    [132, 67],
    [238, 53],
    [244, 50],
    [247, 44],
    [250, 0],
  ],
  draw({ flap }) {
    const weave = repeatMarkup(100, (index) => path`M${index * 2.5} 0v160M0 ${index * 2.5}h250`);
    const cord =
      'M117 42L133 86M133 42L117 86M120 42L135 84M131 40L114.5 85M130 92C150 108 160 76 178 84C192 91 180 102 175 94C170 84 198 80 214 96';
    return [
      strokePath('M7 60V153H243V60', '#C9B98C', 0.6, { dashes: '3 2' }),
      drawFlap(flap, '#3A5C4F', 0.14),
      strokePath(weave, '#FFFFFF', 0.3, { opacity: 0.06 }),
      strokePath('M6 0L8.5 42Q9 47 14 48L125 62L236 48Q241 47 241.5 42L244 0', '#C9B98C', 0.6, {
        dashes: '3 2',
        opacity: 0.45,
      }),
      drawGroup({ y: 1.2 }, strokePath(cord, '#0E1C16', 2.2, { opacity: 0.45 })),
      strokePath(cord, '#F6ECD2', 1.8),
      strokePath(cord, '#B5402F', 1.8, { dashes: '1.8 2.4' }),
      drawButton(38),
      drawButton(89),
      drawPostage(
        '#B0602F',
        drawGroup({ x: -6, y: 13, angle: -66, scale: 0.5 }, drawTwig('#FFF3D9')),
      ),
    ];
  },
};
