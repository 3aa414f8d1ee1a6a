import { countScale, minutesScale } from './scales.ts';

test.each([
  [0, ['10 min', '5 min', '0']],
  [34, ['40 min', '20 min', '0']],
  [181, ['4 h', '2 h', '0']],
  [1_261, ['22 h', '11 h', '0']],
])('a tallest bar of %i minutes gets round labels above it', (minutes, labels) => {
  expect(minutesScale([minutes]).labels).toEqual(labels);
});

test('the middle of a scale of counts is a whole number', () => {
  expect(countScale([3, 5]).labels).toEqual(['6', '3', '0']);
});
