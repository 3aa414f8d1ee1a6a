import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import type { BookDetail } from '../data/book-detail.ts';
import { useReadBook } from './use-read-book.ts';

export function BookFooter({ detail }: { detail: BookDetail }): ReactNode {
  const router = useRouter();
  const readBook = useReadBook(detail.book.id);
  const params = { bookId: detail.book.id };

  return (
    <Row stacks gap="sm">
      <Button grow label={readLabel(detail)} onPress={readBook} />
      <Button kind="secondary" label="New excerpt" onPress={() => router.navigate({ pathname: '/excerpt', params })} />
    </Row>
  );
}

function readLabel({ book, stoppedPage, timesRead, checkInCount }: BookDetail): string {
  const isFinished = stoppedPage === null && (timesRead > 0 || book.status === 'finished');
  if (isFinished) return 'Read again';
  return checkInCount > 0 ? 'Read on' : 'Read now';
}
