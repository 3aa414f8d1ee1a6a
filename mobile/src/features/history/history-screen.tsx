import { wallTimeAt, type Day } from '@journal/domain/days';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useGrowingLimit } from '../../journal/use-growing-limit.ts';
import type { Reading } from '../../store/readings.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatMinutes, memberScreenTitle } from '../../ui/format.ts';
import { ReadingRow } from '../../ui/reading-row.tsx';
import { LIST_PROPS, Screen } from '../../ui/screen.tsx';
import { Spread } from '../../ui/spread.tsx';
import { StartCheckInButton } from '../../ui/start-check-in-button.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';
import { FIRST_PAGE_SIZE, readHistory } from './history.ts';

export function HistoryScreen(): ReactNode {
  const { id: memberId, name } = useRouteMember();
  const { limit, growIfFilled } = useGrowingLimit(FIRST_PAGE_SIZE);
  const history = useJournalQuery(['history', memberId, limit], (db) => readHistory(db, memberId, limit));
  const title = memberScreenTitle(name, 'history');

  if (history?.checkInCount === 0) {
    return (
      <Screen title={title} footer={<StartCheckInButton memberId={memberId} />}>
        <EmptyState
          art="moon"
          title="No reading yet"
          message="Log tonight’s story, and it will be the first page here."
        />
      </Screen>
    );
  }

  return (
    <Screen title={title} body="list">
      <FlashList
        {...LIST_PROPS}
        data={history?.rows}
        keyExtractor={(row) => (row.kind === 'day' ? row.day : row.reading.checkIn.id)}
        getItemType={({ kind }) => kind}
        onEndReached={() => growIfFilled(history?.checkInCount)}
        onEndReachedThreshold={2}
        renderItem={({ item }) =>
          item.kind === 'day' ? <DayHeading {...item} /> : <TimedReading reading={item.reading} memberId={memberId} />
        }
      />
    </Screen>
  );
}

function DayHeading({ day, minutes }: { day: Day; minutes: number }): ReactNode {
  const colors = useColors();
  const { relativeDay, shortDate, weekday } = useFormat();
  const isOnlyADate = relativeDay(day) === shortDate(day);
  const name = isOnlyADate ? `${weekday(day)} ${shortDate(day)}` : relativeDay(day);
  const total = formatMinutes(minutes);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, ${total}`}
      style={[styles.day, { borderColor: colors.sunken }]}
    >
      <Spread>
        <Text variant="subheading">{name}</Text>
        <Text variant="label" tone="muted">
          {total}
        </Text>
      </Spread>
    </View>
  );
}

function TimedReading({ reading, memberId }: { reading: Reading; memberId: string }): ReactNode {
  const { startAt, utcOffsetMin } = reading.checkIn;
  const time = useFormat().time(wallTimeAt(Date.parse(startAt), () => utcOffsetMin));

  return <ReadingRow reading={reading} memberId={memberId} when={time} showsThoughts />;
}

const styles = StyleSheet.create({
  day: {
    marginBottom: SPACE.xs,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
  },
});
