import { excerptSchema } from '@journal/domain/documents';
import { changedFields } from '@journal/domain/sync/changes';
import { typedOptionalText, typedText, typedWholeNumber } from '@journal/domain/typed';
import { z } from 'zod';
import { findDocument } from '../../../store/documents.ts';
import type { Database } from '../../../store/tables.ts';
import type { Writer } from '../../../store/writer.ts';

const { shape } = excerptSchema;

export const excerptFormSchema = z.object({
  memberId: shape.memberId,
  bookId: shape.bookId,
  photoKey: shape.photoKey,
  text: typedText(shape.text),
  note: typedOptionalText(shape.note),
  page: typedWholeNumber(shape.page),
});

export type ExcerptValues = z.input<typeof excerptFormSchema>;
export type TypedExcerpt = z.output<typeof excerptFormSchema>;

export async function newExcerptValues(db: Database, memberId: string, bookId = ''): Promise<ExcerptValues> {
  const book = await findDocument(db, 'book', bookId);
  return { memberId, bookId: book?.id ?? null, photoKey: null, text: '', note: '', page: '' };
}

export async function readExcerptValues(db: Database, id: string): Promise<ExcerptValues | null> {
  const excerpt = await findDocument(db, 'excerpt', id);
  if (!excerpt) return null;

  const { memberId, bookId = null, photoKey = null, text, note, page } = excerpt;
  return { memberId, bookId, photoKey, text, note: note ?? '', page: String(page ?? '') };
}

export function addExcerpt(writer: Writer, excerpt: TypedExcerpt): Promise<void> {
  return writer.put('excerpt', [{ id: writer.newId(), fields: { ...excerpt, createdAt: writer.nowIso } }]);
}

/** `gone` means that it was deleted while the form was open. */
export async function editExcerpt(
  writer: Writer,
  id: string,
  saved: TypedExcerpt,
  openedWith: ExcerptValues,
): Promise<'saved' | 'gone'> {
  if (!(await findDocument(writer.db, 'excerpt', id))) return 'gone';

  await writer.edit('excerpt', [id], changedFields(excerptFormSchema.parse(openedWith), saved));
  return 'saved';
}
