import { localStartOf } from '@journal/domain/days';
import type { CheckIn } from '@journal/domain/documents';
import { readerIdsOf } from '@journal/domain/readers';
import { joinWithAnd, plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMembers } from '../journal/members.ts';
import type { Reading } from '../store/readings.ts';
import { BookCover, COVER_RATIO } from './book-cover.tsx';
import { formatMinutes } from './format.ts';
import { UNKNOWN_BOOK } from './labels.ts';
import { Column, Row } from './layout.tsx';
import { Stars } from './rating.tsx';
import { Text } from './text.tsx';
import { FONT, SPACE } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useFormat } from './use-format.ts';

const COVER_WIDTH = 40;

type Props = {
  reading: Reading;
  /** Whose history this is. */
  memberId: string;
  /** In place of the day, where a heading already gives it. */
  when?: string;
  /** With them come the pages and the rating. */
  showsThoughts?: boolean;
  /** In one book's own list: no cover, and the day in place of the title. */
  hidesBook?: boolean;
};

/** One check-in. It opens the editor. */
export const ReadingRow = memo(function ReadingRow(props: Props): ReactNode {
  const { reading, memberId, when, showsThoughts, hidesBook } = props;
  const { checkIn, book } = reading;
  const router = useRouter();
  const format = useFormat();
  const readerIds = readerIdsOf(checkIn);
  const coReaders = useMembers().filter(({ id }) => id !== memberId && readerIds.includes(id));

  const day = when ?? format.relativeDay(localStartOf(checkIn).day);
  const title = hidesBook ? day : (book?.title ?? UNKNOWN_BOOK);
  const duration = formatMinutes(checkIn.durationMin);
  const details = hidesBook ? [] : [day];
  if (coReaders.length > 0) details.push(`with ${joinWithAnd(coReaders.map(({ name }) => name))}`);
  const { thoughts, rating, pageFrom, pageTo }: Partial<CheckIn> = showsThoughts ? checkIn : {};
  if (pageTo) details.push(pageFrom ? `pages ${pageFrom}–${pageTo}` : `to page ${pageTo}`);

  return (
    <Touchable
      label={[title, duration, ...details, rating && plural(rating, 'star'), thoughts].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/check-in', params: { id: checkIn.id, memberId } })}
      style={styles.row}
    >
      {!hidesBook && <BookCover book={book} width={COVER_WIDTH} />}
      <Column grow gap="xs" style={styles.words}>
        <Row stacks gap="sm" style={!hidesBook && styles.besideCover}>
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {details.length > 0 && (
              <Text variant="caption" tone="muted">
                {details.join(' · ')}
              </Text>
            )}
          </Column>
          <Text>{duration}</Text>
        </Row>
        {rating && <Stars rating={rating} />}
        {thoughts && (
          <Text variant="caption" numberOfLines={3} style={styles.thoughts}>
            {thoughts}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: 6 },
  words: { justifyContent: 'center' },
  besideCover: { minHeight: COVER_WIDTH * COVER_RATIO },
  thoughts: { fontFamily: FONT.serif },
});
