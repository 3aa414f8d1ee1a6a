import { trackSightings } from './barcode-sightings.ts';

function reportedFrom(...frames) {
  const isNew = trackSightings();
  return frames.filter(([digits, atMs]) => isNew(digits, atMs)).map(([digits]) => digits);
}

test('a barcode that stays in view is reported once, however long it stays', () => {
  expect(reportedFrom(['A', 0], ['A', 1_500], ['A', 3_000], ['A', 4_500])).toEqual(['A']);
});

test('the next book is reported at once', () => {
  expect(reportedFrom(['A', 0], ['B', 30])).toEqual(['A', 'B']);
});

test('two barcodes in view together are each reported once', () => {
  expect(reportedFrom(['A', 0], ['B', 30], ['A', 60], ['B', 90])).toEqual(['A', 'B']);
});

test('a barcode that comes back after two seconds is reported again', () => {
  expect(reportedFrom(['A', 0], ['A', 2_000])).toEqual(['A', 'A']);
});
