import { useRouter } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { Button } from '../../ui/button.tsx';
import { memberScreenTitle } from '../../ui/format.ts';
import { SchoolLogLink } from '../../ui/school-log-link.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MemberOverview } from './member-overview.tsx';
import { readOverview } from './standing.ts';

/** A child's Home as a parent sees it, without switching member. */
export function ProgressScreen(): ReactNode {
  const { id: memberId, name } = useRouteMember();
  const router = useRouter();
  const today = useToday();
  const overview = useJournalQuery(['overview', memberId, today], (db) => readOverview(db, memberId, today));

  const startCheckIn = (): void => router.navigate({ pathname: '/check-in', params: { memberId } });

  return (
    <Screen
      title={memberScreenTitle(name, 'progress')}
      footer={<Button label="Start check-in" icon={PlayIcon} onPress={startCheckIn} />}
    >
      {overview && (
        <>
          <MemberOverview memberId={memberId} overview={overview} />
          <SchoolLogLink memberId={memberId} />
        </>
      )}
    </Screen>
  );
}
