import type { Sitting } from '@journal/domain/check-in/form';
import { readersToShelveFor, readersWhoDidNotFinish } from '@journal/domain/check-in/shelving';
import { checkInsOf, editedFields, sharedChanges, thoughtsHolder } from '@journal/domain/check-in/sitting';
import type { Zone } from '@journal/domain/days';
import type { CheckIn } from '@journal/domain/documents';
import { difference } from 'es-toolkit/array';
import { findDocument } from '../../../store/documents.ts';
import { sittingOf } from '../../../store/sittings.ts';
import type { Writer } from '../../../store/writer.ts';
import { shelve, unfinish } from './shelve.ts';

export async function saveSitting(writer: Writer, sitting: Sitting, zone: Zone): Promise<void> {
  const checkIns = checkInsOf(sitting, { zone, sittingId: writer.newId(), createdAt: writer.nowIso });
  const entries = checkIns.map((fields) => ({ id: writer.newId(), fields }));

  await writer.put('checkin', entries);
  await shelve(writer, sitting.readerIds, sitting.books);
}

type Edit = { id: string; memberId: string; opened: Sitting; saved: Sitting; zone: Zone };

/** `gone` if another phone deleted the check-in while it was being edited. */
export async function saveEdit(writer: Writer, edit: Edit): Promise<'saved' | 'gone'> {
  const { id, memberId, opened, saved, zone } = edit;
  const checkIn = await findDocument(writer.db, 'checkin', id);
  if (!checkIn) return 'gone';

  const sitting = await sittingOf(writer.db, memberId, checkIn);
  if (saved.thoughts !== opened.thoughts) {
    await writer.edit('checkin', [thoughtsHolder(checkIn, sitting).id], { thoughts: saved.thoughts });
  }
  await writer.edit('checkin', [id], editedFields(opened, saved, zone));

  const [book] = saved.books;
  if (book) {
    await shelve(writer, readersToShelveFor(opened, saved), [book]);
    await unfinish(writer, readersWhoDidNotFinish(opened, saved), book.id);
  }

  for (const other of sitting.filter((each) => each.id !== id)) await shareEdit(writer, other, edit);
  return 'saved';
}

async function shareEdit(writer: Writer, other: CheckIn, { opened, saved, zone }: Edit): Promise<void> {
  await writer.edit('checkin', [other.id], sharedChanges(other, opened, saved, zone));
  if (!other.bookId) return;

  const addedIds = difference(saved.readerIds, opened.readerIds);
  await shelve(writer, addedIds, [{ id: other.bookId, readToEnd: other.readToEnd ?? false }]);
}
