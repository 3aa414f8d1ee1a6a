import type { Member } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import { useActiveMember, useMembers } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { FirstSyncProgress } from '../../ui/first-sync-progress.tsx';
import { Column } from '../../ui/layout.tsx';
import { Section } from '../../ui/section.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { ChildCard } from './child-card.tsx';
import { HomeActions } from './home-actions.tsx';
import { MemberOverview } from './member-overview.tsx';
import { readHome } from './standing.ts';

export function HomeScreen(): ReactNode {
  const member = useActiveMember();

  // The key starts each member's Home at the top, and keeps one member's figures from showing under another's name.
  return (
    <TabScreen key={member.id} title={member.name} footer={<HomeActions />}>
      <FirstSyncProgress />
      <HomeCards member={member} />
    </TabScreen>
  );
}

/** A parent's Home leads with the children. */
function HomeCards({ member }: { member: Member }): ReactNode {
  const today = useToday();
  const members = useMembers();
  const children = member.role === 'parent' ? members.filter(({ role }) => role === 'child') : [];
  const childIds = children.map(({ id }) => id);
  const home = useJournalQuery(['home', member.id, childIds, today], (db) => readHome(db, member.id, childIds, today));
  if (!home) return null;

  const ownReading = <MemberOverview memberId={member.id} overview={home.overview} />;
  if (children.length === 0) return ownReading;

  return (
    <>
      <Column gap="md">
        {children.map((child) => {
          const standing = home.standingsByChild[child.id];
          return standing && <ChildCard key={child.id} child={child} standing={standing} />;
        })}
      </Column>
      <Section title="Your own reading">{ownReading}</Section>
    </>
  );
}
