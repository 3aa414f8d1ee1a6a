import type { Sitting } from '@journal/domain/check-in/form';
import { readersToShelveFor, readersWhoDidNotFinish } from '@journal/domain/check-in/shelving';
import { checkInsOf, editedFields, thoughtsHolder } from '@journal/domain/check-in/sitting';
import type { Zone } from '@journal/domain/days';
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
export async function saveEdit(writer: Writer, { id, memberId, opened, saved, zone }: Edit): Promise<'saved' | 'gone'> {
  const checkIn = await findDocument(writer.db, 'checkin', id);
  if (!checkIn) return 'gone';

  if (saved.thoughts !== opened.thoughts) {
    const holder = thoughtsHolder(checkIn, await sittingOf(writer.db, memberId, checkIn));
    await writer.edit('checkin', [holder.id], { thoughts: saved.thoughts });
  }
  await writer.edit('checkin', [id], editedFields(opened, saved, zone));

  const [book] = saved.books;
  if (book) {
    await shelve(writer, readersToShelveFor(opened, saved), [book]);
    await unfinish(writer, readersWhoDidNotFinish(opened, saved), book.id);
  }
  return 'saved';
}
