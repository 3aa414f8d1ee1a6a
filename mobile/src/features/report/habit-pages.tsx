import { BADGES } from '@journal/domain/badges';
import type { Member } from '@journal/domain/documents';
import type { PeriodTotals } from '@journal/domain/stats/periods';
import { yearOf } from '@journal/domain/stats/years';
import type { Streak } from '@journal/domain/streaks';
import { plural } from '@journal/domain/text';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { useToday } from '../../journal/today.ts';
import type { Companion } from '../../store/annual-report.ts';
import { Avatar } from '../../ui/art/avatar.tsx';
import { BadgeArt } from '../../ui/art/badge-art.tsx';
import { SpotArt } from '../../ui/art/spot-art.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { BarChart } from '../../ui/charts/bar-chart.tsx';
import { minutesBar } from '../../ui/charts/period-bars.ts';
import { minutesScale } from '../../ui/charts/scales.ts';
import { formatMinutes } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { formatPeriod } from '../../ui/period-words.ts';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';
import { Page, PageWords } from './page.tsx';

export function BestMonthPage({ months, best }: { months: PeriodTotals[]; best: PeriodTotals }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { accent } = useColors();

  const name = format.month(best.from);
  const bars = months.map((month) => ({
    ...minutesBar(month, 'month', format, today),
    color: month.from === best.from ? accent : undefined,
  }));

  return (
    <Page>
      <PageWords topic="Best month" headline={name} detail={`${formatMinutes(best.minutes)} of stories`} />
      <BarChart
        sentence={`Minutes by month: the most were in ${name}`}
        note="Month by month"
        bars={bars}
        scale={minutesScale(months.map(({ minutes }) => minutes))}
      />
    </Page>
  );
}

export function StreakPage({ streak }: { streak: Streak }): ReactNode {
  const format = useFormat();
  const headline = streak.dayCount > 1 ? `${plural(streak.dayCount, 'day')} in a row` : '1 day';
  const badge = BADGES.findLast(({ kind, target }) => kind === 'streak' && target <= streak.dayCount);

  return (
    <Page wash="sky">
      <Row centered>
        <BadgeArt kind="streak" rank={badge ? BADGE_WORDS[badge.code].rank : 1} earned size={112} />
      </Row>
      <PageWords topic="Longest streak" headline={headline} detail={formatPeriod(streak, format)} />
    </Page>
  );
}

export function CompanionPage({ member, companion }: { member: Member; companion: Companion }): ReactNode {
  const { accent } = useColors();

  return (
    <Page wash="wall">
      <Row centered gap="md">
        <Avatar avatarKey={member.avatarKey} size={84} />
        <HeartIcon size={28} color={accent} weight="fill" />
        <Avatar avatarKey={companion.member.avatarKey} size={84} />
      </Row>
      <PageWords
        topic="Read most with"
        headline={companion.member.name}
        detail={`${formatMinutes(companion.minutes)} side by side`}
      />
    </Page>
  );
}

export function LastPage({ year }: { year: number }): ReactNode {
  const isOver = year < yearOf(useToday());

  return (
    <Column centered>
      <SpotArt name="moon" size={168} />
      <Text variant="heading" tone="muted" centered>
        {isOver ? 'The End' : 'To be continued'}
      </Text>
    </Column>
  );
}
