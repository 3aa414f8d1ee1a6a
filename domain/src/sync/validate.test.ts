import {
  BOOK_ID,
  bookFields,
  checkInFields,
  FAMILY_ID,
  idNumbered,
  MIA,
  newDocument,
  shelfEntryFields,
} from '../../test/builders.ts';
import { shelfEntryId } from '../documents.ts';
import { photoKeyFor } from '../photo-key.ts';
import { deleteDocument } from './changes.ts';
import { problemWithDocument, syncedDocumentSchema } from './validate.ts';

const book = newDocument('book', bookFields());
const OTHER_FAMILY_ID = idNumbered(2);

test.each([
  ['a book', book],
  ['a tombstone', deleteDocument(book, 2_000)],
  ['a shelf entry', newDocument('shelfEntry', shelfEntryFields(), 1_000, shelfEntryId(MIA, BOOK_ID))],
  [
    'a check-in from the future',
    newDocument('checkin', checkInFields({ startAt: '2999-01-01T19:00:00Z', endAt: '2999-01-01T19:20:00Z' })),
  ],
  ['an unknown field', { ...book, series: 'Peter' }],
  ['an unknown type', newDocument('sticker', { shape: 'star' })],
])('%s is accepted', (_, document) => {
  expect(problemWithDocument(document, FAMILY_ID)).toBeUndefined();
});

test.each([
  ['This entry belongs to another family.', { ...book, familyId: OTHER_FAMILY_ID }],
  ['An entry can hold up to 64,000 characters.', { ...book, series: 'x'.repeat(64_000) }],
  ['A deleted entry cannot hold anything.', { ...book, deleted: true }],
  ['Enter a title.', { ...book, title: '' }],
  ['Its "isbn" is not valid.', { ...book, isbn: '123' }],
  ['Its photo belongs to another family.', { ...book, coverImageKey: photoKeyFor(OTHER_FAMILY_ID, BOOK_ID) }],
  ['One of its readers is not valid.', newDocument('checkin', checkInFields({ 'reader:nobody': true }))],
  ['Its id does not match its member and book.', newDocument('shelfEntry', shelfEntryFields())],
  [
    'Its id does not match its member and badge.',
    newDocument('badge', { memberId: MIA, code: 'STREAK_3', earnedAt: '2027-03-02T19:00:00.000Z' }),
  ],
])('a refusal reads: %s', (reason, document) => {
  expect(problemWithDocument(document, FAMILY_ID)).toBe(reason);
});

test('reading an envelope keeps the fields around it', () => {
  expect(syncedDocumentSchema.parse(book)).toEqual(book);
});

test.each([{ id: '' }, { stamp: -1 }, { generation: 0.5 }, { stamps: { title: Number.MAX_SAFE_INTEGER } }])(
  'an envelope with %o is refused',
  (fault) => {
    expect(syncedDocumentSchema.safeParse({ ...book, ...fault }).success).toBe(false);
  },
);
