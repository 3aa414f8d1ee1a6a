import type { Backup } from '@journal/domain/api/backups';
import { useRouter } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { AwaitingServer } from '../../../ui/awaiting-server.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { MeGate } from '../me-gate.tsx';
import { useIsOwner } from '../use-is-owner.ts';
import { useMoment } from '../use-moment.ts';
import { useBackups } from './use-backups.ts';

const TITLE = 'Backups';
const SCHEDULE = 'Your journal is backed up each night that it has changed, and you can go back 30 days.';

export function BackupsScreen(): ReactNode {
  const query = useBackups();

  return (
    <MeGate title={TITLE}>
      <Screen title={TITLE}>
        {query.reply ? <BackupList backups={query.reply.backups} /> : <AwaitingServer query={query} />}
      </Screen>
    </MeGate>
  );
}

function BackupList({ backups }: { backups: Backup[] }): ReactNode {
  const router = useRouter();
  const moment = useMoment();
  const isOwner = useIsOwner();

  if (backups.length === 0) return <EmptyState art="moon" title="No backup yet" message={SCHEDULE} />;
  return (
    <>
      <Text tone="muted">
        {SCHEDULE} {isOwner ? 'Pick one to see what it would bring back.' : 'The family’s owner can restore one.'}
      </Text>
      <ListCard>
        {backups.map(({ id, createdAt }) => (
          <ListRow
            key={id}
            icon={ClockCounterClockwiseIcon}
            title={moment(createdAt)}
            onPress={isOwner ? () => router.navigate({ pathname: '/restore', params: { id } }) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
