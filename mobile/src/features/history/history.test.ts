import { miasEditor } from '../../../test/check-in-store.ts';
import { aCheckIn, mia } from '../../../test/journal.ts';
import { readHistory } from './history.ts';

async function outlineOf(journal, limit = 60) {
  const { store } = await miasEditor(journal);
  const { rows } = await readHistory(store.db, mia.id, limit);
  return rows.map((row) => (row.kind === 'day' ? `${row.day}: ${row.minutes}` : row.reading.checkIn.durationMin));
}

const journal = [
  aCheckIn({ start: '2027-02-27T23:50', minutes: 30 }),
  aCheckIn({ start: '2027-03-01T08:00', minutes: 5 }),
  aCheckIn({ start: '2027-03-01T19:00', minutes: 20 }),
];

test('check-ins stand under the day on which they started, the latest first', async () => {
  expect(await outlineOf(journal)).toEqual(['2027-03-01: 25', 20, 5, '2027-02-27: 30', 30]);
});

test('a day that the limit cuts short still shows all its minutes', async () => {
  expect(await outlineOf(journal, 1)).toEqual(['2027-03-01: 25', 20]);
});
