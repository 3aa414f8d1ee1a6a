import { lottieCurves } from './lottie-curves.ts';

test('each subpath becomes a curve that is closed only if the subpath is', () => {
  const curves = lottieCurves('M0 0H4V4Zm9 9h2', '');

  expect(curves.map((curve) => curve.c)).toEqual([true, false]);
});

test('the innermost transform applies first', () => {
  const [curve] = lottieCurves('M1 1', 'translate(10 0) scale(2 2)');

  expect(curve.v).toEqual([[12, 2]]);
});

test('a cubic curve has its handles measured from their own vertices', () => {
  const [curve] = lottieCurves('M10 10C12 15 17 26 20 20', '');

  expect({ leaving: curve.o[0], arriving: curve.i[1] }).toEqual({ leaving: [2, 5], arriving: [-3, 6] });
});

test('a quadratic curve becomes the cubic of the same shape', () => {
  const [curve] = lottieCurves('M0 0Q3 6 6 0', '');

  expect({ leaving: curve.o[0], arriving: curve.i[1] }).toEqual({ leaving: [2, 4], arriving: [-2, 4] });
});
