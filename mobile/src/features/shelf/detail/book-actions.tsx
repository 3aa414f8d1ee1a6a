import { useRouter } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useActiveMember } from '../../../journal/members.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { useAction } from '../../../ui/use-action.ts';
import type { BookDetail } from '../data/book-detail.ts';
import { deleteBook } from '../data/delete-book.ts';
import { deleteQuestion } from './delete-question.ts';

export function BookActions({ detail }: { detail: BookDetail }): ReactNode {
  const { id: bookId, title } = detail.book;
  const { id: memberId, name } = useActiveMember();
  const router = useRouter();
  const store = useStore();
  const confirmDelete = useConfirmDelete();

  const remove = useAction(async () => {
    const history = await confirmDelete(deleteQuestion(title, name, detail));
    if (!history) return;

    await store.write((writer) => deleteBook(writer, { memberId, bookId }, history));
    router.back();
  });

  return (
    <Row>
      <IconButton label="Delete" icon={TrashIcon} tone="muted" onPress={remove.run} />
      <IconButton
        label="Edit"
        icon={PencilSimpleIcon}
        onPress={() => router.navigate({ pathname: '/book-form', params: { id: bookId } })}
      />
    </Row>
  );
}
