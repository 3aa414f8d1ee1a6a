import type { ShelfStatus } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import type { Filter } from '../../journal/use-shelf.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { STATUS_LABELS } from '../../ui/labels.ts';

const WORDS: Record<ShelfStatus, { title: string; message: string }> = {
  reading: { title: 'Nothing on the go', message: 'Check in with a book, and it moves here.' },
  want: { title: 'No wishes yet', message: 'Mark a book as Want to save it for another day.' },
  finished: { title: 'None finished yet', message: 'A book moves here once it is read to the end.' },
  paused: { title: 'Nothing is paused', message: 'Mark a book as Paused to let it rest a while.' },
};

export function NothingFound({ search, status }: Filter): ReactNode {
  if (status && search.trim() === '') return <EmptyState art="shelf" {...WORDS[status]} />;

  const message = status
    ? `Nothing under ${STATUS_LABELS[status]} matches. Choose All to search the whole shelf.`
    : 'Try part of a title, an author or a tag.';
  return <EmptyState art="search" title="No book found" message={message} />;
}
