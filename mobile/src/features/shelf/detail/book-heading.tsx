import { plural } from '@journal/domain/text';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BookCover } from '../../../ui/book-cover.tsx';
import { Column, Row, useIsLargeText } from '../../../ui/layout.tsx';
import { Pill } from '../../../ui/pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import type { BookDetail } from '../data/book-detail.ts';
import { OnPlank } from '../../../ui/plank.tsx';

const LONG_TITLE_LENGTH = 40;

export function BookHeading({ book, timesRead }: Pick<BookDetail, 'book' | 'timesRead'>): ReactNode {
  const { title, author, publisher, totalPages, isbn, tags } = book;
  const coverWidth = Math.min(132, Math.round(useWindowDimensions().width * 0.3));
  const isLargeText = useIsLargeText();
  const facts = compact([publisher, totalPages && plural(totalPages, 'page'), isbn && `ISBN ${isbn}`]);

  return (
    <Row stacks gap="lg" style={styles.heading}>
      <OnPlank>
        <BookCover book={book} width={coverWidth} />
      </OnPlank>
      <Column grow={!isLargeText} gap="xs">
        <Text variant={title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'} role="heading">
          {title}
        </Text>
        {author && <Text>{author}</Text>}
        {facts.length > 0 && (
          <Text variant="caption" tone="muted">
            {facts.join('\n')}
          </Text>
        )}
        {timesRead > 0 && (
          <Text variant="strong" tone="accent">
            {timesRead === 1 ? 'Read once' : `Read ${plural(timesRead, 'time')}`}
          </Text>
        )}
        {tags.length > 0 && (
          <Row wrap gap="xs" style={styles.tags} accessible aria-label={`Tags: ${tags.join(', ')}`}>
            {tags.map((tag) => (
              <Pill key={tag} tone="muted">
                {tag}
              </Pill>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: SPACE.xs },
  heading: { alignItems: 'flex-start' },
});
