import type { Paint, Scheme } from './art-colors.ts';

/** Pictures are plain data, so that the screen, the Lottie files and the app icon are all made from one source. */
export type Drawing = {
  width: number;
  height: number;
  parts: Part[];
};

export type Part = Shape | Group;

export type Shape = {
  path: string;
  paint: Paint;
  /** With a width the path is a round-ended line. Without one it is filled. */
  lineWidth?: number;
};

export type Group = Placement & {
  parts: Part[];
};

export type Placement = {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  rotate?: number;
  scale?: number;
  mirror?: boolean;
  /** Shown in one scheme only: the sun by day, the moon by night. */
  only?: Scheme;
  /** When, in an animation, the group starts to grow from its origin. A still picture ignores it. */
  growsAtMs?: number;
};

export function fill(paint: Paint, ...paths: string[]): Shape {
  return { paint, path: paths.join('') };
}

export function line(paint: Paint, lineWidth: number, ...paths: string[]): Shape {
  return { paint, lineWidth, path: paths.join('') };
}

export function place(placement: Placement, ...parts: Part[]): Group {
  return { ...placement, parts };
}

/** The parts, and their mirror image. */
export function onBothSides(...parts: Part[]): Part[] {
  return [...parts, place({ mirror: true }, ...parts)];
}

export function isGroup(part: Part): part is Group {
  return 'parts' in part;
}

export function visibleParts(parts: Part[], scheme: Scheme): Part[] {
  return parts.filter((part) => !isGroup(part) || !part.only || part.only === scheme);
}
