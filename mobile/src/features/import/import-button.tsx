import type { BookToShelve } from '@journal/domain/book-details';
import { plural } from '@journal/domain/text';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../journal/journal.ts';
import { useActiveMember } from '../../journal/members.ts';
import { Button } from '../../ui/button.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { importBooks } from './import-books.ts';

type Props = { books: BookToShelve[]; onDone: (addedCount: number) => void; onStartOver: () => void };

/** It turns into the import's progress, which therefore redraws nothing else. */
export function ImportButton({ books, onDone, onStartOver }: Props): ReactNode {
  const store = useStore();
  const memberId = useActiveMember().id;
  const [doneCount, setDoneCount] = useState(0);
  const allBooks = plural(books.length, 'book');

  const start = useAction(async () => {
    setDoneCount(0);
    onDone(await store.write((writer) => importBooks(writer, memberId, books, setDoneCount)));
  });

  if (start.isRunning) {
    return (
      <>
        <ProgressBar label="Importing" progress={doneCount / books.length} />
        <Text tone="muted" centered>
          {doneCount.toLocaleString('en')} of {allBooks}
        </Text>
      </>
    );
  }

  return (
    <>
      {books.length > 0 && <Button label={`Add ${allBooks}`} onPress={start.run} />}
      <Button kind={books.length > 0 ? 'quiet' : 'secondary'} label="Use another file" onPress={onStartOver} />
    </>
  );
}
