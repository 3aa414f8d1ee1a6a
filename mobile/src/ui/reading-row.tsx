import { localStartOf } from '@journal/domain/days';
import { readerIdsOf } from '@journal/domain/readers';
import { joinWithAnd } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMembers } from '../journal/members.ts';
import type { Reading } from '../store/readings.ts';
import { BookCover } from './book-cover.tsx';
import { formatMinutes, UNKNOWN_BOOK } from './format.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useFormat } from './use-format.ts';

type Props = {
  reading: Reading;
  /** Whose history this is. */
  memberId: string;
  /** In place of the day, where a heading already gives it. */
  when?: string;
  showsThoughts?: boolean;
};

/** One check-in. It opens the editor. */
export const ReadingRow = memo(function ReadingRow({ reading, memberId, when, showsThoughts }: Props): ReactNode {
  const { checkIn, book } = reading;
  const router = useRouter();
  const format = useFormat();
  const readerIds = readerIdsOf(checkIn);
  const coReaders = useMembers().filter(({ id }) => id !== memberId && readerIds.includes(id));

  const title = book?.title ?? UNKNOWN_BOOK;
  const duration = formatMinutes(checkIn.durationMin);
  const details = [when ?? format.relativeDay(localStartOf(checkIn).day)];
  if (coReaders.length > 0) details.push(`with ${joinWithAnd(coReaders.map(({ name }) => name))}`);
  const thoughts = showsThoughts ? checkIn.thoughts : undefined;

  return (
    <Touchable
      label={[title, duration, ...details, thoughts].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/check-in', params: { id: checkIn.id, memberId } })}
      style={styles.row}
    >
      <BookCover book={book} width={40} />
      <Row grow stacks gap="sm">
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
          {thoughts && (
            <Text variant="caption" numberOfLines={3}>
              {thoughts}
            </Text>
          )}
        </Column>
        <Text>{duration}</Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 6 },
});
