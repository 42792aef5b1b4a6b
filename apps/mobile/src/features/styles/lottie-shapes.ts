// Builders for the subset of the Lottie format that the sealing animation uses. The format's keys
// are abbreviated, so they stay in this file.
import type { Point, Size } from '@penpal/contract';
import type { AnimationObject } from 'lottie-react-native';

const framesPerSecond = 60;

/** A property's value, which has one number for each dimension, at a frame number. */
type Keyframe = [frame: number, value: number[]];

export function createConstant(value: unknown) {
  return { a: 0, k: value };
}

/** The easing is symmetric: a value is halfway at the frame halfway between two keyframes. */
export function createEasedKeyframes(...keyframes: Keyframe[]) {
  const easing = { o: { x: 0.4, y: 0 }, i: { x: 0.6, y: 1 } };
  return { a: 1, k: keyframes.map(([frame, value]) => ({ t: frame, s: value, ...easing })) };
}

function createTransform() {
  return {
    a: createConstant([0, 0]),
    p: createConstant([0, 0]),
    s: createConstant([100, 100]),
    r: createConstant(0),
    o: createConstant(100),
  };
}

/** `color` has the form #RRGGBB, and `opacity` is a percentage. */
export function createPolygon(points: readonly Point[], color: string, opacity = 100) {
  const tangents = points.map(() => [0, 0]);
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
  return {
    ty: 'gr',
    it: [
      { ty: 'sh', ks: createConstant({ c: true, v: points, i: tangents, o: tangents }) },
      { ty: 'fl', c: createConstant([...channels, 1]), o: createConstant(opacity), r: 1 },
      { ty: 'tr', ...createTransform() },
    ],
  };
}

interface ShapeLayer {
  name: string;
  /** Front to back. */
  shapes: object[];
  startFrame: number;
  endFrame: number;
  position: object;
  /** In percent. */
  scale?: object;
}

function createShapeLayer(layer: ShapeLayer, index: number) {
  const {
    name,
    shapes,
    startFrame,
    endFrame,
    position,
    scale = createConstant([100, 100, 100]),
  } = layer;
  return {
    ty: 4,
    ind: index + 1,
    nm: name,
    ip: startFrame,
    op: endFrame,
    st: 0,
    sr: 1,
    ks: { ...createTransform(), p: position, s: scale },
    shapes,
  };
}

/** `layers` are ordered front to back. */
export function createAnimation(
  size: Size,
  frameCount: number,
  layers: ShapeLayer[],
): AnimationObject {
  return {
    v: '5.7.0',
    fr: framesPerSecond,
    ip: 0,
    op: frameCount,
    w: size.width,
    h: size.height,
    assets: [],
    layers: layers.map(createShapeLayer),
  };
}
