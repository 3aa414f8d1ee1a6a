import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card.tsx';
import { Figure } from '../../../ui/figure.tsx';
import { formatMinutes } from '../../../ui/format.ts';
import { Column } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Stars } from '../../../ui/rating.tsx';
import { Spread } from '../../../ui/spread.tsx';
import { Text } from '../../../ui/text.tsx';
import type { BookDetail } from '../data/book-detail.ts';

export function BookFigures({ book, totalMin, averageRating, stoppedPage }: BookDetail): ReactNode {
  return (
    <Card>
      <Spread>
        <Figure label="Total time" value={formatMinutes(totalMin)} />
        <Figure label="Average rating" value={averageRating?.toFixed(1) ?? 'None yet'}>
          {averageRating !== null && <Stars rating={averageRating} />}
        </Figure>
      </Spread>
      {stoppedPage !== null && <PageProgress page={stoppedPage} totalPages={book.totalPages} />}
    </Card>
  );
}

/** A check-in may go past the book's last page. The count of pages is then wrong, and is left out. */
function PageProgress({ page, totalPages }: { page: number; totalPages: number | null | undefined }): ReactNode {
  if (!totalPages || page > totalPages) return <Text variant="label">Stopped on page {page}</Text>;

  return (
    <Column gap="sm">
      <ProgressBar label="Pages read" progress={page / totalPages} />
      <Spread>
        <Text variant="label">
          Page {page} of {totalPages}
        </Text>
        {page < totalPages && (
          <Text variant="caption" tone="muted">
            {plural(totalPages - page, 'page')} to go
          </Text>
        )}
      </Spread>
    </Column>
  );
}
