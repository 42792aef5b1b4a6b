import {
  envelopeArt,
  envelopeSize,
  stationeryArt,
  type EnvelopeId,
  type Point,
  type StationeryId,
} from '@penpal/contract';
import {
  createAnimation,
  createConstant,
  createEasedKeyframes,
  createPolygon,
} from './lottie-shapes';

const { width, height } = envelopeSize;
/** The space above the envelope that the open flap and the sheet need. */
const headroom = 90;
export const sealingSize = { width, height: height + headroom };

const frames = { sheetInside: 26, flapStart: 22, flapEdgeOn: 33, flapClosed: 44, end: 46 };
const shadowColor = '#1E1405';

function listCorners(x: number, y: number, rectWidth: number, rectHeight: number): Point[] {
  return [
    [x, y],
    [x + rectWidth, y],
    [x + rectWidth, y + rectHeight],
    [x, y + rectHeight],
  ];
}

function createSheetShapes(stationeryId: StationeryId) {
  const { paper, ink } = stationeryArt[stationeryId];
  const textLines = [56, 178, 168, 182, 160, 174, 96].map((length, index) =>
    createPolygon(listCorners(34, 22 + index * 15, length, 2), ink, 45),
  );
  return [
    ...textLines,
    createPolygon(listCorners(13, 0, width - 26, 144), paper),
    createPolygon(listCorners(12, -1, width - 24, 146), shadowColor, 16),
  ];
}

/** The sheet slides into the open envelope, then the flap folds down over it. */
export function createSealingLottie(envelopeId: EnvelopeId, stationeryId: StationeryId) {
  const { paper, lining, flap } = envelopeArt[envelopeId];
  const pocket: Point[] = [
    [0, 0],
    [100, 62],
    [150, 62],
    [width, 0],
    [width, height],
    [0, height],
  ];
  // Layers outlast the animation by a frame, because a layer is hidden on its own end frame.
  const staticLayer = {
    startFrame: 0,
    endFrame: frames.end + 1,
    position: createConstant([0, headroom, 0]),
  };
  const flapLayer = {
    ...staticLayer,
    scale: createEasedKeyframes(
      [frames.flapStart, [100, -100, 100]],
      [frames.flapClosed, [100, 100, 100]],
    ),
  };
  const flapShadow = flap.map(([x, y]): Point => [x, y * 1.03]);
  return createAnimation(sealingSize, frames.end, [
    {
      ...flapLayer,
      name: 'flap outside',
      startFrame: frames.flapEdgeOn,
      shapes: [createPolygon(flap, paper), createPolygon(flapShadow, shadowColor, 18)],
    },
    {
      ...staticLayer,
      name: 'pocket',
      shapes: [createPolygon(pocket, shadowColor, 2), createPolygon(pocket, paper)],
    },
    {
      ...staticLayer,
      name: 'sheet',
      shapes: createSheetShapes(stationeryId),
      position: createEasedKeyframes([0, [0, 8, 0]], [frames.sheetInside, [0, headroom + 9, 0]]),
    },
    {
      ...flapLayer,
      name: 'flap inside',
      endFrame: frames.flapEdgeOn,
      shapes: [createPolygon(flap, lining)],
    },
    {
      ...staticLayer,
      name: 'lining',
      shapes: [createPolygon(listCorners(0, 0, width, height), lining)],
    },
  ]);
}
