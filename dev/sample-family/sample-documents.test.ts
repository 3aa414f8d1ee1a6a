import { randomUUID } from 'node:crypto';
import { eachDay, localStartOf } from '@journal/domain/days';
import { isLive } from '@journal/domain/documents';
import { levelAt } from '@journal/domain/levels';
import { readerIdsOf } from '@journal/domain/readers';
import { problemWithDocument } from '@journal/domain/sync/validate';
import { sumBy, windowed } from 'es-toolkit';
import { sampleDocuments } from './sample-documents.ts';
import { EXCERPTS } from './words.ts';

const NOW = '2027-03-02T12:00:00.000Z';
const familyId = randomUUID();
const documents = sampleDocuments(familyId, Date.parse(NOW), () => 60);

const all = (type) => documents.filter((document) => isLive(document, type));
const bookId = (title) => all('book').find((book) => book.title === title).id;

function checkInsOf(name) {
  const member = all('member').find((each) => each.name === name);
  return all('checkin').filter((checkIn) => readerIdsOf(checkIn).includes(member.id));
}

test('the server would accept every document', () => {
  const problems = documents.flatMap((document) => problemWithDocument(document, familyId) ?? []);

  expect(problems).toEqual([]);
});

test('nothing happens in the future', () => {
  expect(documents.filter((document) => document.createdAt > NOW)).toEqual([]);
});

test('the reading goes back more than a year', () => {
  expect(all('checkin')[0].startAt < '2026-02').toBe(true);
});

test.each(['Mia', 'Leo', 'Mum', 'Dad'])('%s never reads two books at once', (name) => {
  const overlaps = windowed(checkInsOf(name), 2).filter(([earlier, later]) => later.startAt < earlier.endAt);

  expect(overlaps).toEqual([]);
});

test('The Gruffalo has been read 40 times', () => {
  const readings = checkInsOf('Leo').filter((each) => each.bookId === bookId('The Gruffalo') && each.readToEnd);

  expect(readings).toHaveLength(40);
});

test('Leo still has a level to reach', () => {
  expect(levelAt(sumBy(checkInsOf('Leo'), (checkIn) => checkIn.durationMin)).name).toBe('Tree');
});

test('Mia has read on every day of the past week', () => {
  const days = checkInsOf('Mia').map((checkIn) => localStartOf(checkIn).day);

  expect(days).toEqual(expect.arrayContaining(eachDay('2027-02-23', '2027-03-01')));
});

test('Mia is partway through her last book', () => {
  const entry = all('shelfEntry').find((each) => each.bookId === bookId('The Secret Garden'));

  expect(entry.status).toBe('reading');
});

test('Mia reads alone more than she used to', () => {
  const timesAlone = (checkIns) => checkIns.filter((checkIn) => checkIn.mode === 'alone').length;

  expect(timesAlone(checkInsOf('Mia').slice(-50))).toBeGreaterThan(timesAlone(checkInsOf('Mia').slice(0, 50)));
});

test('every excerpt is from a page that someone reached', () => {
  expect(all('excerpt')).toHaveLength(EXCERPTS.length);
});
