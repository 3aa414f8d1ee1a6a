import { BOOK_ID, bookFields, checkInFields, LEO, MIA, newDocument, shelfEntryFields } from '../../test/builders.ts';
import { shelfEntryId } from '../documents.ts';
import { addingReaders, removingReaders } from '../readers.ts';
import { deleteDocument, editDocument } from '../sync/changes.ts';
import type { SyncedDocument } from '../sync/envelope.ts';
import { mergeDocuments } from '../sync/merge.ts';
import { RestoreTally } from './restore-tally.ts';
import { planRestore } from './restore.ts';

const NOTHING = { members: 0, books: 0, checkIns: 0, excerpts: 0, plans: 0, others: 0 };

const book = newDocument('book', bookFields(), 1_000, BOOK_ID);
const mia = newDocument('member', { name: 'Mia' }, 1_000, MIA);
const sharedCheckIn = newDocument('checkin', checkInFields(addingReaders([MIA, LEO])));

function plan(backedUp: SyncedDocument[], today: SyncedDocument[]) {
  const documents = new Map(today.map((document) => [document.id, document]));
  const deletedMemberIds = new Set(
    today.filter(({ type, deleted }) => type === 'member' && deleted).map(({ id }) => id),
  );
  const { writes, returning } = planRestore(backedUp, { documents, deletedMemberIds }, 3_000);

  const tally = new RestoreTally();
  tally.add(returning);
  return { writes, summary: tally.summary() };
}

/** What a phone that holds `current` has once the restore reaches it. */
function afterRestore(saved: SyncedDocument, current: SyncedDocument) {
  return plan([saved], [current]).writes.reduce(mergeDocuments, current);
}

test('a missing document comes back as it was', () => {
  expect(plan([book], []).writes).toEqual([book]);
});

test('a deleted document comes back over its tombstone', () => {
  expect(afterRestore(book, deleteDocument(book, 9_000))).toMatchObject(bookFields());
});

test('a later edit stays', () => {
  expect(plan([book], [editDocument(book, { title: 'Snow' }, 2_000)])).toEqual({ writes: [], summary: NOTHING });
});

test('a removed reader comes back, and later thoughts stay', () => {
  const today = editDocument(sharedCheckIn, { ...removingReaders([MIA]), thoughts: 'Again!' }, 9_000);

  expect(afterRestore(sharedCheckIn, today)).toMatchObject({ ...addingReaders([MIA, LEO]), thoughts: 'Again!' });
});

test('a reader who was removed before the backup stays removed', () => {
  const withoutMia = editDocument(sharedCheckIn, removingReaders([MIA]), 2_000);

  expect(plan([withoutMia], [withoutMia]).writes).toEqual([]);
});

test('the summary counts a check-in that shows again with its member', () => {
  const checkIn = newDocument('checkin', checkInFields());

  const { summary } = plan([mia, checkIn], [deleteDocument(mia, 2_000), checkIn]);

  expect(summary).toEqual({ ...NOTHING, members: 1, checkIns: 1 });
});

test('the summary leaves out a check-in that another reader still had', () => {
  const { summary } = plan([mia, sharedCheckIn], [deleteDocument(mia, 2_000), sharedCheckIn]);

  expect(summary).toEqual({ ...NOTHING, members: 1 });
});

test('a book that returns to two shelves counts once', () => {
  const entries = [MIA, LEO].map((memberId) =>
    newDocument('shelfEntry', shelfEntryFields({ memberId }), 1_000, shelfEntryId(memberId, BOOK_ID)),
  );

  expect(plan([book, ...entries], []).summary).toEqual({ ...NOTHING, books: 1 });
});
