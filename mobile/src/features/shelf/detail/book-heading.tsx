import { plural } from '@journal/domain/text';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookCover } from '../../../ui/book-cover.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Pill } from '../../../ui/pill.tsx';
import { OnPlank } from '../../../ui/plank.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import type { BookDetail } from '../data/book-detail.ts';

const NO_BREAK = '\u00A0';
const LONGEST_LARGE_TITLE = 60;

export function BookHeading({ book, timesRead }: Pick<BookDetail, 'book' | 'timesRead'>): ReactNode {
  const { title, author, publisher, totalPages, isbn, tags } = book;
  const coverWidth = Math.round(useWindowDimensions().height * 0.15);
  const facts = compact([
    publisher,
    totalPages && plural(totalPages, 'page').replace(' ', NO_BREAK),
    isbn && `ISBN${NO_BREAK}${isbn}`,
  ]);

  return (
    <Column gap="md">
      <OnPlank>
        <BookCover book={book} width={coverWidth} />
      </OnPlank>
      <Column>
        <Text variant={title.length > LONGEST_LARGE_TITLE ? 'subheading' : 'heading'} role="heading" centered>
          {title}
        </Text>
        {author && <Text centered>{author}</Text>}
        {facts.length > 0 && (
          <Text variant="caption" tone="muted" centered>
            {facts.join(' · ')}
          </Text>
        )}
        {timesRead > 0 && (
          <Text variant="strong" tone="accent" centered style={styles.timesRead}>
            {timesRead === 1 ? 'Read once' : `Read ${plural(timesRead, 'time')}`}
          </Text>
        )}
      </Column>
      {tags.length > 0 && (
        <Row wrap centered gap="sm" accessible aria-label={`Tags: ${tags.join(', ')}`}>
          {tags.map((tag) => (
            <View key={tag} style={styles.tag}>
              <Pill tone="muted">{tag}</Pill>
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  timesRead: { marginTop: SPACE.xs },
  tag: { maxWidth: '100%' },
});
