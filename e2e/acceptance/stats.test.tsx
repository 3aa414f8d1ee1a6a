import { screen } from '@testing-library/react-native';
import { choose, openTab, tap } from '../../mobile/test/actions.ts';
import { findChart, readBar } from '../../mobile/test/charts.ts';
import { aBook, aCheckIn, mia, onShelf } from '../../mobile/test/journal.ts';
import { newPhone, openFamily } from './support/phones.ts';

const books = ['Owl Babies', 'Matilda', 'Zog'].map((title) => aBook(title));
const [owlBabies, matilda, zog] = books;

async function openStats(checkIns, options = {}) {
  await openFamily({ journal: [mia, ...books, ...books.map((book) => onShelf(mia, book)), ...checkIns], ...options });
  await openTab('Stats');
}

test('check 9: of three books, the report’s most-read is the one with the most minutes in all', async () => {
  await openStats([
    ...[1, 2, 3].map((day) => aCheckIn({ book: owlBabies, start: `2026-02-0${day}T19:00`, minutes: 10 })),
    ...[1, 2].map((day) => aCheckIn({ book: matilda, start: `2026-06-0${day}T19:00`, minutes: 25 })),
    aCheckIn({ book: zog, start: '2026-11-01T19:00', minutes: 45 }),
  ]);

  await tap('Annual Report 2026');

  expect(await screen.findByRole('heading', { name: /^Most-read book: Matilda, 50 min/ })).toBeOnTheScreen();
});

describe.each(['America/Los_Angeles', 'Asia/Shanghai'])(
  'New Year’s Eve at 19:30 in Los Angeles, seen in %s',
  (zone) => {
    beforeEach(async () => {
      const services = newPhone();
      services.clock.setZone(zone);
      services.clock.set('2026-01-02T12:00');
      await openStats([aCheckIn({ start: '2025-12-31T19:30', utcOffsetMin: -480 })], { services, premium: true });
    });

    test('is on 31 December', async () => {
      expect(await readBar(/^Minutes by day/, 3)).toBe('Wednesday 31 Dec 2025, 20 min');
    });

    test('is in hour 19', async () => {
      expect(await findChart(/favourite hour starts at 19:00/)).toBeOnTheScreen();
    });

    test('is in the 2025 report', async () => {
      await tap('Annual Report 2025');

      expect(await screen.findByRole('heading', { name: /^Best month: December, 20 min/ })).toBeOnTheScreen();
    });
  },
);

describe('with reading on both sides of New Year, 2026 is 25 minutes and 2 books', () => {
  beforeEach(async () => {
    await openStats([
      aCheckIn({ book: matilda, start: '2025-12-31T19:00', minutes: 20 }),
      aCheckIn({ book: matilda, start: '2026-01-01T09:00', minutes: 10 }),
      aCheckIn({ book: zog, start: '2026-01-01T19:00', minutes: 15 }),
    ]);
  });

  test('in Stats', async () => {
    await choose('Month');
    await tap('Previous year');

    expect(await findChart(/: 25 min in 2026, .* 2 books$/)).toBeOnTheScreen();
  });

  test('in the report', async () => {
    await tap('Annual Report 2026');

    const story = (await screen.findByText(/^Once upon a year/)).parent;
    expect(story).toHaveTextContent(/25 min.* 2 books/);
  });

  test('on the card', async () => {
    await tap('Annual Report 2026');
    await tap('Share');

    expect(await screen.findByTestId('card')).toHaveTextContent(/25 min\s*2\s*books/);
  });
});
