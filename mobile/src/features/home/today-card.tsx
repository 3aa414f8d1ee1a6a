import { addDays, eachDay, startOfWeek } from '@journal/domain/days';
import { joinWithAnd } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../journal/today.ts';
import { useServices } from '../../services.ts';
import { Card } from '../../ui/card.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';
import { PlanRow } from './plan-row.tsx';
import type { Overview } from './standing.ts';
import { Streak } from './streak.tsx';
import { WeekOfLeaves } from './week-of-leaves.tsx';
import { describeStreak } from './words.ts';

export function TodayCard({ memberId, overview }: { memberId: string; overview: Overview }): ReactNode {
  const { todayMin, streakDays, nearbyDays, plan } = overview;
  const { locale } = useServices();
  const format = useFormat();

  const firstDay = startOfWeek(useToday(), locale().firstWeekday);
  const week = eachDay(firstDay, addDays(firstDay, 6));
  const readDays = week.filter((day) => nearbyDays.includes(day));

  const spoken = [`${formatMinutes(todayMin)} today`, describeStreak(streakDays)];
  if (readDays.length > 0) spoken.push(`read this week on ${joinWithAnd(readDays.map(format.weekday))}`);

  return (
    <Card style={styles.card}>
      <Row wrap accessible aria-label={spoken.join(', ')} style={styles.today}>
        <Column style={styles.figures}>
          <Text variant="figure">
            {formatMinutes(todayMin)}
            <Text variant="caption" tone="muted">
              {' today'}
            </Text>
          </Text>
          <Streak days={streakDays} />
        </Column>
        <WeekOfLeaves week={week} readDays={readDays} />
      </Row>
      <PlanRow memberId={memberId} standing={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  today: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  figures: { minWidth: 128, maxWidth: '100%' },
});
