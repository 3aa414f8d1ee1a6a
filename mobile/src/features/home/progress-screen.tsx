import type { ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { memberScreenTitle } from '../../ui/format.ts';
import { SchoolLogLink } from '../../ui/school-log-link.tsx';
import { Screen } from '../../ui/screen.tsx';
import { StartCheckInButton } from '../../ui/start-check-in-button.tsx';
import { MemberOverview } from './member-overview.tsx';
import { readOverview } from './standing.ts';

/** A child's Home as a parent sees it, without switching member. */
export function ProgressScreen(): ReactNode {
  const { id: memberId, name } = useRouteMember();
  const today = useToday();
  const overview = useJournalQuery(['overview', memberId, today], (db) => readOverview(db, memberId, today));

  return (
    <Screen title={memberScreenTitle(name, 'progress')} footer={<StartCheckInButton memberId={memberId} />}>
      {overview && (
        <>
          <MemberOverview memberId={memberId} overview={overview} />
          <SchoolLogLink memberId={memberId} />
        </>
      )}
    </Screen>
  );
}
