import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import type { BookSummary } from '../../../store/shelf.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { combineBooks } from '../data/combine-books.ts';
import { useConfirmCombining } from '../use-confirm-combining.ts';

export function TwinNotice({ bookId, twin }: { bookId: string; twin: BookSummary }): ReactNode {
  const store = useStore();
  const confirmCombining = useConfirmCombining();

  const combine = useAction(async () => {
    if (await confirmCombining(twin)) await store.write((writer) => combineBooks(writer, bookId, twin.id));
  });

  return (
    <Notice action={{ label: 'Combine the two', onPress: combine.run }}>Your family added this book twice.</Notice>
  );
}
