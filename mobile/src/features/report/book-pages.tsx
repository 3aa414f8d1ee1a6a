import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookRead } from '../../store/books-read.ts';
import { BookCover } from '../../ui/book-cover.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { GridText } from '../../ui/grid-text.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Plank } from '../../ui/plank.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Page, PageWords, Topic } from './page.tsx';

export function MostReadPage({ book, runnersUp }: { book: BookRead; runnersUp: BookRead[] }): ReactNode {
  const detail = `${formatMinutes(book.minutes)} in ${plural(book.checkInCount, 'check-in')}`;

  return (
    <Page wash="wall">
      <Column centered>
        <BookCover book={book} width={140} />
        <Plank style={styles.pedestal} />
      </Column>
      <PageWords topic="Most-read book" headline={book.title} detail={detail} />
      {runnersUp.length > 0 && <RunnersUp books={runnersUp} />}
    </Page>
  );
}

function RunnersUp({ books }: { books: BookRead[] }): ReactNode {
  const spoken = books.map(({ title, minutes }) => `${title}, ${formatMinutes(minutes)}`).join('; ');

  return (
    <View accessible role="img" aria-label={`Also loved: ${spoken}`} style={styles.above}>
      <Topic>Also loved</Topic>
      <Row centered style={styles.above}>
        {books.map((book) => (
          <View key={book.id} style={styles.place}>
            <BookCover book={book} width={72} />
          </View>
        ))}
      </Row>
      <Plank />
      <Row centered style={styles.times}>
        {books.map(({ id, minutes }) => (
          <GridText key={id} variant="caption" tone="muted" centered style={styles.place}>
            {formatMinutes(minutes)}
          </GridText>
        ))}
      </Row>
    </View>
  );
}

export function RereadPage({ book }: { book: BookRead }): ReactNode {
  const cover = <BookCover book={book} width={96} />;

  return (
    <Page wash="sky">
      <Column centered>
        <View style={[styles.echo, styles.leftEcho]}>{cover}</View>
        <View style={[styles.echo, styles.rightEcho]}>{cover}</View>
        {cover}
      </Column>
      <PageWords
        topic="Most re-read book"
        headline={book.title}
        detail={`${plural(book.timesReadToEnd, 'time')}, cover to cover`}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  pedestal: { width: 196 },
  above: { paddingTop: SPACE.md },
  place: { width: '33%', alignItems: 'center' },
  times: { alignItems: 'flex-start', paddingTop: SPACE.sm },
  echo: { position: 'absolute', opacity: 0.35 },
  leftEcho: { transform: [{ translateX: -52 }, { rotate: '-12deg' }, { scale: 0.85 }] },
  rightEcho: { transform: [{ translateX: 52 }, { rotate: '12deg' }, { scale: 0.85 }] },
});
