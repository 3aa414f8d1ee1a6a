import { screen, waitFor } from '@testing-library/react-native';
import { choose, goTo, setTime, tap } from '../../../test/actions.ts';
import { aBook, aCheckIn, aMember, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

async function openLog(...journal) {
  const phone = await openApp({ journal });
  await goTo('/school-log');
  return phone;
}

async function printedHtml(phone) {
  await tap('Print');
  await waitFor(() => expect(phone.printing.printed).toHaveLength(1));
  return phone.printing.printed[0];
}

async function printedText(phone) {
  return (await printedHtml(phone)).replace(/(<[^>]*>|\s)+/g, ' ');
}

test('a row has the date, title, pages, way of reading and minutes', async () => {
  const checkIn = aCheckIn({ book: gruffalo, pageFrom: 3, pageTo: 17, mode: 'read-back', minutes: 25 });
  const phone = await openLog(mia, gruffalo, onShelf(mia, gruffalo), checkIn);

  expect(await printedText(phone)).toContain('Mon 1 Mar The Gruffalo 3–17 Read back 25');
});

test('the total is of this child and this week, above a line to sign', async () => {
  const lastWeek = aCheckIn({ start: '2027-02-28T19:00' });
  const phone = await openLog(mia, leo, lastWeek, aCheckIn({ readers: [leo] }), aCheckIn({ minutes: 25 }));

  expect(await printedText(phone)).toContain('Total, on 1 day 25 Signature');
});

test('any range of days can be chosen', async () => {
  const phone = await openLog(mia, aCheckIn({ start: '2026-09-07T19:00', minutes: 15 }), aCheckIn({ minutes: 25 }));

  await setTime('From', '2026-09-01');

  expect(await printedText(phone)).toContain('Total, on 2 days 40');
});

test('a book that is only on a sibling’s shelf is unknown', async () => {
  const phone = await openLog(mia, leo, gruffalo, onShelf(leo, gruffalo), aCheckIn({ book: gruffalo }));

  expect(await printedText(phone)).toContain('Unknown book');
});

test('markup in a title or a name stays text', async () => {
  const child = aMember('<img src=x>');
  const book = aBook('<script>alert(1)</script>');
  const phone = await openLog(child, book, onShelf(child, book), aCheckIn({ book, readers: [child] }));

  expect(await printedHtml(phone)).toMatch(/&lt;img src=x&gt;.*&lt;script&gt;/s);
});

test('Share sends a PDF to the share sheet', async () => {
  const phone = await openLog(mia, aCheckIn());

  await tap('Share');

  await waitFor(() => expect(phone.sharing.sharedFiles).toEqual([expect.stringMatching(/Mia 2027-03-01\.pdf$/)]));
});

test('a week without reading says so', async () => {
  await openLog(mia, aCheckIn());

  await choose('Last week');

  expect(await screen.findByText('No reading on these days')).toBeOnTheScreen();
});
