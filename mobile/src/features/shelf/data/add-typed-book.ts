import type { BookToShelve } from '@journal/domain/book-details';
import { createAdditionPlanner, writeAdditions, type Addition } from '../../../store/add-books.ts';
import type { Writer } from '../../../store/writer.ts';
import { editShelvedBook } from './shelved-book.ts';

/** A book that is on the shelf already takes a status that was chosen, but not the one that the form opens with. */
export async function addTypedBook(
  writer: Writer,
  memberId: string,
  book: BookToShelve,
  { isStatusChosen }: { isStatusChosen: boolean },
): Promise<Addition> {
  const plan = await createAdditionPlanner(writer, memberId);
  const addition = plan(book);
  await writeAdditions(writer, memberId, [addition]);

  if (isStatusChosen) await editShelvedBook(writer, { memberId, bookId: addition.id }, { status: book.status });
  return addition;
}
