export { drawEnvelope, envelopeArt } from './envelopes';
export { addressArea, envelopeSize, postmarkArea } from './envelopes/envelope-art';
export * from './portrait-stamp';
export { drawStationery, drawStationeryParts, stationeryArt } from './stationery';
export { linesPerTile, ornamentHeight, sideMarginRatio } from './stationery/stationery-art';
export { createSvg, prefixSvgIds, type Point, type Size } from './svg';
