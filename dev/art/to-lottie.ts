// Writes one shape layer of paths, solid fills, strokes and scale keyframes, which every Lottie player supports.
// `ty` comes first in each item, because Android's parser skips whatever precedes it.
import { round } from 'es-toolkit';
import type { AnimationObject } from 'lottie-react-native';
import { PAINTS, type Scheme } from '../../mobile/src/ui/art/art-colors.ts';
import {
  isGroup,
  visibleParts,
  type Drawing,
  type Group,
  type Part,
  type Shape,
} from '../../mobile/src/ui/art/drawing.ts';
import { transformAttribute } from '../../mobile/src/ui/art/svg-attributes.ts';
import { lottieCurves } from './lottie-curves.ts';

const FRAMES_PER_SECOND = 60;
const DURATION_MS = 950;
const SWELL_MS = 240;
const SETTLE_MS = 130;
const OVERSHOOT_PERCENT = 105;
const EASING = { o: { x: 0.3, y: 0.2 }, i: { x: 0.4, y: 1 } };

const SHAPE_LAYER = 4;
const ROUND = 2;
const NON_ZERO = 1;

/** Placements are worked into the paths, so that only the groups that move remain. */
type Context = {
  scheme: Scheme;
  transform: string;
  scale: number;
};

export function toLottie({ width, height, parts }: Drawing, scheme: Scheme): AnimationObject {
  const lastFrame = frameAt(DURATION_MS);
  const shapes = items(parts, { scheme, transform: '', scale: 1 });
  const atRest = { a: fixed([0, 0, 0]), p: fixed([0, 0, 0]), s: fixed([100, 100, 100]), r: fixed(0), o: fixed(100) };
  // The layer outlasts the animation, so that the last frame stays on screen.
  const layer = { ty: SHAPE_LAYER, ind: 1, nm: 'art', ip: 0, op: lastFrame + 1, st: 0, ks: atRest, shapes };

  return { v: '5.7.0', fr: FRAMES_PER_SECOND, ip: 0, op: lastFrame, w: width, h: height, assets: [], layers: [layer] };
}

/** Lottie lists the front item first. */
function items(parts: Part[], context: Context): object[] {
  return visibleParts(parts, context.scheme)
    .reverse()
    .flatMap((part) => (isGroup(part) ? groupItems(part, context) : [shapeItem(part, context)]));
}

function groupItems(group: Group, outer: Context): object[] {
  const transform = `${outer.transform} ${transformAttribute(group)}`;
  const children = items(group.parts, { ...outer, transform, scale: outer.scale * (group.scale ?? 1) });
  if (group.growsAtMs === undefined) return children;

  const origin = fixed(lottieCurves('M0 0', transform)[0]?.v[0]);
  return [
    { ty: 'gr', it: [...children, { ty: 'tr', a: origin, p: origin, s: growth(group.growsAtMs), o: fixed(100) }] },
  ];
}

function shapeItem({ path, paint, lineWidth }: Shape, { scheme, transform, scale }: Context): object {
  const curves = lottieCurves(path, transform).map((curve) => ({ ty: 'sh', ks: fixed(curve) }));
  const color = { c: fixed(channels(PAINTS[paint][scheme])), o: fixed(100) };
  const style = lineWidth
    ? { ty: 'st', ...color, w: fixed(round(lineWidth * scale, 2)), lc: ROUND, lj: ROUND }
    : { ty: 'fl', ...color, r: NON_ZERO };

  return { ty: 'gr', it: [...curves, style, { ty: 'tr', o: fixed(100) }] };
}

function growth(startMs: number): object {
  return {
    a: 1,
    k: [
      { t: frameAt(startMs), s: [0, 0], ...EASING },
      { t: frameAt(startMs + SWELL_MS), s: [OVERSHOOT_PERCENT, OVERSHOOT_PERCENT], ...EASING },
      { t: frameAt(startMs + SWELL_MS + SETTLE_MS), s: [100, 100] },
    ],
  };
}

function fixed(value: unknown): object {
  return { a: 0, k: value };
}

function frameAt(timeMs: number): number {
  return Math.round((timeMs * FRAMES_PER_SECOND) / 1000);
}

function channels(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex'), 255].map((byte) => round(byte / 255, 3));
}
