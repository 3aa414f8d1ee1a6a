import { randomUUID } from 'node:crypto';
import { shelfEntryId } from '@journal/domain/documents';
import { addingReaders } from '@journal/domain/readers';
import { deleteDocument, editDocument, putDocument } from '@journal/domain/sync/changes';
import type { Fields, SyncedDocument } from '@journal/domain/sync/envelope';
import { bookFields, shelfEntryFields, timeFields } from '../../domain/test/builders.ts';

type InFamily = { family: { id: string } };

const createdAt = '2027-03-02T20:00:00.000Z';

export function aDocument({ family }: InFamily, type: string, fields: Fields, id: string = randomUUID()) {
  return putDocument(undefined, { id, type, familyId: family.id }, fields, Date.now());
}

export function aMember(parent: InFamily, name = 'Mia') {
  return aDocument(parent, 'member', { name, role: 'child', avatarKey: 'fox', createdAt });
}

export function aBook(parent: InFamily, fields: Fields = {}) {
  return aDocument(parent, 'book', bookFields(fields));
}

export function aShelfEntry(parent: InFamily, member: SyncedDocument, book: SyncedDocument, fields: Fields = {}) {
  const entry = shelfEntryFields({ memberId: member.id, bookId: book.id, ...fields });
  return aDocument(parent, 'shelfEntry', entry, shelfEntryId(member.id, book.id));
}

/** Twenty minutes from 19:00 UTC on 2 March 2027. */
export function aCheckIn(parent: InFamily, readers: SyncedDocument[], fields: Fields = {}) {
  const places = addingReaders(readers.map((reader) => reader.id));
  return aDocument(parent, 'checkin', { ...timeFields('2027-03-02T19:00Z', 20), ...places, createdAt, ...fields });
}

export function anExcerpt(parent: InFamily, member: SyncedDocument, fields: Fields = {}) {
  return aDocument(parent, 'excerpt', { memberId: member.id, text: 'It snowed all night.', createdAt, ...fields });
}

export function someFeedback(parent: InFamily, text = 'More foxes, please.') {
  return aDocument(parent, 'feedback', { text, appVersion: '1.2.3', sentAt: createdAt });
}

export function edited(document: SyncedDocument, changes: Fields) {
  return editDocument(document, changes, Date.now());
}

export function deleted(document: SyncedDocument) {
  return deleteDocument(document, Date.now());
}
