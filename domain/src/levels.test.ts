import { levelAfter, levelAt, progressToNextLevel } from './levels.ts';

test.each([
  ['Seed', 'Sprout', 300],
  ['Sprout', 'Sapling', 1_200],
  ['Sapling', 'Tree', 3_000],
  ['Tree', 'Forest', 6_000],
])('a %s becomes a %s at %i minutes', (before, after, totalMin) => {
  expect([levelAt(totalMin - 1).name, levelAt(totalMin).name]).toEqual([before, after]);
});

test('a new reader has an empty bar', () => {
  expect(progressToNextLevel(0)).toBe(0);
});

test('the bar fills from one threshold to the next', () => {
  expect(progressToNextLevel(750)).toBe(0.5);
});

test('nothing comes after Forest', () => {
  expect(levelAfter(6_000)).toBeUndefined();
});

test("Forest's bar stays full", () => {
  expect(progressToNextLevel(60_000)).toBe(1);
});
