import type { Member } from '@journal/domain/documents';
import type { Period } from '@journal/domain/stats/periods';
import type { ReactNode } from 'react';
import { useActiveMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { StartCheckInButton } from '../../ui/start-check-in-button.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { AdvancedStats } from './advanced/advanced-stats.tsx';
import { CheckInsCard } from './check-ins-card.tsx';
import { Keepsakes } from './keepsakes.tsx';
import { MinutesCard } from './minutes-card.tsx';
import { firstReadingDay } from './overview.ts';
import { TagsCard } from './tags-card.tsx';
import { useOverview } from './use-overview.ts';

export function StatsScreen(): ReactNode {
  const member = useActiveMember();

  // The key starts each member at the present, with none of the last one's figures.
  return <MemberStats key={member.id} member={member} />;
}

function MemberStats({ member }: { member: Member }): ReactNode {
  const today = useToday();
  const firstDay = useJournalQuery(['first-reading-day', member.id], (db) => firstReadingDay(db, member.id));
  if (firstDay === undefined) return <TabScreen title="Stats" />;
  if (firstDay === null) return <NoStatsYet member={member} />;

  const history = { from: firstDay, to: today };

  return (
    <TabScreen title="Stats">
      <OverviewCards memberId={member.id} history={history}>
        <Keepsakes member={member} history={history} />
        <AdvancedStats member={member} history={history} />
      </OverviewCards>
    </TabScreen>
  );
}

type OverviewProps = { memberId: string; history: Period; children: ReactNode };

/** The children go below the cards. They wait for them, so that nothing jumps, and a step in time leaves them be. */
function OverviewCards({ memberId, history, children }: OverviewProps): ReactNode {
  const { overview, paging } = useOverview(memberId, history);
  if (!overview) return null;

  return (
    <>
      <MinutesCard overview={overview} history={history} paging={paging} />
      <TagsCard overview={overview} />
      <CheckInsCard weeks={overview.weeks} />
      {children}
    </>
  );
}

function NoStatsYet({ member }: { member: Member }): ReactNode {
  return (
    <TabScreen title="Stats" footer={<StartCheckInButton />}>
      <EmptyState
        art="stats"
        title="It starts with one story"
        message={`After ${member.name}’s first check-in, the minutes begin to add up here.`}
      />
    </TabScreen>
  );
}
