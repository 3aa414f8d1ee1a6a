import type { CatalogueBook } from '@journal/domain/api/catalogue';
import { union, without } from 'es-toolkit/array';
import { z } from 'zod';
import type { ScannedBook } from '../../../store/scanned-books.ts';
import { defineSetting, readSetting } from '../../../store/settings.ts';
import { findSameBook } from '../../../store/shelf.ts';
import type { Writer } from '../../../store/writer.ts';
import { asOurs, changeScanned, findScanned } from './scanned-list.ts';

/** The ISBNs whose covers are still to come. Their books may be on a shelf by now. */
export const AWAITED_COVERS = defineSetting('awaitedCovers', z.array(z.string()), []);

/** What the user typed or photographed meanwhile stays. The catalogue fills in the rest. */
export async function saveAnswer(writer: Writer, isbn: string, answer: CatalogueBook | null): Promise<void> {
  const scanned = await findScanned(writer.db, isbn);
  if (!scanned || !answer) return changeScanned(writer, isbn, { lookUp: 'not-found' });

  const details = {
    isbn,
    title: scanned.title ?? answer.title,
    author: scanned.author ?? answer.author,
    publisher: scanned.publisher ?? answer.publisher,
    totalPages: answer.totalPages,
  };
  const ours = await findSameBook(writer.db, details);
  const coverImageKey = ours?.coverImageKey ?? scanned.coverImageKey;
  const book: ScannedBook = { ...details, lookUp: 'found', ...(ours && asOurs(isbn, ours)), coverImageKey };
  await changeScanned(writer, isbn, book);

  if (answer.hasCover && !coverImageKey) {
    await writer.saveSetting(AWAITED_COVERS, union(await readSetting(writer.db, AWAITED_COVERS), [isbn]));
  }
}

/** Gives a cover to its book, on the list or on a shelf, unless that has one by now. Null ends the wait without one. */
export async function saveCover(writer: Writer, isbn: string, coverImageKey: string | null): Promise<void> {
  const { db } = writer;
  await writer.saveSetting(AWAITED_COVERS, without(await readSetting(db, AWAITED_COVERS), isbn));
  if (!coverImageKey) return;

  const scanned = await findScanned(db, isbn);
  if (scanned && !scanned.coverImageKey) await changeScanned(writer, isbn, { coverImageKey });

  const bare = await db
    .selectFrom('books')
    .select('id')
    .where('isbn', '=', isbn)
    .where('coverImageKey', 'is', null)
    .execute();
  const bareIds = bare.map(({ id }) => id);
  await writer.edit('book', bareIds, { coverImageKey });
}
