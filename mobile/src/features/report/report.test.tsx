import { screen } from '@testing-library/react-native';
import { comeBack, goTo } from '../../../test/actions.ts';
import { aCheckIn, dad, evenings, gruffalo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

async function openReport(year, journal) {
  const phone = await openApp({ journal: [mia, ...journal] });
  await goTo(`/report?year=${year}`);
  return phone;
}

test('before December, this year’s report says when it opens', async () => {
  await openReport(2027, [aCheckIn()]);

  expect(await screen.findByText(/opens on 1 December 2027/)).toBeOnTheScreen();
});

test('on 1 December, this year’s report opens', async () => {
  const phone = await openReport(2027, [aCheckIn()]);

  phone.clock.set('2027-12-01T00:00');
  await comeBack();

  expect(await screen.findByRole('heading', { name: 'Mia’s year in books, 2027' })).toBeOnTheScreen();
});

test('a year with no check-ins says so, and has nothing to share', async () => {
  await openReport(2026, [aCheckIn()]);

  expect(await screen.findByText('No reading logged for this year.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a link with no proper year opens the latest report', async () => {
  await openReport('soon', [aCheckIn({ start: '2026-05-01T19:00' })]);

  expect(await screen.findByRole('heading', { name: 'Mia’s year in books, 2026' })).toBeOnTheScreen();
});

test('the report has a page for each of the year’s highlights', async () => {
  const withDad = { book: gruffalo, readToEnd: true, readers: [mia, dad] };
  const checkIns = evenings({ count: 3, until: '2026-05-03', minutes: 10, ...withDad });
  await openReport(2026, [dad, gruffalo, onShelf(mia, gruffalo), ...checkIns]);

  const pages = await screen.findAllByRole('heading', { name: /: / });

  expect(pages.map(({ props }) => props['aria-label'])).toEqual([
    'Most-read book: The Gruffalo, 30 min in 3 check-ins',
    'Most re-read book: The Gruffalo, 3 times, cover to cover',
    'Best month: May, 30 min of stories',
    'Longest streak: 3 days in a row, 1 May – 3 May 2026',
    'Read most with: Dad, 30 min side by side',
  ]);
});

test('the year’s thoughts become its keywords', async () => {
  await openReport(2026, [aCheckIn({ start: '2026-05-01T19:00', thoughts: 'Mia and the Dragon' })]);

  expect(await screen.findByText('dragon')).toBeOnTheScreen();
});
