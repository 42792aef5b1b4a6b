import { crescentOutline, drawBlossom, drawConstellation, drawWaveRow, traceStar } from '../motifs';
import {
  createRandom,
  drawGroup,
  fillPath,
  movePoint,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  tracePolyline,
  traceRect,
  type Point,
} from '../svg';
import {
  defineFoil,
  drawFlap,
  drawPostage,
  drawSeams,
  drawShadow,
  foil,
  deepFlap,
  postmarkArea,
  type EnvelopeArt,
} from './envelope-art';

const cream = '#FBF3DF';
const gold = '#E2C67F';

const marblingColors = [
  '#1F4257',
  '#2F6F7A',
  '#EFE2C2',
  '#8F2F33',
  '#C8705A',
  '#EFE2C2',
  '#1F4257',
  '#D3A852',
  '#2F6F7A',
  '#8DB5AE',
  '#17324A',
];

/** Bands of colour, combed into scallops and then swirled, as on a marbling bath. */
function drawMarbling(): string {
  const random = createRandom(4);
  const swirlPoint = (x: number, y: number): Point => [
    x + 11 * Math.sin(y / 21 + x / 90),
    y + 9 * Math.sin(x / 33 + y / 70),
  ];
  return repeatMarkup(62, (band) => {
    const y = band * 3.1 - 22 + random(-1, 1);
    const scallops = repeatMarkup(18, (index) => {
      const x = index * 16 - 16;
      return path`C${swirlPoint(x + 1.5, y + 15)} ${swirlPoint(x + 14.5, y + 15)} ${swirlPoint(x + 16, y)}`;
    });
    const color = marblingColors[band % marblingColors.length] ?? cream;
    return fillPath(path`M${swirlPoint(-16, y)}${scallops}V200H-30z`, color);
  });
}

function drawScallopShell(color: string, ribColor: string): string {
  const hinge: Point = [0, 9];
  const getRibTip = (index: number) => movePoint([0, -0.5], 170 + (index * 200) / 7, 9);
  const rim = repeatMarkup(7, (index) => path`A2.8 2.8 0 0 1 ${getRibTip(index + 1)}`);
  return (
    fillPath(path`M${hinge}L${getRibTip(0)}${rim}zM-4 5h8l.6 4.5h-9.2z`, color) +
    strokePath(
      repeatMarkup(8, (index) => path`M${hinge}L${getRibTip(index)}`),
      ribColor,
      0.5,
    )
  );
}

export const marbled: EnvelopeArt = {
  paper: '#2F6F7A',
  lining: '#D3A852',
  labelColor: cream,
  ink: '#17324A',
  flap: deepFlap,
  draw({ flap }) {
    const label = 'M54 103H196a7 7 0 0 0 7 7V136a7 7 0 0 0-7 7H54a7 7 0 0 0-7-7V110a7 7 0 0 0 7-7z';
    return [
      defineFoil(),
      drawMarbling(),
      fillPath(`${tracePolyline(flap)}V160H0z`, '#0C1F2E', 0.2),
      drawGroup(
        { y: 2 },
        strokePath(tracePolyline(flap.slice(1, -1)), '#0C1F2E', 4, { opacity: 0.45 }),
      ),
      strokePath(tracePolyline(flap.slice(1, -1)), foil, 2.4),
      drawShadow(label, 0.14),
      fillPath(label, cream),
      strokePath(
        'M56.5 106H193.5a10 10 0 0 0 6.5 6.5V133.5a10 10 0 0 0-6.5 6.5H56.5a10 10 0 0 0-6.5-6.5V112.5a10 10 0 0 0 6.5-6.5z',
        '#B8954A',
        0.7,
      ),
      drawPostage('#8F2F33', drawScallopShell(gold, '#8F2F33')),
    ];
  },
};

function drawCrane(): string {
  const facets = [
    ['M2 6L10-24L-8-2z', '#E3D5BC'],
    ['M-4 13L-30-9L-6 3z', '#EADDC6'],
    ['M4 13L21-13L23-10L11 13z', '#FFFBF0'],
    ['M21-13L31-5L22-8.5z', '#D3A852'],
    ['M-9 6L1-1L11 13H-4z', '#D9C8AA'],
    ['M-6 11L-19-25L6 2z', '#FFFBF0'],
    ['M-6 11L-19-25L-1 7z', '#F1E6D0'],
  ] as const;
  return (
    drawShadow(facets.map(([outline]) => outline).join(''), 0.1) +
    facets.map(([outline, color]) => fillPath(outline, color)).join('')
  );
}

export const origami: EnvelopeArt = {
  paper: '#F5DDD3',
  lining: '#2F4B78',
  ink: '#3A2530',
  flap: [
    [0, 0],
    [125, 88],
    [250, 54],
    [250, 0],
  ],
  draw({ flap, paper }) {
    const leftFold = 'M0 160V126L96 70L250 160z';
    const rightFold = 'M14 160L58 102L125 70L250 122V160z';
    return [
      repeatMarkup(20, (row) => drawWaveRow([row % 2 ? 0 : 14, row * 7], 10, '#2F4B78', '#E9DFC8')),
      drawGroup({ y: -3 }, drawShadow(leftFold + rightFold, 0.1)),
      fillPath(leftFold, '#C9503F'),
      drawGroup({ x: -2, y: -2 }, drawShadow(rightFold, 0.07)),
      fillPath(rightFold, paper),
      drawGroup({ y: 4 }, drawFlap(flap, '#C9503F', 0.1)),
      fillPath(tracePolyline(flap), '#FAEAE1'),
      fillPath('M0 0L125 88L96 0z', '#F2D5CA'),
      drawGroup({ x: 62, y: 20 }, drawBlossom('#DE8F8C', cream)),
      drawGroup({ x: 80, y: 32, angle: 30, scale: 0.65 }, drawBlossom('#FFFBF0', '#C9503F')),
      drawShadow(traceCircle([125, 78], 22), 0.09),
      fillPath(traceCircle([125, 78], 22), '#C2432F'),
      strokePath(traceCircle([125, 78], 20), gold, 0.5),
      drawGroup({ x: 125, y: 81.5, scale: 0.56 }, drawCrane()),
      drawPostage(
        '#2F4B78',
        drawGroup({ angle: -18, scale: 1.2 }, drawBlossom('#FAEAE1', '#C2432F')),
      ),
    ];
  },
};

function traceStarField(): string {
  const random = createRandom(12);
  return repeatMarkup(170, (index) => {
    const [x, y] = [random(9, 241), random(9, 151)];
    const isOnAddress = Math.abs(x - 125) < 74 && Math.abs(y - 123) < 16;
    const isOnPostmark =
      Math.hypot(x - postmarkArea.x, y - postmarkArea.y) < postmarkArea.radius + 4;
    if (isOnAddress || isOnPostmark) return '';
    return index % 6 ? traceCircle([x, y], random(0.2, 0.7)) : traceStar([x, y], random(1.8, 4.2));
  });
}

export const nightMail: EnvelopeArt = {
  paper: '#181E46',
  lining: '#C9A04E',
  ink: '#F3E2AE',
  flap: deepFlap,
  draw({ flap, paper }) {
    const rays = repeatMarkup(
      36,
      (index) =>
        path`M${movePoint([0, 0], index * 10, 18.5)}L${movePoint([0, 0], index * 10, index % 2 ? 21 : 24)}`,
    );
    return [
      defineFoil(),
      drawSeams('#05081F'),
      strokePath(traceRect(5, 5, 240, 150), foil, 0.6),
      drawFlap(flap, '#252E63', 0.2),
      strokePath(tracePolyline(flap.slice(1, -1)), foil, 1.2),
      fillPath(traceStarField(), foil),
      drawConstellation(
        [
          [26, 20],
          [44, 40],
          [64, 29],
          [84, 43],
          [106, 20],
        ],
        gold,
      ),
      drawGroup(
        { x: 125, y: 75 },
        strokePath(rays, gold, 0.5),
        fillPath(traceCircle([0, 0], 16), foil),
        strokePath(traceCircle([0, 0], 14), paper, 0.4),
        fillPath(crescentOutline + traceStar([4.5, -2.5], 3.6), paper),
      ),
      drawPostage(
        '#46509A',
        drawGroup({ scale: 0.85 }, fillPath(crescentOutline + traceStar([6, -5], 4), gold)),
      ),
    ];
  },
};
