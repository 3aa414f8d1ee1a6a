import type { BookList } from '@journal/domain/book-list/read-book-list';
import type { PickedFile } from '../../ports/files.ts';

const UNREADABLE = 'This file could not be opened. If it is in a cloud drive, download it to the phone and try again.';

export async function readPickedFile(file: PickedFile): Promise<BookList | { problem: string }> {
  // Loaded here, so that start-up does not pay for the reader and its tables.
  const { sizeProblem } = await import('@journal/domain/book-list/problems');
  const { readBookList } = await import('@journal/domain/book-list/read-book-list');

  const tooLarge = sizeProblem(file.sizeBytes);
  if (tooLarge) return { problem: tooLarge };

  const bytes = await file.readBytes().catch(() => undefined);
  return bytes ? readBookList(bytes) : { problem: UNREADABLE };
}
