import { addDays } from '@journal/domain/days';
import type { Member } from '@journal/domain/documents';
import type { Period } from '@journal/domain/stats/periods';
import { useState, type ReactNode } from 'react';
import { useTierAllows } from '../../../journal/family.ts';
import { useToday } from '../../../journal/today.ts';
import { ChipTrack } from '../../../ui/chip-track.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Section } from '../../../ui/section.tsx';
import { LockedCard } from './locked-card.tsx';
import { MembersCard } from './members-card.tsx';
import { ReadingShiftCard } from './reading-shift-card.tsx';
import { StreaksCard } from './streaks-card.tsx';
import { TimeOfDayCard } from './time-of-day-card.tsx';

const SPANS = [
  { value: 7, label: '7 days', spokenLabel: 'Last 7 days' },
  { value: 30, label: '30 days', spokenLabel: 'Last 30 days' },
  { value: 365, label: '365 days', spokenLabel: 'Last 365 days' },
];

export function AdvancedStats({ member, history }: { member: Member; history: Period }): ReactNode {
  const hasAdvanced = useTierAllows('advanced-stats');
  const hasShift = useTierAllows('listening-to-reading');
  const isChild = member.role === 'child';

  return (
    <>
      {isChild && hasShift && <ReadingShiftCard child={member} history={history} />}
      {hasAdvanced ? (
        <Section title="Advanced">
          <Column gap="lg">
            <RecentCards memberId={member.id} />
            <StreaksCard memberId={member.id} history={history} />
          </Column>
        </Section>
      ) : (
        <LockedCard offersShift={isChild && !hasShift} />
      )}
    </>
  );
}

function RecentCards({ memberId }: { memberId: string }): ReactNode {
  const today = useToday();
  const [dayCount, setDayCount] = useState(30);
  const period = { from: addDays(today, 1 - dayCount), to: today };

  return (
    <>
      <ChipTrack choices={SPANS} chosen={dayCount} onChoose={setDayCount} />
      <TimeOfDayCard memberId={memberId} period={period} />
      <MembersCard period={period} />
    </>
  );
}
