import { useRouter } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { readJourney } from '../../store/journey.ts';
import { Button } from '../../ui/button.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Screen } from '../../ui/screen.tsx';
import { LevelPath } from './level-path.tsx';
import { MemberHeading } from './member-heading.tsx';
import { ThousandBooks } from './thousand-books.tsx';

export function JourneyScreen(): ReactNode {
  const member = useRouteMember();
  const router = useRouter();
  const journey = useJournalQuery(['journey', member.id], (db) => readJourney(db, member.id));
  const share = (): void => router.navigate({ pathname: '/share', params: { source: 'level', memberId: member.id } });

  return (
    <Screen title="Journey" footer={<Button label="Share" icon={ExportIcon} onPress={share} />}>
      {journey && (
        <>
          <MemberHeading member={member} detail={`${formatMinutes(journey.totalMin)} of reading so far`} />
          <LevelPath journey={journey} />
          <ThousandBooks count={journey.booksReadToEnd} />
        </>
      )}
    </Screen>
  );
}
