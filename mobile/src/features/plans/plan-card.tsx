import type { Day } from '@journal/domain/days';
import type { Plan } from '@journal/domain/documents';
import { isRunningOn, meetsTarget } from '@journal/domain/plans';
import { useRouter } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { standingOf, type PlanStanding } from '../../store/plans.ts';
import { BookCover } from '../../ui/book-cover.tsx';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { MonthCalendar, type DayMark } from '../../ui/month-calendar.tsx';
import { formatPeriod } from '../../ui/period-words.ts';
import { describeDaysMet, GOAL_MET } from '../../ui/plan-words.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const router = useRouter();
  const format = useFormat();
  const today = useToday();
  const standing = useJournalQuery(['plan-standing', plan, today], (db) => standingOf(db, plan, today));
  if (!standing) return <Card style={styles.card} />;

  const { book, metDayCount, dayCount } = standing;
  const title = `${formatMinutes(plan.dailyTargetMin)} a day`;
  const editor = { pathname: '/plan', params: { memberId: plan.memberId, id: plan.id } };

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {book && <BookCover book={book} width={40} />}
        <Column grow>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {book?.title ?? 'Any book'} · {formatPeriod({ from: plan.startDate, to: plan.endDate }, format)}
          </Text>
        </Column>
        <IconButton
          label={`Edit the plan of ${title}`}
          icon={PencilSimpleIcon}
          onPress={() => router.navigate(editor)}
        />
      </Row>

      <Row wrap gap="xs" style={styles.tally}>
        <Text variant="strong">{describeDaysMet(standing)}</Text>
        <Text variant="label" tone="primary">
          {newsOf(standing, today)}
        </Text>
      </Row>
      <ProgressBar label="Days met" progress={metDayCount / dayCount} />
      <MonthCalendar from={plan.startDate} to={plan.endDate} markOf={(day) => markOf(standing, day, today)} />
    </Card>
  );
}

function newsOf({ plan, status, todayMin, isTodayMet }: PlanStanding, today: Day): string {
  if (status === 'done') return 'Every day met';
  if (status === 'missed') return 'Ended';
  if (today < plan.startDate) return 'Not started yet';
  return isTodayMet ? GOAL_MET : `${formatMinutes(plan.dailyTargetMin - todayMin)} to go today`;
}

function markOf({ plan, days }: PlanStanding, day: Day, today: Day): DayMark {
  if (!isRunningOn(plan, day)) return { look: 'outside', spoken: 'not in the plan' };

  const minutes = days.find((each) => each.day === day)?.minutes ?? 0;
  if (meetsTarget(plan, minutes)) return { look: 'full', spoken: `met, ${formatMinutes(minutes)}` };
  if (minutes > 0) return { look: 'partial', spoken: `${minutes} of ${plan.dailyTargetMin} min` };
  return { look: 'empty', spoken: day < today ? 'no reading' : 'still to come' };
}

const styles = StyleSheet.create({
  // About as tall before its data is read as after, or the list would think that every plan fits on the screen.
  card: { minHeight: 360, marginVertical: SPACE.sm },
  tally: { justifyContent: 'space-between' },
});
