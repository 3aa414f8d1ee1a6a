import { LEVELS } from '@journal/domain/levels';
import { announcementsOf } from './announcements.ts';

const [, SPROUT, SAPLING] = LEVELS;

function announce(...news) {
  return announcementsOf(news.map((each) => ({ level: null, badgeCodes: [], ...each })));
}

function titlesOf(...news) {
  return announce(...news).map(({ title }) => title);
}

test('readers who reach the same level share an announcement', () => {
  const titles = titlesOf({ name: 'Mia', level: SPROUT }, { name: 'Leo', level: SPROUT });

  expect(titles).toEqual(['Mia and Leo reached Sprout!']);
});

test('readers who earn the same badge share an announcement', () => {
  const titles = titlesOf({ name: 'Mia', badgeCodes: ['STREAK_3'] }, { name: 'Dad', badgeCodes: ['STREAK_3'] });

  expect(titles).toEqual(['Mia and Dad earned a badge!']);
});

test('readers who earn different badges each have their own', () => {
  const titles = titlesOf({ name: 'Mia', badgeCodes: ['STREAK_7'] }, { name: 'Dad', badgeCodes: ['STREAK_3'] });

  expect(titles).toEqual(['Mia earned a badge!', 'Dad earned a badge!']);
});

test('levels come before badges', () => {
  const titles = titlesOf({ name: 'Mia', badgeCodes: ['STREAK_3'] }, { name: 'Leo', level: SAPLING });

  expect(titles).toEqual(['Leo reached Sapling!', 'Mia earned a badge!']);
});

test('a reader’s new badges are all named in one announcement', () => {
  expect(announce({ name: 'Mia', badgeCodes: ['STREAK_3', 'CHECKIN_10'] })).toMatchObject([
    { title: 'Mia earned 2 badges!', message: 'Little Spark and Page Turner' },
  ]);
});
