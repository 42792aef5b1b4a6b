import type { StationeryId } from '../../catalogues/styles';
import {
  createSvg,
  drawGroup,
  fillPath,
  repeatMarkup,
  strokePath,
  traceRect,
  type Size,
} from '../svg';
import { cotton, feintRuled, fieldNotebook, onionskin } from './free';
import { herbarium } from './herbarium';
import { laidIvory } from './laid-ivory';
import { midnight } from './midnight';
import { seaChart } from './sea-chart';
import { linesPerTile, ornamentHeight, type StationeryArt } from './stationery-art';
import { typewriter } from './typewriter';
import { washi } from './washi';

export const stationeryArt: Record<StationeryId, StationeryArt> = {
  cotton,
  'feint-ruled': feintRuled,
  onionskin,
  'field-notebook': fieldNotebook,
  'laid-ivory': laidIvory,
  herbarium,
  typewriter,
  washi,
  'sea-chart': seaChart,
  midnight,
};

/** The position of a rule in a line box, as a fraction of its height: just under Literata's baseline. */
const ruleRatio = 0.81;

/** The markup of each part, with the part's top left corner as its origin. */
export function drawStationeryParts(stationeryId: StationeryId, width: number, lineHeight: number) {
  const { marginTop, drawTile, drawHeader, drawFooter } = stationeryArt[stationeryId];
  const firstRuleY = (marginTop + lineHeight * ruleRatio) % lineHeight;
  return {
    tile: drawTile?.({ width, height: lineHeight * linesPerTile, lineHeight, firstRuleY }).join(''),
    header: drawHeader?.(width).join(''),
    footer: drawFooter && drawGroup({ y: ornamentHeight }, ...drawFooter(width)),
  };
}

/** A whole blank sheet as one SVG document, for a page or a thumbnail. */
export function drawStationery(stationeryId: StationeryId, size: Size, lineHeight = 29): string {
  const { width, height } = size;
  const { paper, frames = [] } = stationeryArt[stationeryId];
  const {
    tile = '',
    header = '',
    footer = '',
  } = drawStationeryParts(stationeryId, width, lineHeight);
  const tileHeight = lineHeight * linesPerTile;
  return createSvg(
    size,
    fillPath(traceRect(0, 0, width, height), paper),
    repeatMarkup(height / tileHeight, (index) => drawGroup({ y: index * tileHeight }, tile)),
    ...frames.map((frame) => {
      const inset = frame.inset + frame.width / 2;
      return strokePath(
        traceRect(inset, inset, width - 2 * inset, height - 2 * inset),
        frame.color,
        frame.width,
      );
    }),
    header,
    drawGroup({ y: height - ornamentHeight }, footer),
  );
}
