import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { drawNib, tracePerforation, traceStar } from './motifs';
import {
  createSvg,
  drawGroup,
  fillPath,
  path,
  repeatMarkup,
  strokePath,
  traceCircle,
  tracePolar,
  traceRect,
} from './svg';

export const stampSize = { width: 60, height: 72 };
/** The width of the white border around the picture. */
export const stampBorder = 5.5;
export const stampPaper = '#FFFCF3';
export const stampColors = [
  '#9A2F28',
  '#2C5680',
  '#47603F',
  '#6A3A5E',
  '#96561E',
  '#1F6468',
  '#464A86',
  '#9B4458',
];
export const formerMemberStampColor = '#757065';

export function getStampColor(memberId: string): string {
  const hash = [...memberId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  return stampColors[hash % stampColors.length] ?? formerMemberStampColor;
}

/** The first letter, digit or emoji of `displayName`, or null if it has none. */
export function getMonogram(displayName: string): string | null {
  const grapheme = [...splitGraphemes(displayName.normalize('NFC'))].find((candidate) =>
    /[\p{L}\p{N}\p{So}]/u.test(candidate),
  );
  if (!grapheme) return null;
  const capital = grapheme.toUpperCase();
  // ß becomes two letters, and Georgian names never start with a capital.
  const hasInitialCapital =
    capital.length === grapheme.length && !/\p{Script=Georgian}/u.test(grapheme);
  return hasInitialCapital ? capital : grapheme;
}

const outline = tracePerforation(stampSize, 6);
const engraving = repeatMarkup(27, (index) => path`M8 ${10 + index * 2}h44`);
const medallion = tracePolar([30, 36], 96, (radians) => 19.4 + 0.7 * Math.cos(24 * radians));
const cornerStars = repeatMarkup(4, (index) =>
  traceStar([index % 2 ? 47 : 13, index < 2 ? 13 : 59], 2.8),
);

/** A perforated stamp with a medallion in `color`. The medallion holds a pen nib if `hasNib`. */
export function drawPortraitStamp(color: string, hasNib: boolean): string {
  return createSvg(
    stampSize,
    fillPath(outline, stampPaper),
    strokePath(outline, '#A3967C', 0.8),
    fillPath(traceRect(stampBorder, stampBorder, 49, 61), color),
    strokePath(engraving, stampPaper, 0.5, { opacity: 0.24 }),
    fillPath(medallion, color),
    strokePath(
      medallion + traceCircle([30, 36], 16.8) + traceRect(8, 8, 44, 56),
      stampPaper,
      0.55,
      { opacity: 0.8 },
    ),
    fillPath(cornerStars, stampPaper),
    hasNib ? drawGroup({ x: 30, y: 36.5, scale: 0.85 }, drawNib(stampPaper, color)) : '',
  );
}
