import { drawBlossom, drawWaveRow } from '../motifs';
import {
  createRandom,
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
import { sideMarginRatio, type StationeryArt, type Tile } from './stationery-art';

const paper = '#F6ECE2';
const sumi = '#3D3230';

function traceFibers({ width, height }: Tile, seed: number): string {
  const random = createRandom(seed);
  return repeatMarkup(width / 7, (index) => {
    const y = random(0, height);
    const angle = random(10, 170);
    const length = random(30, 110);
    const getOffset = (fraction: number) =>
      movePoint([0, 0], angle + random(-18, 18), length * fraction);
    const curve = path`c${getOffset(0.3)} ${getOffset(0.7)} ${getOffset(1)}`;
    // The copy one tile higher continues a fibre that crosses the tile's bottom edge.
    return path`M${index * 7} ${y}${curve}M${index * 7} ${y - height}${curve}`;
  });
}

function drawPlumBranch(): string {
  const blossoms: Point[] = [
    [30, 36],
    [62, 60],
    [84, 26],
    [104, 50],
    [120, 74],
    [143, 36],
    [176, 44],
    [48, 42],
  ];
  const buds: Point[] = [
    [104, 15],
    [146, 80],
    [206, 30],
    [164, 20],
    [192, 39],
    [44, 82],
    [73, 37],
  ];
  return [
    fillPath(
      'M0 22L24 38L52 47L80 53L112 43L146 40L176 42L206 29L177 44.5L146 43.5L113 48L80 60L49 54L20 46L0 35z',
      sumi,
    ),
    strokePath(
      'M64 52L74 36L86 25L104 15M90 55L106 69L124 75L146 80M132 43L148 28L164 20M24 45L31 66L44 82',
      sumi,
      1.4,
    ),
    fillPath(buds.map((bud) => traceCircle(bud, 2.7)).join(''), '#B8404B'),
    ...blossoms.map(([x, y], index) =>
      drawGroup(
        { x, y, angle: index * 31, scale: 1.25 - (index % 3) * 0.17 },
        index % 2 ? drawBlossom('#EBA9AC', '#9C2F3C') : drawBlossom('#CB5560', '#FBE6BE'),
      ),
    ),
  ].join('');
}

export const washi: StationeryArt = {
  paper,
  ink: '#2B2422',
  faintInk: '#74524C',
  marginTop: 104,
  marginBottom: 80,
  drawTile(tile) {
    const random = createRandom(9);
    const goldFlecks = repeatMarkup(26, (index) => {
      const inset = random(3, tile.width * sideMarginRatio - 9);
      const center: Point = [index % 2 ? inset : tile.width - inset, random(5, tile.height - 5)];
      const radius = random(1, 3.6);
      return tracePolar(center, 5, () => radius * random(0.4, 1.2));
    });
    return [
      strokePath(traceFibers(tile, 2), '#EEE1D3', 0.7),
      strokePath(traceFibers(tile, 4), '#FCF6EE', 0.9),
      fillPath(goldFlecks, '#D0AA5A'),
    ];
  },
  drawHeader: () => [fillPath(traceCircle([158, 48], 35), '#E9CD96', 0.6), drawPlumBranch()],
  drawFooter: (width) =>
    [1, 2, 3, 4, 6, width / 28 + 1, width / 28 + 1, width / 28 + 1, width / 28 + 1].map(
      (waveCount, row) =>
        drawWaveRow([row % 2 ? 0 : 14, row * 7 - 46], waveCount, '#46628A', paper),
    ),
};
