import type { BookToShelve } from '@journal/domain/book-details';
import type { BookValues, TypedBook } from '@journal/domain/book-form';
import { changedFields } from '@journal/domain/sync/changes';
import { useRouter } from 'expo-router';
import { UserError } from '../../../journal/failure.ts';
import { useJournal } from '../../../journal/journal.ts';
import { useActiveMember } from '../../../journal/members.ts';
import { useServices } from '../../../services.ts';
import { findDocument } from '../../../store/documents.ts';
import { findSameBook } from '../../../store/shelf.ts';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { addTypedBook } from '../data/add-typed-book.ts';
import { combineBooks } from '../data/combine-books.ts';
import { editShelvedBook, type ShelvedBook } from '../data/shelved-book.ts';
import { useConfirmCombining } from '../use-confirm-combining.ts';

/** Saves the changes to `edited`, or adds a book if that is null. */
export function useSaveBook(edited: ShelvedBook | null): (typed: TypedBook, openedWith: BookValues) => Promise<void> {
  const { haptics, monitor } = useServices();
  const { store, photos } = useJournal();
  const { id: memberId, name } = useActiveMember();
  const router = useRouter();
  const showToast = useToast();
  const confirmCombining = useConfirmCombining();

  async function keepCover(uri: string): Promise<string> {
    try {
      return await photos.keep(uri, 'cover');
    } catch (error) {
      monitor.report('photos', error);
      throw new UserError('The cover photo could not be kept. Free some space on this phone, or remove the photo.');
    }
  }

  async function add(book: BookToShelve, isStatusChosen: boolean): Promise<void> {
    const { id, outcome } = await store.write((writer) => addTypedBook(writer, memberId, book, { isStatusChosen }));

    if (outcome === 'already-here')
      showToast({ title: `Already on ${name}’s shelf`, message: 'Only what it lacked was filled in.' });
    if (outcome === 'from-family')
      showToast({ title: 'Your family already has this book', message: `It is on ${name}’s shelf now.` });
    router.replace({ pathname: '/book', params: { id } });
  }

  async function edit(opened: ShelvedBook, book: BookToShelve): Promise<void> {
    if (!(await findDocument(store.db, 'book', opened.id))) {
      throw new UserError('This book was combined with its other copy on another phone. Edit that one instead.');
    }

    const twin = await findSameBook(store.db, book, opened.id);
    if (twin && !(await confirmCombining(twin))) {
      throw new UserError(
        `To keep this apart from “${twin.title}”, give it its own title or author, and its own ISBN.`,
      );
    }

    await store.write(async (writer) => {
      await editShelvedBook(writer, { memberId, bookId: opened.id }, changedFields<BookToShelve>(opened, book));
      if (twin) await combineBooks(writer, opened.id, twin.id);
    });
    router.back();
  }

  return async ({ newCoverUri, ...typed }, openedWith) => {
    const book = newCoverUri ? { ...typed, coverImageKey: await keepCover(newCoverUri) } : typed;

    if (edited) await edit(edited, book);
    else await add(book, book.status !== openedWith.status);
    haptics.saved();
  };
}
