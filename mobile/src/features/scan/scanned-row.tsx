import { compact } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannedBook } from '../../store/scanned-books.ts';
import { BookCover } from '../../ui/book-cover.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

type Props = { book: ScannedBook; /** Buttons at the row's end. */ children: ReactNode };

/** A tap opens the book's details, unless the family has it: their own copy is then the one that is added. */
export function ScannedRow({ book, children }: Props): ReactNode {
  const { isbn, title, coverImageKey, lookUp } = book;
  const router = useRouter();
  const detail = detailOf(book);

  const content = (
    <>
      <BookCover book={title || coverImageKey ? { title: title ?? '', coverImageKey } : null} width={44} />
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {title ?? isbn}
        </Text>
        {detail && (
          <Text variant="caption" tone={needsTitle(book) ? 'accent' : 'muted'} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <Row>
      {lookUp === 'ours' ? (
        <Row accessible aria-label={describeScanned(book)} style={styles.book}>
          {content}
        </Row>
      ) : (
        <Touchable
          label={describeScanned(book)}
          onPress={() => router.navigate({ pathname: '/scanned-book', params: { isbn } })}
          style={styles.book}
        >
          {content}
        </Touchable>
      )}
      {children}
    </Row>
  );
}

/** No title is on its way, so the user has to give one. */
export function needsTitle({ title, lookUp }: ScannedBook): boolean {
  return !title && lookUp !== 'waiting';
}

function describeScanned(book: ScannedBook): string {
  return compact([book.title ?? book.isbn, detailOf(book)]).join(', ');
}

function detailOf({ title, author, lookUp }: ScannedBook): string | null | undefined {
  if (lookUp === 'ours') return 'Your family has this one';
  if (title) return author;
  if (lookUp === 'waiting') return 'Looking it up…';
  return lookUp === 'failed' ? 'Not looked up. Add its title' : 'Not found. Add its title';
}

const styles = StyleSheet.create({
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
