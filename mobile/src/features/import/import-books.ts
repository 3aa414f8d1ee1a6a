import type { BookToShelve } from '@journal/domain/book-details';
import type { BookList, RowReport } from '@journal/domain/book-list/read-book-list';
import { chunk, partition, sortBy } from 'es-toolkit/array';
import { createAdditionPlanner, writeAdditions } from '../../store/add-books.ts';
import type { Writer } from '../../store/writer.ts';

/** The phone's database works on another thread, so the screen can draw while each step is written. */
const BOOKS_PER_STEP = 200;

/** Each row of the file is in one of the first three. `changed` says more about some of the books. */
export type ImportPreview = {
  fresh: BookToShelve[];
  alreadyThere: BookToShelve[];
  skipped: RowReport[];
  changed: RowReport[];
};

export async function previewImport(
  journal: Pick<Writer, 'db' | 'newId'>,
  memberId: string,
  { books, skipped, changed }: BookList,
): Promise<ImportPreview> {
  const plan = await createAdditionPlanner(journal, memberId);
  const [alreadyThere, fresh] = partition(books, (book) => plan(book).outcome === 'already-here');
  return { fresh, alreadyThere, skipped, changed };
}

/** Gives how many books were added. One that is on the shelf by now is left exactly as it is. */
export async function importBooks(
  writer: Writer,
  memberId: string,
  books: readonly BookToShelve[],
  onProgress?: (doneCount: number) => void,
): Promise<number> {
  const plan = await createAdditionPlanner(writer, memberId);
  const additions = books.map(plan).filter(({ outcome }) => outcome !== 'already-here');
  let doneCount = 0;

  // In the order of their ids, a step touches few pages of each index. In any other, a long list outgrows SQLite's cache.
  for (const step of chunk(sortBy(additions, ['id']), BOOKS_PER_STEP)) {
    await writeAdditions(writer, memberId, step);
    doneCount += step.length;
    onProgress?.(doneCount);
  }
  return doneCount;
}
