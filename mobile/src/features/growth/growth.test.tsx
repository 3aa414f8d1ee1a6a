import { screen } from '@testing-library/react-native';
import { tap } from '../../../test/actions.ts';
import { aCheckIn, evenings, gruffalo, mia } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

describe('Badges', () => {
  async function openBadges(checkIns) {
    await openApp({ journal: [mia, ...checkIns] });
    await tap(/^Badges/);
    await screen.findByText('Still to come');
  }

  test('a new reader has all nine to come', async () => {
    await openBadges([]);

    expect(screen.getAllByLabelText(/, 0 of \d+ so far$/)).toHaveLength(9);
  });

  test('an earned badge shows the day it was earned', async () => {
    await openBadges(evenings({ count: 5, until: '2027-01-05' }));

    expect(await screen.findByRole('button', { name: /3 days in a row, earned 3 January 2027/ })).toBeOnTheScreen();
  });

  test('an earned badge leads to its share card', async () => {
    await openBadges(evenings({ count: 3 }));

    await tap(/^Little Spark/);

    expect(await screen.findByText('Mia earned a badge', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('an unearned badge shows how far there is to go', async () => {
    await openBadges(evenings({ count: 62 }));

    expect(screen.getByText('62 of 100')).toBeOnTheScreen();
  });

  test('an unearned badge says what to do, not that it was done', async () => {
    await openBadges([]);

    expect(screen.getByText('Save 20 excerpts')).toBeOnTheScreen();
  });

  test('time counts in whole hours, so a minute short is not "10 of 10"', async () => {
    await openBadges([aCheckIn({ minutes: 599 })]);

    expect(screen.getByLabelText(/Read for 10 hours, 9 of 10 so far/)).toBeOnTheScreen();
  });

  test('a streak that has ended is no progress toward the next', async () => {
    await openBadges(evenings({ count: 5, until: '2027-01-05' }));

    expect(screen.getByText('0 of 7')).toBeOnTheScreen();
  });
});

describe('Journey', () => {
  async function openJourney(checkIns) {
    await openApp({ journal: [mia, ...checkIns] });
    await tap(/^Journey/);
  }

  test('a level shows the day it was reached', async () => {
    await openJourney(evenings({ count: 5, until: '2027-01-05', minutes: 100 }));

    expect(await screen.findByText('Reached 3 January 2027')).toBeOnTheScreen();
  });

  test('books read to the end count toward 1,000', async () => {
    await openJourney([aCheckIn({ book: gruffalo, readToEnd: true }), aCheckIn({ book: gruffalo, readToEnd: true })]);

    expect(await screen.findByText('2 of 1,000 books')).toBeOnTheScreen();
  });
});
