import { tracePerforation } from '../motifs';
import {
  defineGradient,
  drawGroup,
  fillPath,
  strokePath,
  tracePolyline,
  traceRect,
  type Point,
} from '../svg';

export const envelopeSize = { width: 250, height: 160 };
/** Every envelope keeps these two areas clear for the text that the app adds. */
export const addressArea = { x: 55, y: 109, width: 140, height: 28 };
export const postmarkArea = { x: 178, y: 37, radius: 24 };

export interface EnvelopeArt {
  paper: string;
  /** The inside, which shows while the envelope is being sealed. */
  lining: string;
  /** Backs the addressee and the postmark where the paper is too busy to write on. */
  labelColor?: string;
  ink: string;
  /** The outline of the closed flap, from the top left corner to the top right corner. */
  flap: Point[];
  draw: (art: EnvelopeArt) => string[];
}

export const envelopeOutline = 'M0 0H250V160H0z';
export const pointedFlap: Point[] = [
  [0, 0],
  [0, 6],
  [116, 76],
  [120.5, 78],
  [125, 78.6],
  [129.5, 78],
  [134, 76],
  [250, 6],
  [250, 0],
];
/** Deep at the sides, so that a foil edge passes below the postmark. */
export const deepFlap: Point[] = [
  [0, 0],
  [0, 52],
  [125, 80],
  [250, 52],
  [250, 0],
];
export const walletFlap: Point[] = [
  [0, 0],
  [7, 62],
  [9, 67],
  [13, 70],
  [18, 71],
  [232, 71],
  [237, 70],
  [241, 67],
  [243, 62],
  [250, 0],
];

export const foil = 'url(#foil)';

export function defineFoil(): string {
  return defineGradient('foil', ['#B98F3E', '#F6E3A6', '#C9A04E', '#F1D993', '#B0853A']);
}

/** Stacked translucent copies stand in for a blur filter, which is slow on phones. */
export function drawShadow(outline: string, opacity = 0.05): string {
  return [0.8, 1.7, 2.8]
    .map((y) => drawGroup({ y }, fillPath(outline, '#1E1405', opacity)))
    .join('');
}

export function drawSeams(color: string): string {
  return (
    fillPath('M0 0H250V160L150 82Q125 66 100 82L0 160z', color, 0.16) +
    strokePath('M0 160L100 82Q125 66 150 82L250 160', color, 0.5, { opacity: 0.55 })
  );
}

export function drawFlap(flap: Point[], color: string, shadowOpacity?: number): string {
  const outline = tracePolyline(flap);
  return drawShadow(outline, shadowOpacity) + fillPath(outline, color);
}

/** The postage stamp in the top right corner. `emblem` is centred on the origin, 20 units across. */
export function drawPostage(color: string, emblem: string): string {
  const outline = tracePerforation({ width: 34, height: 41 }, 3.8);
  return drawGroup(
    { x: 203, y: 13, angle: 2 },
    drawShadow(outline, 0.07),
    fillPath(outline, '#FFFDF7'),
    strokePath(outline, '#1E1405', 0.25, { opacity: 0.3 }),
    fillPath(traceRect(3.4, 3.4, 27.2, 34.2), color),
    strokePath(traceRect(5, 5, 24, 31), '#FFFDF7', 0.35, { opacity: 0.7 }),
    drawGroup({ x: 17, y: 20.5 }, emblem),
  );
}
