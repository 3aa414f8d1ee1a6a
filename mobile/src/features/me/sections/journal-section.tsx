import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../../journal/journal.ts';
import { useOutboxQuery, useSetting } from '../../../journal/queries.ts';
import { countUnsent } from '../../../store/outbox.ts';
import { LAST_SYNCED_MS } from '../../../store/replica-state.ts';
import type { SyncStatus } from '../../../sync/sync.ts';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Pill } from '../../../ui/pill.tsx';
import { Section } from '../../../ui/section.tsx';
import { useBackups } from '../backups/use-backups.ts';
import { useMoment } from '../use-moment.ts';

export function JournalSection(): ReactNode {
  const router = useRouter();

  return (
    <Section title="Your journal">
      <ListCard>
        <SyncRow />
        <BackupRow />
        <ListRow
          icon={ExportIcon}
          title="Export"
          detail="Everything, in one file"
          onPress={() => router.navigate('/export')}
        />
      </ListCard>
    </Section>
  );
}

function SyncRow(): ReactNode {
  const moment = useMoment();
  const status = useSyncStatus();
  const lastSyncedMs = useSetting(LAST_SYNCED_MS);
  const unsentCount = useOutboxQuery(['unsent-count'], countUnsent);
  if (unsentCount === undefined || lastSyncedMs === undefined) return null;

  return (
    <ListRow
      icon={unsentCount > 0 ? CloudArrowUpIcon : CloudCheckIcon}
      title={describeSync(status, unsentCount)}
      detail={lastSyncedMs === null ? 'Not synced yet' : `Last synced: ${moment(lastSyncedMs)}`}
      aside={status.connection === 'offline' && <Pill tone="accent">Offline</Pill>}
    />
  );
}

function describeSync({ connection, progress }: SyncStatus, unsentCount: number): string {
  if (unsentCount > 0) return `${plural(unsentCount, 'change')} waiting`;
  if (connection === 'offline') return 'Nothing waiting';
  return progress < 1 ? 'Syncing…' : 'Up to date';
}

function BackupRow(): ReactNode {
  const router = useRouter();
  const moment = useMoment();
  const { reply, failure } = useBackups();

  function describe(): { title: string; detail: string } {
    if (failure) return { title: 'Backup off', detail: 'The server cannot be reached' };
    if (!reply) return { title: 'Backups', detail: 'Checking…' };

    const [newest] = reply.backups;
    return { title: 'Backups', detail: newest ? `Last backup: ${moment(newest.createdAt)}` : 'None yet' };
  }

  return <ListRow icon={ClockCounterClockwiseIcon} {...describe()} onPress={() => router.navigate('/backups')} />;
}
