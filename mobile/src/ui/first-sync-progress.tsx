import type { ReactNode } from 'react';
import { useSyncStatus } from '../journal/journal.ts';
import { useSetting } from '../journal/queries.ts';
import { LAST_SYNCED_MS } from '../store/replica-state.ts';
import { Card } from './card.tsx';
import { ProgressBar } from './progress-bar.tsx';
import { Text } from './text.tsx';

/** Shows until this phone has had the whole journal once. The app can be used meanwhile. */
export function FirstSyncProgress(): ReactNode {
  const lastSyncedMs = useSetting(LAST_SYNCED_MS);
  const { connection, progress } = useSyncStatus();
  if (lastSyncedMs !== null) return null;

  return (
    <Card>
      <Text variant="strong">Fetching your family’s journal</Text>
      <ProgressBar label="First sync" progress={progress} />
      {connection === 'offline' && (
        <Text variant="caption" tone="muted">
          You’re offline. The rest will come when you reconnect.
        </Text>
      )}
    </Card>
  );
}
