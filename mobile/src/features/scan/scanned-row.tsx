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
  const { heading, detail } = wordsFor(book);
  const label = compact([heading, detail]).join(', ');

  const content = (
    <>
      <BookCover book={title || coverImageKey ? { title: title ?? '', coverImageKey } : null} width={44} />
      <Column grow>
        <Text variant="strong" tone={needsTitle(book) ? 'accent' : 'text'} numberOfLines={2}>
          {heading}
        </Text>
        {detail && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <Row>
      {lookUp === 'ours' ? (
        <Row accessible aria-label={label} style={styles.book}>
          {content}
        </Row>
      ) : (
        <Touchable
          label={label}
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

function wordsFor({ isbn, title, author, lookUp }: ScannedBook): { heading: string; detail?: string | null } {
  if (title) return { heading: title, detail: lookUp === 'ours' ? 'Your family has this one' : author };
  return { heading: lookUp === 'waiting' ? 'Looking it up…' : 'Add its title', detail: isbn };
}

const styles = StyleSheet.create({
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
