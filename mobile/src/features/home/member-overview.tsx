import type { ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { BadgesCard } from './badges-card.tsx';
import { LevelCard } from './level-card.tsx';
import { RecentCheckIns } from './recent-check-ins.tsx';
import type { Overview } from './standing.ts';
import { TodayCard } from './today-card.tsx';

export function MemberOverview({ memberId, overview }: { memberId: string; overview: Overview }): ReactNode {
  return (
    <Column gap="md">
      <LevelCard memberId={memberId} totalMin={overview.totalMin} />
      <TodayCard memberId={memberId} overview={overview} />
      <RecentCheckIns memberId={memberId} readings={overview.recent} />
      <BadgesCard memberId={memberId} badges={overview.badges} />
    </Column>
  );
}
