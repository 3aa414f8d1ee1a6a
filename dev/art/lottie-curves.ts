import { round } from 'es-toolkit';
import svgpath from 'svgpath';

type Point = [x: number, y: number];

/** Lottie's Bézier path: whether it is closed, its vertices, and each one's in and out handles relative to it. */
export type Curve = {
  c: boolean;
  v: Point[];
  i: Point[];
  o: Point[];
};

/** One curve for each subpath of an SVG path, with an SVG transform applied. */
export function lottieCurves(path: string, transform: string): Curve[] {
  const absolute = svgpath(path).abs().unshort().unarc().transform(transform).toString();
  return absolute.split(/(?=M)/).map(subpathCurve);
}

function subpathCurve(subpath: string): Curve {
  const curve: Curve = { c: false, v: [], i: [], o: [] };

  function addVertex(vertex: Point, inHandle: Point = [0, 0]): void {
    curve.v.push(offset([0, 0], vertex));
    curve.i.push(inHandle);
    curve.o.push([0, 0]);
  }

  function bendTo(vertex: Point, outHandle: Point, inHandle: Point): void {
    curve.o[curve.o.length - 1] = outHandle;
    addVertex(vertex, inHandle);
  }

  svgpath(subpath).iterate((segment, _index, x, y) => {
    switch (segment[0]) {
      case 'M':
      case 'L':
        return addVertex([segment[1], segment[2]]);
      case 'H':
        return addVertex([segment[1], y]);
      case 'V':
        return addVertex([x, segment[1]]);
      case 'C': {
        const end: Point = [segment[5], segment[6]];
        return bendTo(end, offset([x, y], [segment[1], segment[2]]), offset(end, [segment[3], segment[4]]));
      }
      case 'Q': {
        // A quadratic curve is the cubic whose handles reach two thirds of the way to its control point.
        const control: Point = [segment[1], segment[2]];
        const end: Point = [segment[3], segment[4]];
        return bendTo(end, offset([x, y], control, 2 / 3), offset(end, control, 2 / 3));
      }
      case 'Z':
        curve.c = true;
        return;
      default:
        throw new Error(`Cannot convert the path command "${segment[0]}".`);
    }
  });

  return curve;
}

function offset(from: Point, to: Point, share = 1): Point {
  return [round((to[0] - from[0]) * share, 1), round((to[1] - from[1]) * share, 1)];
}
