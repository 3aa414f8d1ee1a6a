import { describeWayToNextLevel } from './level-words.ts';

test.each([
  [0, '5 hours to Sprout'],
  [179, '2 hours to Sprout'],
  [290, '10 minutes to Sprout'],
  [299, '1 minute to Sprout'],
  [300, '15 hours to Sapling'],
  [6_059, '100 hours of reading'],
])('%i minutes read as "%s"', (totalMin, words) => {
  expect(describeWayToNextLevel(totalMin)).toBe(words);
});
