import { levelAt, progressToNextLevel } from '@journal/domain/levels';
import type { ReactNode } from 'react';
import { useActiveMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { totalMinOf } from '../../store/minutes.ts';
import { listReadings } from '../../store/readings.ts';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { Card } from '../../ui/card.tsx';
import { FirstSyncProgress } from '../../ui/first-sync-progress.tsx';
import { Column } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { ReadingRow } from '../../ui/reading-row.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { Text } from '../../ui/text.tsx';

export function HomeScreen(): ReactNode {
  const member = useActiveMember();
  const totalMin = useJournalQuery(['total-minutes', member.id], (db) => totalMinOf(db, member.id));
  const readings = useJournalQuery(['recent-readings', member.id], (db) => listReadings(db, member.id, { limit: 3 }));

  return (
    <TabScreen title={member.name}>
      <FirstSyncProgress />
      {totalMin !== undefined && (
        <Card>
          <Column centered gap="sm">
            <LevelArt level={levelAt(totalMin).name} size={160} />
            <Text variant="heading">{levelAt(totalMin).name}</Text>
            <ProgressBar label="Progress to the next level" progress={progressToNextLevel(totalMin)} />
          </Column>
        </Card>
      )}
      <Column>
        {readings?.map((reading) => (
          <ReadingRow key={reading.checkIn.id} reading={reading} memberId={member.id} />
        ))}
      </Column>
    </TabScreen>
  );
}
