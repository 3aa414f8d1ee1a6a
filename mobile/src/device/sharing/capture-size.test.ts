import { captureSize, isTooTallToSnapshot } from './capture-size.ts';

const CARD = { width: 320, height: 400 };

test('Android is asked for the pixels, in the view’s proportions', () => {
  expect(captureSize(CARD, 1_080, 1)).toEqual({ width: 1_080, height: 1_350 });
});

test('an iPhone with three pixels a point is asked for a third', () => {
  expect(captureSize(CARD, 1_080, 3)).toEqual({ width: 360, height: 450 });
});

test('a width that does not divide comes out wider, never narrower', () => {
  expect(captureSize(CARD, 1_000, 3).width * 3).toBe(1_002);
});

test('an ordinary card fits in a snapshot', () => {
  expect(isTooTallToSnapshot({ width: 360, height: 450 }, 3)).toBe(false);
});

test('a long excerpt’s card is too tall for a snapshot', () => {
  expect(isTooTallToSnapshot({ width: 360, height: 3_000 }, 3)).toBe(true);
});
