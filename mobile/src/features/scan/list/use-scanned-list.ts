import type { Member, ShelfStatus } from '@journal/domain/documents';
import { joinWithAnd, plural } from '@journal/domain/text';
import { compact, uniqBy } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { useStore } from '../../../journal/journal.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import { useSetting } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { SCANNED_BOOKS, type ScannedBook } from '../../../store/scanned-books.ts';
import type { ToastMessage } from '../../../ui/toast/toast-card.tsx';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { useAction, type Action } from '../../../ui/use-action.ts';
import { changeList, shelveScanned, type Shelved } from '../data/scanned-list.ts';

type ScannedList = {
  books: ScannedBook[] | undefined;
  shelve: Action<[members: Member[], status: ShelfStatus]>;
  remove: Action<[book: ScannedBook]>;
  clear: Action;
  lookUpAgain: Action;
};

export function useScannedList(): ScannedList {
  const { haptics } = useServices();
  const router = useRouter();
  const store = useStore();
  const showToast = useToast();
  const confirmDelete = useConfirmDelete();

  function save(change: (books: ScannedBook[]) => ScannedBook[]): Promise<void> {
    return store.write((writer) => changeList(writer, change));
  }

  const shelve = useAction(async (members: Member[], status: ShelfStatus) => {
    const memberIds = members.map(({ id }) => id);
    const shelved = await store.write((writer) => shelveScanned(writer, memberIds, status));

    haptics.saved();
    showToast(toastFor(shelved, members));
    if (shelved.untitledCount === 0) router.dismissAll();
  });

  const putBack = useAction((book: ScannedBook) => save((books) => uniqBy([book, ...books], ({ isbn }) => isbn)));

  const remove = useAction(async (book: ScannedBook) => {
    await save((books) => books.filter(({ isbn }) => isbn !== book.isbn));
    const action = { label: 'Undo', onPress: () => putBack.run(book) };
    showToast({ title: 'Left out', message: book.title ?? book.isbn, action });
  });

  const clear = useAction(async () => {
    const answer = await confirmDelete({
      title: 'Clear the scanned books?',
      message: 'None of them will be added.',
      choices: [{ value: 'clear', label: 'Clear', destructive: true }],
    });
    if (answer) await save(() => []);
  });

  const lookUpAgain = useAction(() =>
    save((books) => books.map((book) => (book.lookUp === 'failed' ? { ...book, lookUp: 'waiting' } : book))),
  );

  return { books: useSetting(SCANNED_BOOKS), shelve, remove, clear, lookUpAgain };
}

function toastFor({ addedCount, alreadyThereCount, untitledCount }: Shelved, members: Member[]): ToastMessage {
  const names = joinWithAnd(members.map(({ name }) => name));
  const remarks = compact([
    alreadyThereCount > 0 && `${plural(alreadyThereCount, 'was', 'were')} on the shelf already.`,
    untitledCount > 0 && `${plural(untitledCount, 'still needs', 'still need')} a title.`,
  ]);

  return {
    title: addedCount > 0 ? `${plural(addedCount, 'book')} added for ${names}` : `Nothing new for ${names}`,
    message: remarks.join(' ') || undefined,
  };
}
