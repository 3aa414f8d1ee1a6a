import { bookFields, checkInFields, MIA, newDocument, timeFields } from '../test/builders.ts';
import { bookSchema, checkInSchema, durationMinOf, isLive, memberSchema, planSchema } from './documents.ts';
import { deleteDocument } from './sync/changes.ts';

const createdAt = '2027-03-02T20:00:00.000Z';
const messageOf = (schema, fields) => schema.safeParse(fields).error?.issues[0].message;

describe('a check-in', () => {
  const lasting = (durationMin) => checkInFields(timeFields('2027-03-02T09:00Z', durationMin));

  test.each([1, 600])('may last %i minutes', (durationMin) => {
    expect(messageOf(checkInSchema, lasting(durationMin))).toBeUndefined();
  });

  test.each([
    ['A check-in lasts at least a minute.', lasting(0)],
    ['A check-in lasts up to 600 minutes.', lasting(601)],
    ['The minutes do not match the start and the finish.', checkInFields({ durationMin: 21 })],
    ['The last page cannot come before the first.', checkInFields({ pageFrom: 9, pageTo: 8 })],
    ['Keep your thoughts within 2,000 characters.', checkInFields({ thoughts: 'x'.repeat(2_001) })],
  ])('is refused with: %s', (message, fields) => {
    expect(messageOf(checkInSchema, fields)).toBe(message);
  });

  test('may have a first page and no last', () => {
    expect(messageOf(checkInSchema, checkInFields({ pageFrom: 9, pageTo: null }))).toBeUndefined();
  });

  test('counts to the nearest minute', () => {
    expect([29_999, 30_000, 89_999].map((endMs) => durationMinOf(0, endMs))).toEqual([0, 1, 1]);
  });
});

describe('a plan', () => {
  const plan = { memberId: MIA, dailyTargetMin: 20, startDate: '2027-03-01', endDate: '2027-03-01', createdAt };

  test('may last one day', () => {
    expect(messageOf(planSchema, plan)).toBeUndefined();
  });

  test.each([
    [{ dailyTargetMin: 4 }, 'Choose 5 to 300 minutes a day.'],
    [{ dailyTargetMin: 301 }, 'Choose 5 to 300 minutes a day.'],
    [{ endDate: '2027-02-28' }, 'The last day cannot come before the first.'],
    [{ endDate: '2031-01-01' }, 'A plan lasts up to 1,100 days.'],
  ])('with %o is refused', (fault, message) => {
    expect(messageOf(planSchema, { ...plan, ...fault })).toBe(message);
  });
});

test("a member's name has up to 30 characters", () => {
  const member = { name: 'x'.repeat(31), role: 'child', avatarKey: 'fox', createdAt };

  expect(messageOf(memberSchema, member)).toBe('Keep a name within 30 characters.');
});

test('a book has up to 30 tags', () => {
  const tags = Array.from({ length: 31 }, (_, index) => `tag ${index}`);

  expect(messageOf(bookSchema, bookFields({ tags }))).toBe('A book can have up to 30 tags.');
});

test('only a document of the right type that is not deleted is live', () => {
  const book = newDocument('book', bookFields());
  const documents = [book, deleteDocument(book, 2_000), newDocument('checkin', checkInFields()), undefined];

  expect(documents.filter((document) => isLive(document, 'book'))).toEqual([book]);
});
